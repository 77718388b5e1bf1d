- id: ramstein-exchange
  name: Exchange (KMCC mall)
  category: services
  description: The department store in the Kaiserslautern Military Community Center (KMCC), across from the passenger terminal.
  keywords: [BX, PX, AAFES, shopping]
  onBase: true
  area: Ramstein
  building: KMCC mall
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [ka-kmcc, openstreetmap]

- id: ramstein-community-bank
  name: Community Bank, Ramstein
  category: services
  description: A bank branch listed in the base mall. Confirm the location before you go.
  keywords: [account, money]
  onBase: true
  area: Ramstein
  building: KMCC mall
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [ka-kmcc, openstreetmap]

- id: ramstein-service-credit-union
  name: Service Credit Union, Ramstein
  category: services
  description: A credit union branch listed in the base mall. Confirm the location before you go.
  keywords: [bank, account, money]
  onBase: true
  area: Ramstein
  building: KMCC mall
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [ka-kmcc, openstreetmap]

- id: ramstein-outdoor-recreation
  name: Ramstein Outdoor Recreation and Tickets & Tours
  category: services
  description: Book trips, tours and outings here.
  keywords: [MWR, ITT, travel]
  onBase: true
  area: Ramstein
  building: KMCC mall
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [ka-kmcc, openstreetmap]

- id: ramstein-northside-post-office
  name: Ramstein Northside Post Office
  category: services
  description: The main military post office on Ramstein.
  keywords: [mail, APO, package]
  onBase: true
  area: Ramstein
  building: Building 426
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [ka-northside-post-office, openstreetmap]

- id: ramstein-southside-post-office
  name: Ramstein Southside Post Office
  category: services
  description: A military post office on the south side of the base.
  keywords: [mail, APO, package]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [ramstein-postal-workers, openstreetmap]

- id: kapaun-post-office
  name: Kapaun Post Office
  category: services
  description: The military post office on Kapaun.
  keywords: [mail, APO, package]
  onBase: true
  area: Kapaun
  lat: 49.43
  lon: 7.7127
  pinAccuracy: town
  sourceIds: [ramstein-postal-workers, visualbases]

- id: ramstein-northside-chapel
  name: Ramstein Northside Chapel
  category: services
  description: You can walk in and talk to a chaplain.
  keywords: [church, counseling]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  hours: Mon-Fri 07:30-16:30
  hoursNote: These hours come from an old article, so confirm them.
  sourceIds: [ka-chap, openstreetmap]

- id: uso-ramstein
  name: USO Ramstein
  category: services
  description: A lounge for travelers, run by the United Service Organizations (USO). Ask for it in the passenger terminal.
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [general-guidance, openstreetmap]

- id: police-headquarters
  name: Police Headquarters (Polizeipräsidium Westpfalz)
  category: services
  description: 'The German police headquarters for the region. The number is for routine matters: in an emergency, call 110.'
  keywords: [Polizei]
  onBase: false
  area: Kaiserslautern
  address: Logenstraße 5, 67655 Kaiserslautern
  lat: 49.43733
  lon: 7.77125
  pinAccuracy: exact
  phone: '+496313690'
  vetted: true
  sourceIds: [pol, wiki-police]

- id: kaiserslautern-police-station
  name: Police Station Kaiserslautern 1
  category: services
  description: 'A German police station. The number reaches the regional switchboard: in an emergency, call 110.'
  keywords: [Polizei]
  onBase: false
  area: Kaiserslautern
  address: Gaustraße, Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  phone: '+496313690'
  sourceIds: [metropolnews-police, pol, geonames]

- id: landstuhl-police-station
  name: Police Station Landstuhl
  category: services
  description: 'A German police station. The number reaches the regional switchboard: in an emergency, call 110.'
  keywords: [Polizei]
  onBase: false
  area: Landstuhl
  address: Bahnstraße, Landstuhl
  lat: 49.41306
  lon: 7.57021
  pinAccuracy: town
  phone: '+496313690'
  vetted: true
  sourceIds: [police-landstuhl, pol, geonames]

- id: k-in-lautern
  name: K in Lautern
  category: services
  description: The downtown shopping mall.
  keywords: [stores]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [swr-barbarossafest, geonames]
