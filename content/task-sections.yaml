# The checklist's sections, in display order.
- id: orders-and-passports
  title: Orders and passports
- id: before-you-fly
  title: Before you fly
- id: first-week
  title: First week
- id: moving-in
  title: Moving in
