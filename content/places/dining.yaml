- id: spinnraedl
  name: Spinnrädl
  category: dining
  description: Regional dishes in a historic half-timbered house near the Stiftskirche.
  keywords: [restaurant, food]
  onBase: false
  area: Kaiserslautern
  address: Schillerstraße 1, Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [stripes-spinnraedl, blog-spinnraedl, geonames]

- id: brauhaus-am-markt
  name: Brauhaus am Markt
  category: dining
  description: A brewpub in the downtown pedestrian area.
  keywords: [restaurant, food, beer]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [stripes-brauhaus, geonames]

- id: brauhaus-an-der-gartenschau
  name: Brauhaus an der Gartenschau
  category: dining
  description: German food with outdoor seating, at the entrance to the dinosaur park.
  keywords: [restaurant, beer]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [stripes-brauhaus, geonames]

- id: bremerhof
  name: Bremerhof
  category: dining
  description: An inn in the woods below the Humberg tower.
  keywords: [restaurant, food]
  onBase: false
  area: Kaiserslautern
  lat: 49.416823
  lon: 7.763354
  pinAccuracy: exact
  communitySourced: true
  sourceIds: [science-night-map]

- id: burgschaenke
  name: Burgschänke
  category: dining
  description: A country inn with a courtyard and a regional menu that follows the seasons.
  keywords: [restaurant, food]
  onBase: false
  area: Kaiserslautern
  address: Schloßstraße 1, 67661 Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [speisekartezone, geonames]

- id: cafe-extrablatt
  name: Café Extrablatt
  category: dining
  description: The downtown branch of a café and bar chain.
  keywords: [restaurant, food, coffee]
  onBase: false
  area: Kaiserslautern
  lat: 49.443
  lon: 7.77161
  pinAccuracy: town
  communitySourced: true
  sourceIds: [the-passenger, geonames]

- id: big-emma
  name: Big Emma
  category: dining
  description: Famous for huge portions. There is a beer garden.
  keywords: [restaurant, food]
  onBase: false
  area: Ramstein-Miesenbach
  lat: 49.44452
  lon: 7.55533
  pinAccuracy: town
  communitySourced: true
  sourceIds: [gastroguide-ramstein, geonames]

- id: burg-nanstein-restaurant
  name: Restaurant at Burg Nanstein
  category: dining
  description: The inn at the castle gate has a terrace with a view.
  keywords: [food]
  onBase: false
  area: Landstuhl
  lat: 49.409833
  lon: 7.573583
  pinAccuracy: exact
  communitySourced: true
  sourceIds: [nan, wiki-nanstein]

- id: ramstein-german-canteen
  name: German Canteen, Ramstein
  category: dining
  description: Has served German meals on base since 1954.
  keywords: [restaurant, food, Kantine]
  onBase: true
  area: Ramstein
  building: Building 2400
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  hours: Mon-Fri 06:00-18:00
  hoursNote: These hours come from an old article, so confirm them.
  communitySourced: true
  sourceIds: [ka-canteen, openstreetmap]

- id: kmcc-food-court
  name: KMCC Food Court
  category: dining
  description: Fast food inside the Kaiserslautern Military Community Center (KMCC), the base mall.
  keywords: [restaurant]
  onBase: true
  area: Ramstein
  building: KMCC mall
  lat: 49.4414
  lon: 7.6012
  pinAccuracy: site
  communitySourced: true
  sourceIds: [ka-kmcc, openstreetmap]
