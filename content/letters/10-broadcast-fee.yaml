id: broadcast-fee
title: Stop the broadcast fee
summary: Say why you don’t owe the TV fee
category: other
icon: tv
taskIds:
  - answer-broadcast-fee-letter
delivery: signedLetter
fields:
  - id: provider
    label: Fee office
    hint: Check the name and address against the letter you received.
    defaultValue: ARD ZDF Deutschlandradio Beitragsservice
  - id: providerAddress
    defaultValue: 50656 Köln
  - id: contractNumber
    label: Reference number
    hint: The Beitragsnummer or Aktenzeichen on their letter.
  - id: receivedLetter
    type: choice
    label: Type of letter
    question: What did they send you?
    options:
      - id: inquiry
        label: A questionnaire or bill
        description: It asks you to register or to pay.
      - id: assessment
        label: A formal assessment
        description: It says Festsetzungsbescheid. You have one month to object.
  - id: receivedLetterDate
    type: date
    label: Date on their letter
  - id: moveInDate
    type: date
    label: Move-in date
    inputField: move-in
  - id: sofaGroup
    type: choice
    label: Sponsor’s status
    hint: Under the NATO Status of Forces Agreement (SOFA).
    defaultByStatus: { activeDuty: force, civilian: civilian, naf: civilian, contractor: contractor }
    options:
      - { id: force, label: Active duty, german: Mitglieder der US-Truppe, english: members of the US force }
      - id: civilian
        label: Civilian employee
        german: Mitglieder des zivilen Gefolges der US-Streitkräfte
        english: members of the civilian component of the US forces
      - id: contractor
        label: Contractor
        german: dem zivilen Gefolge der US-Streitkräfte gleichgestellte Beschäftigte
        english: employees treated as members of the civilian component of the US forces
  - id: residents
    type: choice
    label: Adults in the home
    question: Has every adult in the home had SOFA status since move-in?
    options:
      - { id: all, label: 'Yes' }
      - { id: some, label: No or not sure }
  - id: paidAmount
    type: amount
    label: Euros already paid
    isOptional: true
  - id: signerNames
    hint: The person their letter is addressed to, who must have SOFA status.
  - id: street
  - id: postalCode
  - id: city
  - id: email
  - id: iban
    when: paidAmount
    isOptional: false
notice:
  - type: deadline
    when: receivedLetter=assessment
    dateField: receivedLetterDate
    offsetMonths: 1
    missedNote: Take the assessment to your legal assistance office today. There may still be a way to object.
germanSubject: >-
  {{#if receivedLetter=assessment}}Widerspruch gegen den Festsetzungsbescheid{{else}}Keine
  Rundfunkbeitragspflicht{{/if}}, Ihr Zeichen {{contractNumber}}
englishSubject: >-
  {{#if receivedLetter=assessment}}Objection to the assessment{{else}}No liability for the broadcast
  fee{{/if}}, your reference {{contractNumber}}
germanBody: |
  Sehr geehrte Damen und Herren,

  {{#if receivedLetter=assessment}}gegen den Festsetzungsbescheid vom {{receivedLetterDate}}
  {{lege ich|legen wir}} hiermit Widerspruch ein und {{beantrage|beantragen}}, den Bescheid aufzuheben und seine
  Vollziehung auszusetzen.{{else}}{{ich nehme|wir nehmen}} Bezug auf Ihr Schreiben vom
  {{receivedLetterDate}}.{{/if}}

  Nach Art. 60 Abs. 5 Buchst. b des Zusatzabkommens zum NATO-Truppenstatut sind {{sofaGroup}} und ihre
  Angehörigen nicht rundfunkbeitragspflichtig. {{Ich gehöre|Wir gehören}} zu diesem Personenkreis und
  {{bewohne|bewohnen}} die Wohnung {{street}}, {{postalCode}} {{city}}, seit dem
  {{moveInDate}}.{{#if residents=all}} Alle volljährigen Bewohner haben diese Rechtsstellung seit dem
  Einzug.{{/if}}

  {{Ich bitte|Wir bitten}} Sie, ein für {{mich|uns}} geführtes Beitragskonto von Beginn an zu schließen und
  alle gegen {{mich|uns}} gerichteten Forderungen aufzuheben.{{#if paidAmount}} Bitte erstatten Sie die bereits
  gezahlten {{paidAmount}} auf das Konto {{iban}}.{{/if}}

  Bitte bestätigen Sie {{mir|uns}} dies innerhalb von 14 Tagen schriftlich.

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  {{#if receivedLetter=assessment}}{{I|We}} hereby object to the assessment dated {{receivedLetterDate}} and
  request that it be set aside and its enforcement suspended.{{else}}{{I|We}} refer to your letter of
  {{receivedLetterDate}}.{{/if}}

  Under Article 60 (5) (b) of the Supplementary Agreement to the NATO Status of Forces Agreement, {{sofaGroup}}
  and their dependents are not liable for the broadcast fee. {{I|We}} belong to this group and have lived in the
  home at {{street}}, {{postalCode}} {{city}}, since {{moveInDate}}.{{#if residents=all}} All adult residents
  have had this status since moving in.{{/if}}

  {{I|We}} ask you to close any fee account held for {{me|us}} from its start and to cancel all claims against
  {{me|us}}.{{#if paidAmount}} Please refund the {{paidAmount}} already paid to account {{iban}}.{{/if}}

  Please confirm this in writing within 14 days.

  Sincerely,
enclosures:
  - german: Nachweis der Rechtsstellung nach dem NATO-Truppenstatut (Kopie)
    english: Copy of the proof of status under the NATO Status of Forces Agreement
    needsRedaction: true
  - german: Ihr Schreiben vom {{receivedLetterDate}} (Kopie)
    english: Copy of your letter of {{receivedLetterDate}}
warnings:
  - when: residents=some
    title: An adult without SOFA status may owe the full fee.
    text: That can include a German spouse. Ask your legal assistance office before you send this.
  - when: sofaGroup=contractor
    title: Contractors need approved SOFA status.
    text: Confirm that yours has been granted before you send this.
  - when: receivedLetter=assessment
    title: An objection doesn’t pause payment by itself.
    text: Take the assessment to your legal assistance office now.
tips:
  - text: >-
      Ask the International Affairs Office on Kleber Kaserne for a letter that confirms your status. Until you
      have it, enclose your orders.
sourceIds: [ka-rathaus, bav-tvfee, vwgo]
