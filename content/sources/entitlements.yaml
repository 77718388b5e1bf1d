- id: aer592
  publisher: US Army Europe (copy)
  title: AE Regulation 690-500.592, Civilian Personnel Overseas Allowances
  url: https://vdocuments.net/civilian-personnel-overseas-allowances.html
  date: 2018-09-06
- id: af-pov
  publisher: US Air Force
  title: Personal Property Activity, vehicle shipment
  url: https://www.af.mil/ppa/
- id: af-tla
  publisher: Andersen AFB
  title: 337 - TLA Entitlement
  url: https://www.andersen.af.mil/About-Us/Fact-Sheets/Display/Article/414579/337-tla-entitlement/
- id: af-voucher
  publisher: Columbus AFB
  title: Importance of Filing Your PCS Voucher on Time
  url: https://www.columbus.af.mil/News/Article-Display/Article/618617/importance-of-filing-your-pcs-voucher-on-time
- id: afpc-entitlements
  publisher: Air Force Personnel Center
  title: Civilian PCS
  url: https://www.afpc.af.mil/Civilian-Career-Management/Civilian-PCS/
- id: agreement
  publisher: Defense Logistics Agency
  title: Preparing for Overseas Employment
  url: https://www.dla.mil/Human-Resources/Employees/Overseas/Going/
- id: apo-bans
  publisher: US Army
  title: Meds, fakes, food unwelcome at Germany APOs
  url: http://www.army.mil/article/108689/Meds__fakes__food_unwelcome_at_Germany_APOs/
- id: apo-kmc
  publisher: Kaiserslautern American
  title: Following deadlines, observing rules key to smooth postal holiday season
  url: https://www.kaiserslauternamerican.com/following-deadlines-observing-rules-key-to-smooth-postal-holiday-season/
- id: apo-meds
  publisher: US Army
  title: Getting meds, supplements through mail illegal
  url: https://www.army.mil/article/245468/summer_surge_getting_meds_supplements_through_mail_illegal
  date: 2021-04-22
- id: army-lic
  publisher: MyArmyBenefits
  title: Spouse Relicensing Costs and Business Costs
  url: https://myarmybenefits.us.army.mil/Benefit-Library/Federal-Benefits/Reimbursement-of-Qualifying-Spouse-Relicensing-Costs-and-Business-Costs?serv=121
  date: '2024'
- id: claim-2025
  publisher: Aerotech News
  title: PCS Special, page 26
  url: https://online.flipbuilder.com/vzwd/qyui/files/basic-html/page26.html
  date: 2025-05-16
- id: cmd-spons
  publisher: USAG Italy
  title: Command Sponsorship
  url: https://home.army.mil/italy/my-garrison-Italy/pcsguidevic/pre-arrival-vicenza/command-sponsorship
- id: daf-pet
  publisher: Department of the Air Force
  title: Documentation requirements for pet travel expense reimbursement
  url: https://www.edwards.af.mil/News/AFMC-News/Article/3631121/daf-sets-documentation-requirements-for-pet-travel-expense-reimbursement/
- id: deposit
  publisher: Stationed in Germany (blog)
  title: Renting a House, Part Three
  url: https://stationedingermany.com/living-in-germany/stationed-in-germany-renting-a-house-part-three/
- id: dfas-pov
  publisher: DFAS
  title: Civilian POV Pick-up and Drop-off
  url: https://www.dfas.mil/CivilianEmployees/civrelo/povoconus/
- id: dfas-rat
  publisher: DFAS
  title: Renewal Agreement Travel FAQs
  url: https://www.dfas.mil/civilianemployees/civrelo/renewalagreementtravelfaqs.html
- id: dfas-tax
  publisher: DFAS
  title: Civilian PCS Tax Information
  url: https://www.dfas.mil/civilianemployees/Civilian-Permanent-Change-of-Station-PCS/Tax-Information
- id: dfas-tle
  publisher: DFAS
  title: Temporary Lodging Expense
  url: https://www.dfas.mil/MilitaryMembers/travelpay/armypcs/tle/
  date: 2022-05-09
- id: dfas-voucher
  publisher: DFAS
  title: Completing your PCS Travel Voucher
  url: https://www.dfas.mil/MilitaryMembers/travelpay/Completing-Travel-Voucher/Permanent-Change-of-Station-PCS-Travel-Voucher/
- id: docper-faq
  publisher: DOCPER (copy)
  title: Frequently Asked Questions and Answers
  url: https://fdocuments.us/document/frequently-asked-questions-and-asked-questions-and-answers-bilateral-agreements.html
