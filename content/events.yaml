# A date shows as "expected" until it has isConfirmed: true. With a season, the dates only sort the event.
- id: mainz-rosenmontag-parade
  title: Rosenmontag parade
  place: Mainz
  description: The big carnival parade in the state capital, on the Monday before Lent.
  dates:
    - { start: 2027-02-08T11:11 }
    - { start: 2028-02-28T11:11 }
  sourceIds: [fas2]

- id: ramstein-fasching-parade
  title: Fasching parade
  place: Ramstein-Miesenbach
  description: The local carnival parade winds through the town center, which closes to traffic at noon.
  dates:
    - { start: 2027-02-09T14:00 }
    - { start: 2028-02-29T14:00 }
  sourceIds: [fas1, fas2]

- id: almond-blossom-festival
  title: Almond blossom festival (Mandelblütenfest)
  place: Gimmeldingen
  description: The date depends on when the almond trees bloom, so it is announced only shortly before.
  season: Usually in March
  dates:
    - { start: 2027-03-01, end: 2027-03-31 }
    - { start: 2028-03-01, end: 2028-03-31 }
  sourceIds: [man1, man2]

- id: spring-market
  title: Spring market (Lautern blüht auf)
  place: Downtown Kaiserslautern
  description: A spring market with one of the few Sundays on which stores may open.
  season: A spring weekend
  dates:
    - { start: 2027-03-01, end: 2027-05-31 }
    - { start: 2028-03-01, end: 2028-05-31 }
  sourceIds: [lba]

- id: rhine-in-flames-bonn
  title: Rhine in Flames, Bonn
  place: Bonn
  description: A night of fireworks on the Rhine. Confirm that it is on before you travel.
  dates:
    - { start: 2027-05-01 }
    - { start: 2028-05-06 }
  sourceIds: [rif1, rif2]

- id: maikerwe
  title: May fair (Maikerwe)
  place: Messeplatz, Kaiserslautern
  description: A fair with rides that starts on a Friday and runs for about 11 days.
  season: Usually in May
  dates:
    - { start: 2027-05-01, end: 2027-05-31 }
    - { start: 2028-05-01, end: 2028-05-31 }
  sourceIds: [mai3, mai2, mai1]

- id: friendship-festival
  title: German-American Friendship Festival
  place: Ramstein-Miesenbach
  description: The town celebrates with its American neighbors for three days. It fell in June in 2023 and 2024.
  season: A summer weekend
  dates:
    - { start: 2027-06-01, end: 2027-08-31 }
    - { start: 2028-06-01, end: 2028-08-31 }
  sourceIds: [daf2, daf1]

- id: nanstein-open-air-plays
  title: Open-air plays at Burg Nanstein
  place: Landstuhl
  placeId: burg-nanstein
  description: Theater in the courtyard of the castle ruin.
  season: In summer
  dates:
    - { start: 2027-06-01, end: 2027-08-31 }
    - { start: 2028-06-01, end: 2028-08-31 }
  sourceIds: [nan]

- id: altstadtfest
  title: Old town festival (Altstadtfest)
  place: Old town, Kaiserslautern
  description: A street festival that fills the old town from Friday to Sunday.
  dates:
    - { start: 2027-07-02, end: 2027-07-04 }
    - { start: 2028-06-30, end: 2028-07-02 }
  sourceIds: [alt1, alt2, alt3]

- id: rhine-in-flames-ruedesheim
  title: Rhine in Flames, Rüdesheim
  place: Bingen and Rüdesheim
  description: A night of fireworks on the Rhine. Confirm that it is on before you travel.
  dates:
    - { start: 2027-07-03 }
    - { start: 2028-07-01 }
  sourceIds: [rif1, rif2]

- id: freedom-fest
  title: Freedom Fest
  place: Ramstein Air Base
  placeId: ramstein-air-base
  description: The base’s Independence Day celebration. Ask on base about this year’s rides, fireworks and gate access.
  season: Around July 4
  dates:
    - { start: 2027-07-01, end: 2027-07-04 }
    - { start: 2028-07-01, end: 2028-07-04 }
  sourceIds: [general-guidance]

- id: rhine-in-flames-koblenz
  title: Rhine in Flames, Koblenz
  place: Spay to Koblenz
  description: A night of fireworks on the Rhine. Confirm that it is on before you travel.
  dates:
    - { start: 2027-08-14 }
    - { start: 2028-08-12 }
  sourceIds: [rif1, rif3]

- id: barbarossafest
  title: Barbarossafest (Swinging Lautern)
  place: Downtown Kaiserslautern
  description: Three days of live music on downtown stages.
  dates:
    - { start: 2027-09-02, end: 2027-09-04 }
    - { start: 2028-08-31, end: 2028-09-02 }
  sourceIds: [sw2, sw1]

