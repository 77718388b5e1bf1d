/** English function words, as `splitWords` returns them. They say nothing about the subject of a question. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  `a about am an and any are as at be been being but by can cant could did didnt do does doesnt dont for from
  get gets getting go got had has have he her here him his how i if im in into is isnt it its ive just many me
  much must my need needs not of on or our s she should so some still than that the their them then there
  they this to too us want was we were what whats when where which who why will with wont would you your`.split(
    /\s+/,
  ),
);
