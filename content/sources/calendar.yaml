- id: lftg
  publisher: Rhineland-Palatinate, via Lexaris
  title: Feiertagsgesetz
  url: https://lexaris.de/book/version/documentflat/head/1324447
  date: 2023-06-13
- id: lftg2
  publisher: Rhineland-Palatinate, via umwelt-online
  title: Feiertagsgesetz
  url: https://umwelt-online.de/recht/arbeitss/arbeitsrecht/laender/rp/feiertg.htm
  date: '2009'
- id: laden
  publisher: Rhineland-Palatinate
  title: Ladenöffnungsgesetz, section 3
  url: http://landesrecht.rlp.de/jportal/portal/t/f5x/page/bsrlpprod.psml?pid=Dokumentanzeige&showdoccase=1&js_peid=Trefferliste&documentnumber=2&numberofresults=2&fromdoctodoc=yes&doc.id=jlr-L%C3%96GRPpP3
  date: 2006-11-21
- id: bm
  publisher: Bruchmühlbach-Miesau municipality
  title: Ladenöffnungszeiten einhalten
  url: https://bruchmuehlbach-miesau.de/buergerservice/leistungen/RLP:entry:156873/ladenoeffnungszeiten-einhalten
- id: dh
  publisher: date-holidays (ISC and CC BY-SA 4.0)
  title: Holiday data, version 3.39.2
- id: usc
  publisher: U.S. Bankruptcy Court, Western Oklahoma
  title: Holidays
  url: https://www.okwb.uscourts.gov/holidays
- id: fin
  publisher: Ramstein Air Base
  title: Finance Customer Service
  url: https://www.ramstein.af.mil/Contact/Ramstein-Finance-Customer-Service/
  date: '2021'
- id: fas1
  publisher: Kaiserslautern American
  title: Fasching continues with dances, parades
  url: https://kaiserslauternamerican.com/fasching-continues-with-dances-parades
- id: fas2
  publisher: Kaiserslautern American
  title: Fasching continues with parties, dances, parades
  url: https://www.kaiserslauternamerican.com/fasching-continues-with-parties-dances-parades/
- id: rif1
  publisher: tourismus.de
  title: Rhein in Flammen 2018
  url: https://tourismus.de/news/rhein-in-flammen-2018-mit-viel-musik-290520181
  date: 2018-05
- id: rif2
  publisher: VRM Wochenblätter
  title: Lebensfreude und Feuerwerk
  url: https://vrm-wochenblaetter.de/2023/04/14/open-air-auf-dem-rochusberg-lebensfreude-und-feuerwerke/
  date: 2023-04-14
- id: rif3
  publisher: Am Wochenende
  title: Der Rhein steht wieder in Flammen
  url: https://amwochenende.de/2017/08/11/der-rhein-steht-wieder-in-flammen%c2%b6/
  date: 2017-08-11
- id: alt1
  publisher: City of Kaiserslautern
  title: Altstadtfest press release
  url: https://www.kaiserslautern.de/buerger_rathaus_politik/medienportal/pressemitteilungen/069283/index.html.de
  date: '2023'
- id: alt2
  publisher: Pfalzdigital
  title: Ein kleiner Vorgeschmack aufs Altstadtfest
  url: https://pfalzdigital.de/top-aktuell/kaiserslautern-ein-kleiner-vorgeschmack-aufs-altstadtfest/page/4
  date: '2024'
- id: alt3
  publisher: Pfalzdigital
  title: Altstadtfest 2025 wirft seine Schatten voraus
  url: https://www.pfalzdigital.de/top-aktuell/kaiserslautern-altstadtfest-2025-wirft-seine-schatten-voraus/page/19
  date: '2025'
- id: sw1
  publisher: Pfalzdigital
  title: Innenstadt wird zur Konzertbühne
  url: https://www.pfalzdigital.de/top-aktuell/innenstadt-wird-zur-konzertbuehne/page/10
  date: '2023'
- id: sw2
  publisher: Pfalzdigital
  title: Musik, Genuss und Lebensfreude in der ganzen Stadt
  url: https://www.pfalzdigital.de/top-aktuell/kaiserslautern-musik-genuss-und-lebensfreude-in-der-ganzen-stadt/page/21
  date: '2025'
- id: wm1
  publisher: Mannheimer Morgen
  title: Das Mekka für Weinfreunde aus aller Welt
  url: https://www.morgenweb.de/startseite_artikel,-sonderthema-das-mekka-fuer-weinfreunde-aus-aller-welt-_arid,1310377.html
  date: 2018-09
- id: wm2
  publisher: Mannheimer Morgen
  title: Dürkheimer Wurstmarkt beginnt
  url: https://www.mannheimer-morgen.de/metropolregion_artikel,-metropolregion-groesstes-weinfest-der-welt-duerkheimer-wurstmarkt-beginnt-_arid,1993722.html
  date: 2022-09
- id: wm3
  publisher: USAG Rheinland-Pfalz, on DVIDS
  title: Law enforcement ties at Bad Dürkheim wine festival
  url: https://www.dvidshub.net/news/481380/usag-rheinland-pfalz-strengthens-law-enforcement-ties-bad-durkheim-wine-festival
  date: 2024-09-19
