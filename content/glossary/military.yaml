- id: aafes
  term: AAFES
  category: military
  meaning: Army & Air Force Exchange Service
  definition: Runs the department stores, food courts and gas stations on base.

- id: apo
  term: APO
  category: military
  meaning: Army or Air Post Office
  definition: Your US mailing address on base.
  guideIds: [mail-and-customs]

- id: bx-px
  term: BX, PX
  category: military
  meaning: Base Exchange, Post Exchange
  definition: The department store on base. The Air Force says BX and the Army says PX.

- id: cac
  term: CAC
  category: military
  meaning: Common Access Card
  definition: The ID and computer login card of service members and employees.

- id: cdc
  term: CDC
  category: military
  meaning: Child Development Center
  definition: Day care on base. In pet paperwork, CDC means the Centers for Disease Control and Prevention.
  guideIds: [schools, schools-contractor]

- id: cif
  term: CIF
  category: military
  meaning: Central Issue Facility
  definition: Where Soldiers draw their gear and turn it in.

- id: cola
  term: COLA
  category: military
  meaning: Cost-of-living allowance
  definition: Tax-free military pay that offsets higher prices overseas.
  guideIds: [oha-and-cola]

- id: command-sponsorship
  term: Command sponsorship
  category: military
  definition: Approval for a service member’s family to live overseas with government support.
  guideIds: [command-sponsorship]

- id: commissary
  term: Commissary
  category: military
  definition: The American grocery store on base.

- id: conus
  term: CONUS
  category: military
  meaning: Continental United States
  definition: The 48 adjoining states and Washington, DC.

- id: cor
  term: COR
  category: military
  meaning: Contracting officer’s representative
  definition: The government employee who oversees a contract.
  guideIds: [sofa-contractor]

- id: cpac
  term: CPAC
  category: military
  meaning: Civilian Personnel Advisory Center
  definition: The human resources office for Army civilians.

- id: cpf
  term: CPF
  category: military
  meaning: Central Processing Facility
  definition: Where Army people check in to the community and out of it.

- id: deers
  term: DEERS
  category: military
  meaning: Defense Enrollment Eligibility Reporting System
  definition: The database of who gets military ID cards and health benefits.
  guideIds: [doctors-tricare]

- id: deros
  term: DEROS
  category: military
  meaning: Date eligible for return from overseas
  definition: The date a service member’s overseas tour is due to end.
  guideIds: [leaving]

- id: dfas
  term: DFAS
  category: military
  meaning: Defense Finance and Accounting Service
  definition: The agency that pays military and civilian salaries.

- id: dla
  term: DLA
  category: military
  meaning: Dislocation Allowance
  definition: A flat payment toward a service member’s moving costs. Also short for the Defense Logistics Agency.
  guideIds: [entitlements-active-duty]

- id: docper
  term: DOCPER
  category: military
  meaning: Department of Defense Contractor Personnel Office
  definition: Handles contractors’ applications for legal status in Germany.
  guideIds: [sofa-contractor]

- id: dodea
  term: DoDEA
  category: military
  meaning: Department of Defense Education Activity
  definition: Runs the American schools on base.
  guideIds: [schools, schools-contractor]

- id: dps
  term: DPS
  category: military
  meaning: Defense Personal Property System
  definition: The website for booking a government move.
  guideIds: [household-goods]

- id: dsn
  term: DSN
  category: military
  meaning: Defense Switched Network
  definition: The military’s own phone network. A cell phone can’t dial it, so use the converter on the Emergency screen.
  guideIds: [phones-and-internet]

- id: ees
  term: EES
  category: military
  meaning: Entry/Exit System
  definition: The EU’s electronic record of visitors crossing its outer border.
  guideIds: [travel-papers]

- id: efmp
  term: EFMP
  category: military
  meaning: Exceptional Family Member Program
  definition: Screens and supports family members with medical or school needs.
  guideIds: [command-sponsorship]

- id: etias
  term: ETIAS
  category: military
  meaning: European Travel Information and Authorization System
  definition: An online travel authorization for visitors to Europe. Check whether it has started before guests fly.
  guideIds: [visitors]

- id: final-out
  term: Final out
  category: military
  definition: Your last out-processing appointment, where you hand in the finished checklist.
  guideIds: [leaving]

- id: fms
  term: FMS
  category: military
  meaning: Furnishings Management Section
  definition: Lends furniture and appliances. Older papers call it FMO.
  guideIds: [house-hunting]

