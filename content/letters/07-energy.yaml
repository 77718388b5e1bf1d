id: energy
title: Cancel electricity or gas
summary: Two or six weeks’ notice
category: cancellation
icon: energy
taskIds:
  - give-utility-notice
delivery: textForm
fields:
  - id: provider
    label: Supplier
  - id: providerAddress
  - id: energyType
    type: choice
    label: Type of supply
    options:
      - { id: electricity, label: Electricity, german: Strom, english: electricity }
      - { id: gas, label: Gas, german: Gas, english: gas }
  - id: tariff
    type: choice
    label: Plan
    question: Which plan are you on?
    defaultValue: unknown
    options:
      - id: default
        label: Default supply
        description: Your bill says Grundversorgung. Two weeks’ notice.
      - id: chosen
        label: A plan I chose
        description: Six weeks’ notice when you move.
      - id: unknown
        label: I don’t know
        description: We plan with six weeks, and the letter covers both.
  - id: contractNumber
    hint: Or your account number (Vertragskonto), from any bill.
  - id: meterNumber
    type: text
    label: Meter number
    hint: The Zählernummer on the meter or your bill.
  - id: moveProof
  - id: ordersDate
  - id: departureDate
  - id: moveOutDate
  - id: forwardingAddress
    group: move
    isOptional: false
    hint: The notice must give your future address. If you have no home yet, use your next duty station.
  - id: signerNames
  - id: street
  - id: postalCode
  - id: city
  - id: email
  - id: iban
notice:
  - { type: termination, when: tariff=default, rule: weeks2, dateField: moveOutDate, endLabel: Contract ends }
  - { type: termination, rule: weeks6, dateField: moveOutDate, endLabel: Contract ends }
germanSubject: Kündigung des {{energyType}}liefervertrags Nr. {{contractNumber}} wegen Umzugs
englishSubject: Termination of {{energyType}} supply contract no. {{contractNumber}} because of a move
germanBody: |
  Sehr geehrte Damen und Herren,

  hiermit {{kündige ich|kündigen wir}} den {{energyType}}liefervertrag für die Lieferstelle {{street}},
  {{postalCode}} {{city}} (Zählernummer {{meterNumber}}), {{#if tariff=default}}nach § 20 Abs. 1
  {{energyType}}GVV mit einer Frist von zwei Wochen{{else}}wegen Wohnsitzwechsels nach § 41b Abs. 5 EnWG mit
  einer Frist von sechs Wochen{{/if}} zum {{endDate}}, bei verspätetem Zugang zum nächsten nach dieser
  Vorschrift zulässigen Termin. Hilfsweise {{kündige ich|kündigen wir}} ordentlich zum nächstmöglichen Termin,
  jedoch nicht vor dem {{endDate}}.{{#if tariff=unknown}} Sollte die Belieferung in der Grundversorgung
  erfolgen, {{kündige ich|kündigen wir}} stattdessen nach § 20 Abs. 1 {{energyType}}GVV mit einer Frist von zwei
  Wochen, frühestens zum {{moveOutDate}}.{{/if}}

  Gemäß {{moveProof}} vom {{ordersDate}} {{verlasse ich|verlassen wir}} Deutschland am {{departureDate}}. Tag
  der Wohnungsübergabe ist der {{moveOutDate}}; den Zählerstand dieses Tages {{teile ich|teilen wir}} Ihnen
  gesondert mit. {{Meine|Unsere}} künftige Anschrift lautet: {{forwardingAddress}}.

  Bitte bestätigen Sie {{mir|uns}} den Tag des Zugangs und das Vertragsende innerhalb einer Woche schriftlich
  oder per E-Mail und ziehen Sie nach Vertragsende keine Abschläge mehr ein. {{Ich bitte|Wir bitten}} außerdem
  um die Schlussrechnung (§ 40c EnWG) und die Erstattung eines etwaigen Guthabens{{#if iban}} auf das Konto
  {{iban}}{{/if}}.

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  {{I|We}} hereby terminate the {{energyType}} supply contract for {{street}}, {{postalCode}} {{city}} (meter
  number {{meterNumber}}), {{#if tariff=default}}under § 20 (1) of the default supply ordinance for
  {{energyType}} with two weeks’ notice{{else}}because of a change of residence, under § 41b (5) of the Energy
  Industry Act (EnWG) with six weeks’ notice{{/if}}, effective {{endDate}} or, if this letter arrives too late,
  on the next date that this provision permits. Alternatively, {{I|we}} give ordinary notice for the next
  possible date, but not before {{endDate}}.{{#if tariff=unknown}} If this is default supply, {{I|we}} instead
  terminate under § 20 (1) of the default supply ordinance for {{energyType}} with two weeks’ notice, effective
  {{moveOutDate}} at the earliest.{{/if}}

  Under the {{moveProof}} dated {{ordersDate}}, {{I am|we are}} leaving Germany on {{departureDate}}. The day of
  the home’s handover is {{moveOutDate}}; {{I|we}} will send you that day’s meter reading separately.
  {{My|Our}} future address is: {{forwardingAddress}}.

  Please confirm the day you received this letter and the end of the contract within one week, in writing or by
  email, and collect no more installments after the contract ends. {{I|We}} also ask for the final bill (§ 40c
  of the Energy Industry Act) and a refund of any credit{{#if iban}} to account {{iban}}{{/if}}.

  Sincerely,
tips:
  - text: A move-out can’t be reported after the fact. Until the contract ends, you may pay for the next tenant’s use.
  - text: Photograph the meter at handover and send the supplier the reading.
  - text: If you are in the Utility Tax Avoidance Program (UTAP), ask the tax relief office how to close it.
  - text: You need no letter for utilities that your landlord bills.
sourceIds: [enwg, gvv, power1]
