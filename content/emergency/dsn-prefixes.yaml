- prefix: '478'
  civilianPrefix: '+496371405'
  area: Ramstein
  sourceIds: [dsn1, dsn2]

- prefix: '479'
  civilianPrefix: '+49637146'
  area: Ramstein
  sourceIds: [dsn1, dsn2, ka-dava]

- prefix: '480'
  civilianPrefix: '+49637147'
  area: Ramstein
  sourceIds: [dsn1, dsn2, ka-hype44]

- prefix: '481'
  civilianPrefix: '+496372842'
  area: Miesau
  sourceIds: [dsn2]

- prefix: '483'
  civilianPrefix: '+49631411'
  area: Kleber
  sourceIds: [dsn1, dsn2]

- prefix: '484'
  civilianPrefix: '+49631413'
  area: Kaiserslautern
  sourceIds: [dsn1, dsn2]

- prefix: '485'
  civilianPrefix: '+4967836'
  area: Baumholder
  sourceIds: [dsn1, dsn2]

- prefix: '486'
  civilianPrefix: '+49637186'
  area: Landstuhl
  sourceIds: [dsn2]

- prefix: '489'
  civilianPrefix: '+49631536'
  area: Vogelweh and Kapaun
  sourceIds: [dsn1, dsn2, veh]

- prefix: '493'
  civilianPrefix: '+496313406'
  area: Rhine Ordnance Barracks
  sourceIds: [dsn1, dsn2, rp-out]

- prefix: '495'
  civilianPrefix: '+49633186'
  area: Pirmasens
  sourceIds: [dsn2]

- prefix: '496'
  civilianPrefix: '+49630267'
  area: Sembach
  sourceIds: [dsn2]

- prefix: '531'
  civilianPrefix: '+49611143531'
  area: Baumholder
  sourceIds: [dsn1, dsn2, rp-out]

- prefix: '537'
  civilianPrefix: '+49611143537'
  area: Wiesbaden
  sourceIds: [dsn1, dsn2, sharp2]

- prefix: '541'
  civilianPrefix: '+49611143541'
  area: Army garrison, Kaiserslautern
  sourceIds: [dsn1, dsn2, rp-out]

- prefix: '542'
  civilianPrefix: '+49611143542'
  area: Kaiserslautern and Sembach
  sourceIds: [dsn1, dsn2, veh]

- prefix: '544'
  civilianPrefix: '+49611143544'
  area: Sembach
  sourceIds: [dsn2]

- prefix: '545'
  civilianPrefix: '+49611143545'
  area: Sembach and schools
  sourceIds: [dsn1, dsn2]

- prefix: '549'
  civilianPrefix: '+49611143549'
  area: Sembach
  sourceIds: [dsn2]

- prefix: '552'
  civilianPrefix: '+49611143552'
  area: Sembach
  sourceIds: [dsn2]

- prefix: '581'
  civilianPrefix: '+49631411'
  area: Kleber
  sourceIds: [dsn1, dsn2]

- prefix: '590'
  civilianPrefix: '+4963719464'
  area: Army medical, including Landstuhl
  sourceIds: [dsn1, dsn2, mos-pets]
