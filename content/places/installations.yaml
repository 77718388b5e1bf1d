- id: ramstein-air-base
  name: Ramstein Air Base
  category: installations
  description: The community’s main Air Force base, next to the town of Ramstein-Miesenbach. The number reaches the base operator.
  keywords: [RAB, air force]
  onBase: true
  area: Ramstein
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371471110'
  dsn: 480-1110
  sourceIds: [dsn1, wiki-kmc, openstreetmap]

- id: vogelweh
  name: Vogelweh
  category: installations
  description: Base housing, schools and a commissary at the western end of Kaiserslautern.
  onBase: true
  area: Vogelweh
  lat: 49.4318
  lon: 7.7143
  pinAccuracy: site
  sourceIds: [globalsecurity-vogelweh, openstreetmap]

- id: kapaun-air-station
  name: Kapaun Air Station
  category: installations
  description: 'The post for everything to do with your car: pickup, inspection and registration.'
  keywords: [Kapaun Barracks]
  onBase: true
  area: Kapaun
  lat: 49.43
  lon: 7.7127
  pinAccuracy: town
  sourceIds: [globalsecurity-vogelweh, dir, visualbases]

- id: pulaski-barracks
  name: Pulaski Barracks
  category: installations
  description: Army post beside Vogelweh, home to the military vet and a gate access office.
  onBase: true
  area: Pulaski
  lat: 49.4285
  lon: 7.693
  pinAccuracy: town
  sourceIds: [globalsecurity-vogelweh, dir, visualbases]

- id: rhine-ordnance-barracks
  name: Rhine Ordnance Barracks
  category: installations
  description: Army post near Vogelweh that almost everyone calls ROB.
  keywords: [ROB]
  onBase: true
  area: Rhine Ordnance Barracks
  lat: 49.4447
  lon: 7.6931
  pinAccuracy: town
  sourceIds: [globalsecurity-vogelweh, dir, visualbases]

- id: kleber-kaserne
  name: Kleber Kaserne
  category: installations
  description: Army post with the personnel offices. It stands across from the main cemetery, about 1.5 miles east of downtown.
  onBase: true
  area: Kleber
  address: Mannheimer Straße, Kaiserslautern
  lat: 49.4409
  lon: 7.8159
  pinAccuracy: town
  sourceIds: [ka-kleber, promobil-daennerplatz, dir, visualbases]

- id: daenner-kaserne
  name: Daenner Kaserne
  category: installations
  description: Army post where you find the transportation office.
  onBase: true
  area: Daenner
  lat: 49.4458
  lon: 7.8215
  pinAccuracy: town
  sourceIds: [wiki-kmc, mos-pets, visualbases]

- id: panzer-kaserne
  name: Panzer Kaserne (Kaiserslautern)
  category: installations
  description: Army post in Kaiserslautern. There is another Panzer Kaserne near Stuttgart, so check the town in your maps app.
  onBase: true
  area: Panzer
  lat: 49.442
  lon: 7.8362
  pinAccuracy: town
  sourceIds: [wiki-kmc, wiki-kmc-sites, visualbases]

- id: landstuhl-post
  name: Landstuhl Post (Wilson Barracks)
  category: installations
  description: The post on the hill above Landstuhl, with the military hospital and some base housing.
  onBase: true
  area: Landstuhl
  lat: 49.4042
  lon: 7.5603
  pinAccuracy: site
  sourceIds: [wiki-lrmc, dir, openstreetmap]

- id: sembach-kaserne
  name: Sembach Kaserne
  category: installations
  description: Army post northeast of Kaiserslautern, just over a mile north of the village of Sembach.
  onBase: true
  area: Sembach
  lat: 49.5321
  lon: 7.8659
  pinAccuracy: site
  sourceIds: [wiki-kmc, openstreetmap]

- id: einsiedlerhof-air-station
  name: Einsiedlerhof Air Station
  category: installations
  description: A small Air Force site at the western tip of Kaiserslautern.
  onBase: true
  area: Einsiedlerhof
  lat: 49.431002
  lon: 7.662227
  pinAccuracy: town
  sourceIds: [wiki-kmc, db-stations]

- id: miesau-army-depot
  name: Miesau Army Depot
  category: installations
  description: Army depot off the A6 autobahn at the Bruchmühlbach-Miesau exit.
  onBase: true
  area: Miesau
  lat: 49.39222
  lon: 7.40833
  pinAccuracy: site
  sourceIds: [wiki-kmc, wiki-kmc-sites]

- id: baumholder
  name: Baumholder (Smith Barracks)
  category: installations
  description: A separate Army community in the same garrison. It has its own offices for most errands.
  onBase: true
  area: Baumholder
  lat: 49.6281
  lon: 7.3272
  pinAccuracy: site
  sourceIds: [ka-kleber, openstreetmap]