- id: dodea-allow
  publisher: DoDEA
  title: Foreign Area Allowances
  url: https://www.dodea.edu/offices/human-resources/work-dodea/employee-benefits/foreign-area-allowances
- id: dodea-fee
  publisher: DoDEA Europe
  title: Tuition rates and payment
  url: https://www.dodea.edu/europe/enrollment/payment.cfm
- id: dodea-lqa
  publisher: DoDEA
  title: Living Quarters Allowance FAQ
  url: https://www.dodea.edu/Offices/HR/resources/faq/livingQuarterAllowance.cfm
- id: dodea-tqsa
  publisher: DoDEA
  title: TQSA FAQ
  url: http://dodea.edu/Offices/HR/resources/faq/temporaryQuarters.cfm
- id: dos-fta
  publisher: State Department
  title: Foreign Transfer Allowance
  url: https://aoprals.state.gov/content.asp?content_id=161&menu_id=75
- id: dssr120
  publisher: State Department
  title: DSSR 120, sections 121-122
  url: https://aoprals.state.gov/content.asp?content_id=239
  date: 2016-07-10
- id: dtmo-dla
  publisher: Defense Travel Management Office (DTMO)
  title: Dislocation Allowance
  url: https://www.travel.dod.mil/Travel-Transportation-Rates/Dislocation-Allowance/
- id: dtmo-oha
  publisher: DTMO
  title: OHA FAQ
  url: https://www.defensetravel.dod.mil/site/faqoha.cfm
- id: dtmo-pet
  publisher: DTMO
  title: Pet Transportation Allowance FAQ
  url: https://www.travel.dod.mil/Support/ALL-FAQs/Article/3624131/pet-transportation-allowance/
  date: 2023-12-21
- id: dtmo-tla
  publisher: DTMO
  title: Temporary Lodging Allowance
  url: https://www.travel.dod.mil/Allowances/Temporary-Lodging-Allowance/
- id: dtmo-tlafaq
  publisher: DTMO
  title: TLA FAQ
  url: https://www.travel.dod.mil/Support/ALL-FAQs/Article/2996319/temporary-lodging-allowance/
  date: 2022-04-11
- id: dtmo-tqse
  publisher: DTMO
  title: Temporary Quarters Subsistence Expenses FAQ
  url: https://travel.dod.mil/Support/ALL-FAQs/Article/3861971/temporary-quarters-subsistence-expenses
  date: 2024-08-05
- id: fg-1414
  publisher: Finanzgericht Rheinland-Pfalz (copy)
  title: Judgment 3 K 1414/20
  url: https://haufe.de/finance/haufe-finance-office-premium/fg-rheinland-pfalz-urteil-vom-26072022-3-k-141420_idesk_PI20354_HI15352298.html
  date: 2022-07-26
- id: fg-2004
  publisher: Finanzgericht Rheinland-Pfalz (copy)
  title: Judgment 1 K 2841/01
  url: https://www.iww.de/fk/quellenmaterial/id/63559
  date: 2004-03-31
- id: fuel
  publisher: Stripes Europe
  title: Fuel rations in Germany
  url: https://europe.stripes.com/pcs/fuel-rations-germany
- id: fuel-rent
  publisher: Stuttgart Citizen
  title: Renting a car? Here's how to get fuel ration card
  url: https://www.stuttgartcitizen.com/featured-stories/renting-a-car-heres-how-to-get-fuel-ration-card/
- id: hrom-adv
  publisher: Marine Corps civilian HR
  title: Advance Pay
  url: https://www.hrom.marines.mil/Overseas/Advance-Pay/
- id: hrom-fta
  publisher: Marine Corps civilian HR
  title: FTA Miscellaneous Expense
  url: https://www.hrom.marines.mil/Overseas/FTA-Miscellaneous-Expense/
- id: hrom-leave
  publisher: Marine Corps civilian HR
  title: Home Leave
  url: https://www.hrom.marines.mil/Overseas/Home-Leave/
- id: hrom-lqa
  publisher: Marine Corps civilian HR
  title: Living Quarters Allowance
  url: https://www.hrom.marines.mil/Overseas/Living-Quarters-Allowance/
- id: hrom-pa
  publisher: Marine Corps civilian HR
  title: Post Allowance
  url: https://www.hrom.marines.mil/Overseas/POST-ALLOWANCE/
