# The app dials each phone exactly as written. Never put +49 before a short code or a 0800 number.
- id: ambulance-fire
  label: Ambulance, fire
  phone: '112'
  group: german
  highlight: ambulance
  whenToCall: Danger to life, a fire or a serious injury, on or off base.
  keywords:
    [
      '911',
      emergency,
      accident,
      Notruf,
      Krankenwagen,
      not breathing,
      chest pain,
      heart attack,
      stroke,
      choking,
      unconscious,
      bleeding,
      seizure,
      smoke,
      can’t breathe,
      passed out,
      collapsed,
      won’t wake up,
      drowning,
      allergic reaction,
      throat swelling,
      anaphylaxis,
      fell and hit head,
      in labor,
      overdose,
      smell gas,
      gas leak,
      carbon monoxide,
    ]
  sourceIds: [bund, mainz, ils]

- id: german-police
  label: German police
  phone: '110'
  group: german
  highlight: police
  whenToCall: A crime, a threat or a crash with no one hurt.
  keywords:
    [
      Polizei,
      emergency,
      car accident,
      break-in,
      theft,
      intruder,
      prowler,
      man trying to get in,
      missing child,
      kidnapped,
      being followed,
      stalker,
      threatened,
      attacked,
    ]
  sourceIds: [mainz, konz]

- id: doctor-on-call
  label: Doctor on call
  phone: '116117'
  group: german
  highlight: urgentCare
  whenToCall: Nights and weekends, when it can’t wait but no life is at risk. The call is free.
  keywords: [sick child, sick kid, fever, Sunday, urgent care, after hours, Bereitschaftsdienst]
  sourceIds: [hr4, konz, adhoc]

- id: nurse-advice-line
  label: Nurse Advice Line
  phone: '08000713516'
  group: support
  highlight: urgentCare
  highlightStatuses: [activeDuty]
  whenToCall: For members of TRICARE, the military health plan. If it won’t connect, call your clinic and choose the nurse option.
  keywords: [sick child, sick kid, fever, Sunday, night, after hours]
  sourceIds: [nal]

- id: poison-control
  label: Poison control
  phone: '+49613119240'
  group: german
  highlight: urgentCare
  whenToCall: A child, adult or pet swallowed something harmful. Always open.
  keywords:
    [
      Giftnotruf,
      overdose,
      took too many pills,
      drank,
      bleach,
      cleaner,
      detergent,
      pods,
      chemicals,
      toxic,
      poisonous,
    ]
  sourceIds: [giz, mkuem]

- id: ramstein-law-enforcement
  label: Ramstein law enforcement desk
  phone: '+496371472050'
  dsn: 480-2050
  group: onBase
  whenToCall: A crime or crash on Ramstein, day or night.
  keywords: [military police, security forces, MP, car accident]
  sourceIds: [ka-crash, ka-eyes]

- id: vogelweh-law-enforcement
  label: Vogelweh law enforcement desk
  phone: '+496315366060'
  dsn: 489-6060
  group: onBase
  whenToCall: A crime or crash on Vogelweh or off base.
  keywords: [military police, security forces, MP, 569th, car accident]
  sourceIds: [ka-crash, ka-569]

- id: ramstein-operator
  label: Ramstein operator
  phone: '+496371471110'
  dsn: 480-1110
  group: onBase
  whenToCall: Any office not listed here. For a chaplain after hours, ask for the command post.
  keywords: [switchboard]
  isBaseOperator: true
  sourceIds: [dsn1, ka-chap]

- id: landstuhl-appointments
  label: Landstuhl hospital appointments
  phone: '+49637194645762'
  dsn: 590-5762
  group: onBase
  whenToCall: To book a visit. This is not the emergency room. Without TRICARE, you are seen only if there is space, and billed in full.
  keywords: [LRMC]
  sourceIds: [lrmc]

- id: ramstein-family-advocacy
  label: Family Advocacy, Ramstein
  phone: '+496371462370'
  dsn: 479-2370
  group: onBase
  whenToCall: Help with abuse at home, during the day.
  keywords: [domestic violence, child abuse, neglect]
  sourceIds: [ka-dava]

- id: domestic-abuse-advocate
  label: Domestic abuse advocate, Ramstein
  phone: '+491736284624'
  group: onBase
  whenToCall: Help with abuse at home, after hours. If no one answers, call 116 016.
  keywords:
    [
      domestic violence,
      DAVA,
      husband hit me,
      wife hit me,
      partner hurts me,
      afraid,
      scared,
      not safe,
      abusive,
      threatened me,
      boyfriend,
      girlfriend,
    ]
  sourceIds: [ka-dava]

- id: ramstein-sapr
  label: Air Force sexual assault response (SAPR)
  phone: '+496371477272'
  dsn: 480-7272
  group: onBase
  whenToCall: After a sexual assault. Telling police or your command first can rule out a confidential, restricted report.
  keywords: [SARC, rape]
  sourceIds: [ka-briggs, ka-sarc]

