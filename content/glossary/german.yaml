- id: abschlag
  term: Abschlag
  category: german
  meaning: Installment
  definition: Your flat monthly utility payment.
  guideIds: [utilities-and-utap]

- id: anmeldung
  term: Anmeldung
  category: german
  meaning: Registration
  definition: Signing in at the town hall. People with US Forces status don’t do it.
  guideIds: [sofa-active-duty, sofa-civilian, sofa-contractor, sofa-naf]

- id: apotheke
  term: Apotheke
  category: german
  meaning: Pharmacy
  definition: Sells prescription and over-the-counter medicine. Look for a red A.
  guideIds: [pharmacies]

- id: ausfahrt
  term: Ausfahrt
  category: german
  meaning: Exit
  definition: An autobahn exit, or a driveway you must not block.

- id: autobahn
  term: Autobahn
  category: german
  meaning: Freeway
  definition: Marked with blue signs and an A, as in A6.
  guideIds: [road-rules]

- id: bahnhof
  term: Bahnhof
  category: german
  meaning: Train station
  definition: A city’s main one is the Hauptbahnhof, or Hbf.

- id: biotonne
  term: Biotonne
  category: german
  meaning: Organic bin
  definition: The brown bin for food scraps and yard waste.
  guideIds: [recycling]

- id: blitzer
  term: Blitzer
  category: german
  meaning: Speed camera
  definition: Named for its flash.
  guideIds: [speeding-tickets]

- id: bussgeldbescheid
  term: Bußgeldbescheid
  category: german
  meaning: Penalty order
  definition: A formal fine. You have two weeks to object.
  guideIds: [speeding-tickets]

- id: dauerauftrag
  term: Dauerauftrag
  category: german
  meaning: Standing order
  definition: A repeating bank transfer that you set up, often for rent.
  guideIds: [banking]

- id: einbahnstrasse
  term: Einbahnstraße
  category: german
  meaning: One-way street
  definition: Shown by a white arrow on a blue sign.

- id: einschreiben
  term: Einschreiben
  category: german
  meaning: Registered mail
  definition: A tracked letter. For a lease notice, handing it over is safer.
  guideIds: [ending-your-lease]

- id: feiertag
  term: Feiertag
  category: german
  meaning: Public holiday
  definition: Shops close and Sunday’s quiet rules apply.
  guideIds: [sundays-and-quiet-hours]

- id: fuehrerschein
  term: Führerschein
  category: german
  meaning: Driver’s license
  definition: What the police ask for at a traffic stop.
  guideIds: [drivers-license]

- id: gelber-sack
  term: Gelber Sack
  category: german
  meaning: Yellow bag
  definition: For plastic, metal and carton packaging.
  guideIds: [recycling]

- id: hausarzt
  term: Hausarzt
  category: german
  meaning: Family doctor
  definition: Your first stop for German health care. Children see a Kinderarzt.
  guideIds: [doctors-tricare, doctors-civilian]

- id: hausordnung
  term: Hausordnung
  category: german
  meaning: House rules
  definition: A building’s rules on noise, cleaning and shared spaces.
  guideIds: [sundays-and-quiet-hours]

- id: iban
  term: IBAN
  category: german
  meaning: International bank account number
  definition: The number used for euro payments. German ones start with DE.
  guideIds: [banking]

- id: jahresabrechnung
  term: Jahresabrechnung
  category: german
  meaning: Yearly statement
  definition: Compares what you used with what you paid, and ends in a bill or a refund.
  guideIds: [utilities-and-utap]

- id: kaltmiete
  term: Kaltmiete
  category: german
  meaning: Cold rent
  definition: The rent alone, without running costs.
  guideIds: [house-hunting, house-hunting-contractor]

- id: kaserne
  term: Kaserne
  category: german
  meaning: Barracks
  definition: A military post, as in Kleber Kaserne.

- id: kaution
  term: Kaution
  category: german
  meaning: Security deposit
  definition: At most three months of cold rent.
  guideIds: [deposits]

- id: kerwe
  term: Kerwe
  category: german
  meaning: Village fair
  definition: The local word for a town’s yearly fair.

- id: kita
  term: Kita
  category: german
  meaning: Day care
  definition: A German day care center or preschool.

- id: krankenhaus
  term: Krankenhaus
  category: german
  meaning: Hospital
  definition: Also called a Klinikum.
  guideIds: [urgent-care]

- id: kuendigung
  term: Kündigung
  category: german
  meaning: Notice
  definition: The letter that ends a lease or contract.
  guideIds: [canceling-contracts]

- id: landkreis
  term: Landkreis
  category: german
  meaning: County
  definition: The villages around Kaiserslautern belong to the county. The city runs its own services.

- id: lastschrift
  term: Lastschrift
  category: german
  meaning: Direct debit
  definition: A payment that a company collects from your account with your permission.
  guideIds: [banking]

- id: lueften
  term: Lüften
  category: german
  meaning: Airing out
  definition: Opening the windows wide a few times a day to prevent mold.
  guideIds: [house-duties]

- id: mahnung
  term: Mahnung
  category: german
  meaning: Payment reminder
  definition: A notice that a bill is overdue. Deal with it right away.

- id: makler
  term: Makler
  category: german
  meaning: Real estate agent
  definition: Ask who pays the fee before you use one.
  guideIds: [house-hunting, house-hunting-contractor]

