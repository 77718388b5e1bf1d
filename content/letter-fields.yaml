# Fields that several letters share. A template lists one by its id and may override any property.
- id: provider
  type: text
  group: recipient
  label: Provider
  hint: The company’s full name, as on your contract or latest bill.
- id: providerAddress
  type: address
  group: recipient
  label: Their address
  hint: Street and number, then postal code and town.
- id: contractNumber
  type: text
  label: Contract number
- id: moveProof
  type: choice
  group: move
  label: Proof of your move
  defaultValue: orders
  defaultByStatus: { contractor: employerLetter }
  rememberAs: moveProof
  options:
    - { id: orders, label: Orders, german: Versetzungsbefehl, english: transfer orders }
    - { id: employerLetter, label: Employer letter, german: Arbeitgeberschreiben, english: employer’s letter }
- id: ordersDate
  type: date
  group: move
  label: Orders date
  hint: The issue date on your orders or employer letter.
  rememberAs: ordersDate
- id: departureDate
  type: date
  group: move
  label: Departure date
  hint: The day you leave Germany.
  notBefore: ordersDate
  rememberAs: departureDate
- id: moveOutDate
  type: date
  group: move
  label: Move-out day
  hint: The day you hand back the keys, not the day the movers come.
  inputField: move-out
  rememberAs: moveOutDate
- id: destination
  type: choice
  group: move
  label: Destination
  question: Where are you moving?
  rememberAs: destination
  options:
    - { id: usa, label: United States, german: in die USA, english: to the United States }
    - id: eu
      label: Another EU country
      german: in einen anderen Mitgliedstaat der Europäischen Union
      english: to another member state of the European Union
    - id: other
      label: Elsewhere abroad
      german: in ein Land außerhalb der Europäischen Union
      english: to a country outside the European Union
- id: noticeMonths
  type: choice
  label: Notice period
  question: How much notice does the contract ask for?
  hint: If you don’t know, we plan with three months.
  defaultValue: unknown
  options:
    - { id: '1', label: 1 month }
    - { id: '2', label: 2 months }
    - { id: '3', label: 3 months }
    - { id: unknown, label: I don’t know }
- id: signerNames
  type: names
  group: sender
  label: Full name
  hint: Everyone who is named on the contract.
  rememberAs: signerNames
- id: street
  type: text
  group: sender
  label: Street and number
  hint: Your German home, not your APO box.
- id: postalCode
  type: postalCode
  group: sender
  label: Postal code
- id: city
  type: text
  group: sender
  label: Town
- id: email
  type: email
  group: sender
  label: Email
  hint: A personal address that still works after you move.
  isOptional: true
  rememberAs: email
- id: forwardingAddress
  type: address
  group: sender
  label: Forwarding address
  hint: Where mail reaches you after the move. Include the country.
  isOptional: true
  rememberAs: forwardingAddress
- id: iban
  type: iban
  group: sender
  label: IBAN for refunds
  hint: The international number of a euro account that will stay open.
  isOptional: true
  rememberAs: iban
