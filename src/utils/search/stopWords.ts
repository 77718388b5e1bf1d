/** English function words, as `splitWords` returns them. They say nothing about the subject of a question. */
const STOP_WORD_TEXT = `
  a about after allowed am an and any anyone anything are as at be because been before being but by can cant
  come comes coming could did didnt do does doesnt dont for from get gets getting go goes going
  got had happen happens has have he her here him his how i if im in into is isnt it its ive just know like
  many me mean means much must my need needs no not of ok okay on or our s she should so some someone
  something still than that the their them then there they this to too until up us use want was we were what
  whats when where which who why will with wont would you your`;

export const STOP_WORDS: ReadonlySet<string> = new Set(STOP_WORD_TEXT.trim().split(/\s+/));
