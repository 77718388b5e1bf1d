- id: aafes-advice
  publisher: Army & Air Force Exchange Service
  title: 'Germany fuel ration: Important Advisories'
  url: https://www.aafes.com/exchange-stores/overseas/germany-fuel-ration/advisory.htm
- id: aer-612
  publisher: US Army Europe (third-party copy)
  title: AE Regulation 612-1, summary page
  url: https://vdocuments.us/community-central-in-and-outprocessing.html
  date: 2019-01-09
- id: aer-firearms
  publisher: US Army Europe (third-party copy)
  title: AE Regulation 190-6, summary page
  url: https://docslib.org/doc/11885400/army-in-europe-regulation-190-6-cne-cna-c6f-instruction
  date: 2020-06-05
- id: af-cs
  publisher: Air Force Medical Service
  title: Command Sponsorship
  url: https://www.airforcemedicine.af.mil/Resources/Exceptional-Family-Member-Program-EFMP/Command-Sponsorship/
- id: af-fmts
  publisher: Hurlburt Field
  title: 1 SOMDG EFMP recommends Airmen enroll now
  url: https://www.hurlburt.af.mil/News/Article-Display/Article/3340965/1-somdg-efmp-recommends-airmen-enroll-now-prevent-a-headache-later/
- id: af-hsgfaq
  publisher: Air Force Housing (archived)
  title: Frequently Asked Questions
  url: https://webarchive.library.unt.edu/web/20130214174158/http://www.housing.af.mil/faqs/index.asp
  date: '2013'
- id: af-kmc
  publisher: Air Force Housing
  title: 'Ramstein: Referral and Relocation Assistance'
  url: https://www.housing.af.mil/Home-depricated/Units/Ramstein/ReferralandRelocation/
- id: af-orders
  publisher: US Air Force base slides (third-party copy)
  title: 'Resident family support: FSS follow-up'
  url: https://api.sambuz.com/doc/resident-family-support-pdf-document-976653
- id: afsb-drive
  publisher: US Army, Logistics Readiness Center Bavaria
  title: Drivers Testing
  url: https://www.afsbeurope.army.mil/Logistics-Readiness-Centers/LRC-Bavaria/Transporation-Division/Drivers-Testing/
- id: amc-pets
  publisher: Air Mobility Command
  title: AMC Pet Travel Page
  url: https://www.amc.af.mil/AMC-Travel-Site/AMC-Pet-Travel-Page/
  date: '2024'
- id: amc-petsold
  publisher: Air Mobility Command
  title: AMC Pet Travel Page (older version)
  url: https://www.amc.af.mil/Home/AMC-Travel-Site/AMC-Pet-Travel-Page/
- id: ans-drive
  publisher: USAG Ansbach
  title: Drivers testing and licensing
  url: https://home.army.mil/ansbach/index.php/my-fort/all-services/drivers-testing-licensing
- id: army-5888
  publisher: US Army EFMP
  title: Soldier Makes Appointment for Screening
  url: https://efmp.amedd.army.mil/Soldier-Makes-Appointment-for-Screening/
- id: army-civcare
  publisher: US Army
  title: Off-post medicine more certain route for DOD civilians, families
  url: https://www.army.mil/article/98034/off_post_medicine_more_certain_route_for_dod_civilians_families
  date: 2013-03-07
- id: army-fmts
  publisher: US Army EFMP
  title: Screening Requirements
  url: https://efmp.amedd.army.mil/Family-Member-Travel-Screening-FMTS/Requirements/
- id: army-levy
  publisher: USAG Fort Sill (third-party copy)
  title: Reassignment Briefing
  url: https://documents.pub/documents/reassignment-briefing-usag-fort-sill.html
  date: 2021-03-26
- id: army-petfee
  publisher: US Army
  title: Owners bringing pets into Germany will pay new fee
  url: https://www.army.mil/article/95005/Owners_bringing_pets_into_Germany_will_pay_new_fee_starting_Feb__1/
  date: 2013-01-25
- id: army-sip
  publisher: US Army
  title: Department of Defense updated the Foreign Clearance Guide
  url: https://www.army.mil/article/248946/department_of_defense_updated_the_foreign_clearance_guide
  date: '2021'
- id: bav-pets
  publisher: Bavarian News (USAG Bavaria)
  title: 'Pet owners: what you need to know when PCS-ing'
  url: https://www.bavariannews.com/blog/2019/10/10/pet-owners-what-you-need-to-know-when-pcs-ing-to-usag-bavaria/
  date: 2019-10-10
- id: blog-utap
  publisher: campingandtrekking.com (personal blog)
  title: KMC UTAP Process
  url: https://campingandtrekking.com/kmc-utap-process/
- id: dd1617
  publisher: blanker.org (secondary)
  title: DD Form 1617
  url: https://blanker.org/docs/dd-form-1617
- id: dfas-orders
  publisher: DFAS
  title: 'Understanding Orders: Traveler'
  url: https://www.dfas.mil/CivilianEmployees/Civilian-Permanent-Change-of-Station-PCS/Understanding-Orders/Traveler/
