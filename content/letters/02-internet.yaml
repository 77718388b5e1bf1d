id: internet
title: Cancel internet
summary: Home internet or a landline
category: cancellation
icon: wifi
taskIds:
  - cancel-phone-and-internet
  - cancel-phone-and-internet-contractor
delivery: textForm
fields:
  - id: provider
  - id: providerAddress
  - id: contractNumber
    hint: Or your customer number (Kundennummer), from any bill.
  - id: moveProof
  - id: ordersDate
  - id: departureDate
  - id: moveOutDate
  - id: destination
  - id: signerNames
  - id: street
  - id: postalCode
  - id: city
  - id: email
  - id: forwardingAddress
  - id: iban
notice:
  - type: termination
    rule: month1
    dateField: moveOutDate
    endLabel: Contract ends
    alternativeRule: month1ToMonthEnd
    note: Some providers bill to the end of the month, so budget through {{alternativeEndDate}}.
germanSubject: Kündigung wegen Umzugs ins Ausland, Vertrags- bzw. Kundennummer {{contractNumber}}
englishSubject: Termination because of a move abroad, contract or customer number {{contractNumber}}
germanBody: |
  Sehr geehrte Damen und Herren,

  hiermit {{kündige ich|kündigen wir}} nach § 60 Abs. 2 TKG den Vertrag über den Anschluss {{street}},
  {{postalCode}} {{city}}, einschließlich aller Zusatzleistungen mit einer Frist von einem Monat zum
  {{endDate}}, bei verspätetem Zugang zum nächsten nach dieser Vorschrift zulässigen Termin. Hilfsweise
  {{kündige ich|kündigen wir}} ordentlich zum nächstmöglichen Termin, jedoch nicht vor dem {{endDate}}.

  Gemäß {{moveProof}} vom {{ordersDate}} {{verlasse ich|verlassen wir}} Deutschland am {{departureDate}} und
  {{verlege meinen|verlegen unseren}} Wohnsitz {{destination}}. Dort bieten Sie die vertraglich geschuldete
  Leistung nicht an. Tag des Auszugs ist der {{moveOutDate}}.
  Als Nachweis dient die Anlage: Wer unter das NATO-Truppenstatut fällt, ist nicht meldepflichtig und erhält
  daher in der Regel keine Abmeldebescheinigung.

  Bitte bestätigen Sie {{mir|uns}} den Tag des Zugangs und das Vertragsende innerhalb von 14 Tagen schriftlich
  oder per E-Mail und teilen Sie {{mir|uns}} mit, wie etwaige Mietgeräte zurückzugeben sind.
  {{Ich bitte|Wir bitten}} außerdem um die Schlussrechnung und die Erstattung eines etwaigen
  Guthabens{{#if iban}} auf das Konto {{iban}}{{/if}}.{{#if forwardingAddress}} {{Meine|Unsere}} künftige
  Anschrift lautet: {{forwardingAddress}}.{{/if}}

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  {{I|We}} hereby terminate the contract for the line at {{street}}, {{postalCode}} {{city}}, including all
  add-on services, under § 60 (2) of the Telecommunications Act (TKG) with one month’s notice, effective
  {{endDate}} or, if this letter arrives too late, on the next date that this provision permits. Alternatively,
  {{I|we}} give ordinary notice for the next possible date, but not before {{endDate}}.

  Under the {{moveProof}} dated {{ordersDate}}, {{I am|we are}} leaving Germany on {{departureDate}} and moving
  {{my|our}} residence {{destination}}. You do not offer the contracted service there. The move-out day is
  {{moveOutDate}}.
  The enclosure serves as proof: people who fall under the NATO Status of Forces Agreement are not required to
  register, and so do not usually receive a deregistration certificate.

  Please confirm the day you received this letter and the end of the contract within 14 days, in writing or by
  email, and tell {{me|us}} how any rented equipment is to be returned. {{I|We}} also ask for the final bill
  and a refund of any credit{{#if iban}} to account {{iban}}{{/if}}.{{#if forwardingAddress}} {{My|Our}} future
  address is: {{forwardingAddress}}.{{/if}}

  Sincerely,
enclosures:
  - german: '{{moveProof}} vom {{ordersDate}} (Kopie, teilweise geschwärzt)'
    english: Copy of the {{moveProof}} dated {{ordersDate}} (partly blacked out)
    needsRedaction: true
tips:
  - text: This right applies only if the provider doesn’t offer your service at the new address.
  - text: The cancellation button on the provider’s website gives you instant proof. Use it as well.
  - text: Keep the receipt when you return the router.
sourceIds: [tkg, telekom, vz]
