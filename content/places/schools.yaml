- id: ramstein-elementary-school
  name: Ramstein Elementary School
  category: schools
  description: An elementary school run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [dodea-ramstein-es, dir, openstreetmap]

- id: ramstein-intermediate-school
  name: Ramstein Intermediate School
  category: schools
  description: A school for grades 3 to 5, run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371476021'
  dsn: 480-6021
  hoursNote: The office opens 7:30 AM to 4 PM during the school year and 8 AM to 3 PM in summer.
  vetted: true
  sourceIds: [dodea-ramstein-is, openstreetmap]

- id: ramstein-middle-school
  name: Ramstein Middle School
  category: schools
  description: A middle school run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: ramstein-high-school
  name: Ramstein High School
  category: schools
  description: A high school run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: vogelweh-elementary-school
  name: Vogelweh Elementary School
  category: schools
  description: An elementary school run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  sourceIds: [globalsecurity-vogelweh, openstreetmap]

- id: kaiserslautern-elementary-school
  name: Kaiserslautern Elementary School
  category: schools
  description: An elementary school run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: kaiserslautern-middle-school
  name: Kaiserslautern Middle School
  category: schools
  description: A school for grades 6 to 8, run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  sourceIds: [dodea-kaiserslautern-ms, dir, openstreetmap]

- id: kaiserslautern-high-school
  name: Kaiserslautern High School
  category: schools
  description: A high school run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: landstuhl-elementary-school
  name: Landstuhl Elementary School
  category: schools
  description: A school for pre-K to grade 5, run by the Department of Defense Education Activity (DoDEA).
  onBase: true
  area: Landstuhl
  building: Building 3720
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: sembach-elementary-school
  name: Sembach Elementary School
  category: schools
  description: An elementary school run by the Department of Defense Education Activity (DoDEA). Confirm that it is still open.
  onBase: true
  area: Sembach
  lat: 49.5321
  lon: 7.8659
  pinAccuracy: site
  sourceIds: [dodea-sembach-es, openstreetmap]

- id: army-school-liaison
  name: Army School Liaison Office
  category: schools
  description: Helps Army families when a child changes schools.
  keywords: [SLO]
  onBase: true
  area: Rhine Ordnance Barracks
  building: Building 162
  lat: 49.4447
  lon: 7.6931
  pinAccuracy: town
  communitySourced: true
  sourceIds: [dir, visualbases]

- id: kleber-education-center
  name: Army Education Center, Kleber
  category: schools
  description: Adult education, and one of the offices that soldiers clear when they leave the Army.
  keywords: [college]
  onBase: true
  area: Kleber
  building: Building 3245
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  phone: '+496111435411012'
  dsn: 541-1012
  hours: Mon-Fri 07:30-16:30
  sourceIds: [rp-out, visualbases]

- id: landstuhl-education-center
  name: Army Education Center, Landstuhl
  category: schools
  description: Adult education, and one of the offices that soldiers clear when they leave the Army.
  keywords: [college]
  onBase: true
  area: Landstuhl
  building: Building 3722
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  phone: '+496111435411201'
  dsn: 541-1201
  hours: Mon-Fri 08:00-17:00
  sourceIds: [rp-out, openstreetmap]

- id: baumholder-education-center
  name: Army Education Center, Baumholder
  category: schools
  description: Adult education, and one of the offices that soldiers clear when they leave the Army.
  keywords: [college]
  onBase: true
  area: Baumholder
  building: Building 8332
  lat: 49.6281
  lon: 7.3272
  pinAccuracy: site
  phone: '+496111435313181'
  dsn: 531-3181
  hours: Mon-Fri 08:00-17:00
  sourceIds: [rp-out, openstreetmap]
