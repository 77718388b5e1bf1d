# The formulas that use these values are described in docs/claims.md.
perDiemUrl: https://allowances.state.gov/web920/per_diem.asp

tla:
  periodDayCount: 10
  dayLimits: { arrival: 30, departure: 10 }
  extensionNoticeDayCount: 7
  oneOccupantPercent: 65
  twoOccupantsPercent: 100
  age12OrOverPercent: 35
  under12Percent: 25
  kitchenMealsPercent: 50
  hasFullMealsOnFirstAndLastDay: true
  papers:
    - Your orders and every amendment
    - The hotel bill for these nights, showing that it’s paid
    - On arrival, your worksheet of the landlords you contacted
    - If you stay off base, the statement that base lodging had no room
    - Any value-added tax (VAT) form you used. Its price is paid back too.
  notes:
    - Only command-sponsored family members count. Pet fees aren’t paid back, so leave them out of the bill you log.
    - If base lodging had a room and you stayed off base anyway, you get no more than the on-base price.
    - The estimate counts nights from the first check-in, even if someone arrives later. Confirm that with the Housing Office.
    - Staying alone? Ask Finance to confirm the share for one person, which may have gone up.
    - The local night limits come from notices of about 2020. Confirm yours with the Housing Office.
  sourceIds: [af-tla, navy-2, ka-hype26, kmc-42, dtmo-tlafaq, tla-2011, tla-calc, local-tla]

tqsa:
  periodDayCount: 30
  dayLimits: { arrival: 90, departure: 30 }
  extensionNoticeDayCount: 14
  ceilingNoticeDayCount: 7
  tiers:
    arrival:
      - { firstDayNumber: 1, firstOccupantPercent: 75, age12OrOverPercent: 50, under12Percent: 40 }
      - { firstDayNumber: 31, firstOccupantPercent: 65, age12OrOverPercent: 45, under12Percent: 35 }
      - { firstDayNumber: 61, firstOccupantPercent: 55, age12OrOverPercent: 40, under12Percent: 30 }
    departure:
      - { firstDayNumber: 1, firstOccupantPercent: 75, age12OrOverPercent: 50, under12Percent: 40 }
  papers:
    - Standard Form 1190 (SF-1190), the application for overseas allowances
    - The TQSA Actual Expense Worksheet, with each day’s meals and laundry filled in and signed
    - The hotel bills for these nights
    - Every meal and laundry receipt. Agencies differ on which ones they want to see.
    - Your card statement with the hotel charge in dollars, if your agency asks for it
  notes:
    - You get back what you spent, up to the ceiling. The unspent part isn’t paid out.
    - Ask your HR office which groceries count. Expect it to refuse alcohol, non-food items and pet fees.
    - The estimate counts days from the first check-in, so the ceiling drops on the same day for someone who arrives later. Confirm that with HR.
    - The percentages come from older guidance. Confirm them with HR, above all for a departure stay of more than 30 days.
  sourceIds: [tqsa-in, tqsa-out, usc5, tqsa-form, dodea-tqsa, dssr120]

none:
  periodDayCount: 30
  papers:
    - This report with its receipts
    - Your employer’s own expense form, if there is one
  notes:
    - Ask your employer what it pays back, which receipts it needs and by when.
  sourceIds: [general-guidance]