- id: army-sharp
  label: Army sexual assault hotline (SHARP)
  phone: '+496314137280'
  group: onBase
  whenToCall: After a sexual assault or harassment, at any hour.
  keywords: [rape]
  sourceIds: [sharp1, sharp2]

- id: army-sharp-europe
  label: Army SHARP hotline, all of Europe
  phone: '+496111435377233'
  dsn: 537-7233
  group: onBase
  whenToCall: If the local sexual assault hotline doesn’t connect. Always open.
  sourceIds: [sharp2]

- id: duty-pharmacy
  label: Find an open pharmacy
  phone: '22833'
  group: german
  highlight: urgentCare
  highlightStatuses: [civilian, contractor, naf]
  whenToCall: You need medicine at night or on a Sunday. Up to €0.69 a minute.
  keywords: [Apotheke, Notdienst, prescription]
  sourceIds: [lists, lak]

- id: womens-helpline
  label: Violence against women helpline
  phone: '116016'
  group: german
  whenToCall: Free, anonymous support at any hour. You can ask for English.
  keywords:
    [
      domestic abuse,
      Hilfetelefon,
      husband hit me,
      wife hit me,
      partner hurts me,
      afraid,
      scared,
      not safe,
      abusive,
      threatened me,
      boyfriend,
      girlfriend,
    ]
  sourceIds: [attendorn, hilfe, parit]

- id: crisis-listening
  label: Crisis listening line (Telefonseelsorge)
  phone: '08001110111'
  group: german
  whenToCall: You need someone to talk to. Free and anonymous; ask if they speak English.
  keywords: [lonely, homesick, overwhelmed, sad, grief]
  sourceIds: [konz, adhoc]

- id: youth-helpline
  label: Helpline for children and teens
  phone: '116111'
  group: german
  whenToCall: A young person needs to talk. Ask about hours and English.
  sourceIds: [konz]

- id: block-bank-card
  label: Block a German bank card
  phone: '116116'
  group: german
  whenToCall: Your card is lost or stolen. For a US card, ask its issuer.
  keywords: [wallet, Sperr-Notruf]
  sourceIds: [sperr, volks]

- id: adac-breakdown
  label: ADAC roadside help
  phone: '+498920204000'
  group: german
  whenToCall: Your car broke down. Included for members of this auto club.
  keywords: [tow truck, breakdown, flat tire, car won’t start, dead battery]
  sourceIds: [lists]

- id: police-switchboard
  label: German police, not urgent
  phone: '+496313690'
  group: german
  whenToCall: A question or report that can wait.
  keywords: [Polizei]
  sourceIds: [pol]

- id: westpfalz-klinikum
  label: Westpfalz-Klinikum hospital
  phone: '+496312030'
  group: german
  whenToCall: To reach a ward at Kaiserslautern’s main German hospital.
  keywords: [Krankenhaus]
  sourceIds: [dir, lists]

- id: military-crisis-line
  label: Military Crisis Line
  phone: '+18447025495'
  group: support
  whenToCall: Thoughts of suicide or any crisis. Always open. On a base phone, dial 988.
  highlight: urgentCare
  keywords:
    [
      mental health,
      depression,
      depressed,
      suicide,
      suicidal,
      talking about dying,
      kill myself,
      want to die,
      end my life,
      end it all,
      don’t want to live anymore,
      hopeless,
      hurt myself,
      self-harm,
      cutting,
      panic attack,
      anxiety,
      PTSD,
    ]
  sourceIds: [lists]

- id: safe-helpline
  label: DoD Safe Helpline
  phone: '+18779955247'
  group: support
  whenToCall: Anonymous support after a sexual assault, at any hour.
  keywords: [rape]
  sourceIds: [safe1, safe2, sapr]

- id: tricare-overseas
  label: TRICARE Overseas (International SOS)
  phone: '+442087628384'
  group: support
  whenToCall: Prime members call before urgent care off base. Report a hospital stay within 24 hours, or by the next workday. Emergencies need no approval.
  keywords: [health insurance]
  sourceIds: [tricare-isos, isos2]

- id: tricare-overseas-toll-free
  label: TRICARE Overseas, toll-free
  phone: '08005891599'
  group: support
  whenToCall: The same service, free from a German phone. Always open.
  keywords: [health insurance]
  sourceIds: [tricare-isos, isos2]

- id: red-cross
  label: Red Cross emergency messages
  phone: '+18772727337'
  group: support
  whenToCall: Your command needs a family emergency back home verified. Always open.
  keywords: [emergency leave, death, died, dying, passed away, funeral]
  sourceIds: [arc1, arc2]

- id: us-consulate
  label: U.S. Consulate General Frankfurt
  phone: '+496975350'
  group: support
  whenToCall: You need a consul’s help as a US citizen.
  keywords: [embassy, lost passport]
  sourceIds: [lists]

- id: military-onesource
  label: Military OneSource
  phone: '+18003429647'
  group: support
  whenToCall: Everyday advice on military life. This is not a crisis line. Civilians and contractors should ask if they qualify.
  sourceIds: [mos-pets, lists, general-guidance]
