- id: ramstein-visitor-control
  name: Ramstein Visitor Control Center
  category: offices
  description: Sign in guests here, and register a new ID card so that it works at the gates.
  keywords: [visitor pass, DBIDS, gate access]
  onBase: true
  area: Ramstein
  building: West Gate
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371475775'
  dsn: 480-5775
  sourceIds: [ka-visitor-pass, dir, r-passport, openstreetmap]

- id: pulaski-access-office
  name: Army Installation Access Office (IACS), Pulaski
  category: offices
  description: Registers your ID card for the gates of Army posts and issues passes. IACS is the Installation Access Control System.
  keywords: [visitor pass, gate access]
  onBase: true
  area: Pulaski
  building: Building 2974
  address: Pariser Straße, Kaiserslautern
  lat: 49.4285
  lon: 7.693
  pinAccuracy: town
  phone: '+496111435417153'
  dsn: 541-7153
  hours: Mon-Fri 08:30-11:45, 13:00-15:45
  communitySourced: true
  sourceIds: [dir, visualbases]

- id: ramstein-passport-office
  name: Ramstein Passport and SOFA Office
  category: offices
  description: Book an appointment here for a passport, a report of birth abroad or a SOFA (Status of Forces Agreement) certificate. Army families use the Kleber or Baumholder office.
  keywords: [SOFA card, SOFA stamp, birth certificate]
  onBase: true
  area: Ramstein
  building: Building 2106, Room 110
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371472240'
  dsn: 480-2240
  hours: Mon, Tue, Thu, Fri 08:00-11:00, 13:00-15:00
  hoursNote: An unofficial listing shows different hours, so confirm when you book.
  sourceIds: [r-passport, dir, openstreetmap]

- id: kleber-passport-office
  name: Kleber Passport and SOFA Office
  category: offices
  description: Passports and SOFA (Status of Forces Agreement) certificates for Army families.
  keywords: [SOFA card, SOFA stamp]
  onBase: true
  area: Kleber
  building: Building 3245, Room 117
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  communitySourced: true
  sourceIds: [dir, r-passport, visualbases]

- id: baumholder-passport-office
  name: Baumholder Passport Office
  category: offices
  description: Passport applications for families in the Baumholder community.
  keywords: [SOFA card]
  onBase: true
  area: Baumholder
  building: Building 8660
  lat: 49.6281
  lon: 7.3272
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, r-passport, openstreetmap]

- id: ramstein-id-cards
  name: Ramstein ID Cards and DEERS
  category: offices
  description: Issues ID cards and updates DEERS, the database that records who is eligible for benefits. Ask the base operator for the building.
  keywords: [CAC, dependent ID]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: kleber-id-cards
  name: Kleber ID Cards and DEERS
  category: offices
  description: The Army’s counter for ID cards and DEERS, the database that records who is eligible for benefits.
  keywords: [CAC, dependent ID]
  onBase: true
  area: Kleber
  building: Building 3245
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  hours: Mon-Thu 08:00-15:30; Fri 08:00-12:00
  communitySourced: true
  sourceIds: [dir, visualbases]

- id: landstuhl-id-cards
  name: Landstuhl ID Cards and DEERS
  category: offices
  description: ID cards and updates to DEERS, the database that records who is eligible for benefits.
  keywords: [CAC, dependent ID]
  onBase: true
  area: Landstuhl
  building: Building 3766
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  phone: '+49637194645917'
  dsn: 590-5917
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: kapaun-vehicle-registration
  name: Vehicle Registration, Kapaun (main office)
  category: offices
  description: Come here to register a car for the first time, get temporary plates, transfer a car or deregister it.
  keywords: [license plates, POV, car]
  onBase: true
  area: Kapaun
  building: Building 2806
  lat: 49.43
  lon: 7.7127
  pinAccuracy: town
  phone: '+496315367542'
  dsn: 489-7542
  hours: Mon-Fri 07:00-15:00
  hoursNote: The last customer is taken at 2:30 PM. It also closes on down days, and may break from 11 AM to noon.
  closesOnLastWorkday: true
  sourceIds: [veh, ka-pov, dir, visualbases]

- id: kapaun-vehicle-registration-substation
  name: Vehicle Registration, Kapaun (substation)
  category: offices
  description: Renew a registration or correct your record without an appointment.
  keywords: [license plates, POV, car]
  onBase: true
  area: Kapaun
  building: Building 2807
  lat: 49.43
  lon: 7.7127
  pinAccuracy: town
  hours: Mon-Fri 07:00-11:30, 12:30-15:00
  hoursNote: An older official page shows the break from 11 AM to noon.
  sourceIds: [veh, dir, visualbases]

