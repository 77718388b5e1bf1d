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

# Settled
- id: renewals
  title: Renewals
- id: home-and-bills
  title: Home and bills
- id: winter
  title: Winter
- id: money-and-taxes
  title: Money and taxes
- id: family-and-travel
  title: Family and travel

# Outbound
- id: planning-to-leave
  title: Planning to leave
- id: booking-the-way-out
  title: Booking the way out
- id: giving-notice
  title: Giving notice
- id: moving-out
  title: Moving out
- id: clearing
  title: Clearing
- id: after-you-leave
  title: After you leave
