- id: japanese-garden
  name: Japanese Garden
  category: sights
  description: A garden near downtown with koi, bridges and tea ceremonies. Check the season before a winter visit.
  keywords: [Japanischer Garten]
  onBase: false
  area: Kaiserslautern
  lat: 49.44799
  lon: 7.76633
  pinAccuracy: exact
  sourceIds: [heritage-map, humbo-kaiserslautern]

- id: gartenschau
  name: Gartenschau (dinosaur park)
  category: sights
  description: Life-size dinosaurs and playgrounds, open from about April to October.
  keywords: [kids]
  onBase: false
  area: Kaiserslautern
  lat: 49.448448
  lon: 7.749647
  pinAccuracy: exact
  sourceIds: [science-night-map, humbo-kaiserslautern]

- id: burg-nanstein
  name: Burg Nanstein
  category: sights
  description: A red sandstone castle ruin that looks out over Landstuhl. Expect steps, and closures in snow or ice.
  onBase: false
  area: Landstuhl
  address: Burgweg 1, 66849 Landstuhl
  lat: 49.409833
  lon: 7.573583
  pinAccuracy: exact
  phone: '+49637113460'
  sourceIds: [wiki-nanstein, burgenlandschaft-nanstein, nan]

- id: humbergturm
  name: Humbergturm
  category: sights
  description: An observation tower in the woods south of the city.
  keywords: [hike, view]
  onBase: false
  area: Kaiserslautern
  lat: 49.415029
  lon: 7.779889
  pinAccuracy: exact
  sourceIds: [science-night-map]

- id: karlstal-gorge
  name: Karlstal Gorge
  category: sights
  description: A walk of about 2 miles along a stream, crossing little wooden bridges.
  keywords: [hike]
  onBase: false
  area: Trippstadt
  lat: 49.34968
  lon: 7.75742
  pinAccuracy: exact
  sourceIds: [wiki-karlstal]

- id: gelterswoog
  name: Gelterswoog
  category: sights
  description: A swimming lake with a sandy beach and boats for rent. The pin marks the lake, not the parking lot.
  keywords: [kids]
  onBase: false
  area: Hohenecken
  address: B270, Kaiserslautern-Hohenecken
  lat: 49.39472
  lon: 7.69306
  pinAccuracy: exact
  sourceIds: [wiki-gelterswoog]

- id: vogelwoog
  name: Vogelwoog
  category: sights
  description: A pond in a nature preserve, with a playground and a barefoot trail.
  keywords: [kids, walk]
  onBase: false
  area: Kaiserslautern
  lat: 49.44698
  lon: 7.7221
  pinAccuracy: exact
  sourceIds: [wiki-vogelwoog]

- id: wildpark-betzenberg
  name: Wildpark Betzenberg
  category: sights
  description: See lynx, bison and wild boar for free, all year. Parking is on Entersweilerstraße.
  keywords: [kids, animals]
  onBase: false
  area: Kaiserslautern
  lat: 49.433362
  lon: 7.791624
  pinAccuracy: exact
  sourceIds: [wiki-wildpark, pfalz-mit-kids]

- id: fritz-walter-stadion
  name: Fritz-Walter-Stadion
  category: sights
  description: The stadium of the city’s soccer club, 1. FC Kaiserslautern.
  keywords: [FCK, football]
  onBase: false
  area: Kaiserslautern
  lat: 49.434652
  lon: 7.776432
  pinAccuracy: exact
  sourceIds: [science-night-map, humbo-kaiserslautern]

- id: pfalztheater
  name: Pfalztheater
  category: sights
  description: The city’s stage for opera, plays and concerts.
  keywords: [theater]
  onBase: false
  area: Kaiserslautern
  lat: 49.446875
  lon: 7.769721
  pinAccuracy: exact
  sourceIds: [science-night-map, heritage-map, humbo-kaiserslautern]

- id: kammgarn
  name: Kammgarn
  category: sights
  description: A venue for live music and other shows.
  keywords: [concert]
  onBase: false
  area: Kaiserslautern
  lat: 49.447248
  lon: 7.756385
  pinAccuracy: exact
  communitySourced: true
  sourceIds: [science-night-map, heritage-map]

- id: fruchthalle
  name: Fruchthalle
  category: sights
  description: A concert hall that was built as a market in the 1840s.
  onBase: false
  area: Kaiserslautern
  lat: 49.44572
  lon: 7.76997
  pinAccuracy: exact
  sourceIds: [heritage-map, the-passenger]

- id: kaiserpfalz
  name: Kaiserpfalz
  category: sights
  description: The remains of an emperor’s palace from the 1100s.
  keywords: [castle, history]
  onBase: false
  area: Kaiserslautern
  lat: 49.44577
  lon: 7.76807
  pinAccuracy: exact
  sourceIds: [heritage-map, the-passenger]

- id: stiftskirche
  name: Stiftskirche
  category: sights
  description: The medieval church in the middle of the old town.
  keywords: [history]
  onBase: false
  area: Kaiserslautern
  lat: 49.44441
  lon: 7.771
  pinAccuracy: exact
  sourceIds: [heritage-map, the-passenger]

- id: theodor-zink-museum
  name: Theodor-Zink-Museum
  category: sights
  description: A museum in the old town.
  keywords: [history]
  onBase: false
  area: Kaiserslautern
  lat: 49.44742
  lon: 7.77548
  pinAccuracy: exact
  sourceIds: [heritage-map]

