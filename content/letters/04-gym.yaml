id: gym
title: Cancel your gym
summary: Give notice and ask to leave early
category: cancellation
icon: gym
taskIds:
  - cancel-gym-and-insurance
delivery: textForm
fields:
  - id: provider
    label: Gym
    hint: The company’s full name, as on your contract.
  - id: providerAddress
  - id: contractNumber
    hint: Or your member number (Mitgliedsnummer).
  - id: membership
    type: choice
    label: Contract term
    question: Where does your contract stand?
    options:
      - id: firstTerm
        label: Still in its minimum term
        description: Signed in March 2022 or later, often for 12 or 24 months.
      - id: openEnded
        label: Month to month
        description: The minimum term is over, or there never was one.
      - id: yearly
        label: Renews a year at a time
        description: Signed before March 2022.
  - id: termEndDate
    type: date
    when: membership=firstTerm,yearly
    label: Last day of the term
    hint: Look for Laufzeit in your contract.
  - id: noticeMonths
    when: membership=firstTerm,yearly
  - id: relocationClause
    type: text
    label: Moving clause number
    hint: Only if your contract lets you cancel when you move (Umzug), such as § 7.
    isOptional: true
  - id: moveProof
  - id: ordersDate
  - id: departureDate
  - id: signerNames
  - id: street
  - id: postalCode
  - id: city
  - id: email
  - id: forwardingAddress
notice:
  - type: termination
    when: membership=firstTerm
    rule:
      name: termEnd
      renewal: openEnded
      termEndField: termEndDate
      noticeMonthsField: noticeMonths
      noticeMonths: 3
    dateField: departureDate
    endLabel: Contract ends
    note: &goodwillNote >-
      Orders give you no right to leave a gym early. If the contract runs past your departure, the letter asks
      the gym to let you go as a favor.
  - type: termination
    when: membership=yearly
    rule:
      name: termEnd
      renewal: yearly
      termEndField: termEndDate
      noticeMonthsField: noticeMonths
      noticeMonths: 3
    dateField: termEndDate
    endLabel: Contract ends
    note: *goodwillNote
  - type: termination
    when: membership=openEnded
    rule: month1
    dateField: departureDate
    endLabel: Contract ends
    note: *goodwillNote
germanSubject: Kündigung der Mitgliedschaft, Vertrags- bzw. Mitgliedsnummer {{contractNumber}}
englishSubject: Termination of membership, contract or member number {{contractNumber}}
germanBody: |
  Sehr geehrte Damen und Herren,

  hiermit {{kündige ich|kündigen wir}} nach der Kündigungsregelung des Vertrags {{meine|unsere}} Mitgliedschaft
  einschließlich aller Zusatzleistungen zum {{endDate}}. Hilfsweise {{kündige ich|kündigen wir}} ordentlich zum
  nächstmöglichen Termin, jedoch nicht vor dem {{endDate}}.{{#if membership=firstTerm}} {{Ich gehe|Wir gehen}}
  dabei von einer Kündigungsfrist von höchstens einem Monat aus (§ 309 Nr. 9 BGB).{{/if}}

  Gemäß {{moveProof}} vom {{ordersDate}} {{verlasse ich|verlassen wir}} Deutschland am {{departureDate}} und
  {{kann|können}} Ihr Studio danach nicht mehr nutzen.{{#if relocationClause}} Deshalb
  {{kündige ich|kündigen wir}} vorrangig nach der Umzugsklausel des Vertrags ({{relocationClause}}) zu diesem
  Tag, andernfalls zum ersten späteren Termin, den diese Klausel zulässt.{{/if}} Soweit der Vertrag über den Tag
  der Abreise hinaus läuft, {{bitte ich|bitten wir}} Sie, {{mich|uns}} aus Kulanz bereits zu diesem Tag daraus
  zu entlassen. Die Kündigung gilt unabhängig von dieser Bitte.

  Bitte bestätigen Sie {{mir|uns}} den Tag des Zugangs und das Vertragsende innerhalb von 14 Tagen schriftlich
  oder per E-Mail und erstatten Sie Beiträge, die über das Vertragsende hinaus gezahlt
  wurden.{{#if forwardingAddress}} {{Meine|Unsere}} künftige Anschrift lautet: {{forwardingAddress}}.{{/if}}

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  Under the contract’s notice terms, {{I|we}} hereby terminate {{my|our}} membership, including all add-on
  services, effective {{endDate}}. Alternatively, {{I|we}} give ordinary notice for the next possible date, but
  not before {{endDate}}.{{#if membership=firstTerm}} {{I|We}} take the notice period to be one month at most
  (§ 309 no. 9 of the Civil Code, BGB).{{/if}}

  Under the {{moveProof}} dated {{ordersDate}}, {{I am|we are}} leaving Germany on {{departureDate}} and cannot
  use your gym after that.{{#if relocationClause}} {{I|We}} therefore terminate primarily under the contract’s
  moving clause ({{relocationClause}}), effective that day or, failing that, on the first later date that this
  clause permits.{{/if}} If the contract runs past the day of departure, {{I|we}} ask you to release {{me|us}}
  from it on that day as a gesture of goodwill. The termination applies regardless of this request.

  Please confirm the day you received this letter and the end of the contract within 14 days, in writing or by
  email, and refund any fees paid beyond the end of the contract.{{#if forwardingAddress}} {{My|Our}} future
  address is: {{forwardingAddress}}.{{/if}}

  Sincerely,
enclosures:
  - german: '{{moveProof}} vom {{ordersDate}} (Kopie, teilweise geschwärzt)'
    english: Copy of the {{moveProof}} dated {{ordersDate}} (partly blacked out)
    needsRedaction: true
tips:
  - when: membership=firstTerm
    text: >-
      The letter assumes that the law caps notice at one month. If your contract asks for more and that day has
      passed, the gym may dispute the end date.
  - text: Keep paying until the confirmed end. Unpaid fees can go to a debt collector.
  - text: >-
      If the gym lets people join online but has no cancellation button, take dated screenshots to the legal
      office. You may be able to leave at once.
  - text: A sports club (Verein) sets its own notice period. Check its rules before you rely on these dates.
sourceIds: [bgb, gym1, gym3]