- id: docper
  publisher: US Army Europe and Africa
  title: DoD Contractor Personnel Office
  url: https://www.europeafrica.army.mil/Contractor/
- id: docper-old
  publisher: US Army Europe
  title: DoD Contractor Personnel Office (older page)
  url: http://www.eur.army.mil/g1/content/CPD/docper.html
- id: dodea-cat
  publisher: DoDEA
  title: Enrollment Categories
  url: https://www.dodea.edu/enrollment-categories.cfm
- id: dodea-docs
  publisher: DoDEA
  title: 'Patch MS: Enrollment, Eligibility, Registration'
  url: https://www.dodea.edu/PatchMS/registration.cfm
- id: dodea-reg
  publisher: DoDEA
  title: School registration
  url: https://osanes.dodea.edu/school-registration
- id: eu-petdate
  publisher: anilogistic.com (commercial)
  title: What changed on 22 April for non-commercial pet movement
  url: https://anilogistic.com/newsen/tpost/mm8dfcpsi1-what-changed-on-22-april-for-non-commerc
  date: '2026'
- id: fab-license
  publisher: 41st Field Artillery Brigade
  title: US, International, and USAREUR Licenses
  url: https://www.41fab.army.mil/Resources/Newcomer-Resources/PCS-Guide/US-International-and-USAREUR-Licenses/
- id: fss-utap
  publisher: 86th Force Support Squadron
  title: UTAP overview
  url: https://86fss.com/vat-office/utap-overview/
- id: idp-2024
  publisher: US Army (DVIDS)
  title: Dülmen Tower Barracks works with local community to provide international driver's license
  url: https://www.dvidshub.net/news/468521/dulmen-tower-barracks-works-with-local-community-provide-international-drivers-license
  date: '2024'
- id: idp-rlp
  publisher: Eifelkreis Bitburg-Prüm
  title: Internationalen Führerschein beantragen
  url: https://bitburg-pruem.de/buergerservice-views/leistungen/RLP:entry:8958291:07232:ANLR/internationalen-fuehrerschein-beantragen
- id: ka-access
  publisher: Kaiserslautern American
  title: Base access, visitor process explained
  url: https://www.kaiserslauternamerican.com/base-access-visitor-process-explained/
- id: ka-allowed
  publisher: Kaiserslautern American
  title: Are you allowed to drive?
  url: https://kaiserslauternamerican.com/are-you-allowed-to-driveget-the-lowdown-on-driving-in-germany-and-europe
- id: ka-hunt
  publisher: Kaiserslautern American
  title: Tips help house-hunters feel right at home
  url: https://www.kaiserslauternamerican.com/tips-help-house-hunters-feel-right-at-home/
- id: ka-hype26
  publisher: Kaiserslautern American
  title: The Housing Hype (TLA questions)
  url: https://www.kaiserslauternamerican.com/the-housing-hype-26/
- id: ka-idp
  publisher: Kaiserslautern American
  title: Some European countries require members to obtain international driver's licenses
  url: https://www.kaiserslauternamerican.com/some-european-countries-require-members-to-obtain-international-drivers-licenses/
- id: ka-inspect
  publisher: Kaiserslautern American
  title: What to check prior to inspection
  url: https://www.kaiserslauternamerican.com/what-to-check-prior-to-inspection/
- id: ka-license
  publisher: Kaiserslautern American
  title: "Ask an attorney: driver's license rules clarified"
  url: https://www.kaiserslauternamerican.com/ask-an-attorney-drivers-license-rules-clarified/
- id: ka-movein
  publisher: Kaiserslautern American
  title: Moving in! Searching for KMC housing made easy
  url: https://kaiserslauternamerican.com/moving-insearching-for-kmc-housing-made-easy
- id: ka-rathaus
  publisher: Kaiserslautern American
  title: 'Ask an attorney: must I register at Rathaus?'
  url: https://kaiserslauternamerican.com/ask-an-attorney-must-i-register-at-rathaus
- id: ka-reglist
  publisher: Kaiserslautern American
  title: Renewing, selling or shipping?
  url: https://kaiserslauternamerican.com/?p=7307
- id: ka-sofa
  publisher: Kaiserslautern American
  title: What SOFA status means
  url: https://kaiserslauternamerican.com/what-sofa-status-means
- id: ka-sofastamp
  publisher: Kaiserslautern American
  title: 'SOFA stamp: a must before leaving Germany'
  url: https://www.kaiserslauternamerican.com/sofa-stamp-a-must-before-leaving-germany/
- id: law-dog
  publisher: German federal law (consolidated copy of gesetze-im-internet.de)
  title: HundVerbrEinfG §2
  url: https://github.com/kmein/gesetze
  date: 2026-12-25
- id: mos-claim
  publisher: Military OneSource
  title: Filing a Claim After Your PCS Shipment is Delivered
  url: https://www.militaryonesource.mil/moving-housing/moving/planning-your-move/filing-a-pcs-claim/
  date: '2020'
- id: mos-faq
  publisher: Military OneSource
  title: Personal Property FAQs
  url: https://www.militaryonesource.mil/moving-pcs/plan-to-move/military-pcs-moving-faqs
