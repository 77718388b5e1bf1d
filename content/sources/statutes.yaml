- id: law-bkatv
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: Bußgeldkatalog-Verordnung, items 11.3.1 to 11.3.10
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-noise
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: 32. BImSchV (machine noise)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-owig
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: Ordnungswidrigkeitengesetz (OWiG)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-pack
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: VerpackDG (packaging law)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-stgb
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: Strafgesetzbuch (StGB)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-stvg
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: Straßenverkehrsgesetz (StVG)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-stvo
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: Straßenverkehrs-Ordnung (StVO)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-stvzo
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: Straßenverkehrs-Zulassungs-Ordnung (StVZO)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: law-trzollv
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: Truppenzollverordnung (TrZollV)
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: usc31
  publisher: US Code (copy)
  title: Title 31, section 3721(g)
  url: https://github.com/codexstanford/markdonw-chunck-of-the-usa-code
  date: 2023-04
- id: usc37
  publisher: US Code (copy)
  title: Title 37, section 453(g)
  url: https://github.com/codexstanford/markdonw-chunck-of-the-usa-code
  date: 2023-04
