- id: bund
  publisher: Federal Ministry of Health
  title: Nummern für den Notfall
  url: https://gesund.bund.de/notfallnummern
- id: mainz
  publisher: City of Mainz fire service
  title: Notfallkontakte
  url: https://www.mainz.de/microsite/feuerwehr/090kontakt/contentseiten/070.10_Notfallkontakte.php
- id: ils
  publisher: Metropolnews
  title: 11. Februar ist der Tag des Notrufs
  url: https://www.metropolnews.info/mp531695/kaiserslautern-11-februar-ist-der-tag-des-notrufs
  date: 2022-02
- id: konz
  publisher: Konz fire service
  title: Wann den Notruf wählen?
  url: https://feuerwehr-konz.de/ihre-sicherheit/wann-den-notruf-waehlen/
- id: hr4
  publisher: Hessischer Rundfunk
  title: Overview of emergency numbers
  url: https://www.hr4.de/rat-und-tat/welche-nummer-rufe-ich-bei-einem-notfall-wann-an,ueberblick-ueber-wichtige-notfallnummern-100.html
  date: 2021-02
- id: adhoc
  publisher: Apotheke Adhoc
  title: 112 gilt in ganz Europa
  url: https://apotheke-adhoc.de/nachrichten/detail/panorama/notrufnummern-112-nur-in-notfaellen-waehlen
- id: giz
  publisher: Universitätsmedizin Mainz
  title: Giftinformationszentrum
  url: http://unimedizin-mainz.de/giz/uebersicht.html?L=0
  date: '2021'
- id: mkuem
  publisher: State environment ministry
  title: Giftinformation
  url: https://mkuem.rlp.de/themen/umweltschutz-/-umwelt-und-gesundheit/giftinformation
- id: hilfe
  publisher: Hilfetelefon
  title: Angebot im Überblick
  url: https://www.hilfetelefon.de/das-hilfetelefon/angebot-im-ueberblick.html
- id: attendorn
  publisher: Town of Attendorn
  title: Hilfetelefon jetzt mit EU-weiter Nummer
  url: https://www.attendorn.de/Rathaus/Aktuelles/Hilfetelefon-jetzt-mit-EU-weiter-Nummer.php?object=tx,3521.6.1&ModID=7&FID=3521.9679.1&NavID=2422.12.1
  date: '2023'
- id: parit
  publisher: Der Paritätische
  title: Hilfetelefon bekommt vereinfachte Rufnummer
  url: https://www.der-paritaetische.de/alle-meldungen/bundesweites-hilfetelefon-gewalt-gegen-frauen-wird-zehn-und-bekommt-vereinfachte-rufnummer/
  date: 2023-06
- id: lak
  publisher: An occupational-health practice
  title: Neuregelung des Apotheken-Notdienstes
  url: http://www.betriebsarzt-adler.de/service_notfall_apotheke.htm
- id: sperr
  publisher: Sperr-Notruf
  title: Die wichtigsten Infos für Sperr-Suchende
  url: https://www.sperr-notruf.de/die-wichtigsten-infos-fuer-sperr-suchende-auf-einen-blick/
- id: volks
  publisher: Volksstimme
  title: Zahlungskarte weg
  url: https://www.volksstimme.de/leben/reisen/zahlungskarte-weg-so-handeln-sie-im-urlaub-richtig-4067895
- id: pol
  publisher: Rhineland-Palatinate police
  title: Polizeipräsidium Westpfalz
  url: https://polizei.rlp.de/die-polizei/dienststellen/polizeipraesidium-westpfalz/unser-polizeipraesidium-westpfalz
  date: 2025-01
- id: kzv
  publisher: KZV Rheinland-Pfalz
  title: Zahnärztlicher Notdienst
  url: https://www.kzvrlp.de/notdienst
- id: ka-112
  publisher: Kaiserslautern American
  title: A story behind emergency numbers
  url: https://www.kaiserslauternamerican.com/a-story-behind-emergency-numbers/
- id: ka-crash
  publisher: Kaiserslautern American
  title: In case of an accident
  url: https://www.kaiserslauternamerican.com/in-case-of-an-accident/
- id: ka-eyes
  publisher: Kaiserslautern American
  title: Force protection a cooperative effort
  url: https://www.kaiserslauternamerican.com/force-protection-a-cooperative-effort/
- id: ka-569
  publisher: Kaiserslautern American
  title: 569th Guardian Eagles watch over KMC
  url: https://www.kaiserslauternamerican.com/569th-guardian-eagles-watch-over-kmc/
- id: ka-sarc
  publisher: Kaiserslautern American
  title: April to raise awareness on sexual assaults
  url: https://www.kaiserslauternamerican.com/april-to-raise-awareness-on-sexual-assaults/
- id: ka-dava
  publisher: Kaiserslautern American
  title: October is Domestic Violence Awareness Month
  url: https://kaiserslauternamerican.com/october-is-domestic-violence-awareness-month
- id: ka-chap
  publisher: Kaiserslautern American
  title: Spiritual maintenance supports Airmen
  url: https://www.kaiserslauternamerican.com/spiritual-maintenance-supports-airmen/
- id: veh
  publisher: Ramstein Air Base
  title: Vehicle Registration
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Display/Article/303632/vehicle-inspection-registration/
- id: sharp1
  publisher: U.S. Army
  title: Preventing sexual assault begins with you
  url: https://www.army.mil/article/219701/preventing_sexual_assault_begins_with_you
  date: '2019'
- id: sharp2
  publisher: Stuttgart Citizen
  title: Eliminate sexual assault
  url: https://stuttgartcitizen.com/featured-stories/eliminate-sexual-assault-know-part-part
- id: sapr
  publisher: DoD SAPR Office
  title: DoD Safe Helpline (describes the service)
  url: https://www.sapr.mil/dod-safe-helpline
- id: safe1
  publisher: Pointer View
  title: Safe Helpline
  url: http://www.pointerview.com/2018/05/03/safe-helpline-sexual-assault-support-for-dod-community/
  date: 2018-05-03
- id: safe2
  publisher: Safe Helpline (third-party copy)
  title: General Safe Helpline
  url: https://docsbay.net/general-safe-helpline
- id: isos2
  publisher: Stuttgart Citizen
  title: Call SOS before getting urgent care off post
  url: https://www.stuttgartcitizen.com/news/call-sos-before-getting-urgent-care-off-post/
- id: nal
  publisher: Regional Health Command Europe, in Bavarian News
  title: Coronavirus update for Europe
  url: https://www.bavariannews.com/blog/2020/02/26/coronavirus-update-for-europe/
  date: 2020-02-26
- id: arc1
  publisher: Schriever Sentinel
  title: 'Relaying messages: the Red Cross way'
  url: https://csmng.com/2011/11/03/relaying-messages-the-red-cross-way/
  date: 2011-11-03
- id: arc2
  publisher: Military.com
  title: What to Do When the Red Cross Message Line is Down
  url: https://www.military.com/spousebuzz/blog/2015/06/heres-what-to-do-when-the-red-cross-message-line-is-down.html
  date: 2015-06
- id: dsn1
  publisher: Airmen Coders
  title: DSN Converter
  url: https://github.com/airmencoders/DSN-Converter
  date: 2022-06
- id: dsn2
  publisher: Community project
  title: dsn-converter
  url: https://github.com/Noxsios/dsn-converter
  date: 2026-01
- id: dir
  publisher: Community project
  title: Unofficial Landstuhl newcomer directory
  url: https://github.com/ganzon-beep/germany-pcs-companion
  date: 2026-08
- id: lists
  publisher: Various, unofficial
  title: Public lists of help lines