- id: wurstmarkt-first-weekend
  title: Wurstmarkt wine festival, first weekend
  place: Bad Dürkheim
  placeId: bad-duerkheim
  description: Despite the name, which means sausage market, this is a huge wine festival. It pauses midweek and returns the next Friday.
  dates:
    - { start: 2027-09-10, end: 2027-09-14 }
    - { start: 2028-09-08, end: 2028-09-12 }
  sourceIds: [wm3, wm2, wm1]

- id: wurstmarkt-second-weekend
  title: Wurstmarkt wine festival, second weekend
  place: Bad Dürkheim
  placeId: bad-duerkheim
  description: The wine festival’s closing days, from Friday to Monday.
  dates:
    - { start: 2027-09-17, end: 2027-09-20 }
    - { start: 2028-09-15, end: 2028-09-18 }
  sourceIds: [wm3, wm2, wm1]

- id: rhine-in-flames-oberwesel
  title: Rhine in Flames, Oberwesel
  place: Oberwesel
  description: A night of fireworks on the Rhine. The date rests on one past year, so confirm it before you travel.
  dates:
    - { start: 2027-09-11 }
    - { start: 2028-09-09 }
  sourceIds: [rif1]

- id: rhine-in-flames-st-goar
  title: Rhine in Flames, St. Goar
  place: St. Goar
  description: A night of fireworks on the Rhine. The date rests on one past year, so confirm it before you travel.
  dates:
    - { start: 2027-09-18 }
    - { start: 2028-09-16 }
  sourceIds: [rif1]

- id: ramstein-bazaar
  title: Ramstein Bazaar
  place: Ramstein Air Base
  placeId: ramstein-air-base
  description: Volunteers run this large sale to raise money for charity. Ask on base for this year’s dates.
  season: Often in September
  dates:
    - { start: 2027-09-01, end: 2027-09-30 }
    - { start: 2028-09-01, end: 2028-09-30 }
  sourceIds: [baz, general-guidance]

- id: fire-department-open-house
  title: Fire department parade and open house
  place: Ramstein Air Base
  placeId: ramstein-air-base
  description: The start of Fire Prevention Week. Ask on base whether it runs this year.
  season: Early October
  dates:
    - { start: 2027-10-01, end: 2027-10-10 }
    - { start: 2028-10-01, end: 2028-10-10 }
  sourceIds: [fire]

- id: oktoberkerwe
  title: October fair (Oktoberkerwe)
  place: Messeplatz, Kaiserslautern
  description: Eleven days of fairground rides. Wednesday has been a half-price family day.
  dates:
    - { start: 2027-10-15, end: 2027-10-25 }
    - { start: 2028-10-20, end: 2028-10-30 }
  sourceIds: [ok4, ok3, ok2, ok1]

- id: trick-or-treating
  title: Trick-or-treating
  place: Base housing
  description: The hours are announced each year, and the day can move.
  dates:
    - { start: 2027-10-31 }
    - { start: 2028-10-31 }
  sourceIds: [hal]

- id: st-martin-lantern-walks
  title: St. Martin lantern walks
  place: Most villages
  description: Children carry lanterns through the streets. Ask your town hall or kindergarten for the day.
  season: Around November 11
  dates:
    - { start: 2027-11-01, end: 2027-11-15 }
    - { start: 2028-11-01, end: 2028-11-15 }
  sourceIds: [general-guidance]

- id: kaiserslautern-christmas-market
  title: Kaiserslautern Christmas market
  place: Stiftskirche and Schillerplatz, Kaiserslautern
  placeId: stiftskirche
  description: Christmas stalls fill the old town until December 23.
  dates:
    - { start: 2027-11-22, end: 2027-12-23 }
    - { start: 2028-11-27, end: 2028-12-23 }
  sourceIds: [xm1, xm2]

- id: village-christmas-markets
  title: Landstuhl and Ramstein Christmas markets
  place: Landstuhl and Ramstein-Miesenbach
  description: Small markets that last one weekend. Ask each town for its dates.
  season: A weekend in Advent
  dates:
    - { start: 2027-11-20, end: 2027-12-23 }
    - { start: 2028-11-20, end: 2028-12-23 }
  sourceIds: [general-guidance]

- id: silvestermarkt
  title: New Year's market (Silvestermarkt)
  place: Downtown Kaiserslautern
  description: The market returns after Christmas. In some years it stays through December 31.
  dates:
    - { start: 2027-12-27, end: 2027-12-30 }
    - { start: 2028-12-27, end: 2028-12-30 }
  sourceIds: [xm1, xm2]