- id: fss
  term: FSS
  category: military
  meaning: Force Support Squadron
  definition: The Air Force unit behind personnel, family and recreation services.

- id: fta
  term: FTA
  category: military
  meaning: Foreign Transfer Allowance
  definition: Helps eligible civilians with the costs of leaving the US.
  guideIds: [entitlements-civilian]

- id: hhg
  term: HHG
  category: military
  meaning: Household goods
  definition: Your main shipment of furniture and belongings.
  guideIds: [household-goods]

- id: idp
  term: IDP
  category: military
  meaning: International driving permit
  definition: What you need to drive outside Germany.
  guideIds: [driving-abroad]

- id: jko
  term: JKO
  category: military
  meaning: Joint Knowledge Online
  definition: The training website where you take the driver’s course and exam.
  guideIds: [drivers-license]

- id: jtr
  term: JTR
  category: military
  meaning: Joint Travel Regulations
  definition: The rule book for government travel and moving pay.

- id: k-town
  term: K-Town
  category: military
  definition: What Americans call Kaiserslautern.

- id: kmc
  term: KMC
  category: military
  meaning: Kaiserslautern Military Community
  definition: Ramstein, Vogelweh, Landstuhl and the other US sites around Kaiserslautern.

- id: kmcc
  term: KMCC
  category: military
  meaning: Kaiserslautern Military Community Center
  definition: The mall on Ramstein Air Base.

- id: les
  term: LES
  category: military
  meaning: Leave and Earnings Statement
  definition: Your pay statement. Check it for each new allowance.

- id: logistic-support
  term: Logistic support
  category: military
  definition: The privileges that come with your status, such as the commissary, mail, tax relief and the fuel card.
  guideIds: [sofa-active-duty, sofa-civilian, sofa-contractor, sofa-naf]

- id: lqa
  term: LQA
  category: military
  meaning: Living Quarters Allowance
  definition: Repays an eligible civilian’s rent and utilities, up to a ceiling.
  guideIds: [lqa]

- id: lrmc
  term: LRMC
  category: military
  meaning: Landstuhl Regional Medical Center
  definition: The US military hospital.
  guideIds: [urgent-care]

- id: m-ie
  term: M&IE
  category: military
  meaning: Meals and incidental expenses
  definition: The food part of the government’s daily travel rate.
  guideIds: [tla, tqsa]

- id: miha
  term: MIHA
  category: military
  meaning: Move-In Housing Allowance
  definition: A one-time payment to service members setting up a home off base.
  guideIds: [oha-and-cola]

- id: military-clause
  term: Military clause
  category: military
  definition: A lease term that shortens your notice when you are transferred.
  guideIds: [ending-your-lease]

- id: mwr
  term: MWR
  category: military
  meaning: Morale, Welfare and Recreation
  definition: The Army’s gyms, trips, libraries and family programs.

- id: naf
  term: NAF
  category: military
  meaning: Nonappropriated fund
  definition: Jobs paid from money earned on base, such as at lodging, clubs and the Exchange.
  guideIds: [entitlements-naf]

- id: no-fee-passport
  term: No-fee passport
  category: military
  definition: A government-issued passport for official travel, not vacations. Also called a special issuance passport.
  guideIds: [travel-papers]

- id: non-availability-statement
  term: Non-availability statement
  category: military
  definition: Written proof that lodging on base was full. Get it before you book elsewhere.
  guideIds: [tla]

- id: nts
  term: NTS
  category: military
  meaning: Non-temporary storage
  definition: Long-term storage in the US for what you leave behind.
  guideIds: [household-goods]

- id: oconus
  term: OCONUS
  category: military
  meaning: Outside the continental United States
  definition: Any overseas location, plus Alaska and Hawaii.

- id: oha
  term: OHA
  category: military
  meaning: Overseas Housing Allowance
  definition: Pays a service member’s rent off base up to a ceiling, plus an amount for utilities.
  guideIds: [oha-and-cola]

- id: on-the-economy
  term: On the economy
  category: military
  definition: Off base, as in “living on the economy.”

- id: orders
  term: Orders
  category: military
  definition: The document that authorizes your move and says what the government pays for. Carry paper copies.

- id: patriot-express
  term: Patriot Express
  category: military
  definition: The charter flight that carries military families to and from overseas bases. Also called the rotator.

