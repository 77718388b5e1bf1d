- id: landstuhl-regional-medical-center
  name: Landstuhl Regional Medical Center
  category: medical
  description: 'The military hospital, with an emergency room. The number is for appointments only: in an emergency, call 112. A new hospital has been under construction, so confirm that your clinic has not moved.'
  emergencyRoomNote: The military hospital, on base. It bills you in full if you aren’t eligible for TRICARE.
  keywords: [LRMC, ER, doctor]
  onBase: true
  area: Landstuhl
  lat: 49.40556
  lon: 7.56
  pinAccuracy: exact
  phone: '+49637194645762'
  dsn: 590-5762
  sourceIds: [wiki-lrmc, lrmc]

- id: ramstein-clinic
  name: Ramstein Clinic (86th Medical Group)
  category: medical
  description: The Air Force outpatient clinic. In an emergency, call 112 instead.
  keywords: [doctor]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [ka-86-mds, openstreetmap]

- id: kleber-clinic
  name: Kleber Army Health Clinic
  category: medical
  description: An Army outpatient clinic. In an emergency, call 112 instead.
  keywords: [doctor]
  onBase: true
  area: Kleber
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  sourceIds: [general-guidance, visualbases]

- id: baumholder-clinic
  name: Baumholder Army Health Clinic
  category: medical
  description: The Army outpatient clinic for Baumholder. In an emergency, call 112 instead.
  keywords: [doctor]
  onBase: true
  area: Baumholder
  lat: 49.6281
  lon: 7.3272
  pinAccuracy: site
  sourceIds: [general-guidance, openstreetmap]

- id: ramstein-tricare-office
  name: TRICARE Office, Ramstein
  category: medical
  description: Enroll in TRICARE, the military health plan, and ask what it covers.
  keywords: [health insurance]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371462616'
  dsn: 479-2616
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: landstuhl-tricare-office
  name: TRICARE Office, Landstuhl
  category: medical
  description: Enroll in TRICARE, the military health plan, and ask what it covers.
  keywords: [health insurance]
  onBase: true
  area: Landstuhl
  building: Building 3744
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  phone: '+49637194644830'
  dsn: 590-4830
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: ramstein-family-advocacy
  name: Ramstein Family Advocacy
  category: medical
  description: Support and counseling for anyone facing abuse at home. The number is answered during the day.
  keywords: [domestic violence]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371462370'
  dsn: 479-2370
  sourceIds: [ka-dava, openstreetmap]

- id: westpfalz-klinikum-kaiserslautern
  name: Westpfalz-Klinikum Kaiserslautern
  category: medical
  description: The area’s main German hospital, with emergency, maternity and children’s departments. The number reaches the switchboard.
  emergencyRoomNote: The main German hospital. It has a children’s department.
  keywords: [Krankenhaus, ER, emergency room, pediatric]
  onBase: false
  area: Kaiserslautern
  address: Hellmut-Hartert-Straße 1, 67655 Kaiserslautern
  lat: 49.44167
  lon: 7.75583
  pinAccuracy: exact
  phone: '+496312030'
  sourceIds: [wiki-westpfalz-klinikum, westpfalz-klinikum-sites, dir]

- id: nardini-klinikum-landstuhl
  name: Nardini Klinikum Landstuhl
  category: medical
  description: A German general hospital in the town of Landstuhl.
  keywords: [Krankenhaus]
  onBase: false
  area: Landstuhl
  address: Nardinistraße 30, 66849 Landstuhl
  lat: 49.41306
  lon: 7.57021
  pinAccuracy: town
  phone: '+496371840'
  communitySourced: true
  sourceIds: [dir, geonames]

- id: westpfalz-klinikum-kusel
  name: Westpfalz-Klinikum Kusel
  category: medical
  description: A German hospital between Ramstein and Baumholder.
  keywords: [Krankenhaus]
  onBase: false
  area: Kusel
  lat: 49.53772
  lon: 7.40472
  pinAccuracy: town
  sourceIds: [wiki-westpfalz-klinikum, geonames]

- id: homburg-university-hospital
  name: Saarland University Hospital, Homburg
  category: medical
  description: A German university hospital west of Landstuhl.
  keywords: [Krankenhaus, Uniklinik]
  onBase: false
  area: Homburg
  lat: 49.32637
  lon: 7.33867
  pinAccuracy: town
  sourceIds: [general-guidance, geonames]
