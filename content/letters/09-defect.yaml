id: defect
title: Report a problem at home
summary: Ask for a repair by a set date
category: other
icon: repair
taskIds:
  - prevent-mold
delivery: textForm
fields:
  - id: provider
    label: Landlord
    hint: Name every landlord who is on the lease.
    rememberAs: landlordName
  - id: providerAddress
    label: Landlord’s address
    rememberAs: landlordAddress
  - id: defect
    type: choice
    label: Problem
    question: What is wrong?
    options:
      - {
          id: heating,
          label: No heat,
          german: Die Heizung wird nicht warm.,
          english: The heating does not get warm.,
        }
      - {
          id: hotWater,
          label: No hot water,
          german: Es gibt kein warmes Wasser.,
          english: There is no hot water.,
        }
      - { id: leak, label: Water leak, german: Es tritt Wasser aus., english: Water is leaking. }
      - {
          id: power,
          label: Electrical fault,
          german: Die Stromversorgung ist gestört.,
          english: The power supply is faulty.,
        }
      - { id: mold, label: Mold, german: Es ist Schimmel sichtbar., english: Mold is visible. }
      - {
          id: damp,
          label: Damp wall,
          german: Eine Wand oder Decke ist feucht.,
          english: A wall or ceiling is damp.,
        }
      - {
          id: drain,
          label: Blocked drain,
          german: Das Wasser läuft nicht ab.,
          english: Water does not drain.,
        }
      - {
          id: toilet,
          label: Broken toilet,
          german: Die Toilette funktioniert nicht.,
          english: The toilet does not work.,
        }
      - {
          id: window,
          label: Window,
          german: Ein Fenster schließt nicht richtig.,
          english: A window does not close properly.,
        }
      - id: door
        label: Door or lock
        german: Eine Tür lässt sich nicht richtig schließen oder abschließen.
        english: A door does not close or lock properly.
      - {
          id: shutter,
          label: Roller shutter,
          german: Ein Rollladen ist defekt.,
          english: A roller shutter is broken.,
        }
      - id: appliance
        label: Appliance
        german: Ein mitvermietetes Gerät funktioniert nicht.
        english: An appliance that came with the home does not work.
  - id: room
    type: choice
    label: Room
    question: Where is it?
    options:
      - { id: everywhere, label: Whole home, german: in allen Räumen, english: in all rooms }
      - { id: kitchen, label: Kitchen, german: in der Küche, english: in the kitchen }
      - { id: bathroom, label: Bathroom, german: im Badezimmer, english: in the bathroom }
      - { id: livingRoom, label: Living room, german: im Wohnzimmer, english: in the living room }
      - { id: bedroom, label: Bedroom, german: im Schlafzimmer, english: in the bedroom }
      - { id: childRoom, label: Child’s room, german: im Kinderzimmer, english: in the child’s room }
      - { id: hallway, label: Hallway, german: im Flur, english: in the hallway }
      - { id: basement, label: Basement, german: im Keller, english: in the basement }
      - { id: attic, label: Attic, german: im Dachgeschoss, english: in the attic }
      - { id: garage, label: Garage, german: in der Garage, english: in the garage }
  - id: noticedDate
    type: date
    label: Day you noticed it
    defaultOffsetDays: 0
  - id: urgentRepairDate
    type: date
    when: defect=heating,hotWater,leak,power,toilet
    label: Ask for repair by
    hint: One to three days is usual for heat, water and safety.
    defaultOffsetDays: 3
    notBefore: today
  - id: repairDate
    type: date
    when: defect=mold,damp,drain,window,door,shutter,appliance
    label: Ask for repair by
    hint: About 14 days is usual.
    defaultOffsetDays: 14
    notBefore: today
  - id: phone
    type: phone
    label: Phone number
    hint: So that the landlord or a repair company can arrange a visit.
    rememberAs: phone
  - id: signerNames
    hint: The tenants on the lease.
  - id: street
  - id: postalCode
  - id: city
  - id: email
germanSubject: Mängelanzeige für die Wohnräume {{street}}, {{postalCode}} {{city}}
englishSubject: Notice of a defect in the home at {{street}}, {{postalCode}} {{city}}
germanBody: |
  Sehr geehrte Damen und Herren,

  hiermit {{zeige ich|zeigen wir}} Ihnen nach § 536c Abs. 1 BGB folgenden Mangel an, den {{ich|wir}} am
  {{noticedDate}} {{room}} festgestellt {{habe|haben}}: {{defect}} Der vertragsgemäße Gebrauch der Mietsache
  ist dadurch beeinträchtigt.

  {{Ich fordere|Wir fordern}} Sie auf, den Mangel {{#if urgentRepairDate}}wegen der Dringlichkeit unverzüglich,
  spätestens bis zum {{urgentRepairDate}},{{/if}}{{#if repairDate}}bis zum {{repairDate}}{{/if}} zu beseitigen
  (§ 535 Abs. 1 BGB). Nach Absprache {{gewähre ich|gewähren wir}} Ihnen und den von Ihnen beauftragten
  Handwerkern gern Zutritt. Sie erreichen {{mich|uns}} unter {{phone}}.

  Bis zur Beseitigung {{zahle ich|zahlen wir}} die Miete unter dem Vorbehalt der Minderung (§ 536 Abs. 1 BGB)
  und der Rückforderung.

  Bitte bestätigen Sie {{mir|uns}} den Zugang dieses Schreibens schriftlich oder per E-Mail und nennen Sie
  einen Termin für die Reparatur.

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  {{I|We}} hereby notify you under § 536c (1) of the Civil Code (BGB) of the following defect, which {{I|we}}
  noticed {{room}} on {{noticedDate}}: {{defect}} This impairs the use of the home as agreed in the lease.

  {{I|We}} call on you to repair the defect {{#if urgentRepairDate}}without delay because it is urgent, and by
  {{urgentRepairDate}} at the latest{{/if}}{{#if repairDate}}by {{repairDate}}{{/if}} (§ 535 (1) BGB). By
  arrangement, {{I|we}} will gladly give access to you and the tradespeople you hire. You can reach {{me|us}} at
  {{phone}}.

  Until it is repaired, {{I am|we are}} paying the rent while reserving the right to reduce it (§ 536 (1) BGB)
  and to claim it back.

  Please confirm receipt of this letter in writing or by email and name a date for the repair.

  Sincerely,
warnings:
  - when: defect=heating,hotWater,leak,power,toilet
    title: Call your landlord first.
    text: This can’t wait for the mail. Send the letter today as your record.
tips:
  - text: Send it right away. If you stay silent, you can be liable for damage that follows.
  - text: Keep paying the full rent. Holding any back can cost you the home, so ask the legal office first.
  - text: Take dated photos and send them along.
sourceIds: [bgb, defect]
