- id: bgb
  publisher: Federal law, mirrored by kmein/gesetze
  title: Bürgerliches Gesetzbuch
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/BGB-BJNR001950896.md
  date: 2026-12-25
- id: egbgb
  publisher: Federal law, mirrored by kmein/gesetze
  title: Einführungsgesetz zum BGB, Art. 229 § 60
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/EGBGB-BJNR006049896.md
  date: 2026-12-25
- id: tkg
  publisher: Federal law, mirrored by kmein/gesetze
  title: Telekommunikationsgesetz 2021
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/TKG-BJNR185810021.md
  date: 2026-12-25
- id: vvg
  publisher: Federal law, mirrored by kmein/gesetze
  title: Versicherungsvertragsgesetz
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/VVG-BJNR263110007.md
  date: 2026-12-25
- id: pflvg
  publisher: Federal law, mirrored by kmein/gesetze
  title: Pflichtversicherungsgesetz
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/PflVG-BJNR102130965.md
  date: 2026-12-25
- id: enwg
  publisher: Federal law, mirrored by kmein/gesetze
  title: Energiewirtschaftsgesetz
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/EnWG-BJNR197010005.md
  date: 2026-12-25
- id: gvv
  publisher: Federal law, mirrored by kmein/gesetze
  title: StromGVV and GasGVV
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/StromGVV-BJNR239110006.md
  date: 2026-12-25
- id: postg
  publisher: Federal law, mirrored by kmein/gesetze
  title: Postgesetz 2024
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/PostG-BJNR0EC0B0024.md
  date: 2026-12-25
- id: bmg
  publisher: Federal law, mirrored by kmein/gesetze
  title: Bundesmeldegesetz
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/BMG-BJNR108410013.md
  date: 2026-12-25
- id: vwgo
  publisher: Federal law, mirrored by kmein/gesetze
  title: Verwaltungsgerichtsordnung
  url: https://github.com/kmein/gesetze/blob/d8b65bf36dd3f69fd9db1f4b2094749e0428fee1/laws/VwGO-BJNR000170960.md
  date: 2026-12-25
- id: ka-form
  publisher: Kaiserslautern American
  title: The housing hype (rental contracts)
  url: https://www.kaiserslauternamerican.com/the-housing-hype-45/
- id: ka-phone
  publisher: Kaiserslautern American
  title: 'Ask an attorney: cancelling German contracts'
  url: https://www.kaiserslauternamerican.com/ask-an-attorney-cancelling-german-contracts/
- id: jag
  publisher: Stuttgart Citizen
  title: 'Ask a JAG: Housing Contracts hold advantages for service members, civilians'
  url: https://www.stuttgartcitizen.com/news/ask-jag-housing-contracts-hold-advantages-service-members-civilians/
- id: schw
  publisher: US Army
  title: Your guide to a successful move from private rental housing
  url: https://www.army.mil/article/118557/Your_guide_to_a_successful_move_from_private_rental_housing__Get_it_moving__The_sooner_the_better_/
  date: 2014-01-22
- id: baum
  publisher: wndn.de
  title: Wohnungsamt der US Army lädt Vermieter nach Nohfelden ein
  url: https://www.wndn.de/wohnungsamt-der-us-army-laedt-vermieter-nach-nohfelden-ein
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
- id: sat2
  publisher: Schach, jurisPR-MietR 16/2017, via mein-mietrechtanwalt.de
  title: Berechnung der Karenzzeit
  url: https://mein-mietrechtanwalt.de/berechnung-der-karenzzeit-%C2%A7-573c-abs-1-satz1-bgb/
  date: 2017-08-10
- id: sat3
  publisher: NWB 19/2005
  title: Einbeziehung eines Sonnabends bei Berechnung der Kündigungsfrist
  url: https://mein.kiehl.de/Dokument/162897/?wherefrom=Magazine
  date: '2005'
- id: old570
  publisher: Haufe
  title: Vorzeitige Kündigung bei Versetzung des Mieters im öffentlichen Dienst
  url: https://www.haufe.de/immobilien/verwalterpraxis/kuendigung-durch-den-mieter-223-vorzeitige-kuendigung-bei-versetzung-des-mieters-im-oeffentlichen-dienst_idesk_PI9865_HI2765249.html
- id: waiver1
  publisher: mietrechtsinfo.de
  title: Report of BGH VIII ZR 27/04
  url: https://mietrechtsinfo.de/2005/04/bgh-formularmiger-kndigungsausschluss-fr-mehr-als-4-jahre-unwirksam/
  date: 2005-04
- id: waiver2
  publisher: Haufe
  title: Prütting/Wegen/Weinreich on § 575 BGB
  url: https://haufe.de/recht/deutsches-anwalt-office-premium/pruettingwegenweinreich-bgb-kommentar-bgb-575-bgb-b-ausschluss-des-kuendigungsrechts_idesk_PI17574_HI16546489.html
- id: successor
  publisher: streifler.de
  title: Zur vorzeitigen Entlassung aus dem Mietverhältnis
  url: https://www.streifler.de/artikel/mietrecht-3a-zur-vorzeitigen-entlassung-aus-dem-mietverhaeltnis-_12501
  date: 2015-11-19
- id: allsign
  publisher: Haufe
  title: Kündigung bei Personenmehrheit
  url: https://haufe.de/immobilien/verwalterpraxis-gold/kuendigung-form-und-inhalt-4-kuendigung-bei-personenmehrheit_idesk_PI44806_HI2763069.html
- id: spouse
  publisher: AnwaltOnline
  title: Wohnraumkündigung bei Personenmehrheit
  url: https://www.anwaltonline.com/mietrecht/urteile/39874/wohnraumkuendigung-bei-personenmehrheit