- id: mehrwertsteuer
  term: Mehrwertsteuer
  category: german
  meaning: Value-added tax
  definition: Printed as MwSt. on receipts, and already in the shelf price.
  guideIds: [vat-forms]

- id: mietvertrag
  term: Mietvertrag
  category: german
  meaning: Lease
  definition: You are the Mieter, and the landlord is the Vermieter.
  guideIds: [house-hunting, house-hunting-contractor]

- id: nebenkosten
  term: Nebenkosten
  category: german
  meaning: Running costs
  definition: What you pay the landlord on top of rent for things like trash. Settled once a year.
  guideIds: [utilities-and-utap]

- id: notaufnahme
  term: Notaufnahme
  category: german
  meaning: Emergency room
  definition: The sign to follow at a German hospital.
  guideIds: [urgent-care]

- id: notdienst
  term: Notdienst
  category: german
  meaning: After-hours service
  definition: The pharmacy, dentist or vet on duty when the others are closed.
  guideIds: [urgent-care]

- id: parkscheibe
  term: Parkscheibe
  category: german
  meaning: Parking disc
  definition: The blue dial on your dashboard that shows when you parked.
  guideIds: [road-rules]

- id: pfand
  term: Pfand
  category: german
  meaning: Bottle deposit
  definition: Money you get back when you return a bottle or can to a German store.
  guideIds: [recycling]

- id: polizei
  term: Polizei
  category: german
  meaning: Police
  definition: The German police. In an emergency, call 110.

- id: privathaftpflicht
  term: Privathaftpflicht
  category: german
  meaning: Personal liability insurance
  definition: Covers damage you cause to other people or their things.
  guideIds: [house-duties]

- id: rathaus
  term: Rathaus
  category: german
  meaning: Town hall
  definition: Where villages hand out spare yellow bags.

- id: restmuell
  term: Restmüll
  category: german
  meaning: Leftover waste
  definition: Whatever can’t be recycled. It goes in the gray or black bin.
  guideIds: [recycling]

- id: rettungsgasse
  term: Rettungsgasse
  category: german
  meaning: Rescue lane
  definition: The gap drivers must leave for emergency vehicles in an autobahn jam.
  guideIds: [road-rules]

- id: ruhetag
  term: Ruhetag
  category: german
  meaning: Rest day
  definition: The weekday on which a restaurant or shop stays closed.

- id: ruhezeit
  term: Ruhezeit
  category: german
  meaning: Quiet hours
  definition: Nights, Sundays and holidays.
  guideIds: [sundays-and-quiet-hours]

- id: rundfunkbeitrag
  term: Rundfunkbeitrag
  category: german
  meaning: Broadcast fee
  definition: Germany’s TV and radio fee. Households with US Forces status are exempt.
  guideIds: [broadcast-fee]

- id: sepa
  term: SEPA
  category: german
  meaning: Single Euro Payments Area
  definition: Europe’s system for bank transfers and direct debits.
  guideIds: [banking]

- id: sperrmuell
  term: Sperrmüll
  category: german
  meaning: Bulk trash
  definition: Furniture and other big items, picked up by appointment.
  guideIds: [recycling]

- id: stau
  term: Stau
  category: german
  meaning: Traffic jam
  definition: On the autobahn, your cue to form a rescue lane.
  guideIds: [road-rules]

- id: uebergabeprotokoll
  term: Übergabeprotokoll
  category: german
  meaning: Handover record
  definition: The signed list of a home’s condition, keys and meter readings.
  guideIds: [deposits]

- id: ueberweisung
  term: Überweisung
  category: german
  meaning: Bank transfer
  definition: The usual way to pay a German bill.
  guideIds: [banking]

- id: umleitung
  term: Umleitung
  category: german
  meaning: Detour
  definition: Follow the yellow signs.

- id: umweltmobil
  term: Umweltmobil
  category: german
  meaning: Hazardous waste truck
  definition: Comes monthly for batteries, paint and small electronics.
  guideIds: [recycling]

- id: umweltplakette
  term: Umweltplakette
  category: german
  meaning: Emissions sticker
  definition: The green windshield sticker that some cities require.
  guideIds: [road-rules]

- id: vollmacht
  term: Vollmacht
  category: german
  meaning: Power of attorney
  definition: Lets someone act for you, for example after you leave.

- id: vorfahrt
  term: Vorfahrt
  category: german
  meaning: Right of way
  definition: Without signs, it belongs to traffic from the right.
  guideIds: [road-rules]

- id: warmmiete
  term: Warmmiete
  category: german
  meaning: Warm rent
  definition: Rent plus running costs. Ask whether heating and electricity are in it.
  guideIds: [house-hunting, house-hunting-contractor]

- id: werktag
  term: Werktag
  category: german
  meaning: Working day
  definition: Monday through Saturday, except public holidays.
  guideIds: [ending-your-lease]

- id: wertstoffhof
  term: Wertstoffhof
  category: german
  meaning: Recycling center
  definition: A drop-off yard for what doesn’t fit in your bins.
  guideIds: [recycling]

- id: zaehlerstand
  term: Zählerstand
  category: german
  meaning: Meter reading
  definition: Photograph it when you move in and when you move out.
  guideIds: [utilities-and-utap]
