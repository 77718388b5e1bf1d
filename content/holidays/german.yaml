# Public holidays in Rhineland-Palatinate.
- date: 2026-01-01
  name: New Year's Day
  germanName: Neujahr
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-04-03
  name: Good Friday
  germanName: Karfreitag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-04-06
  name: Easter Monday
  germanName: Ostermontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-05-01
  name: German Labor Day
  germanName: Tag der Arbeit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-05-14
  name: Ascension
  germanName: Christi Himmelfahrt
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-05-25
  name: Whit Monday
  germanName: Pfingstmontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-06-04
  name: Corpus Christi
  germanName: Fronleichnam
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2026-10-03
  name: German Unity Day
  germanName: Tag der Deutschen Einheit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-11-01
  name: All Saints' Day
  germanName: Allerheiligen
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2026-12-25
  name: Christmas Day
  germanName: 1. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2026-12-26
  name: Second Christmas Day
  germanName: 2. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-01-01
  name: New Year's Day
  germanName: Neujahr
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-03-26
  name: Good Friday
  germanName: Karfreitag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-03-29
  name: Easter Monday
  germanName: Ostermontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-05-01
  name: German Labor Day
  germanName: Tag der Arbeit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-05-06
  name: Ascension
  germanName: Christi Himmelfahrt
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-05-17
  name: Whit Monday
  germanName: Pfingstmontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-05-27
  name: Corpus Christi
  germanName: Fronleichnam
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2027-10-03
  name: German Unity Day
  germanName: Tag der Deutschen Einheit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-11-01
  name: All Saints' Day
  germanName: Allerheiligen
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2027-12-25
  name: Christmas Day
  germanName: 1. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2027-12-26
  name: Second Christmas Day
  germanName: 2. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-01-01
  name: New Year's Day
  germanName: Neujahr
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-04-14
  name: Good Friday
  germanName: Karfreitag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-04-17
  name: Easter Monday
  germanName: Ostermontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-05-01
  name: German Labor Day
  germanName: Tag der Arbeit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-05-25
  name: Ascension
  germanName: Christi Himmelfahrt
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-06-05
  name: Whit Monday
  germanName: Pfingstmontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-06-15
  name: Corpus Christi
  germanName: Fronleichnam
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2028-10-03
  name: German Unity Day
  germanName: Tag der Deutschen Einheit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-11-01
  name: All Saints' Day
  germanName: Allerheiligen
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2028-12-25
  name: Christmas Day
  germanName: 1. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2028-12-26
  name: Second Christmas Day
  germanName: 2. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-01-01
  name: New Year's Day
  germanName: Neujahr
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-03-30
  name: Good Friday
  germanName: Karfreitag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-04-02
  name: Easter Monday
  germanName: Ostermontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-05-01
  name: German Labor Day
  germanName: Tag der Arbeit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-05-10
  name: Ascension
  germanName: Christi Himmelfahrt
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-05-21
  name: Whit Monday
  germanName: Pfingstmontag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-05-31
  name: Corpus Christi
  germanName: Fronleichnam
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2029-10-03
  name: German Unity Day
  germanName: Tag der Deutschen Einheit
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-11-01
  name: All Saints' Day
  germanName: Allerheiligen
  country: DE
  scope: state
  sourceIds: [lftg]
- date: 2029-12-25
  name: Christmas Day
  germanName: 1. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
- date: 2029-12-26
  name: Second Christmas Day
  germanName: 2. Weihnachtstag
  country: DE
  scope: national
  sourceIds: [lftg]
