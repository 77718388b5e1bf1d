- id: ramstein-commissary
  name: Ramstein Commissary
  category: groceries
  description: American groceries for ID card holders with commissary privileges.
  keywords: [supermarket, food]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [general-guidance, openstreetmap]

- id: vogelweh-commissary
  name: Vogelweh Commissary
  category: groceries
  description: American groceries for ID card holders with commissary privileges.
  keywords: [supermarket, food]
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  sourceIds: [globalsecurity-vogelweh, openstreetmap]

- id: baumholder-commissary
  name: Baumholder Commissary
  category: groceries
  description: American groceries for ID card holders with commissary privileges.
  keywords: [supermarket, food]
  onBase: true
  area: Baumholder
  lat: 49.6281
  lon: 7.3272
  pinAccuracy: site
  sourceIds: [general-guidance, openstreetmap]

- id: kaiserslautern-weekly-market
  name: Kaiserslautern Weekly Market
  category: groceries
  description: Stalls of fruit, vegetables, cheese, meat and flowers in the middle of town.
  keywords: [farmers market, Wochenmarkt, food]
  onBase: false
  area: Kaiserslautern
  address: Stiftsplatz, 67655 Kaiserslautern
  lat: 49.44455
  lon: 7.77242
  pinAccuracy: exact
  hours: Tue, Sat 07:00-13:30
  isWeeklyEvent: true
  communitySourced: true
  sourceIds: [mk1, mk2, ka-morning-market, xm1]

- id: landstuhl-weekly-market
  name: Landstuhl Weekly Market
  category: groceries
  description: A small farmers' market on Friday mornings.
  keywords: [Wochenmarkt, food]
  onBase: false
  area: Landstuhl
  address: By the Stadthalle, Landstuhl
  lat: 49.41306
  lon: 7.57021
  pinAccuracy: town
  hours: Fri 07:00-12:00
  isWeeklyEvent: true
  communitySourced: true
  sourceIds: [mk1, geonames]

- id: homburg-weekly-market
  name: Homburg Weekly Market
  category: groceries
  description: A farmers' market on two days of the week.
  keywords: [Wochenmarkt, food]
  onBase: false
  area: Homburg
  address: Market square, Homburg
  lat: 49.32637
  lon: 7.33867
  pinAccuracy: town
  hours: Tue, Fri 08:00-14:00
  isWeeklyEvent: true
  communitySourced: true
  sourceIds: [mk1, geonames]

- id: globus-kaiserslautern
  name: Globus Kaiserslautern
  category: groceries
  description: A very large German supermarket.
  keywords: [food]
  onBase: false
  area: Kaiserslautern
  address: Merkurstraße, Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [general-guidance, geonames]

- id: kaufland-landstuhl
  name: Kaufland Landstuhl
  category: groceries
  description: A large German supermarket.
  keywords: [food]
  onBase: false
  area: Landstuhl
  lat: 49.41306
  lon: 7.57021
  pinAccuracy: town
  communitySourced: true
  sourceIds: [general-guidance, geonames]
