- id: aafes-faq
  publisher: Army & Air Force Exchange Service
  title: 'Germany fuel ration: FAQ'
  url: https://www.aafes.com/exchange-stores/overseas/germany-fuel-ration/faq.htm
- id: ans-vat
  publisher: Army MWR Ansbach
  title: 'MWR Central: tax relief programs'
  url: https://ansbach.armymwr.com/programs/mwr-central
  date: '2022'
- id: army-energy
  publisher: US Army
  title: Preparing for rising energy costs
  url: https://www.army.mil/article/258743/preparing_for_rising_energy_costs
- id: army-gifts
  publisher: US Army
  title: Shop smart for the holidays, understand the rules
  url: https://www.army.mil/article/70487/Shop_smart_for_the_holidays__understand_the_rules/
  date: 2011-12-08
- id: army-liaison
  publisher: US Army
  title: Host nation patient liaisons impact continuity of care
  url: https://www.army.mil/article/243120/host_nation_patient_liaisons_impact_continuity_of_care
- id: army-umwelt
  publisher: US Army Europe
  title: Several cities in Germany join list of restricted emissions zones
  url: http://www.eur.army.mil/news/2013/20130208_Umweltzonen.html
  date: 2013-02-08
- id: bav-tvfee
  publisher: Bavarian News (USAG Bavaria)
  title: All you need to know about the German TV tax
  url: https://www.bavariannews.com/blog/2019/04/03/all-you-need-to-know-about-the-german-tv-tax-and-how-to-avoid-it/
  date: 2019-04-03
- id: cannabis
  publisher: weiden24 (news)
  title: Kiffen für Angehörige der US-Armee weiterhin verboten
  url: https://weiden24.de/kiffen-fuer-angehoerige-der-us-armee-in-grafenwoehr-und-hohenfels-weiterhin-verboten/cnt-id-ps-a077d2d4-c431-41a0-85be-9817028ec04a
- id: city-hazmat
  publisher: Stadtbildpflege Kaiserslautern
  title: Mobile Schadstoffsammlung in Kaiserslautern
  url: https://www.stadtbildpflege-kl.de/index.php?id=22&tx_news_pi1%5Bnews%5D=108&tx_news_pi1%5Bcontroller%5D=News&tx_news_pi1%5Baction%5D=detail&cHash=73cab9e747fc28b697a9af9d3483be4d
- id: city-snow
  publisher: mittelhessen.app (news digest)
  title: 'Winterdienst in Kaiserslautern: Wer räumt wann?'
  url: https://mittelhessen.app/p/neuesauskaiserslautern/winterdienst_in_kaiserslautern_wer_raeumt_wann-816246
- id: city-waste
  publisher: Stadtbildpflege Kaiserslautern
  title: Notice on the 2022 waste calendar
  url: https://www.stadtbildpflege-kl.de/index.php?id=1162&tx_news_pi1%5Bnews%5D=327&tx_news_pi1%5Bcontroller%5D=News&tx_news_pi1%5Baction%5D=detail&cHash=f9be86b386249c2f2deeeaaf824af9da
  date: '2021'
- id: county-flyer
  publisher: Landkreis Kaiserslautern (third-party copy)
  title: Abfalltrennung im Landkreis Kaiserslautern
  url: https://expydoc.com/doc/8768088/abfall-flyer-deutsch---landkreis-kaiserslautern
- id: customs-2024
  publisher: USAG Wiesbaden
  title: Customs field office
  url: https://home.army.mil/wiesbaden/units-tenants/usa-customs-agency-Europe-wiesbaden-field-office
  date: 2024-07-01
- id: customs-2026
  publisher: USAREUR-AF Customs Agency (DVIDS)
  title: Guidelines for operating home-based businesses in Germany
  url: https://www.dvidshub.net/news/556191/us-army-europe-and-africa-customs-agency-news-release-guidelines-operating-home-based-businesses-germany
  date: 2026-01-13
- id: customs-import
  publisher: US Army Europe
  title: Importing property into Germany duty and tax-free
  url: http://www.eur.army.mil/opm/customs/importpermit.htm
- id: etias
  publisher: tpn.pt (news)
  title: New travel rules for UK citizens
  url: http://tpn.pt/news/2025-08-03/new-travel-rules-for-uk-citizens/99589
  date: 2025-08-03
- id: gaco-waste
  publisher: German-American Community Office
  title: Residual Waste / Restmüll
  url: https://www3.kaiserslautern.de/gaco/Residual_Waste_-_Restmuell
- id: gaco-yellow
  publisher: German-American Community Office
  title: Yellow Bags / Gelbe Säcke
  url: https://www3.kaiserslautern.de/gaco/Yellow_Bags_-_Gelbe_Saecke/
- id: ka-air
  publisher: Kaiserslautern American
  title: Air out your house
  url: https://kaiserslauternamerican.com/air-out-your-house
- id: ka-basewaste
  publisher: Kaiserslautern American
  title: Proper recycling in KMC housing areas
  url: https://www.kaiserslauternamerican.com/proper-recycling-in-kmc-housing-areas/