- id: stadtpark
  name: Stadtpark
  category: sights
  description: A city park a short walk from the main train station.
  onBase: false
  area: Kaiserslautern
  lat: 49.4377
  lon: 7.76165
  pinAccuracy: exact
  sourceIds: [heritage-map]

- id: monte-mare
  name: monte mare Kaiserslautern
  category: sights
  description: A leisure pool. Ask about its swimming and sauna times.
  keywords: [kids]
  onBase: false
  area: Kaiserslautern
  lat: 49.453559
  lon: 7.810702
  pinAccuracy: exact
  communitySourced: true
  sourceIds: [science-night-map]

- id: zoo-kaiserslautern
  name: Zoo Kaiserslautern
  category: sights
  description: A 17-acre zoo in Siegelbach. Take bus 140 or 141 from the main train station.
  keywords: [kids, animals]
  onBase: false
  area: Siegelbach
  address: Zum Tierpark 10, 67661 Kaiserslautern
  lat: 49.46611
  lon: 7.68056
  pinAccuracy: exact
  sourceIds: [vrn-zoo, wiki-zoo]

- id: waschmuehle-pool
  name: Waschmühle Outdoor Pool
  category: sights
  description: A summer pool that is 165 meters long and unheated.
  keywords: [swimming, Freibad]
  onBase: false
  area: Kaiserslautern
  address: Morlauterer Straße, Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  sourceIds: [ka-outdoor-pools, geonames]

- id: warmfreibad-kaiserslautern
  name: Warmfreibad Kaiserslautern
  category: sights
  description: A heated outdoor pool, open in summer.
  keywords: [swimming]
  onBase: false
  area: Kaiserslautern
  address: Entersweilerstraße, Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  sourceIds: [ka-outdoor-pools, geonames]

- id: waldwarmfreibad-miesau
  name: Waldwarmfreibad Miesau
  category: sights
  description: A heated outdoor pool, open in summer.
  keywords: [swimming]
  onBase: false
  area: Bruchmühlbach-Miesau
  lat: 49.38333
  lon: 7.43333
  pinAccuracy: town
  sourceIds: [ka-swimming-season, geonames]

- id: freizeitbad-azur
  name: Freizeitbad Azur
  category: sights
  description: A family pool. Rebuilding was planned from 2025, so check what is open before you go.
  keywords: [swimming, kids]
  onBase: false
  area: Ramstein-Miesenbach
  lat: 49.44452
  lon: 7.55533
  pinAccuracy: town
  sourceIds: [wochenblatt-azur, geonames]

- id: burg-hohenecken
  name: Burg Hohenecken
  category: sights
  description: A hilltop castle ruin from around 1200, above the village of Hohenecken.
  keywords: [hike]
  onBase: false
  area: Hohenecken
  lat: 49.414741
  lon: 7.701379
  pinAccuracy: exact
  sourceIds: [wiki-hohenecken, welterbe-kaiserslautern]

- id: trippstadt-palace
  name: Trippstadt Palace
  category: sights
  description: A baroque mansion and garden, easy to combine with the Karlstal walk.
  keywords: [Schloss]
  onBase: false
  area: Trippstadt
  lat: 49.35935
  lon: 7.7748
  pinAccuracy: town
  sourceIds: [wiki-trippstadt-palace, geonames]

- id: dynamikum
  name: Dynamikum Science Center
  category: sights
  description: A hands-on science museum about movement, inside an old shoe factory.
  keywords: [kids, rainy day]
  onBase: false
  area: Pirmasens
  lat: 49.20145
  lon: 7.60529
  pinAccuracy: town
  sourceIds: [ka-2020-07-03, geonames]

- id: rosengarten-zweibruecken
  name: Rosengarten Zweibrücken
  category: sights
  description: A rose garden that hosts events in summer.
  onBase: false
  area: Zweibrücken
  address: Rosengartenstraße 50, 66482 Zweibrücken
  lat: 49.24686
  lon: 7.36977
  pinAccuracy: town
  sourceIds: [ka-calendar-2019-06, geonames]

- id: bad-duerkheim
  name: Bad Dürkheim
  category: sights
  description: A spa town on the German Wine Route.
  keywords: [day trip]
  onBase: false
  area: Bad Dürkheim
  lat: 49.4618
  lon: 8.17236
  pinAccuracy: town
  sourceIds: [general-guidance, geonames]

- id: speyer
  name: Speyer
  category: sights
  description: A town known for its cathedral and its technology museum.
  keywords: [day trip]
  onBase: false
  area: Speyer
  lat: 49.32083
  lon: 8.43111
  pinAccuracy: town
  sourceIds: [general-guidance, geonames]

- id: trier
  name: Trier
  category: sights
  description: A city known for its Roman buildings.
  keywords: [day trip]
  onBase: false
  area: Trier
  lat: 49.75565
  lon: 6.63935
  pinAccuracy: town
  sourceIds: [general-guidance, geonames]

- id: heidelberg
  name: Heidelberg
  category: sights
  description: A city known for its castle and old town.
  keywords: [day trip]
  onBase: false
  area: Heidelberg
  lat: 49.40768
  lon: 8.69079
  pinAccuracy: town
  sourceIds: [general-guidance, geonames]