- id: wrongdate
  publisher: Deubner
  title: Angabe eines Kündigungstermins
  url: https://www.deubner-recht.de/produkte/mietrecht/doc/3-angabe-eines-kuendigungstermins-972008
- id: withdraw
  publisher: hoene.de
  title: Kann man die Kündigung zurücknehmen?
  url: https://hoene.de/kann-man-die-kuendigung-zuruecknehmen
- id: night
  publisher: onlineurteile.de
  title: Report of LG Krefeld 2 S 27/21
  url: https://onlineurteile.de/kategorie/rechtspflege
  date: 2022-09-21
- id: post1
  publisher: BAG, via Betriebs-Berater
  title: Court's headnotes to 2 AZR 68/24
  url: https://betriebs-berater.com/34291/2025/einwurf-einschreiben-zugang-fehlender-auslieferungsbeleg-anscheinsbeweis
  date: 2025-01-30
- id: post2
  publisher: vpk-ag.de
  title: Report of LAG Hamburg 4 SLa 26/24
  url: http://www.vpk-ag.de/index.php/news/rechtsprechung/555-zustellung-auch-per-einwurfeinschreiben-nicht-mehr-zu-empfehlen
  date: 2025-10-20
- id: telekom
  publisher: Telekom
  title: Help page on moving abroad
  url: https://www.telekom.de/hilfe/auftrag-erste-schritte/umzug/umzug-ins-ausland
- id: vz
  publisher: Verbraucherzentrale Brandenburg
  title: 'Umzug: Die Rechte der Telefon- und Internetkunden'
  url: https://verbraucherzentrale-brandenburg.de/node/11034
- id: tks
  publisher: Bavarian News
  title: Things to know about mobile, internet contracts in Germany
  url: https://www.bavariannews.com/blog/2019/08/23/things-to-know-about-mobile-internet-contracts-in-germany/
  date: 2019-08-23
- id: roam
  publisher: internetanbieter.de
  title: 'Mobilfunkverträge: Sonderkündigungsrecht bei Umzug ins Ausland'
  url: https://www.internetanbieter.de/news/13059-mobilfunkvertraege-sonderkuendigungsrecht-bei-umzug-ins-ausland/
- id: gym1
  publisher: BGH, via streifler.de
  title: Judgment XII ZR 62/15
  url: https://www.streifler.de/urteil/bgh/urteil-xii-zr-6215-2016-05-04
  date: 2016-05-04
- id: gym2
  publisher: kramp.de
  title: Report of XII ZR 62/15
  url: https://kramp.de/aktuelles/fitnessstudiovertrag
- id: gym3
  publisher: Rechtslupe
  title: 24monatige Erstlaufzeit eines Fitness-Studiovertrags
  url: https://www.rechtslupe.de/zivilrecht/24monatige-erstlaufzeit-eines-fitness-studiovertrags-340030
  date: 2012-02-08
- id: gym4
  publisher: The Local
  title: How Germany is making it easier for consumers to cancel contracts
  url: https://apiwp.thelocal.com/20220303/how-germany-is-making-is-easier-for-consumers-to-cancel-contracts/
  date: 2022-03-03
- id: car1
  publisher: Mirascon
  title: How can I cancel my policy?
  url: https://www.mirascon.com/faq/how-can-i-cancel-my-policy/
- id: car2
  publisher: flotte.de
  title: Report of OLG Dresden 4 W 475/21
  url: https://flotte.de/artikel/112/17677/ruhensversicherung-(kfz-haftpflicht)-entfallt-nicht-durch-kurzzeitige-ausserbetriebssetzung.html
  date: 2021-07-19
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
- id: power2
  publisher: Ohra Energie
  title: An- und Abmeldung Stromvertrag
  url: https://www.ohraenergie.de/produkte-services/service/umzug-kuendigung-sterbefall/an-und-abmeldung-stromvertrag.html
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
- id: dep3
  publisher: BGH, via IWW
  title: Judgment VIII ZR 184/23
  url: https://iww.de/mk/quellenmaterial/id/242696
  date: 2024-07-10
- id: tv2
  publisher: rtv
  title: Rundfunkbeitrag abmelden
  url: https://www.rtv.de/rundfunkbeitrag-abmelden-schritt-fuer-schritt-anleitung
  date: '2026'
- id: tv3
  publisher: vorlage-formulare.com
  title: Beitragsservice Widerspruch (used for the postal address only)
  url: https://www.vorlage-formulare.com/beitragsservice-widerspruch/
  date: 2022-01-04
- id: sepa
  publisher: DKB
  title: Questions on direct debits
  url: http://www.dkb.de/kundenservice/haeufige_fragen/cash/lastschrift.html
- id: defect
  publisher: notar-dols-berlin.de
  title: 'BGH: Verschulden des Mieters bei Irrtum über das Bestehen eines Minderungsrechts'
  url: https://notar-dols-berlin.de/bgh-verschulden-des-mieters-bei-irrtum-uber-das-bestehen-eines-minderungsrechts-2/
  date: 2012-09-15
- id: din1
  publisher: Sematre
  title: typst-letter-pro, an open DIN 5008 layout (measurements only)
  url: https://github.com/Sematre/typst-letter-pro/blob/15178ffba22456ec3f99964f908f3f982787d511/src/lib.typ
- id: din2
  publisher: Wikipedia, via de.wiki.li
  title: Falzmarke
  url: https://de.wiki.li/Falzmarke
- id: din3
  publisher: buerojob-blog.de
  title: 'DIN 5008: Das Datum'
  url: http://buerojob-blog.de/2012/10/09/din-5008-das-datum/
  date: 2012-10-09
- id: hol
  publisher: date-holidays
  title: Public holidays for DE-RP
