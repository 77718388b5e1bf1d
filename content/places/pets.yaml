- id: pulaski-veterinary-clinic
  name: Military Veterinary Clinic, Pulaski
  category: pets
  description: Register your pet here after you arrive, and bring its vaccination record. It does not treat emergencies, so ask for its list of German vets.
  keywords: [vet, dog, cat, Tierarzt]
  onBase: true
  area: Pulaski
  building: Building 2928
  lat: 49.4285
  lon: 7.693
  pinAccuracy: town
  phone: '+49637194641900'
  dsn: 590-1900
  hours: Mon-Wed, Fri 07:30-16:00; Thu 07:30-14:00
  hoursNote: An unofficial listing from 2026 shows 7 AM to 4 PM on all weekdays.
  closesOnLastWorkday: true
  sourceIds: [mos-pets, dir, visualbases]

- id: tierheim-kaiserslautern
  name: Tierheim Kaiserslautern (animal shelter)
  category: pets
  description: The city’s animal shelter. In 2010 it stopped accepting pets from Americans and placing pets with them, so ask about today’s policy.
  keywords: [dog, cat, adopt]
  onBase: false
  area: Einsiedlerhof
  address: Altes Forsthaus 11, Kaiserslautern-Einsiedlerhof
  lat: 49.431002
  lon: 7.662227
  pinAccuracy: town
  phone: '+496313503666'
  communitySourced: true
  sourceIds: [ka-pets-off-base, stripes-shelter, db-stations]

- id: tierrettung-kindsbach
  name: Tierrettung Kindsbach (animal rescue)
  category: pets
  description: A charity that rescues lost animals and animals in danger in the city and county.
  keywords: [dog, cat, lost pet]
  onBase: false
  area: Kindsbach
  lat: 49.41667
  lon: 7.61667
  pinAccuracy: town
  communitySourced: true
  sourceIds: [tierrettung-kindsbach, geonames]
