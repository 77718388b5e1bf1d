- id: kmc-housing-office
  name: KMC Housing Office
  category: housing
  description: The housing office of the Kaiserslautern Military Community (KMC). Check in and take the required briefing before you sign any lease. It opened a new facility in 2024, so confirm the building.
  keywords: [rental, contract, house hunting]
  onBase: true
  area: Vogelweh
  building: Building 1001
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  phone: '+496315366672'
  dsn: 489-6672
  sourceIds: [ka-hype44, r-housing, dvids-new-housing-office, dir, openstreetmap]

- id: housing-referral-office
  name: Housing Referral Office (off-base homes)
  category: housing
  description: The part of the Housing Office that helps with renting off base.
  keywords: [lease, landlord]
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  phone: '+496315366643'
  dsn: 489-6643
  sourceIds: [ka-hype44, openstreetmap]

- id: housing-facilities-section
  name: Housing Facilities Section (on-base homes)
  category: housing
  description: The part of the Housing Office that looks after families in base housing.
  keywords: [government quarters]
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  phone: '+496315367108'
  dsn: 489-7108
  sourceIds: [ka-hype44, openstreetmap]

- id: furnishings-management
  name: Furnishings Management Section
  category: housing
  description: Lends furniture and appliances. Call before you go, because listings disagree on whether it is at Einsiedlerhof or Vogelweh.
  keywords: [FMS, FMO, loaner, washer, wardrobe]
  onBase: true
  area: Einsiedlerhof
  lat: 49.431002
  lon: 7.662227
  pinAccuracy: town
  phone: '+496315366001'
  dsn: 489-6001
  sourceIds: [ka-hype44, dir, db-stations]

- id: dormitory-reception-center
  name: Dormitory Reception Center
  category: housing
  description: Assigns dorm rooms to airmen who come without family.
  onBase: true
  area: Ramstein
  building: Building 2108
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371473676'
  dsn: 480-3676
  sourceIds: [r-lodging, ka-hype44, openstreetmap]

- id: ramstein-lodging
  name: Air Force Lodging, Ramstein
  category: housing
  description: Temporary lodging on Ramstein for up to 30 days. The number reaches the reservations desk for all three locations.
  keywords: [hotel, TLF, inn]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371474920'
  dsn: 480-4920
  sourceIds: [r-lodging, rp-lodging, openstreetmap]

- id: vogelweh-lodging
  name: Air Force Lodging, Vogelweh
  category: housing
  description: Temporary lodging on Vogelweh for up to 30 days. The number reaches the reservations desk for all three locations.
  keywords: [hotel, TLF, inn]
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  phone: '+496371474920'
  dsn: 480-4920
  sourceIds: [r-lodging, rp-lodging, openstreetmap]

- id: landstuhl-lodging
  name: Air Force Lodging, Landstuhl
  category: housing
  description: Temporary lodging on Landstuhl Post for up to 30 days. The number reaches the reservations desk for all three locations.
  keywords: [hotel, TLF, inn]
  onBase: true
  area: Landstuhl
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  phone: '+496371474920'
  dsn: 480-4920
  sourceIds: [r-lodging, rp-lodging, openstreetmap]

- id: ramstein-u-fix-it
  name: U-Fix-It Self-Help Store, Ramstein
  category: housing
  description: Base residents can pick up recycling bags here at no cost.
  keywords: [yellow bags]
  onBase: true
  area: Ramstein
  building: Building 859
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [ka-recycling-law, openstreetmap]

- id: ikea-kaiserslautern
  name: IKEA Kaiserslautern
  category: housing
  description: Furniture and housewares, close to Vogelweh.
  keywords: [wardrobe, kitchen]
  onBase: false
  area: Kaiserslautern
  lat: 49.44044
  lon: 7.701132
  pinAccuracy: exact
  communitySourced: true
  sourceIds: [science-night-map]

- id: moebel-martin
  name: Möbel Martin Kaiserslautern
  category: housing
  description: A big furniture store.
  keywords: [wardrobe, kitchen]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [general-guidance, geonames]

- id: hornbach
  name: Hornbach Kaiserslautern
  category: housing
  description: A home improvement and garden store.
  keywords: [hardware, paint, DIY]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [general-guidance, geonames]

- id: bauhaus
  name: Bauhaus Kaiserslautern
  category: housing
  description: A home improvement store.
  keywords: [hardware, paint, DIY]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [general-guidance, geonames]
