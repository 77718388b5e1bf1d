# Dates that a user enters once. Every task that names one in `inputField` counts from it.

# Incoming
- id: move-in
  label: Move-in date
  eventName: move-in
- id: goods-delivery
  label: Household goods delivery
  eventName: delivery

# Settled. A household shares each date, so one that differs by person asks for the earliest.
- id: registration-expiry
  label: Registration expiry
  eventName: expiry
  isRecurring: true
- id: forces-license-expiry
  label: Earliest US Forces license expiry
  eventName: expiry
  isRecurring: true
- id: stateside-license-expiry
  label: Earliest stateside license expiry
  eventName: expiry
  isRecurring: true
- id: international-permit-expiry
  label: Earliest permit expiry
  eventName: expiry
  isRecurring: true
- id: passport-expiry
  label: Earliest passport expiry
  eventName: expiry
  isRecurring: true
- id: rabies-shot-expiry
  label: Earliest rabies shot expiry
  eventName: expiry
  isRecurring: true
- id: tour-end
  label: End date before the extension
  eventName: the old end date
  isRecurring: true
- id: next-meter-reading
  label: Next meter reading
  eventName: your next reading
  isRecurring: true
- id: cost-statement-receipt
  label: Statement arrival date
  eventName: the statement arrived
  isRecurring: true
- id: long-trip-start
  label: Start of your next long trip
  eventName: your trip
  isRecurring: true
- id: next-tire-change
  label: Winter tire appointment
  eventName: your appointment
  isRecurring: true
- id: lqa-start
  label: Housing allowance start date
  eventName: your allowance started
- id: move-tax-year-end
  label: Last day of your move year
  eventName: the end of that year
  isRecurring: true

# Outbound
- id: move-out
  label: Move-out date
  eventName: move-out
- id: last-contract-day
  label: Last contract day
  eventName: contract end
- id: last-school-day
  label: Last school day
  eventName: leaving school
- id: next-station-arrival
  label: Arrival at your next station
  eventName: arrival
- id: next-goods-delivery
  label: Delivery at your next home
  eventName: delivery