- id: ramstein-vehicle-registration
  name: Vehicle Registration, Ramstein (substation)
  category: offices
  description: Handles renewals and transfers. It is upstairs in the base mall, near the movie theater.
  keywords: [license plates, POV, car]
  onBase: true
  area: Ramstein
  building: KMCC mall, second floor
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  hours: Mon-Thu 07:00-15:00; Fri 07:00-13:30
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: kapaun-vehicle-inspection
  name: Vehicle Safety Inspection, Kapaun
  category: offices
  description: The safety check that your car needs for registration. Make an appointment, or wait in the standby lane for a gap.
  keywords: [POV, car]
  onBase: true
  area: Kapaun
  building: Building 2807
  lat: 49.43
  lon: 7.7127
  pinAccuracy: town
  phone: '+496315366400'
  dsn: 489-6400
  hours: Mon-Fri 07:00-11:30, 12:30-15:30
  sourceIds: [veh, visualbases]

- id: vehicle-processing-center
  name: Kaiserslautern Vehicle Processing Center
  category: offices
  description: Pick up the car that you shipped, or drop it off when you leave.
  keywords: [VPC, POV, car shipping]
  onBase: true
  area: Kapaun
  building: Building 2806
  lat: 49.43
  lon: 7.7127
  pinAccuracy: town
  phone: '+4963135790088'
  dsn: 489-7750
  hours: Mon-Fri 08:00-16:00
  sourceIds: [veh, visualbases]

- id: ramstein-drivers-licensing
  name: Driver's Licensing, Ramstein
  category: offices
  description: Issues the U.S. Forces driver’s license. Confirm the building before you go.
  keywords: [USAREUR license, driving test]
  onBase: true
  area: Ramstein
  building: Building 2106
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: kleber-drivers-licensing
  name: Driver's Licensing, Kleber
  category: offices
  description: The Army’s office for the U.S. Forces driver’s license. Confirm the building before you go.
  keywords: [USAREUR license, driving test]
  onBase: true
  area: Kleber
  building: Building 3212
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  communitySourced: true
  sourceIds: [dir, visualbases]

- id: ramstein-tmo
  name: Ramstein TMO (personal property)
  category: offices
  description: The Traffic Management Office (TMO) arranges the pickup and delivery of your household goods.
  keywords: [HHG, movers, shipment]
  onBase: true
  area: Ramstein
  building: Building 2106, Room 212
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371472163'
  dsn: 480-2163
  sourceIds: [move-mil-offices, openstreetmap]

- id: army-transportation-office
  name: Army Transportation Office, Kaiserslautern
  category: offices
  description: Arranges household goods shipments for Army families, arriving and leaving.
  keywords: [HHG, movers, TMO]
  onBase: true
  area: Daenner
  building: Building 3104
  lat: 49.4458
  lon: 7.8215
  pinAccuracy: town
  dsn: 528-2426
  sourceIds: [mos-pets, visualbases]

- id: baumholder-personal-property
  name: Baumholder Personal Property Office
  category: offices
  description: Arranges household goods shipments for the Baumholder community.
  keywords: [HHG, movers, TMO]
  onBase: true
  area: Baumholder
  lat: 49.6281
  lon: 7.3272
  pinAccuracy: site
  phone: '+496111435317070'
  dsn: 531-7070
  sourceIds: [move-mil-offices, openstreetmap]

- id: ramstein-finance
  name: Ramstein Finance (86th Comptroller Squadron)
  category: offices
  description: Settles travel vouchers and starts your overseas pay. Ask about the arrival briefing in your first days.
  keywords: [TLA, OHA, COLA]
  onBase: true
  area: Ramstein
  building: Building 2108
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [ram-fin, fin, openstreetmap]

- id: ramstein-vat-utap-office
  name: Ramstein VAT and UTAP Office
  category: offices
  description: Buy forms that take value-added tax (VAT) off purchases, and join the Utility Tax Avoidance Program (UTAP). You can walk in.
  keywords: [tax relief]
  onBase: true
  area: Ramstein
  building: Building 2118
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371475309'
  dsn: 480-5309
  hours: Mon-Fri 08:00-16:00
  hoursNote: Sign in by 3:30 PM.
  sourceIds: [vat-ram, openstreetmap]

- id: kleber-vat-utap-office
  name: Kleber VAT and UTAP Office
  category: offices
  description: The Army’s counter for value-added tax (VAT) forms and the Utility Tax Avoidance Program (UTAP). The room and number are for VAT forms.
  keywords: [tax relief]
  onBase: true
  area: Kleber
  building: Building 3245, Room 116
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  phone: '+496111435419120'
  dsn: 541-9120
  communitySourced: true
  sourceIds: [dir, vat-ram, visualbases]

- id: rob-vat-office
  name: Rhine Ordnance Barracks VAT Office
  category: offices
  description: Sells value-added tax (VAT) relief forms inside the Java Café.
  keywords: [tax relief, ROB]
  onBase: true
  area: Rhine Ordnance Barracks
  building: Building 273
  lat: 49.4447
  lon: 7.6931
  pinAccuracy: town
  phone: '+496111435419089'
  dsn: 541-9089
  communitySourced: true
  sourceIds: [dir, vat-ram, visualbases]

