# Dates that a user enters once. Every task that names one in `inputField` counts from it.
- id: move-in
  label: Move-in date
  eventName: move-in
- id: goods-delivery
  label: Household goods delivery date
  eventName: delivery
