- id: wiki-kmc
  publisher: Wikipedia
  title: Kaiserslautern Military Community
- id: openstreetmap
  publisher: OpenStreetMap contributors
  title: Installation map points
  url: https://www.openstreetmap.org/copyright
  date: 2026-11-25
- id: globalsecurity-vogelweh
  publisher: GlobalSecurity.org
  title: Vogelweh
  url: https://www.globalsecurity.org/military/facility/vogelweh.htm
- id: ka-kleber
  publisher: Kaiserslautern American
  title: 'ABC in KMC: Unique Twenty-Third Kaserne'
  url: https://www.kaiserslauternamerican.com/abc-in-kmc-unique-twenty-third-kaserne/
- id: promobil-daennerplatz
  publisher: promobil
  title: Stellplatz Daennerplatz
  url: https://www.promobil.de/neuheiten/stellplatz-tipp-kaiserslautern-stellplatz-daennerplatz/
- id: geonames
  publisher: GeoNames
  title: Town map points
  url: https://www.geonames.org/
- id: wiki-kmc-sites
  publisher: Wikipedia
  title: US military sites around Kaiserslautern
- id: wiki-lrmc
  publisher: Wikipedia
  title: Landstuhl Regional Medical Center
- id: db-stations
  publisher: Deutsche Bahn
  title: Station data
  date: 2022-12-27
- id: ka-visitor-pass
  publisher: Kaiserslautern American
  title: KMC visitors on base require pass
  url: https://www.kaiserslauternamerican.com/kmc-visitors-on-base-require-pass/
- id: move-mil-offices
  publisher: Department of Defense
  title: move.mil office list
  url: https://github.com/deptofdefense/move.mil
  date: 2018-07-27
- id: gaco-anniversary
  publisher: Mittelrhein-Tageblatt
  title: GACO wird heute volljährig
  url: https://www.mittelrhein-tageblatt.de/kaiserslautern-gaco-wird-heute-volljaehrig-seit-18-jahren-motor-deutsch-amerikanischer-beziehungen-in-kaiserslautern-14654/
  date: 2021-02
- id: gaco-city
  publisher: City of Kaiserslautern
  title: Deutsch-Amerikanisches Bürgerbüro
  url: https://www.kaiserslautern.de/arbeit_bildung_wissenschaft/internationales_kaiserslautern/deutsch-amerikanisches_buergerbuero/index.html.de
- id: wiki-kaiserslautern
  publisher: Wikipedia
  title: Kaiserslautern
  url: https://de.wikipedia.org/wiki/Kaiserslautern
- id: wiki-trippstadt
  publisher: Wikipedia
  title: Trippstadt
- id: wiki-consulate
  publisher: Wikipedia
  title: Consulate General of the United States in Frankfurt
  url: https://en.wikipedia.org/wiki/Consulate_General_of_the_United_States_in_Frankfurt
- id: ka-recycling-law
  publisher: Kaiserslautern American
  title: "Recycling: it's the law"
  url: https://kaiserslauternamerican.com/recycling-its-the-law
- id: science-night-map
  publisher: Community project
  title: Lange Nacht der Wissenschaft map
  url: https://github.com/leitte/Lange-Nacht-der-Wissenschaft
  date: 2025-05-13
- id: ka-86-mds
  publisher: Kaiserslautern American
  title: 86th MDS celebrates 30 years of partnership with LRMC
  url: https://www.kaiserslauternamerican.com/86th-mds-celebrates-30-years-of-partnership-with-lrmc/
  date: 2023-04
- id: wiki-westpfalz-klinikum
  publisher: Wikipedia
  title: Westpfalz-Klinikum
- id: westpfalz-klinikum-sites
  publisher: Westpfalz-Klinikum
  title: Unsere Standorte
  url: http://www.westpfalz-klinikum.de/ueber-uns/unsere-standorte/
- id: dodea-ramstein-es
  publisher: DoDEA
  title: Ramstein Elementary School
  url: https://www.dodea.edu/RamsteinES/policy.cfm
- id: dodea-ramstein-is
  publisher: DoDEA
  title: Ramstein Intermediate School handbook
  url: https://ramsteinis.dodea.edu/school-handbook
  date: '2024'
- id: dodea-kaiserslautern-ms
  publisher: DoDEA
  title: Kaiserslautern Middle School
  url: https://kaiserslauternms.dodea.edu/
  date: 2023-09
- id: dodea-sembach-es
  publisher: DoDEA
  title: Sembach Elementary School
  url: https://www.dodea.edu/SembachES/policy.cfm
