id: lease
title: End your lease
summary: Notice for an off-base home
category: cancellation
icon: house
taskIds:
  - give-standard-lease-notice
  - give-standard-lease-notice-contractor
  - give-military-clause-notice
  - give-military-clause-notice-contractor
  - read-notice-terms
delivery: inkOnPaper
fields:
  - id: provider
    label: Landlord
    hint: Name every landlord who is on the lease.
    rememberAs: landlordName
  - id: providerAddress
    label: Landlord’s address
    rememberAs: landlordAddress
  - id: recipientRegion
    type: choice
    group: recipient
    label: Landlord’s region
    question: Where is that address?
    hint: Holidays differ by state. Without an answer, we use the earliest German deadline.
    isOptional: true
    rememberAs: landlordRegion
    options:
      - { id: local, label: Rhineland-Palatinate }
      - { id: otherState, label: Another state }
      - { id: abroad, label: Outside Germany }
  - id: contractNumber
    type: numberOrDate
    hint: Many private leases have no number. Enter the day it was signed instead.
  - id: leaseTerms
    type: choice
    label: Lease terms
    question: What does your signed lease say about leaving?
    options:
      - id: clause
        label: It has a military clause
        description: It lets you leave on short notice, often 30 days, when you get orders.
      - id: fixedTerm
        label: It has a fixed term
        description: It rules out notice until a date still ahead, and has no military clause.
      - id: statutory
        label: Neither
        description: The legal notice period applies, about three months.
      - id: unknown
        label: I don’t know
        description: We use the legal notice period to be safe.
  - id: clausePeriod
    type: choice
    when: leaseTerms=clause
    label: Notice period
    question: How much notice does the clause ask for?
    hint: For any other period, choose “I don’t know” above and ask the legal office.
    options:
      - { id: days30, label: 30 days }
      - { id: days30ToMonthEnd, label: 30 days to month’s end }
      - { id: month1, label: 1 month }
      - { id: month1ToMonthEnd, label: 1 month to month’s end }
      - { id: unclear, label: 'About a month, wording unclear' }
  - id: clauseNumber
    type: text
    when: leaseTerms=clause
    label: Clause number
    hint: As printed in the lease, such as § 12.
    isOptional: true
  - id: moveProof
  - id: ordersDate
  - id: departureDate
  - id: moveOutDate
    hint: The last day you want the home. Rent is due until the lease ends, even if you leave sooner.
  - id: signerNames
    hint: Every tenant on the lease must be listed and must sign.
  - id: street
    hint: The home you are giving up.
  - id: postalCode
  - id: city
  - id: email
  - id: forwardingAddress
  - id: iban
notice:
  - type: termination
    when: clausePeriod=days30
    rule: days30
    dateField: moveOutDate
    endLabel: Lease ends
    alternativeRule: leaseStatutory
    note: &clauseNote >-
      If the clause turns out not to cover you, the lease ends {{alternativeEndDate}}, as long as this letter
      arrives by {{alternativeArriveByDate}}.
  - type: termination
    when: clausePeriod=days30ToMonthEnd
    rule: days30ToMonthEnd
    dateField: moveOutDate
    endLabel: Lease ends
    alternativeRule: leaseStatutory
    note: *clauseNote
  - type: termination
    when: clausePeriod=month1
    rule: month1
    dateField: moveOutDate
    endLabel: Lease ends
    alternativeRule: leaseStatutory
    note: *clauseNote
  - type: termination
    when: clausePeriod=month1ToMonthEnd
    rule: month1ToMonthEnd
    dateField: moveOutDate
    endLabel: Lease ends
    alternativeRule: leaseStatutory
    note: *clauseNote
  - type: termination
    when: clausePeriod=unclear
    rule: clauseUnclear
    dateField: moveOutDate
    endLabel: Lease ends
    alternativeRule: leaseStatutory
    note: *clauseNote
  - type: termination
    when: leaseTerms=statutory,unknown
    rule: leaseStatutory
    dateField: moveOutDate
    endLabel: Lease ends
