# What each country's holidays close.
- country: DE
  summary: German shops and offices are closed.
  advice: No mowing or drilling. Call before you go to an office on base.
  sourceIds: [lftg, laden, lftg2]

- country: US
  summary: Most offices on base are closed.
  advice: Ask whether a family day extends the closure.
  sourceIds: [usc, fin]