- id: ka-morning-market
  publisher: Kaiserslautern American
  title: Explore the Kaiserslautern morning market
  url: https://kaiserslauternamerican.com/explore-the-kaiserslautern-morning-market
- id: stripes-spinnraedl
  publisher: Stars and Stripes
  title: 'After Hours: Spinnrädl'
  url: https://www.stripes.com/living/after-hours-spinnra-dl-good-food-good-wine-good-cigars-1.58816
- id: blog-spinnraedl
  publisher: Around the Wherever
  title: 'Restaurant review: Spinnrädl'
  url: http://aroundthewherever.blogspot.com/2013/06/restaurant-review-spinnradl.html?m=0
  date: 2013-06-27
- id: stripes-brauhaus
  publisher: Stars and Stripes
  title: Brauhaus an der Gartenschau serves German fare
  url: https://www.stripes.com/travel/brauhaus-an-der-gartenschau-serves-german-fare-in-a-pleasant-kaiserslautern-location-1.484180
  date: 2017-08-23
- id: speisekartezone
  publisher: Speisekartezone
  title: Restaurant listing
  url: https://speisekartezone.de/dish/vanilleeis-mit-heissen-himbeeren-und-sahne
- id: the-passenger
  publisher: The Passenger
  title: Travel posts about Germany
  url: https://the-passenger.de/tag/germany/page/75
- id: gastroguide-ramstein
  publisher: GastroGuide
  title: Restaurants in Ramstein-Miesenbach
  url: https://holisticferret.gastroguide.de/city/ramstein-miesenbach/pg/1
  date: 2019-02-23
- id: wiki-nanstein
  publisher: Wikipedia
  title: Nanstein Castle
  url: https://en.m.wikipedia.org/wiki/Nanstein_Castle
- id: ka-canteen
  publisher: Kaiserslautern American
  title: Article on the German Canteen
  url: https://kaiserslauternamerican.com/?p=61984
- id: ka-kmcc
  publisher: Kaiserslautern American
  title: Contractors complete finishing touches on KMCC
  url: https://www.kaiserslauternamerican.com/contractors-complete-finishing-touches-on-kmcc/
- id: ka-pets-off-base
  publisher: Kaiserslautern American
  title: German laws govern pets off base
  url: https://www.kaiserslauternamerican.com/german-laws-govern-pets-off-base/
- id: stripes-shelter
  publisher: Stars and Stripes
  title: Kaiserslautern shelter won't house U.S. pets
  url: https://www.stripes.com/news/kaiserslautern-shelter-won-t-house-u-s-pets-1.100383
  date: 2010-03-29
- id: tierrettung-kindsbach
  publisher: Animal Sunshine Farm
  title: Tierrettung Kindsbach muss immer öfter ausrücken
  url: https://animal-sunshine-farm.de/tierrettung-kindsbach-muss-immer-oefter-ausruecken/
- id: county-waste-guide-2019
  publisher: Kaiserslautern County
  title: Abfallratgeber 2019
  url: https://de.readkong.com/page/abfallratgeber-2019-abfallwirtschaft-im-landkreis-1638986
  date: '2019'
- id: wochenblatt-wertstoffhoefe
  publisher: Wochenblatt
  title: 'Wertstoffhöfe: Annahmespektrum und Öffnungszeiten'
  url: https://wochenblatt-reporter.de/kaiserslautern/c-lokales/wertstoffhoefe-annahmespektrum-und-oeffnungszeiten-in-stadt-und-kreis_a576346
  date: '2024'
- id: ka-dispose-trash
  publisher: Kaiserslautern American
  title: Residents must learn how to dispose of trash
  url: https://www.kaiserslauternamerican.com/residents-must-learn-how-to-dispose-of-trash/
- id: ka-northside-post-office
  publisher: Kaiserslautern American
  title: Northside Post Office temporary move, return
  url: https://kaiserslauternamerican.com/northside-post-office-temporary-move-return
- id: ramstein-postal-workers
  publisher: Ramstein Air Base
  title: Ramstein postal workers prove delivering mail is mission critical
  url: http://www.ramstein.af.mil/News/Features/Display/Article/305906/ramstein-postal-workers-prove-delivering-mail-is-mission-critical/
- id: wiki-police
  publisher: Wikipedia
  title: Polizeipräsidium Westpfalz
  date: 2022-08-23
- id: metropolnews-police
  publisher: Metropolnews
  title: 'Kaiserslautern: Die Polizei-News'
  url: https://metropolnews.info/mp419839/kaiserslautern-die-polizei-news-848
  date: '2019'
