- title: Supermarkets
  hours: Mon–Sat, from 7 or 8 AM until between 8 and 10 PM
  note: Closed on Sundays and German holidays.
  sourceIds: [general-guidance, laden]

- title: Downtown shops
  hours: Mon–Sat, about 10 AM to 7 PM
  note: In villages, ask about a lunch break and an early Saturday close.
  sourceIds: [general-guidance]

- title: Town halls and county offices
  hours: Mon–Fri, about 8 AM to noon
  note: Ask which afternoons they open and whether you need an appointment.
  sourceIds: [general-guidance]

- title: German banks
  hours: Mon–Fri, about 9 AM to 12:30 PM and 2 to 4 PM
  note: Ask about later hours on Thursday.
  sourceIds: [general-guidance]

- title: Pharmacies
  hours: Mon–Fri, about 8:30 AM to 6:30 PM
  note: Saturdays until about 1 PM. At night and on Sundays, the door lists the nearest one on duty.
  sourceIds: [general-guidance, lak]

- title: German doctors
  hours: Weekday mornings and some afternoons
  note: Confirm before you go on a Wednesday or Friday afternoon.
  sourceIds: [general-guidance]

- title: Offices on base
  hours: Weekdays, often from 7 or 8 AM until 3 or 4 PM
  note: Closed on US federal holidays and on family days. The Directory has the hours that we know.
  sourceIds: [veh, fin]

- title: Sundays
  hours: Try gas stations, restaurants, train station shops and, in the morning, bakeries
  note: Each town may hold up to four shopping Sundays a year.
  sourceIds: [bm, general-guidance]
