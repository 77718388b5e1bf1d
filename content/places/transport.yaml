- id: ramstein-passenger-terminal
  name: Ramstein Passenger Terminal
  category: transport
  description: Patriot Express and space-available flights use this terminal. With a booked seat, be inside 4.5 hours before departure.
  keywords: [airport, rotator, Space-A, AMC]
  onBase: true
  area: Ramstein
  building: Building 3333
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  phone: '+496371464441'
  dsn: 479-4441
  hours: Mon-Sat 04:00-22:00; Sun 06:00-22:00
  closesOnHolidays: false
  sourceIds: [amc-ramstein, openstreetmap]

- id: kaiserslautern-hauptbahnhof
  name: Kaiserslautern Hauptbahnhof
  category: transport
  description: The city’s main train station.
  keywords: [Bahnhof]
  onBase: false
  area: Kaiserslautern
  address: Bahnhofstraße 1, 67655 Kaiserslautern
  lat: 49.436137
  lon: 7.768716
  pinAccuracy: exact
  sourceIds: [db-stations]

- id: landstuhl-station
  name: Landstuhl Station
  category: transport
  description: The train station in Landstuhl.
  keywords: [Bahnhof]
  onBase: false
  area: Landstuhl
  address: Bahnstraße 1, 66849 Landstuhl
  lat: 49.416287
  lon: 7.565931
  pinAccuracy: exact
  sourceIds: [db-stations]

- id: ramstein-station
  name: Ramstein Station
  category: transport
  description: The train station in the town of Ramstein, outside the base.
  keywords: [Bahnhof]
  onBase: false
  area: Ramstein
  address: Bahnhofstraße 2, 66877 Ramstein
  lat: 49.448755
  lon: 7.556715
  pinAccuracy: exact
  sourceIds: [db-stations]

- id: vogelweh-station
  name: Vogelweh Station
  category: transport
  description: The train stop at Vogelweh, outside the base.
  keywords: [Bahnhof]
  onBase: false
  area: Kaiserslautern
  address: Kaiserstraße 1, 67661 Kaiserslautern
  lat: 49.438535
  lon: 7.706011
  pinAccuracy: exact
  sourceIds: [db-stations]

- id: einsiedlerhof-station
  name: Einsiedlerhof Station
  category: transport
  description: The train stop in Einsiedlerhof.
  keywords: [Bahnhof]
  onBase: false
  area: Kaiserslautern
  address: Weilerbacher Straße 7, 67661 Kaiserslautern
  lat: 49.431002
  lon: 7.662227
  pinAccuracy: exact
  sourceIds: [db-stations]

- id: kindsbach-station
  name: Kindsbach Station
  category: transport
  description: The train stop in Kindsbach.
  keywords: [Bahnhof]
  onBase: false
  area: Kindsbach
  address: Eisenbahnstraße 38, 66862 Kindsbach
  lat: 49.419371
  lon: 7.612836
  pinAccuracy: exact
  sourceIds: [db-stations]

- id: bruchmuehlbach-miesau-station
  name: Bruchmühlbach-Miesau Station
  category: transport
  description: The train stop in Bruchmühlbach-Miesau.
  keywords: [Bahnhof]
  onBase: false
  area: Bruchmühlbach-Miesau
  address: Am Bahnhof 30, 66892 Bruchmühlbach-Miesau
  lat: 49.385343
  lon: 7.443979
  pinAccuracy: exact
  sourceIds: [db-stations]

- id: enkenbach-station
  name: Enkenbach Station
  category: transport
  description: The train station in Enkenbach.
  keywords: [Bahnhof]
  onBase: false
  area: Enkenbach
  address: Bahnhofstraße 2, 67677 Enkenbach
  lat: 49.489933
  lon: 7.899501
  pinAccuracy: exact
  sourceIds: [db-stations]
