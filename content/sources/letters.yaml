- id: bgb
  publisher: German federal law (unofficial copy)
  title: Bürgerliches Gesetzbuch
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/BGB-BJNR001950896.md
  date: 2026-12-25
- id: tkg
  publisher: German federal law (unofficial copy)
  title: Telekommunikationsgesetz 2021
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/TKG-BJNR185810021.md
  date: 2026-12-25
- id: vvg
  publisher: German federal law (unofficial copy)
  title: Versicherungsvertragsgesetz
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/VVG-BJNR263110007.md
  date: 2026-12-25
- id: pflvg
  publisher: German federal law (unofficial copy)
  title: Pflichtversicherungsgesetz
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/PflVG-BJNR102130965.md
  date: 2026-12-25
- id: enwg
  publisher: German federal law (unofficial copy)
  title: Energiewirtschaftsgesetz
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/EnWG-BJNR197010005.md
  date: 2026-12-25
- id: gvv
  publisher: German federal law (unofficial copy)
  title: StromGVV and GasGVV
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/StromGVV-BJNR239110006.md
  date: 2026-12-25
- id: vwgo
  publisher: German federal law (unofficial copy)
  title: Verwaltungsgerichtsordnung
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/VwGO-BJNR000170960.md
  date: 2026-12-25
- id: jag
  publisher: Stuttgart Citizen
  title: 'Ask a JAG: Housing Contracts hold advantages for service members, civilians'
  url: https://www.stuttgartcitizen.com/news/ask-jag-housing-contracts-hold-advantages-service-members-civilians/
- id: schw
  publisher: US Army
  title: Your guide to a successful move from private rental housing
  url: https://www.army.mil/article/118557/Your_guide_to_a_successful_move_from_private_rental_housing__Get_it_moving__The_sooner_the_better_/
  date: 2014-01-22
- id: idcopy
  publisher: US Army
  title: Photocopying military, CAC IDs a violation of federal law
  url: https://www.army.mil/article/28452/photocopying-military-cac-ids-a-violation-of-federal-law
  date: 2009-10-07
- id: sat1
  publisher: BGH, via Haufe
  title: Judgment VIII ZR 206/04
  url: https://www.haufe.de/recht/deutsches-anwalt-office-premium/bgh-urteil-vom-27042005-viii-zr-20604_idesk_PI17574_HI1373062.html
  date: 2005-04-27
- id: old570
  publisher: Haufe
  title: Vorzeitige Kündigung bei Versetzung des Mieters im öffentlichen Dienst
  url: https://www.haufe.de/immobilien/verwalterpraxis/kuendigung-durch-den-mieter-223-vorzeitige-kuendigung-bei-versetzung-des-mieters-im-oeffentlichen-dienst_idesk_PI9865_HI2765249.html
- id: waiver1
  publisher: mietrechtsinfo.de
  title: Report of BGH VIII ZR 27/04
  url: https://mietrechtsinfo.de/2005/04/bgh-formularmiger-kndigungsausschluss-fr-mehr-als-4-jahre-unwirksam/
  date: 2005-04
- id: allsign
  publisher: Haufe
  title: Kündigung bei Personenmehrheit
  url: https://haufe.de/immobilien/verwalterpraxis-gold/kuendigung-form-und-inhalt-4-kuendigung-bei-personenmehrheit_idesk_PI44806_HI2763069.html
- id: post1
  publisher: BAG, via Betriebs-Berater
  title: Court's headnotes to 2 AZR 68/24
  url: https://betriebs-berater.com/34291/2025/einwurf-einschreiben-zugang-fehlender-auslieferungsbeleg-anscheinsbeweis
  date: 2025-01-30
- id: telekom
  publisher: Telekom
  title: Help page on moving abroad
  url: https://www.telekom.de/hilfe/auftrag-erste-schritte/umzug/umzug-ins-ausland
- id: vz
  publisher: Verbraucherzentrale Brandenburg
  title: 'Umzug: Die Rechte der Telefon- und Internetkunden'
  url: https://verbraucherzentrale-brandenburg.de/node/11034
- id: roam
  publisher: internetanbieter.de
  title: 'Mobilfunkverträge: Sonderkündigungsrecht bei Umzug ins Ausland'
  url: https://www.internetanbieter.de/news/13059-mobilfunkvertraege-sonderkuendigungsrecht-bei-umzug-ins-ausland/
- id: gym1
  publisher: BGH, via streifler.de
  title: Judgment XII ZR 62/15
  url: https://www.streifler.de/urteil/bgh/urteil-xii-zr-6215-2016-05-04
  date: 2016-05-04
- id: gym3
  publisher: Rechtslupe
  title: 24monatige Erstlaufzeit eines Fitness-Studiovertrags
  url: https://www.rechtslupe.de/zivilrecht/24monatige-erstlaufzeit-eines-fitness-studiovertrags-340030
  date: 2012-02-08
- id: car1
  publisher: Mirascon
  title: How can I cancel my policy?
  url: https://www.mirascon.com/faq/how-can-i-cancel-my-policy/
- id: contents
  publisher: Verbraucherzentrale Sachsen, via lifePR
  title: Hausratversicherung zieht mit um
  url: https://lifepr.de/pressemitteilung/verbraucherzentrale-sachsen-ev/hausratversicherung-zieht-mit-um/boxid/13184
- id: legalins
  publisher: rechtsschutz.net
  title: Bleibt der Versicherungsschutz bei einer Wohnsitzverlegung ins Ausland bestehen?
  url: http://www.rechtsschutz.net/bleibt-der-versicherungsschutz-bei-einer-wohnsitzverlegung-ins-ausland-bestehen/
- id: power1
  publisher: Kreiswerke Main-Kinzig
  title: Ummeldung / Umzugsmitteilung
  url: https://www.kreiswerke-main-kinzig.de/wir-bringen-leben-in-dein-zuhause/deine-formulare
- id: dep1
  publisher: BGH, via ra.de
  title: Judgment VIII ZR 141/17
  url: https://ra.de/urteil/bgh/urteil-viii-zr-14117-2019-07-24
  date: 2019-07-24
- id: dep2
  publisher: rechtsanwalt-ostfalk.de
  title: Kaution - Abrechnung (VIII ZR 71/05)
  url: https://rechtsanwalt-ostfalk.de/index.php/blog/mietrecht/kaution-abrechnung
  date: 2006-01-18
- id: sepa
  publisher: DKB
  title: Questions on direct debits
  url: http://www.dkb.de/kundenservice/haeufige_fragen/cash/lastschrift.html
- id: defect
  publisher: notar-dols-berlin.de
  title: 'BGH: Verschulden des Mieters bei Irrtum über das Bestehen eines Minderungsrechts'
  url: https://notar-dols-berlin.de/bgh-verschulden-des-mieters-bei-irrtum-uber-das-bestehen-eines-minderungsrechts-2/
  date: 2012-09-15