- id: pcs
  term: PCS
  category: military
  meaning: Permanent change of station
  definition: A move from one duty station to the next.

- id: per-diem
  term: Per diem
  category: military
  definition: The government’s daily rate for lodging and meals in a given place. Overseas it can change monthly.
  guideIds: [tla, tqsa]

- id: port-call
  term: Port call
  category: military
  definition: Your official flight booking.

- id: post-allowance
  term: Post allowance
  category: military
  definition: A cost-of-living supplement for civilians overseas.
  guideIds: [entitlements-civilian, entitlements-naf]

- id: pov
  term: POV
  category: military
  meaning: Privately owned vehicle
  definition: Your own car or motorcycle.
  guideIds: [registering-a-car]

- id: ration-card
  term: Ration card
  category: military
  definition: Tracks the tax-free coffee, tobacco and liquor you buy on base.
  guideIds: [fuel-and-rations]

- id: rita
  term: RITA
  category: military
  meaning: Relocation Income Tax Allowance
  definition: Pays a civilian back for most of the income tax on move benefits. You have to claim it.
  guideIds: [entitlements-civilian]

- id: sf-1190
  term: SF-1190
  category: military
  meaning: Standard Form 1190
  definition: The form civilians use to start, change or stop overseas allowances.
  guideIds: [lqa]

- id: sofa
  term: SOFA
  category: military
  meaning: Status of Forces Agreement
  definition: The NATO treaty that lets you live in Germany without a residence permit.
  guideIds: [sofa-active-duty, sofa-civilian, sofa-contractor, sofa-naf]

- id: space-a
  term: Space-A
  category: military
  meaning: Space available
  definition: A flight seat or medical appointment that you get only if one is left over.

- id: sponsor
  term: Sponsor
  category: military
  definition: The person whose job brought the family here. A unit sponsor is the coworker who helps you arrive.

- id: tdy
  term: TDY
  category: military
  meaning: Temporary duty
  definition: A work trip.

- id: tesa
  term: TESA
  category: military
  meaning: Technical Expert Status Accreditation
  definition: One of the ways a contractor gets legal status in Germany.
  guideIds: [sofa-contractor]

- id: tla
  term: TLA
  category: military
  meaning: Temporary Lodging Allowance
  definition: Pays a service member’s hotel and meals in Germany at each end of the tour.
  guideIds: [tla]

- id: tle
  term: TLE
  category: military
  meaning: Temporary Lodging Expense
  definition: Pays a service member’s hotel and meals in the US during a move.
  guideIds: [tle]

- id: tlf
  term: TLF
  category: military
  meaning: Temporary lodging facility
  definition: Family hotel rooms on base.

- id: tmo
  term: TMO
  category: military
  meaning: Traffic Management Office
  definition: The transportation office that books your shipments.
  guideIds: [household-goods]

- id: tqsa
  term: TQSA
  category: military
  meaning: Temporary Quarters Subsistence Allowance
  definition: Repays an eligible civilian’s hotel, meals and laundry in Germany.
  guideIds: [tqsa]

- id: tricare
  term: TRICARE
  category: military
  definition: The health plan for service members and their families.
  guideIds: [doctors-tricare]

- id: ub
  term: UB
  category: military
  meaning: Unaccompanied baggage
  definition: A small, faster shipment of the things you need first.
  guideIds: [household-goods]

- id: usafe
  term: USAFE
  category: military
  meaning: US Air Forces in Europe
  definition: The Air Force command based at Ramstein.

- id: usag
  term: USAG
  category: military
  meaning: US Army Garrison
  definition: Runs Army posts and their services. The local one is USAG Rheinland-Pfalz.

- id: usareur-af
  term: USAREUR-AF
  category: military
  meaning: US Army Europe and Africa
  definition: The command that issues US Forces driver’s licenses and plates in Germany.
  guideIds: [drivers-license]

- id: utap
  term: UTAP
  category: military
  meaning: Utility Tax Avoidance Program
  definition: Takes German sales tax off your electricity, gas and water.
  guideIds: [utilities-and-utap]

- id: vat
  term: VAT
  category: military
  meaning: Value-added tax
  definition: German sales tax of 19% or 7%. A VAT form removes it.
  guideIds: [vat-forms]

- id: vpc
  term: VPC
  category: military
  meaning: Vehicle Processing Center
  definition: Where you drop off or pick up a government-shipped car.
  guideIds: [shipping-a-car]
