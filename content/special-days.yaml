# German days that are not public holidays but change opening hours.
- name: Carnival Monday
  germanName: Rosenmontag
  closures: Ask ahead, as offices and small shops may close for carnival.
  dates: [2026-02-16, 2027-02-08, 2028-02-28, 2029-02-12]
  sourceIds: [general-guidance]

- name: Carnival Tuesday
  germanName: Faschingsdienstag
  closures: Downtown Ramstein-Miesenbach closes to traffic at noon. Ask ahead about office hours.
  dates: [2026-02-17, 2027-02-09, 2028-02-29, 2029-02-13]
  sourceIds: [fas1, general-guidance]

- name: Bridge day
  germanName: Brückentag
  closures: Many Germans take this Friday off, so confirm that an office is open.
  dates: [2026-05-15, 2026-06-05, 2027-05-07, 2027-05-28, 2028-05-26, 2028-06-16, 2029-05-11, 2029-06-01]
  sourceIds: [general-guidance]

- name: Christmas Eve
  germanName: Heiligabend
  closures: Shops close by 2 PM at the latest, and banks are closed. Ask offices about the whole week.
  dates: [2026-12-24, 2027-12-24, 2028-12-24, 2029-12-24]
  sourceIds: [laden, dh]

- name: New Year's Eve
  germanName: Silvester
  closures: Banks are closed. Ask ahead about shops and offices.
  dates: [2026-12-31, 2027-12-31, 2028-12-31, 2029-12-31]
  sourceIds: [dh, general-guidance]