- id: ka-bulk
  publisher: Kaiserslautern American
  title: Correct way to dispose of bulk trash, other waste
  url: https://www.kaiserslauternamerican.com/correct-way-to-dispose-of-bulk-trash-other-waste/
- id: ka-business
  publisher: Kaiserslautern American
  title: Customs' guidelines for home-based business in Germany
  url: https://www.kaiserslauternamerican.com/customs-guidelines-for-home-based-business-in-germany/
- id: ka-ees
  publisher: Kaiserslautern American
  title: European exit/entry system takes effect in fall (its start date is outdated)
  url: https://kaiserslauternamerican.com/?p=101122
- id: ka-hospital
  publisher: Kaiserslautern American
  title: What you should know about visiting a host nation hospital, clinic
  url: https://www.kaiserslauternamerican.com/what-you-should-know-about-visiting-a-host-nation-hospital-clinic/
- id: ka-petlaw
  publisher: Kaiserslautern American
  title: Pet owners must abide by German law
  url: https://kaiserslauternamerican.com/pet-owners-must-abide-by-german-law
- id: ka-quiet
  publisher: Kaiserslautern American
  title: American residents must obey quiet hours
  url: https://www.kaiserslauternamerican.com/american-residents-must-obey-quiet-hours/
- id: ka-snow
  publisher: Kaiserslautern American
  title: Renters must keep sidewalks free of snow, ice
  url: https://kaiserslauternamerican.com/renters-must-keep-sidewalks-free-of-snow-ice
- id: ka-tickets
  publisher: Kaiserslautern American
  title: Failing to obey traffic laws equals fines, penalties
  url: https://www.kaiserslauternamerican.com/failing-to-obey-traffic-laws-equals-fines-penalties/
- id: ka-tidbits
  publisher: Kaiserslautern American
  title: 'Housing Hype: Tidbits for Living in Family Housing'
  url: https://www.kaiserslauternamerican.com/housing-hype-tidbits-for-living-in-family-housing/
- id: ka-tires
  publisher: Kaiserslautern American
  title: Germany tightens laws defining winter tires
  url: https://www.kaiserslauternamerican.com/germany-tightens-laws-defining-winter-tires/
- id: ka-tires24
  publisher: Kaiserslautern American
  title: Drive smart this winter
  url: https://kaiserslauternamerican.com/?p=101977
- id: ka-trash
  publisher: Kaiserslautern American
  title: Not all trash is created equal
  url: https://www.kaiserslauternamerican.com/not-all-trash-is-created-equal/
- id: ka-under21
  publisher: Kaiserslautern American
  title: New law puts restriction on those under 21
  url: https://kaiserslauternamerican.com/new-law-puts-restricton-on-those-under-21
- id: lrmc-liaison
  publisher: Landstuhl Regional Medical Center
  title: Host Nation Patient Liaison
  url: https://landstuhl.tricare.mil/Patient-Resources/Host-Nation-Patient-Liaison
- id: mwr-utap
  publisher: Army MWR Hohenfels
  title: Utilities Tax Avoidance Program
  url: https://hohenfels.armymwr.com/programs/utilities-tax-avoidance-program-utap
- id: newcomers
  publisher: Newcomers Network (secondary)
  title: Hospital Stays
  url: https://www.newcomers-network.de/694/hospital-stays/
- id: r-drink
  publisher: DVIDS
  title: Think before you drink
  url: https://www.dvidshub.net/news/428364/think-before-you-drink
  date: 2022-08-31
- id: r-utilities
  publisher: Ramstein Air Base
  title: Utilities
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Display/Article/303676/utilities/
- id: rlp-noise
  publisher: Municipal gazette (Wittich)
  title: Notice on machine hours under the Landes-Immissionsschutzgesetz
  url: https://ol.wittich.de/titel/715/ausgabe/28/2022/artikel/00000000000032087244-OL-715-2022-28-28-0
  date: '2022'
- id: rmv-2025
  publisher: US Army (republished release)
  title: Early vehicle registration renewals improving ahead of summer PCS season
  url: https://pubt.io/view/41AFC4B135A0C274DD6EBF2B5919FA4F8058AA09
  date: 2025-04-14
- id: str-ees
  publisher: Stars and Stripes
  title: Report on European Command guidance for the Entry/Exit System
  url: https://www.stripes.com/theaters/europe/2025-10-10/european-union-traveler-check-military-ees-19379949.html
  date: 2025-10-10
- id: str-points
  publisher: Stripes Europe
  title: Traffic violations and fines in Germany
  url: https://europe.stripes.com/military-life/traffic-violations-and-fines-in-germany.html
- id: stu-sofa
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Understanding Passport types & SOFA in Germany
  url: https://www.stuttgartcitizen.com/newcomers/understanding-passport-types-sofa-in-germany/
- id: stu-status
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Divorce, job loss, sponsor departure can change SOFA status
  url: https://www.stuttgartcitizen.com/featured-stories/job-loss-divorce-can-mean-loss-of-sofa-status/
- id: tricare-isos
  publisher: Military Health System Europe
  title: International SOS (Stuttgart clinic page)
  url: https://mhs-europe.tricare.mil/Clinics/Stuttgart-Army-Health-Clinic/ISOS