- id: landstuhl-vat-office
  name: Landstuhl VAT Office
  category: offices
  description: Sells value-added tax (VAT) relief forms inside the library.
  keywords: [tax relief]
  onBase: true
  area: Landstuhl
  building: Building 3810
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  phone: '+496111435419126'
  dsn: 541-9126
  communitySourced: true
  sourceIds: [dir, vat-ram, openstreetmap]

- id: landstuhl-hospital-processing
  name: Landstuhl Hospital In- and Out-Processing
  category: offices
  description: Where people assigned to the hospital check in and out.
  keywords: [LRMC]
  onBase: true
  area: Landstuhl
  building: Building 3700
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  communitySourced: true
  sourceIds: [dir, openstreetmap]

- id: central-processing-facility
  name: Central Processing Facility
  category: offices
  description: Where soldiers in-process and out-process. Confirm the building with your sponsor.
  keywords: [CPF, clearing]
  onBase: true
  area: Kleber
  building: Building 3245
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  sourceIds: [general-guidance, visualbases]

- id: army-community-service
  name: Army Community Service (ACS), Kaiserslautern
  category: offices
  description: Ask here about relocation help and about borrowing household basics.
  keywords: [lending closet, loan closet]
  onBase: true
  area: Kleber
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  sourceIds: [general-guidance, visualbases]

- id: military-family-readiness-center
  name: Military & Family Readiness Center
  category: offices
  description: Ask here about help for newcomers, money questions and spouse jobs.
  keywords: [MFRC, loan locker]
  onBase: true
  area: Ramstein
  building: Building 2120
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [general-guidance, openstreetmap]

- id: ramstein-law-center
  name: Ramstein Law Center
  category: offices
  description: Ask here about legal advice, a notary or a power of attorney.
  keywords: [lawyer, JAG, legal office]
  onBase: true
  area: Ramstein
  building: Building 2137
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [general-guidance, openstreetmap]

- id: kaiserslautern-legal-services
  name: Kaiserslautern Legal Services Center
  category: offices
  description: Army legal assistance and claims, including powers of attorney, a notary and help with landlord problems.
  keywords: [lawyer, JAG, legal office]
  onBase: true
  area: Kleber
  building: Building 3210
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  sourceIds: [legal-center-brief, visualbases]

- id: ramstein-customs-office
  name: U.S. Forces Customs Office, Ramstein
  category: offices
  description: Ask here about import papers, and before you sell a duty-free item to someone without an ID card.
  keywords: [Zoll]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [general-guidance, openstreetmap]

- id: german-american-community-office
  name: German-American Community Office
  category: offices
  description: Staff who speak English and German help you with German offices and everyday questions, free of charge.
  keywords: [GACO, translation]
  onBase: false
  area: Kaiserslautern
  address: Rathaus Nord, Lauterstraße 2, 67657 Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  phone: '+496313633010'
  sourceIds: [gaco-anniversary, gaco-city, geonames]

- id: kaiserslautern-city-hall
  name: Kaiserslautern City Hall (Rathaus)
  category: offices
  description: The local government for anyone who lives inside the city limits.
  keywords: [town hall]
  onBase: false
  area: Kaiserslautern
  address: Willy-Brandt-Platz 1, Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  sourceIds: [wiki-kaiserslautern, geonames]

- id: landstuhl-municipal-office
  name: Landstuhl Municipal Office (Verbandsgemeinde)
  category: offices
  description: The local government for Landstuhl and the villages around it.
  keywords: [town hall, Rathaus]
  onBase: false
  area: Landstuhl
  address: Kaiserstraße 49, 66849 Landstuhl
  lat: 49.41306
  lon: 7.57021
  pinAccuracy: town
  sourceIds: [wiki-trippstadt, geonames]

- id: county-license-office
  name: County Driver's License Office (Kreisverwaltung)
  category: offices
  description: If you live in the county, ask here about an international driving permit. Confirm where the counter is before you go.
  keywords: [Führerscheinstelle]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  sourceIds: [general-guidance, geonames]

- id: city-license-office
  name: City Driver's License Office (Führerscheinstelle)
  category: offices
  description: If you live in the city, ask here about an international driving permit.
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  sourceIds: [general-guidance, geonames]

- id: us-consulate-frankfurt
  name: U.S. Consulate General Frankfurt
  category: offices
  description: The consulate for Rhineland-Palatinate. With a Defense Department ID card, use a passport office on base for routine applications.
  keywords: [embassy]
  onBase: false
  area: Frankfurt
  address: Gießener Straße 30, 60435 Frankfurt am Main
  lat: 50.14139
  lon: 8.69361
  pinAccuracy: exact
  phone: '+496975350'
  sourceIds: [wiki-consulate, r-passport]
