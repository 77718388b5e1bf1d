id: insurance
title: Cancel other insurance
summary: Contents, liability or legal costs
category: cancellation
icon: shield
taskIds:
  - cancel-gym-and-insurance
delivery: textForm
fields:
  - id: provider
    label: Insurer
    hint: The company’s full name, as on your policy.
  - id: providerAddress
  - id: policyType
    type: choice
    label: Type of policy
    hint: Get advice before you cancel a life, pension or health policy. This letter isn’t for those.
    options:
      - {
          id: contents,
          label: Household contents,
          german: Hausratversicherung,
          english: household contents policy,
        }
      - id: liability
        label: Personal liability
        german: Privathaftpflichtversicherung
        english: personal liability policy
      - { id: legal, label: Legal expenses, german: Rechtsschutzversicherung, english: legal expenses policy }
  - id: contractNumber
    label: Policy number
  - id: termEndDate
    type: expiryDate
    label: End of the policy year
    hint: Look for Ablauf or Hauptfälligkeit. If the policy runs for several years, enter its last day.
  - id: noticeMonths
  - id: moveProof
  - id: ordersDate
  - id: departureDate
    hint: The day you leave Germany. You stay covered at least until then.
  - id: destination
  - id: signerNames
    hint: Everyone who is named as policyholder.
  - id: street
  - id: postalCode
  - id: city
  - id: email
  - id: forwardingAddress
  - id: iban
notice:
  - type: termination
    rule:
      name: termEnd
      renewal: yearly
      termEndField: termEndDate
      noticeMonthsField: noticeMonths
      noticeMonths: 3
    dateField: departureDate
    endLabel: Ends at latest
    note: >-
      Orders give no right to cancel insurance. The letter asks to end it when you leave, with the end of the
      policy year as the fallback. Send it early: you pay until the insurer knows.
germanSubject: Beendigung der {{policyType}} Nr. {{contractNumber}} wegen Wegzugs ins Ausland
englishSubject: End of {{policyType}} no. {{contractNumber}} because of a move abroad
germanBody: |
  Sehr geehrte Damen und Herren,

  gemäß {{moveProof}} vom {{ordersDate}} {{verlasse ich|verlassen wir}} Deutschland am {{departureDate}} und
  {{verlege meinen|verlegen unseren}} Wohnsitz dauerhaft {{destination}}. Die Wohnung {{street}}, {{postalCode}}
  {{city}}, {{gebe ich|geben wir}} spätestens an diesem Tag auf.

  {{Ich bitte|Wir bitten}} Sie deshalb, den Vertrag zum {{departureDate}} zu beenden, und zwar nach den
  Versicherungsbedingungen oder, soweit das versicherte Interesse mit dem Wegzug entfällt, nach § 80 Abs. 2 VVG,
  andernfalls einvernehmlich.

  Hilfsweise {{kündige ich|kündigen wir}} den Vertrag hiermit ordentlich zum nächstmöglichen Termin (§ 11 VVG),
  jedoch nicht vor dem {{departureDate}}. Nach {{meiner|unserer}} Berechnung ist dies spätestens der
  {{endDate}}.

  Bitte bestätigen Sie {{mir|uns}} den Tag des Zugangs und das Vertragsende innerhalb von 14 Tagen schriftlich
  oder per E-Mail und erstatten Sie den nicht verbrauchten Beitrag{{#if iban}} auf das Konto
  {{iban}}{{/if}}.{{#if forwardingAddress}} {{Meine|Unsere}} künftige Anschrift lautet:
  {{forwardingAddress}}.{{/if}}

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  Under the {{moveProof}} dated {{ordersDate}}, {{I am|we are}} leaving Germany on {{departureDate}} and moving
  {{my|our}} residence permanently {{destination}}. {{I am|We are}} giving up the home at {{street}},
  {{postalCode}} {{city}}, on that day at the latest.

  {{I|We}} therefore ask you to end the contract on {{departureDate}}, under the policy terms or, insofar as the
  insured interest ceases with the move, under § 80 (2) of the Insurance Contract Act (VVG), and otherwise by
  mutual consent.

  Alternatively, {{I|we}} hereby give ordinary notice for the next possible date (§ 11 VVG), but not before
  {{departureDate}}. By {{my|our}} calculation, that is {{endDate}} at the latest.

  Please confirm the day you received this letter and the end of the contract within 14 days, in writing or by
  email, and refund the unused premium{{#if iban}} to account {{iban}}{{/if}}.{{#if forwardingAddress}}
  {{My|Our}} future address is: {{forwardingAddress}}.{{/if}}

  Sincerely,
enclosures:
  - german: '{{moveProof}} vom {{ordersDate}} (Kopie, teilweise geschwärzt)'
    english: Copy of the {{moveProof}} dated {{ordersDate}} (partly blacked out)
    needsRedaction: true
tips:
  - when: policyType=liability
    text: Report any damage to your rented home first, and keep this coverage until you have handed it back.
  - text: Paying monthly doesn’t mean you can cancel monthly. Keep paying until the confirmed end.
sourceIds: [vvg, contents, legalins]
