id: direct-debit
title: Stop a direct debit
summary: End a company’s bank access
category: other
icon: bank
taskIds:
  - stop-rent-payments
delivery: textForm
fields:
  - id: addressee
    type: choice
    group: recipient
    label: Recipient
    question: Who is this copy for?
    hint: Tell both. Write one letter to the company and one to your bank.
    defaultValue: payee
    options:
      - { id: payee, label: The company }
      - { id: bank, label: My bank }
  - id: provider
    label: Their name
    hint: The full name, as on your bank statement.
  - id: providerAddress
  - id: payeeName
    type: text
    when: addressee=bank
    label: Company that takes the money
  - id: contractNumber
    hint: Or your customer number with the company.
  - id: iban
    group: details
    label: IBAN
    hint: The international number of the account that is debited.
    isOptional: false
    rememberAs: debitedIban
  - id: mandateReference
    type: text
    label: Mandate reference
    hint: The Mandatsreferenz beside the debit on your statement.
    isOptional: true
  - id: creditorId
    type: text
    label: Creditor ID
    hint: The Gläubiger-ID beside the debit on your statement.
    isOptional: true
  - id: effectiveDate
    type: date
    label: Stop debits from
    hint: Pick a day after the final bill has been paid.
  - id: signerNames
    hint: The account holders.
  - id: street
  - id: postalCode
  - id: city
  - id: email
  - id: forwardingAddress
notice:
  - type: deadline
    dateField: effectiveDate
    offsetDays: -1
    missedNote: The letter still stops later debits. Your bank can reverse a debit for eight weeks.
germanSubject: Widerruf des SEPA-Lastschriftmandats zum Vertrag Nr. {{contractNumber}}
englishSubject: Revocation of the SEPA direct debit mandate for contract no. {{contractNumber}}
germanBody: |
  Sehr geehrte Damen und Herren,

  hiermit {{widerrufe ich|widerrufen wir}} nach § 675j Abs. 2 BGB mit Wirkung ab dem {{effectiveDate}} das
  SEPA-Lastschriftmandat, das {{ich|wir}} {{#if addressee=bank}}dem Zahlungsempfänger
  {{payeeName}}{{else}}Ihnen{{/if}} zu dem oben genannten Vertrag für {{mein|unser}} Konto {{iban}} erteilt
  {{habe|haben}}.{{#if mandateReference}} Die Mandatsreferenz lautet
  {{mandateReference}}.{{/if}}{{#if creditorId}} Die Gläubiger-Identifikationsnummer lautet
  {{creditorId}}.{{/if}}

  {{#if addressee=bank}}Bitte lösen Sie Lastschriften aus diesem Mandat, die ab diesem Tag fällig werden, nicht
  mehr ein.{{else}}Bitte ziehen Sie ab diesem Tag keine Beträge mehr ein. Der Vertrag selbst bleibt von diesem
  Widerruf unberührt. Berechtigte offene Forderungen {{begleiche ich|begleichen wir}} nach Erhalt einer
  Rechnung durch Überweisung.{{/if}}

  Bitte bestätigen Sie {{mir|uns}} den Widerruf innerhalb von 14 Tagen schriftlich oder per
  E-Mail.{{#if forwardingAddress}} {{Meine|Unsere}} künftige Anschrift lautet: {{forwardingAddress}}.{{/if}}

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  Under § 675j (2) of the Civil Code (BGB), {{I|we}} hereby revoke, effective {{effectiveDate}}, the SEPA direct
  debit mandate that {{I|we}} gave {{#if addressee=bank}}the payee {{payeeName}}{{else}}you{{/if}} under the
  contract named above for {{my|our}} account {{iban}}.{{#if mandateReference}} The mandate reference is
  {{mandateReference}}.{{/if}}{{#if creditorId}} The creditor ID is {{creditorId}}.{{/if}}

  {{#if addressee=bank}}Please do not honor debits under this mandate that fall due on or after that
  day.{{else}}Please collect no more amounts from that day on. This revocation does not affect the contract
  itself. {{I|We}} will pay any justified outstanding claims by bank transfer after receiving an invoice.{{/if}}

  Please confirm the revocation within 14 days, in writing or by email.{{#if forwardingAddress}} {{My|Our}}
  future address is: {{forwardingAddress}}.{{/if}}

  Sincerely,
warnings:
  - title: This doesn’t cancel the contract.
    text: You still owe what is due, so cancel the contract with its own letter.
tips:
  - text: Give your bank three business days before the next debit if you can.
  - text: A standing order (Dauerauftrag), common for rent, is different. Stop it yourself at your bank.
sourceIds: [bgb, sepa]
