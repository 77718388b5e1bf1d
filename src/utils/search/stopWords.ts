/** English function and filler words, as `splitWords` returns them. None names the subject of a question. */
const STOP_WORD_TEXT = `
  a about after allowed also am an and any anyone anything anywhere are as at be because been before being
  best but by can cant closest come comes coming could did didnt do does doesnt dont for from get gets
  getting go goes going good got had happen happens has have he her here him his how i idea ideas if im in
  into is isnt it its ive just know like many me mean means much must my near nearby nearest need needs no
  not of ok okay on or our please really s she should so some someone something somewhere still than that
  the their them then there they this to too until up us use want was we were what whats when where which
  who why will with wont would you your`;

export const STOP_WORDS: ReadonlySet<string> = new Set(STOP_WORD_TEXT.trim().split(/\s+/));
