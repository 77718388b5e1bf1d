# The checklist's sections, in display order. Each holds the tasks of one phase.

# Incoming
- id: paperwork-and-passports
  title: Paperwork and passports
- id: booking-the-move
  title: Booking the move
- id: before-you-fly
  title: Before you fly
- id: first-week
  title: First week
- id: first-month
  title: First month
- id: moving-in
  title: Moving in
- id: settling-in
  title: Settling in
