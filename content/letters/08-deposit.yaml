id: deposit
title: Get your deposit back
summary: Ask your landlord to settle up
category: other
icon: deposit
taskIds:
  - request-deposit-return
delivery: signedLetter
senderAddressField: forwardingAddress
fields:
  - id: provider
    label: Landlord
    hint: Name every landlord who is on the lease.
    rememberAs: landlordName
  - id: providerAddress
    label: Landlord’s address
    rememberAs: landlordAddress
  - id: depositAmount
    type: amount
    label: Deposit in euros
  - id: paidDate
    type: date
    label: Day you paid it
    isOptional: true
  - id: leaseEndDate
    type: date
    label: Last day of the lease
  - id: moveOutDate
    group: details
    hint: The day you handed back the keys.
  - id: stage
    type: choice
    label: Time since the lease ended
    question: How long ago did the lease end?
    defaultValue: request
    options:
      - id: request
        label: Less than six months
        description: A polite request. The landlord still has time to check for claims.
      - id: demand
        label: Six months or more
        description: A firm demand with a deadline.
  - id: replyDate
    type: date
    label: Ask for payment by
    hint: Allow at least 14 days after the letter arrives.
    defaultOffsetDays: 24
    notBefore: today
  - id: signerNames
    hint: Every tenant on the lease should sign.
  - id: street
    hint: The home you rented.
  - id: postalCode
  - id: city
  - id: email
  - id: forwardingAddress
    isOptional: false
  - id: iban
    isOptional: false
germanSubject: Abrechnung und Rückzahlung der Mietkaution, {{street}}, {{postalCode}} {{city}}
englishSubject: Settlement and return of the rental deposit, {{street}}, {{postalCode}} {{city}}
germanBody: |
  Sehr geehrte Damen und Herren,

  das Mietverhältnis über die oben genannten Wohnräume wurde zum {{leaseEndDate}} beendet; Räume und Schlüssel
  {{habe ich|haben wir}} am {{moveOutDate}} zurückgegeben. Nach dem Mietvertrag
  {{habe ich|haben wir}}{{#if paidDate}} am {{paidDate}}{{/if}} eine Kaution von {{depositAmount}} geleistet.

  {{#if stage=demand}}Seit dem Ende des Mietverhältnisses sind mindestens sechs Monate vergangen.
  {{Ich fordere|Wir fordern}} Sie daher auf, bis zum {{replyDate}} über die Kaution einschließlich der Zinsen
  (§ 551 Abs. 3 BGB) abzurechnen und das Guthaben{{else}}{{Ich bitte|Wir bitten}} Sie, möglichst bis zum
  {{replyDate}} über die Kaution einschließlich der Zinsen (§ 551 Abs. 3 BGB) abzurechnen und das
  Guthaben{{/if}} auf {{mein|unser}} Konto {{iban}} zu überweisen.

  Sollten Sie Beträge abziehen oder für eine noch ausstehende Betriebskostenabrechnung einbehalten wollen,
  führen Sie diese bitte einzeln mit Belegen auf und zahlen Sie den unstreitigen Teil vorab
  aus.{{#if stage=demand}} Nach fruchtlosem Ablauf der Frist {{behalte ich mir|behalten wir uns}} rechtliche
  Schritte vor.{{/if}}

  Bitte bestätigen Sie {{mir|uns}} den Zugang dieses Schreibens schriftlich oder per E-Mail. Post erreicht
  {{mich|uns}} unter der im Briefkopf genannten Anschrift.

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  The tenancy of the home named above was terminated effective {{leaseEndDate}}; {{I|we}} returned the rooms and
  keys on {{moveOutDate}}. Under the lease, {{I|we}} paid a deposit of {{depositAmount}}{{#if paidDate}} on
  {{paidDate}}{{/if}}.

  {{#if stage=demand}}At least six months have passed since the tenancy ended. {{I|We}} therefore demand that by
  {{replyDate}} you{{else}}{{I|We}} ask that, if possible by {{replyDate}}, you{{/if}} account for the deposit,
  including interest (§ 551 (3) of the Civil Code, BGB), and transfer the balance to {{my|our}} account
  {{iban}}.

  If you intend to deduct any amounts, or to hold them for a running-cost statement that is still to come,
  please itemize them with receipts and pay out the undisputed part first.{{#if stage=demand}} If the deadline
  passes without result, {{I|we}} reserve the right to take legal action.{{/if}}

  Please confirm receipt of this letter in writing or by email. Mail reaches {{me|us}} at the address in the
  letterhead.

  Sincerely,
enclosures:
  - { german: Zahlungsnachweis (Kopie), english: Copy of the proof of payment }
  - { german: Übergabeprotokoll (Kopie), english: Copy of the handover record }
tips:
  - text: >-
      The law sets no fixed day for repayment, and orders don’t speed it up. The landlord may hold a fair share
      until the last utility statement.
  - text: Keep your euro account open until the money arrives.
  - text: If the government advanced the deposit, ask finance when you must repay it.
sourceIds: [bgb, dep1, dep2]