- id: iam
  publisher: International Association of Movers
  title: New Inconvenience Claim Form and Process
  url: https://www.iamovers.org/NewsEvents/NewsDetail.aspx?ItemNumber=8203
  date: 2022-06-10
- id: irs516
  publisher: IRS
  title: Publication 516
  url: https://taxmap.ntis.gov/taxmap/archive2011/taxmap/pubs/p516-001.htm
  date: '2011'
- id: ka-fin
  publisher: Kaiserslautern American
  title: Air Force overseas finances
  url: https://www.kaiserslauternamerican.com/air-force-overseas-finances/
- id: ka-tax
  publisher: Kaiserslautern American
  title: 'Ask an attorney: German taxes'
  url: https://kaiserslauternamerican.com/ask-an-attorney-german-taxes
- id: ka-tele
  publisher: Kaiserslautern Legal Services Center
  title: German income taxation of telework
  url: https://www.kaiserslauternamerican.com/german-income-taxation-of-telework/
- id: ka-work
  publisher: German-American Community Office
  title: Military spouses working in Germany
  url: https://www.kaiserslauternamerican.com/gaco-corner-military-spouses-working-in-germany/
- id: kmc-27
  publisher: KMC Housing Office
  title: The Housing Hype (OHA)
  url: https://kaiserslauternamerican.com/the-housing-hype-27
- id: kmc-42
  publisher: KMC Housing Office
  title: The Housing Hype (PCS spotlight)
  url: https://www.kaiserslauternamerican.com/the-housing-hype-42/
- id: local-tla
  publisher: Your TLA Ramstein (lodging business)
  title: Article on TLA coverage
  url: https://yourtlaramstein.com/?p=5475
- id: lqa-stop
  publisher: Defense Logistics Agency
  title: Terminating Allowances
  url: https://www.dla.mil/Careers/Employees/Overseas/Return/Terminating-Allowances/
- id: lrmc
  publisher: Landstuhl Regional Medical Center
  title: Space-available care at LRMC explained
  url: https://www.kaiserslauternamerican.com/space-available-care-at-lrmc-explained/
- id: milcom-dla
  publisher: Military.com
  title: 2023 Dislocation Allowance Rates
  url: https://mst.military.com/benefits/military-pay/allowances/dislocation-allowance.html
  date: '2023'
- id: milcom-tla
  publisher: Military.com
  title: Temporary Lodging Allowances
  url: https://www.military.com/paycheck-chronicles/2012/06/10/temporary-lodging-allowances
  date: 2012-06-10
- id: milmove
  publisher: US Transportation Command
  title: MilMove weight-allotment tables
  url: https://github.com/transcom/mymove
- id: mos-claim-entitlements
  publisher: Military OneSource
  title: Understanding Moving Claims
  url: https://www.militaryonesource.mil/moving-housing/moving/planning-your-move/file-a-claim-after-your-military-move/
- id: move-claim
  publisher: Move.mil
  title: Loss & Damage Claims
  url: https://move.mil/node/7
- id: mt-weight
  publisher: Military Times
  title: Know your PCS weight allowance
  url: https://militarytimes.com/home-hq/2018/05/07/know-your-pcs-weight-allowance
  date: 2018-05-07
- id: naf-1412
  publisher: DoD (copy)
  title: DoDI 1400.25, Volume 1412
  url: https://docplayer.net/13306454-Department-of-defense-instruction.html
  date: 2012-07-20
- id: naf-job
  publisher: USAJOBS
  title: Financial Assistant NF-02, Kaiserslautern
  url: https://www.usajobs.gov/job/836785600
  date: 2025-05-12
- id: naf-jtr
  publisher: Defense Civilian Personnel Advisory Service
  title: NAF evacuation guidance
  url: https://www.dcpas.osd.mil/BWN/NAFEvacuation
- id: navy-2
  publisher: US Navy training manual (copy)
  title: Sample TLA computation, figure 8-8
  url: https://navyadministration.tpub.com/14061/css/Computation-Of-Tla-Entitlement-Overseas-Station-Allowances-147.htm
- id: navy-nts
  publisher: US Navy training manual (copy)
  title: Storage and unaccompanied baggage
  url: https://navyadministration.tpub.com/14214/css/Transportation-Of-Unaccompanied-Baggage-301.htm