- id: police-landstuhl
  publisher: Rhineland-Palatinate police
  title: Press release
  url: https://www.presseportal.de/blaulicht/pm/117683/5767624
  date: 2024-04
- id: swr-barbarossafest
  publisher: SWR
  title: Barbarossafest beginnt
  url: https://www.swr.de/swraktuell/rheinland-pfalz/kaiserslautern/kaiserslautern-swinging-lautern-barbarossafest-beginnt-106.html
  date: 2023-09
- id: heritage-map
  publisher: Community project
  title: Kaiserslautern heritage map
  url: https://github.com/mananmpatel/kaiserslautern-heritage-map
  date: 2026-06-15
- id: humbo-kaiserslautern
  publisher: Humbo
  title: Kaiserslautern
  url: https://humbo.com/de/kaiserslautern
- id: burgenlandschaft-nanstein
  publisher: Burgenlandschaft Pfalz
  title: Burg- und Schlossruine Nanstein
  url: https://burgenlandschaft-pfalz.de/weitere-monumente/burg-und-schlossruine-nanstein
- id: wiki-karlstal
  publisher: Wikipedia
  title: Karlstal
  date: 2024-04-25
- id: wiki-gelterswoog
  publisher: Wikipedia
  title: Gelterswoog
- id: wiki-vogelwoog
  publisher: Wikipedia
  title: Vogelwoog
- id: wiki-wildpark
  publisher: Wikipedia
  title: Betzenberg Wildlife Park
  date: 2015-05
- id: pfalz-mit-kids
  publisher: Pfalz mit Kids
  title: Wildpark Kaiserslautern
  url: https://pfalzmitkids.de/wildpark-kaiserslautern
- id: vrn-zoo
  publisher: VRN
  title: Zoo Kaiserslautern
  url: https://www.vrn.de/freizeit/parks/zoo-kaiserslautern/index.html
- id: ka-outdoor-pools
  publisher: Kaiserslautern American
  title: Outdoor swimming pools to open
  url: https://www.kaiserslauternamerican.com/outdoor-swimming-pools-to-open/
- id: ka-swimming-season
  publisher: Kaiserslautern American
  title: Swimming season splashes into summer
  url: https://www.kaiserslauternamerican.com/swimming-season-splashes-into-summer/
- id: wochenblatt-azur
  publisher: Wochenblatt
  title: Freizeitbad Azur topic page
  url: https://wochenblatt-reporter.de/tag/freizeitbad-azur?tag=ramstein-miesenbach
- id: welterbe-kaiserslautern
  publisher: Deutsches Welterbe
  title: Kaiserslautern
  url: http://deutsches-welterbe.de/rheinland-pfalz/kaiserslautern/
- id: wiki-trippstadt-palace
  publisher: Wikipedia
  title: Trippstadter Schloss
- id: ka-2020-07-03
  publisher: Kaiserslautern American
  title: Issue of July 3, 2020
  url: https://issuu.com/advantinews/docs/ka_jul_03_2020?mode=embed
  date: 2020-07-03
- id: ka-calendar-2019-06
  publisher: Kaiserslautern American
  title: Mark your calendar, June 2019
  url: https://kaiserslauternamerican.com/mark-your-calendar-june-2019-4
  date: 2019-06
- id: visualbases
  publisher: VisualBases
  title: Installation map points
  url: https://acephali92.github.io/VisualBases/
  date: 2026-09
- id: wiki-hohenecken
  publisher: Wikipedia
  title: Burg Hohenecken
- id: wiki-zoo
  publisher: Wikipedia
  title: Zoo Kaiserslautern
  url: https://de.wikipedia.org/wiki/Zoo_Kaiserslautern
- id: legal-center-brief
  publisher: Kaiserslautern Legal Services Center (third-party copy)
  title: In Processing Brief
  url: http://slideplayer.com/slide/4277982/
- id: dvids-new-housing-office
  publisher: DVIDS
  title: KMC's Housing Office facility unveiled
  url: https://www.dvidshub.net/news/468311/kmcs-housing-office-facility-transforms-into-heart-and-soul-community-75m-facility-unveiled
  date: 2024-04
- id: ka-briggs
  publisher: Kaiserslautern American
  title: United States v. Briggs
  url: https://kaiserslauternamerican.com/united-states-v-briggs-5-year-statute-of-limitations-removed-for-rape-offenses-occurring-between-1986-and-2006
