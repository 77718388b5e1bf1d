# US federal holidays, on the observed day off.
- date: 2026-01-01
  name: New Year's Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-01-19
  name: Martin Luther King Jr. Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-02-16
  name: Washington's Birthday
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-05-25
  name: Memorial Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-06-19
  name: Juneteenth
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-07-03
  name: Independence Day (observed)
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-09-07
  name: Labor Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-10-12
  name: Columbus Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-11-11
  name: Veterans Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-11-26
  name: Thanksgiving Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2026-12-25
  name: Christmas Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-01-01
  name: New Year's Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-01-18
  name: Martin Luther King Jr. Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-02-15
  name: Washington's Birthday
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-05-31
  name: Memorial Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-06-18
  name: Juneteenth (observed)
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-07-05
  name: Independence Day (observed)
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-09-06
  name: Labor Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-10-11
  name: Columbus Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-11-11
  name: Veterans Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-11-25
  name: Thanksgiving Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-12-24
  name: Christmas Day (observed)
  country: US
  scope: national
  sourceIds: [usc]
- date: 2027-12-31
  name: New Year's Day (observed)
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-01-17
  name: Martin Luther King Jr. Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-02-21
  name: Washington's Birthday
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-05-29
  name: Memorial Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-06-19
  name: Juneteenth
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-07-04
  name: Independence Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-09-04
  name: Labor Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-10-09
  name: Columbus Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-11-10
  name: Veterans Day (observed)
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-11-23
  name: Thanksgiving Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2028-12-25
  name: Christmas Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-01-01
  name: New Year's Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-01-15
  name: Martin Luther King Jr. Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-02-19
  name: Washington's Birthday
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-05-28
  name: Memorial Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-06-19
  name: Juneteenth
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-07-04
  name: Independence Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-09-03
  name: Labor Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-10-08
  name: Columbus Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-11-12
  name: Veterans Day (observed)
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-11-22
  name: Thanksgiving Day
  country: US
  scope: national
  sourceIds: [usc]
- date: 2029-12-25
  name: Christmas Day
  country: US
  scope: national
  sourceIds: [usc]
