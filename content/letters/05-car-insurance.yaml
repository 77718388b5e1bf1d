id: car-insurance
title: Cancel car insurance
summary: When you ship, sell or scrap a car
category: cancellation
icon: car
taskIds:
  - clear-vehicle-registration
  - clear-vehicle-registration-contractor
  - ship-pov
  - ship-outbound-car-contractor
delivery: signedLetter
fields:
  - id: provider
    label: Insurer
    hint: The company’s full name, as on your policy.
  - id: providerAddress
  - id: contractNumber
    label: Policy number
  - id: licensePlate
    type: text
    label: License plate
  - id: vin
    type: text
    label: Vehicle identification number
    isOptional: true
  - id: carEvent
    type: choice
    label: What happens to the car
    question: What happens to the car?
    options:
      - { id: shipped, label: Shipped }
      - { id: sold, label: Sold }
      - { id: scrapped, label: Scrapped }
  - id: eventDate
    type: date
    label: Day you hand it over
    hint: The date on the shipping, sale or scrapping papers.
  - id: buyerName
    type: text
    when: carEvent=sold
    label: Buyer’s name
  - id: buyerAddress
    type: address
    when: carEvent=sold
    label: Buyer’s address
  - id: termEndDate
    type: expiryDate
    label: End of the policy year
    hint: Often December 31. Look for Ablauf or Hauptfälligkeit on your policy.
  - id: moveProof
  - id: ordersDate
  - id: departureDate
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
    rule: { name: termEnd, renewal: yearly, termEndField: termEndDate, noticeMonths: 1 }
    dateField: eventDate
    endLabel: Ends at latest
    note: >-
      Send it as soon as you have the papers. The insurer normally ends the policy from the date on them; the
      end of the policy year is only the fallback.
germanSubject: Beendigung der Kfz-Versicherung Nr. {{contractNumber}}, Kennzeichen {{licensePlate}}
englishSubject: End of car insurance policy no. {{contractNumber}}, license plate {{licensePlate}}
germanBody: |
  Sehr geehrte Damen und Herren,

  gemäß {{moveProof}} vom {{ordersDate}} {{verlasse ich|verlassen wir}} Deutschland am {{departureDate}}.
  Hiermit {{zeige ich|zeigen wir}} Ihnen für das versicherte Fahrzeug{{#if vin}} (FIN {{vin}}){{/if}}
  {{#if carEvent=sold}}nach § 97 VVG die Veräußerung zum {{eventDate}} an. Erwerber ist {{buyerName}},
  {{buyerAddress}}. Die Versicherung geht nach § 95 VVG auf den Erwerber über. Bitte rechnen Sie den Vertrag
  {{mir|uns}} gegenüber zu diesem Tag ab.{{else}}die {{#if carEvent=scrapped}}Verschrottung{{else}}endgültige
  Ausfuhr aus Deutschland{{/if}} zum {{eventDate}} an. Bitte beenden Sie den Vertrag nach den
  Versicherungsbedingungen wegen Wegfalls des versicherten Interesses (§ 80 Abs. 2 VVG) zu diesem Tag,
  frühestens aber mit der Abmeldung des Fahrzeugs. Eine Ruheversicherung {{wünsche ich|wünschen wir}}
  nicht.{{/if}}

  Hilfsweise {{kündige ich|kündigen wir}} den Vertrag ordentlich zum nächstmöglichen Termin (§ 5a Abs. 1
  PflVG), jedoch nicht vor dem {{eventDate}}. Nach {{meiner|unserer}} Berechnung ist dies der {{endDate}}.

  Bitte bestätigen Sie {{mir|uns}} den Tag des Zugangs und das Vertragsende innerhalb von 14 Tagen schriftlich
  oder per E-Mail, erstatten Sie den nicht verbrauchten Beitrag{{#if iban}} auf das Konto {{iban}}{{/if}} und
  übersenden Sie die Bescheinigung über den Schadenverlauf (§ 5c PflVG).{{#if forwardingAddress}}
  {{Meine|Unsere}} künftige Anschrift lautet: {{forwardingAddress}}.{{/if}}

  Mit freundlichen Grüßen
englishBody: |
  Dear Sir or Madam,

  Under the {{moveProof}} dated {{ordersDate}}, {{I am|we are}} leaving Germany on {{departureDate}}. For the
  insured vehicle{{#if vin}} (VIN {{vin}}){{/if}}, {{I|we}} hereby notify you {{#if carEvent=sold}}under § 97 of
  the Insurance Contract Act (VVG) of its sale as of {{eventDate}}. The buyer is {{buyerName}},
  {{buyerAddress}}. The insurance passes to the buyer under § 95 VVG. Please settle the contract with {{me|us}}
  as of that day.{{else}}of its {{#if carEvent=scrapped}}scrapping{{else}}permanent export from Germany{{/if}}
  as of {{eventDate}}. Please end the contract under the policy terms, because the insured interest ceases
  (§ 80 (2) of the Insurance Contract Act, VVG), on that day, but no earlier than the vehicle’s deregistration.
  {{I|We}} do not want dormant coverage.{{/if}}

  Alternatively, {{I|we}} give ordinary notice for the next possible date (§ 5a (1) of the Compulsory Insurance
  Act, PflVG), but not before {{eventDate}}. By {{my|our}} calculation, that is {{endDate}}.

  Please confirm the day you received this letter and the end of the contract within 14 days, in writing or by
  email, refund the unused premium{{#if iban}} to account {{iban}}{{/if}} and send the claims history
  certificate (§ 5c PflVG).{{#if forwardingAddress}} {{My|Our}} future address is: {{forwardingAddress}}.{{/if}}

  Sincerely,
enclosures:
  - {
      german: Nachweis der Abmeldung oder Umschreibung (Kopie),
      english: Copy of the deregistration or transfer record,
    }
  - { when: carEvent=shipped, german: Verschiffungspapiere (Kopie), english: Copy of the shipping papers }
  - { when: carEvent=sold, german: Kaufvertrag (Kopie), english: Copy of the bill of sale }
  - {
      when: carEvent=scrapped,
      german: Verwertungsnachweis (Kopie),
      english: Copy of the scrapping certificate,
    }
warnings:
  - title: Stay insured to the last mile.
    text: You need coverage until the car is deregistered and you have made your last drive, even the one to the shipper.
tips:
  - text: The vehicle papers end this policy, not your orders. Enclose copies and keep the originals.
  - text: Keep the claims history certificate, and ask your next insurer whether it counts toward a discount.
sourceIds: [vvg, pflvg, car1]
