- id: zak-kapiteltal
  name: ZAK Kapiteltal
  category: recycling
  description: The regional waste center, which also accepts hazardous household waste. It is well outside town. Ask whether you need to book a time.
  keywords: [dump, trash, paint, Müll]
  onBase: false
  area: Kaiserslautern
  address: Kapiteltal, 67657 Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  phone: '+49631341170'
  hours: Mon-Thu 08:00-12:00, 13:00-16:00; Fri 08:00-12:00, 13:00-17:00; Sat 08:00-12:00
  hoursNote: These hours were published in 2019, so confirm them.
  sourceIds: [county-waste-guide-2019, geonames]

- id: wertstoffhof-daennerstrasse
  name: Wertstoffhof Daennerstraße
  category: recycling
  description: A recycling center run by the city.
  keywords: [dump, trash, Müll]
  onBase: false
  area: Kaiserslautern
  address: Daennerstraße, Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  hoursNote: Closed on Thursdays since August 2024.
  sourceIds: [wochenblatt-wertstoffhoefe, geonames]

- id: wertstoffhof-erfenbach
  name: Wertstoffhof Erfenbach
  category: recycling
  description: A recycling center that takes bulky items, indoor wood and rubble from city and county residents at no cost. Ask whether you need to book a time.
  keywords: [dump, trash, Sperrmüll]
  onBase: false
  area: Erfenbach
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  sourceIds: [wochenblatt-wertstoffhoefe, geonames]

- id: wertstoffhof-kindsbach
  name: Wertstoffhof Kindsbach
  category: recycling
  description: A county recycling center. People who live in the city can use it for free too.
  keywords: [dump, trash, Müll]
  onBase: false
  area: Kindsbach
  lat: 49.41667
  lon: 7.61667
  pinAccuracy: town
  sourceIds: [wochenblatt-wertstoffhoefe, geonames]

- id: ramstein-recycling-center
  name: Ramstein Recycling Center
  category: recycling
  description: Recycling drop-off for base residents only.
  keywords: [dump, trash]
  onBase: true
  area: Ramstein
  building: Building 5146
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  sourceIds: [ka-trash, ka-dispose-trash, openstreetmap]

- id: vogelweh-recycling-center
  name: Vogelweh Recycling Center
  category: recycling
  description: Recycling drop-off for base residents only. Ask which gate is closest.
  keywords: [dump, trash]
  onBase: true
  area: Vogelweh
  building: Building 2821
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  sourceIds: [ka-trash, ka-dispose-trash, openstreetmap]