- id: mos-pets
  publisher: Military OneSource
  title: 'USAG Rheinland-Pfalz: Shipping Pets'
  url: https://installations.militaryonesource.mil/military-installation/usag-rheinland-pfalz/moving/shipping-pets
- id: mos-sponsor
  publisher: Military OneSource
  title: Sponsorship (Ansbach page)
  url: https://installations.militaryonesource.mil/military-installation/ansbach-united-states-army-garrison/base-essentials/sponsorship
- id: pov-prep
  publisher: A-1 Auto Transport (commercial)
  title: Shipping a POV to Germany
  url: https://www.a1autotransport.com/shipping-pov-to-germany/
- id: power-2025
  publisher: SWEN Grünstadt (utility)
  title: 'Ein-/Auszug: Neue Fristen beachten'
  url: http://www.swen-gruenstadt.de/swen/service/umzug/index.php
- id: r-community
  publisher: Ramstein Air Base
  title: Community Housing
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Article/303667/community-housing/
- id: r-efmp
  publisher: Ramstein Air Base
  title: Exceptional Family Member Program - Medical
  url: https://www.ramstein.af.mil/Medical/EFMP/
- id: r-housing
  publisher: Ramstein Air Base
  title: KMC Housing
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Article/303620/kmc-housing/
- id: r-know
  publisher: Ramstein newcomer handout (third-party copy)
  title: Things to Know When PCSing to Ramstein AB
  url: https://abcdocz.com/doc/165375/things-to-know-when-pcsing-to-ramstein-ab--germany
- id: r-lodging
  publisher: Ramstein Air Base
  title: Temporary Lodging
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Display/Article/303634/temporary-lodging
- id: r-mail
  publisher: Ramstein Air Base
  title: Mail
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Article/303636/mail/
- id: r-passport
  publisher: Ramstein Air Base
  title: Passports & ID cards
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Display/Article/303618/passports-id-cards/
- id: r-rop
  publisher: Ramstein Air Base
  title: Ramstein Out-Processing (ROP)
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Display/Article/303594/rop/
  date: 2021-06-23
- id: r-shipcar
  publisher: Ramstein Air Base
  title: Shipping your vehicle
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Display/Article/303633/shipping-your-vehicle/
- id: r-vehreg
  publisher: Ramstein Air Base
  title: Vehicle Registration
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Display/Article/303632/vehicle-registration/
- id: rp-lodging
  publisher: USAG Rheinland-Pfalz
  title: Temporary Lodging
  url: https://home.army.mil/rheinland-pfalz/index.php?cID=425
- id: rp-passport
  publisher: USAG Rheinland-Pfalz
  title: Passport and SOFA Services
  url: https://home.army.mil/rheinland-pfalz/index.php/about/directorates-support-offices/directorate-human-resources-dhr/military-personnel-division-mpd/passport-and-sofa-services
- id: rp-prior
  publisher: USAG Rheinland-Pfalz (former site)
  title: Prior To Arrival
  url: http://www.rp.army.mil/sponsorship/priorto.html
- id: spang-drive
  publisher: Spangdahlem Air Base
  title: Getting your Driver's License
  url: https://www.spangdahlem.af.mil/About-Us/Fact-Sheets/Display/Article/293528/getting-your-drivers-license/
- id: spang-reg
  publisher: Spangdahlem Air Base
  title: SFS breaks down vehicle registration procedures
  url: https://www.spangdahlem.af.mil/News/Article-Display/Article/295555/sfs-breaks-down-vehicle-registration-procedures
- id: spang-vat
  publisher: 52nd Force Support Squadron
  title: VAT/UTAP Office
  url: https://52fss.com/?p=1973
- id: str-pets
  publisher: Stripes Europe
  title: Pet information in Germany
  url: https://europe.stripes.com/military-life/pet-information-in-germany.html
- id: str-ration
  publisher: Stripes Europe
  title: Understanding ration cards in Germany
  url: https://europe.stripes.com/military-life/understanding-ration-cards-in-germany.html
- id: str-ride
  publisher: Stripes Europe
  title: Getting a ride in Germany
  url: https://europe.stripes.com/pcs/getting-ride-germany
- id: stu-passport
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Do you have the passports you need to travel?
  url: https://issuu.com./advantinews/docs/sc_pcs_edition_in_out2023/s/22333406
  date: '2023'
- id: stu-vat
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Avoid these common VAT prohibited practices
  url: https://www.stuttgartcitizen.com/news/avoid-these-common-vat-prohibited-practices/
- id: tricare-23
  publisher: Defense Health Agency
  title: 'TRICARE moves with you: 5 tips to help ease your PCS move'
  url: https://www.dvidshub.net/news/447131/tricare-moves-with-you-5-tips-help-ease-your-pcs-move
  date: 2023-06-12
- id: wies-drive
  publisher: Herald Union (USAG Wiesbaden)
  title: Get licensed to drive on, off post
  url: https://www.herald-union.com/get-licensed-to-drive-on-off-post/
