- id: af-deros
  publisher: Air Force Personnel Center (third-party copy)
  title: PSDM 09-31, Overseas Returnee Counseling Handout
  url: https://yumpu.com/en/document/view/23641329/psdm-09-31-os-returnee-counseling-handoout
  date: 2009-05-12
- id: afpc
  publisher: Air Force Personnel Center
  title: Assignment
  url: https://www.afpc.af.mil/Assignment/
- id: amc-ramstein
  publisher: Air Mobility Command
  title: Ramstein AB Passenger Terminal
  url: https://www.amc.af.mil/AMC-Travel-Site/Terminals/EUCOM-Terminals/Ramstein-AB-Passenger-Terminal/
- id: avma-dog
  publisher: American Veterinary Medical Association
  title: 'New CDC dog importation requirements: FAQs'
  url: https://www.avma.org/resources-tools/animal-health-and-welfare/animal-travel-and-transport/new-cdc-dog-importation-requirements-faqs-veterinarians
  date: '2024'
- id: bank-move
  publisher: DoD Community Bank
  title: Relocation
  url: https://www.dodcommunitybank.com/home/lifestages/relocation
- id: cdc-dog
  publisher: CDC
  title: Entry Requirements for Dogs from Dog-Rabies Free or Low-Risk Countries
  url: https://cdc.gov/importation/dogs/rabies-free-low-risk-countries.html
  date: '2024'
- id: customs-car
  publisher: US Army Customs Agency - Europe
  title: What to know before transferring your U.S. Army Europe-plated vehicle in Germany
  url: https://www.spangdahlem.af.mil/News/Article/4251762/what-to-know-before-transferring-your-us-army-europe-plated-vehicle-in-germany
- id: dodea-pcs
  publisher: DoDEA
  title: 'Ramstein High School: PCS Information'
  url: https://www.dodea.edu/RamsteinHS/pcsinfo.cfm
- id: italy-mail
  publisher: USAG Italy
  title: 'Postal: Helpful Out-Processing Hints'
  url: https://home.army.mil/italy/my-garrison-Italy/pcsguidevic/leaving-vicenza/postal-service-centers
- id: italy-out
  publisher: USAG Italy (citing AE Regulation 612-1)
  title: Out-Processing
  url: https://home.army.mil/italy/about/Garrison/directorate-human-resources/military-personnel-division/out-processing
  date: '2016'
- id: ka-customs
  publisher: Kaiserslautern American
  title: Customs offers important tips
  url: https://www.kaiserslauternamerican.com/customs-offers-important-tips/
- id: ka-fmo
  publisher: Kaiserslautern American
  title: FMO offers loaner furniture for people relocating from KMC
  url: https://www.kaiserslauternamerican.com/fmo-offers-loaner-furniture-for-people-relocating-from-kmc/
- id: ka-hype44
  publisher: Kaiserslautern American
  title: The Housing Hype (PCS spotlight)
  url: https://www.kaiserslauternamerican.com/the-housing-hype-44/
- id: ka-hype50
  publisher: Kaiserslautern American
  title: The Housing Hype (termination of family housing)
  url: https://www.kaiserslauternamerican.com/the-housing-hype-50/
- id: ka-outtips
  publisher: Kaiserslautern American
  title: Tips to outprocessing
  url: https://www.kaiserslauternamerican.com/tips-to-outprocessing/
- id: ka-petsout
  publisher: Kaiserslautern American
  title: Moving time again? (its dog rules are outdated)
  url: https://www.kaiserslauternamerican.com/moving-time-again/
- id: ka-portcall
  publisher: Kaiserslautern American
  title: It's your move, Ramstein
  url: https://kaiserslauternamerican.com/its-your-move-ramstein-2
- id: ka-pov
  publisher: Kaiserslautern American
  title: PCSing with your POV
  url: https://kaiserslauternamerican.com/pcsing-with-your-pov-2
- id: ka-second
  publisher: Kaiserslautern American
  title: 'Summer Moves: Shipping a Second Car'
  url: https://www.kaiserslauternamerican.com/summer-moves-shipping-a-second-car/
- id: ka-vatout
  publisher: Kaiserslautern American
  title: PCSing? Not before turning in your VAT forms!
  url: https://www.kaiserslauternamerican.com/pcsing-not-before-turning-in-your-vat-forms/
- id: r-blackout
  publisher: Ramstein Air Base
  title: PCS Blackout Dates; HHG Shipments at Max Capacity
  url: https://www.ramstein.af.mil/News/Article-Display/Article/1866821/pcs-blackout-dates-hhg-shipments-at-max-capacity/
- id: r-hhg
  publisher: Ramstein Air Base
  title: 'Household Goods: Outbound'
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Article/774938/household-goods-outbound/
  date: 2023-09-27
- id: r-povout
  publisher: Ramstein Air Base
  title: Requirements for the shipment of your POV
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Article/1131885/requirements-for-the-shipment-of-your-pov/
  date: 2017-03-29
- id: rp-out
  publisher: USAG Rheinland-Pfalz (third-party copy)
  title: Out-Processing Briefing
  url: https://fdocuments.us/document/usag-rheinland-pfalz-usag-rheinland-pfalz-out-a-service-members-who-receive-their.html
- id: rp-out17
  publisher: USAG Rheinland-Pfalz (third-party copy)
  title: Out-Processing Briefing
  url: https://vdocument.in/usag-rheinland-pfalz-out-processing-briefing.html
  date: 2017-04-26
- id: stu-banned
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: "PCS: know what's banned from import to the US"
  url: http://www.stuttgartcitizen.com/announcements-news/pcs-know-whats-banned-import-us/
- id: stu-car
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Clear your car before you ship it
  url: https://www.stuttgartcitizen.com/newcomers/leaving-stuttgart-pcs-out/clear-your-car-before-you-ship-it/
- id: stu-clear
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: On or off post, get ready to clear housing
  url: https://stuttgartcitizen.com/featured-stories/on-or-off-post-get-ready-to-clear-housing
- id: stu-deposit
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Planning ahead can ensure renters get security deposits returned
  url: https://www.stuttgartcitizen.com/featured-stories/moving-planning-ahead-can-ensure-renters-get-security-deposits-returned/
- id: stu-out
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Here's what you need to do when you PCS
  url: https://stuttgartcitizen.com/newcomers/leaving-stuttgart-pcs-out/heres-what-you-need-to-do-when-you-pcs
- id: stu-rent
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Renting on the economy
  url: https://stuttgartcitizen.com/?p=46290
- id: stu-stay
  publisher: Stuttgart Citizen (USAG Stuttgart)
  title: Customs article on staying in Germany after status ends
  url: https://stuttgartcitizen.com/?p=5799
- id: wies-tenant
  publisher: Herald Union (USAG Wiesbaden)
  title: A primer on German landlord/tenant law
  url: https://www.herald-union.com/a-primer-on-german-landlord-tenant-law/
