id: phone
title: Cancel a phone plan
summary: A German mobile contract
category: cancellation
icon: phone
taskIds:
  - cancel-phone-and-internet
  - cancel-phone-and-internet-contractor
delivery: textForm
fields:
  - id: provider
  - id: providerAddress
  - id: contractNumber
    hint: Or your customer number (Kundennummer), from any bill.
  - id: phoneNumbers
    type: text
    label: Phone numbers
    hint: Every number on this contract, separated by commas.
    isOptional: true
  - id: moveProof
  - id: ordersDate
  - id: departureDate
    hint: The day you leave Germany. Your plan runs at least until then.
  - id: destination
  - id: signerNames
    hint: The contract holder. If you each have a contract, write one letter each.
  - id: street
  - id: postalCode
  - id: city
  - id: email
  - id: forwardingAddress
  - id: iban
notice:
  - type: termination
    rule: month1
    dateField: departureDate
    endLabel: Contract ends
    alternativeRule: month1ToMonthEnd
    note: Some providers bill to the end of the month, so budget through {{alternativeEndDate}}.
germanSubject: Kündigung des Mobilfunkvertrags, Vertrags- bzw. Kundennummer {{contractNumber}}
englishSubject: Termination of the mobile contract, contract or customer number {{contractNumber}}
germanBody: |
  Sehr geehrte Damen und Herren,

  hiermit {{kündige ich|kündigen wir}} nach § 60 Abs. 2 TKG den oben genannten Mobilfunkvertrag mit allen
  zugehörigen Rufnummern{{#if phoneNumbers}} ({{phoneNumbers}}){{/if}} und Zusatzleistungen mit einer Frist von
  einem Monat zum {{endDate}}, bei verspätetem Zugang zum nächsten nach dieser Vorschrift zulässigen Termin.
  Hilfsweise {{kündige ich|kündigen wir}} ordentlich zum nächstmöglichen Termin, jedoch nicht vor dem
  {{endDate}}.

  Gemäß {{moveProof}} vom {{ordersDate}} {{verlasse ich|verlassen wir}} Deutschland am {{departureDate}} und
  {{verlege meinen|verlegen unseren}} Wohnsitz dauerhaft {{destination}}. Dort bieten Sie die vertraglich
  geschuldete Leistung nicht an; auch per Roaming steht sie nicht zu den vereinbarten Bedingungen zur Verfügung.
  Als Nachweis dient die Anlage: Wer unter das NATO-Truppenstatut fällt, ist nicht meldepflichtig und erhält
  daher in der Regel keine Abmeldebescheinigung.

  Bitte bestätigen Sie {{mir|uns}} den Tag des Zugangs und das Vertragsende innerhalb von 14 Tagen schriftlich
  oder per E-Mail. Bitte weisen Sie in der Schlussrechnung einen etwaigen Restbetrag für ein Endgerät gesondert
  aus und erstatten Sie ein verbleibendes Guthaben{{#if iban}} auf das Konto
  {{iban}}{{/if}}.{{#if forwardingAddress}} {{Meine|Unsere}} künftige Anschrift lautet:
  {{forwardingAddress}}.{{/if}}

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  {{I|We}} hereby terminate the mobile contract named above, with all its phone numbers{{#if phoneNumbers}}
  ({{phoneNumbers}}){{/if}} and add-on services, under § 60 (2) of the Telecommunications Act (TKG) with one
  month’s notice, effective {{endDate}} or, if this letter arrives too late, on the next date that this
  provision permits. Alternatively, {{I|we}} give ordinary notice for the next possible date, but not before
  {{endDate}}.

  Under the {{moveProof}} dated {{ordersDate}}, {{I am|we are}} leaving Germany on {{departureDate}} and moving
  {{my|our}} residence permanently {{destination}}. You do not offer the contracted service there; nor is it
  available through roaming on the agreed terms. The enclosure serves as proof: people who fall under the NATO
  Status of Forces Agreement are not required to register, and so do not usually receive a deregistration
  certificate.

  Please confirm the day you received this letter and the end of the contract within 14 days, in writing or by
  email. Please list any balance for a handset separately on the final bill and refund any remaining
  credit{{#if iban}} to account {{iban}}{{/if}}.{{#if forwardingAddress}} {{My|Our}} future address is:
  {{forwardingAddress}}.{{/if}}

  Sincerely,
enclosures:
  - german: '{{moveProof}} vom {{ordersDate}} (Kopie, teilweise geschwärzt)'
    english: Copy of the {{moveProof}} dated {{ordersDate}} (partly blacked out)
    needsRedaction: true
warnings:
  - when: destination=eu
    title: A move within the EU is easier to dispute.
    text: The provider may say that your plan still works there. If it refuses, ask your legal assistance office.
tips:
  - text: Move bank and sign-in codes to another number before this one stops working.
  - text: You may still owe money for a phone that came with the plan. The letter asks for that amount.
  - text: Some providers argue that the SIM card works abroad. If yours refuses, take the reply to the legal office.
sourceIds: [tkg, telekom, roam]