germanSubject: >-
  {{#if leaseTerms=fixedTerm}}Bitte um Aufhebung des Mietvertrags {{contractNumber}}, hilfsweise
  Kündigung{{else}}Kündigung des Mietvertrags {{contractNumber}}{{/if}}
englishSubject: >-
  {{#if leaseTerms=fixedTerm}}Request for release from the lease {{contractNumber}}, alternatively
  termination{{else}}Termination of the lease {{contractNumber}}{{/if}}
germanBody: |
  Sehr geehrte Damen und Herren,

  gemäß {{moveProof}} vom {{ordersDate}} {{verlasse ich|verlassen wir}} Deutschland am {{departureDate}}.
  {{#if leaseTerms=fixedTerm}}{{Ich bitte|Wir bitten}} Sie deshalb, das Mietverhältnis über die Wohnräume
  {{street}}, {{postalCode}} {{city}}, samt allen mitvermieteten Nebenräumen und Stellplätzen durch einen
  Aufhebungsvertrag einvernehmlich zum {{moveOutDate}} zu beenden.

  Hilfsweise {{kündige ich|kündigen wir}} das Mietverhältnis hiermit ordentlich (§ 573c Abs. 1 BGB) zum
  nächstmöglichen Termin, jedoch nicht vor dem {{moveOutDate}}.{{else}}Hiermit {{kündige ich|kündigen wir}} das
  Mietverhältnis über die Wohnräume {{street}}, {{postalCode}} {{city}}, samt allen mitvermieteten Nebenräumen
  und Stellplätzen {{#if leaseTerms=clause}}nach der im Mietvertrag vereinbarten
  Militärklausel{{#if clauseNumber}} ({{clauseNumber}}){{/if}}{{else}}ordentlich mit der gesetzlichen Frist des
  § 573c Abs. 1 BGB{{/if}} zum {{endDate}}{{#if leaseTerms=clause}}, andernfalls zum ersten späteren Termin, den
  diese Klausel zulässt{{/if}}.

  Hilfsweise {{kündige ich|kündigen wir}} ordentlich{{#if leaseTerms=clause}} (§ 573c Abs. 1 BGB){{/if}} zum
  nächstmöglichen Termin, jedoch nicht vor dem {{endDate}}.{{/if}} Einer stillschweigenden Verlängerung nach
  § 545 BGB {{widerspreche ich|widersprechen wir}} bereits jetzt.

  Bitte bestätigen Sie {{mir|uns}} den Tag des Zugangs und das Vertragsende innerhalb von 14 Tagen schriftlich
  und schlagen Sie Termine für eine Vorbesichtigung und die Übergabe mit Protokoll vor; der Auszug ist für den
  {{moveOutDate}} geplant. Nach der Rückgabe {{bitte ich|bitten wir}} um Abrechnung der Betriebskosten und
  Auszahlung der Kaution nebst Zinsen{{#if iban}} auf das Konto {{iban}}{{/if}}.{{#if forwardingAddress}}
  {{Meine|Unsere}} künftige Anschrift lautet: {{forwardingAddress}}.{{/if}}

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  Under the {{moveProof}} dated {{ordersDate}}, {{I am|we are}} leaving Germany on {{departureDate}}.
  {{#if leaseTerms=fixedTerm}}{{I|We}} therefore ask you to end the tenancy of the home at {{street}},
  {{postalCode}} {{city}}, including all ancillary rooms and parking spaces rented with it, by mutual consent in
  a release agreement, effective {{moveOutDate}}.

  Alternatively, {{I|we}} hereby give ordinary notice (§ 573c (1) of the Civil Code, BGB) for the next possible
  date, but not before {{moveOutDate}}.{{else}}{{I|We}} hereby terminate the tenancy of the home at {{street}},
  {{postalCode}} {{city}}, including all ancillary rooms and parking spaces rented with it,
  {{#if leaseTerms=clause}}under the military clause agreed in the lease{{#if clauseNumber}}
  ({{clauseNumber}}){{/if}}{{else}}by ordinary notice with the statutory period of § 573c (1) of the Civil Code
  (BGB){{/if}}, effective {{endDate}}{{#if leaseTerms=clause}} or, failing that, on the first later date that
  this clause permits{{/if}}.

  Alternatively, {{I|we}} give ordinary notice{{#if leaseTerms=clause}} (§ 573c (1) of the Civil Code,
  BGB){{/if}} for the next possible date, but not before {{endDate}}.{{/if}} {{I|We}} object in advance to any
  tacit renewal under § 545 BGB.

  Please confirm the day you received this letter and the end of the lease in writing within 14 days, and
  propose dates for a pre-inspection and for the handover with a written record; the move-out is planned for
  {{moveOutDate}}. After the home is returned, {{I|we}} ask you to settle the running costs and pay out the
  deposit with interest{{#if iban}} to account {{iban}}{{/if}}.{{#if forwardingAddress}} {{My|Our}} future
  address is: {{forwardingAddress}}.{{/if}}

  Sincerely,
receipt:
  german: 'Empfangsbestätigung der Vermieterseite (auf der Zweitschrift): Das unterschriebene Original habe ich heute erhalten.'
  english: 'Landlord’s receipt (on the second copy): I received the signed original today.'
enclosures:
  - when: leaseTerms=clause,fixedTerm
    german: '{{moveProof}} vom {{ordersDate}} (Kopie, teilweise geschwärzt)'
    english: Copy of the {{moveProof}} dated {{ordersDate}} (partly blacked out)
    needsRedaction: true
warnings:
  - when: leaseTerms=fixedTerm
    title: Orders don’t end a fixed-term lease.
    text: >-
      This letter asks your landlord to release you, so we can’t promise an end date. Take the lease to your
      legal assistance office now: not every fixed term is valid.
tips:
  - text: Print two copies. Hand over the signed original and have the landlord sign the box on yours.
  - text: >-
      If you mail it, use German mail and ask for Einwurf-Einschreiben (recorded mailbox delivery). Tracking
      alone doesn’t prove it arrived, so if the deadline nears with no confirmation, hand over a second signed copy.
  - text: Once it arrives, you can’t take it back without the landlord’s consent, even if your orders change.
  - when: leaseTerms=clause
    text: Check the clause’s conditions, and give notice soon after you get orders.
  - when: leaseTerms=statutory,unknown
    text: >-
      If the lease runs past your move, ask the landlord to release you early, in writing. Offering a new tenant
      can help, but the landlord may say no, and returning the keys doesn’t end the rent.
  - text: Telling the Housing Office isn’t notice to your landlord, and the deposit isn’t the last month’s rent.
  - text: If a tenant is away and can’t sign, ask the legal office about a power of attorney first.
sourceIds: [bgb, ka-outtips, sat1, post1]