- id: ok1
  publisher: SWR
  title: Lautrer Oktoberkerwe lockt
  url: https://www.swr.de/swraktuell/rheinland-pfalz/kaiserslautern/lautrer-oktober-kerwe-lockt-mit-vielen-angeboten-100.html
  date: 2022-10
- id: ok2
  publisher: SWR
  title: Oktoberkerwe in Kaiserslautern
  url: https://www.swr.de/swraktuell/rheinland-pfalz/kaiserslautern/oktoberkerwe-in-kaiserslautern-lockt-100.html
  date: 2023-10
- id: ok3
  publisher: SWR
  title: Oktoberkerwe mit Riesenrad und Feuerwerk
  url: https://swr.de/swraktuell/rheinland-pfalz/kaiserslautern/oktoberkerwe-in-kaiserslautern-mit-riesenrad-und-feuerwerk-100.html
  date: '2024'
- id: ok4
  publisher: Wochenblatt
  title: 'Oktoberkerwe: Erfolgreicher Eröffnungsabend'
  url: https://www.wochenblatt-reporter.de/kaiserslautern/c-ausgehen-geniessen/oktoberkerwe-kaiserslautern-erfolgreicher-eroeffnungsabend-bildergalerie_a678901
  date: 2025-10
- id: mai1
  publisher: Wochenblatt
  title: Jahrmarkt topic page
  url: https://wochenblatt-reporter.de/tag/jahrmarkt?loc=wochenblatt-kaiserslautern&tag=kerwe-kaiserslautern
  date: '2022'
- id: mai2
  publisher: Wochenblatt
  title: Maikerwe lädt nach Kaiserslautern
  url: https://wochenblatt-reporter.de/kaiserslautern/c-ausgehen-geniessen/maikerwe-laedt-nach-kaiserslautern_a461656
  date: '2023'
- id: mai3
  publisher: SWR
  title: Das erwartet die Besucher auf der Maikerwe
  url: https://www.swr.de/swraktuell/rheinland-pfalz/kaiserslautern/das-erwartet-die-besucher-auf-der-maikerwe-in-kaiserslautern-100.html
  date: 2024-05
- id: hal
  publisher: Kaiserslautern American
  title: Issue of 31 October 2014
  url: https://issuu.com/advantinews/docs/ka_oct_31_2014
  date: 2014-10-31
- id: xm1
  publisher: Wikipedia, via nearbywiki
  title: Stiftsplatz; Lautrer Advent
  url: https://de.nearbywiki.org/detail/6849674
- id: xm2
  publisher: Metropolnews
  title: Weihnachtsmarkt in Kaiserslautern
  url: https://metropolnews.info/mp70199/weihnachtsmarkt-in-kaiserslautern-2
  date: '2014'
- id: mk1
  publisher: Stripes Europe
  title: A day at the farmers' market
  url: https://europe.stripes.com/travel/a-day-at-the-farmers%E2%80%99-market.html
- id: mk2
  publisher: A local blog
  title: Wochenmarkt Kaiserslautern
  url: https://allaboutheuss.travel.blog/2019/10/13/wochenmarkt-kaiserslautern
  date: 2019-10-13
- id: man1
  publisher: t-online
  title: Gimmeldinger Mandelblütenfest
  url: https://www.t-online.de/nachrichten/id_85448960/mildes-fruehlingswetter-zum-gimmeldinger-mandelbluetenfest.html
  date: 2019-03-22
- id: man2
  publisher: 17:30 Sat.1
  title: Mandelblütenfest in Gimmeldingen
  url: https://www.1730live.de/2025/03/31/mandelbluetenfest-in-gimmeldingen-vom-31-03-2025/
  date: 2025-03-31
- id: lba
  publisher: Mittelrhein-Tageblatt
  title: Neues Veranstaltungsprogramm 2020
  url: https://www.mittelrhein-tageblatt.de/kaiserslautern-neues-veranstaltungsprogramm-zeigt-sich-auch-2020-von-seiner-besten-seite-99502/
  date: 2020-01
- id: daf1
  publisher: Treffpunkt Pfalz
  title: Deutsch-Amerikanisches Freundschaftsfest eröffnet
  url: https://treffpunkt-pfalz.de/westpfalz/deutsch-amerikanisches-freundschaftsfest-in-ramstein-miesenbach-eroeffnet
  date: 2023-06
- id: daf2
  publisher: Ramstein-Miesenbach municipality
  title: Beste Stimmung beim Deutsch-Amerikanischen Fest
  url: https://ramstein-miesenbach.de/de/aktuelles/2024/juni-2024/beste-stimmung-beim-deutsch-amerikanischen-fest
  date: 2024-06
- id: nan
  publisher: Pfalz-Info
  title: Burg Nanstein
  url: https://www.pfalz-info.com/landstuhl/burg-nanstein-23218/
- id: baz
  publisher: Kaiserslautern American
  title: Ramstein Welfare Bazaar
  url: https://kaiserslauternamerican.com/ramstein-welfare-bazaar-a-community-at-its-best
- id: fire
  publisher: Kaiserslautern American
  title: Fire Emergency Services support Fire Prevention Week
  url: https://www.kaiserslauternamerican.com/fire-emergency-services-support-fire-prevention-week/