- id: ram-fin
  publisher: Ramstein Air Base
  title: Finance
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Article/303631/finance/
- id: ram-lqa
  publisher: Ramstein Air Base
  title: LQA eligibility, locally hired employees
  url: https://www.ramstein.af.mil/About/Fact-Sheets/Article/303708/living-quarters-allowance-lqa-eligibility-determination-locally-hired-employees/
- id: rita
  publisher: DoDEA
  title: PCS and Tax Changes
  url: https://www.dodea.edu/Offices/ResourceManagement/PCS-and-Tax-Changes.cfm
- id: sofa
  publisher: NATO (copy)
  title: Status of Forces Agreement, Article I
  url: https://ndfr.nl/content/BWBV0004785-19531218
  date: '1951'
- id: ss-5yr
  publisher: Stars and Stripes
  title: Report on the five-year rule
  url: https://stripes.com/theaters/us/2024-12-09/dod-five-year-rule-16108130.html
  date: 2024-12-09
- id: ss-cola
  publisher: Stars and Stripes
  title: Report on KMC COLA cuts
  url: https://stripes.com/theaters/europe/2023-11-06/ocola-reduction-reminder-kmc-11957468.html
  date: 2023-11-06
- id: ss-naf1
  publisher: Stars and Stripes
  title: All full-time NAF overseas workers to get post allowance
  url: https://www.stripes.com/news/all-full-time-naf-overseas-workers-to-get-post-allowance-1.77023
  date: '2008'
- id: ss-naf2
  publisher: Stars and Stripes
  title: Marines drop post allowance for new NAF local hires
  url: https://www.stripes.com/news/marines-drop-post-allowance-for-new-naf-local-hires-1.94063
- id: tax-2023
  publisher: Taxpatation (tax adviser)
  title: We are in Germany under SOFA, can there be tax consequences?
  url: https://taxpatation.com/article/we-are-in-germany-under-sofa-can-there-be-tax-consequences/
  date: '2023'
- id: tla-2011
  publisher: Military housing office, base unconfirmed (copy)
  title: TLA Fact Sheet, page 2
  url: https://www.yumpu.com/en/document/view/50852649/temporary-lodging-allowance-tla-fact-sheet/2
  date: 2011-07
- id: tla-calc
  publisher: Independent open-source project
  title: TLA calculator, with DoD per diem tables
  url: https://github.com/bstrain71/tla_calculator
  date: '2020'
- id: tle-21
  publisher: US Marine Corps (copy)
  title: MARADMIN 111/25, announcing the DoD-wide TLE increase
  url: https://www.imaradmins.com/67d04ff59dfd50504c27d104
  date: 2025-03-11
- id: tqsa-form
  publisher: FormsPal (description and partial copy)
  title: TQSA Actual Expense Worksheet (DSSR 120)
  url: https://formspal.com/pdf-forms/other/tqsa-form
- id: tqsa-in
  publisher: Defense Logistics Agency
  title: TQSA (arrival)
  url: https://www.dla.mil/Human-Resources/Employees/Overseas/While/Temporary-Quarters-Subsistence-Allowance-While
- id: tqsa-out
  publisher: Defense Logistics Agency
  title: TQSA (returning)
  url: https://www.dla.mil/Careers/Employees/Overseas/Return/Temporary-Quarters-Subsistence-Allowance-Returning/
- id: trzollg
  publisher: German federal law (copy)
  title: Truppenzollgesetz, section 18
  url: https://gesetz.sh/trzollg/18
- id: ub
  publisher: AHRN
  title: PCS weight allowance
  url: https://blog.ahrn.com/pcs-weight-allowance/
  date: '2022'
- id: usc5
  publisher: US Code (copy)
  title: Title 5, sections 5722, 5724, 5923, 5924, 5927, 6305
  url: https://github.com/codexstanford/markdonw-chunck-of-the-usa-code
  date: 2023-04
- id: vat-ram
  publisher: 86th Force Support Squadron
  title: VAT Office
  url: https://86fss.com/vat-office
- id: vat-stu
  publisher: Stuttgart Citizen
  title: Tax relief found under SOFA
  url: https://www.stuttgartcitizen.com/newcomers/pcs-in/tax-relief-found-under-sofa/
- id: vic-fin
  publisher: USAG Italy
  title: 'Leaving Vicenza: Finance'
  url: https://home.army.mil/italy/my-garrison-Italy/pcsguidevic/leaving-vicenza/finance
- id: weilerbach
  publisher: Verbandsgemeindewerke Weilerbach
  title: Information for military personnel
  url: https://www.vgwerke-weilerbach.de/index.php/information-for-military-personnel
