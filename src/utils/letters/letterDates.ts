import * as v from 'valibot';
import { isoDateSchema, type IsoDate } from '../calendar/isoDate';
import type { Language } from './letter';

const MONTH_NAMES: Record<Language, string[]> = {
  german: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember'.split(' '),
  english: 'January February March April May June July August September October November December'.split(' '),
};

/** A date with slashes or hyphens matches twice: month first, as in the US, and day first. */
const TYPED_DATE_FORMATS = [
  { pattern: /^(\d{4})-(\d\d)-(\d\d)$/, partOrder: 'ymd' },
  { pattern: /^(\d\d?)\. ?(\d\d?)\. ?(\d{4}|\d\d)$/, partOrder: 'dmy' },
  { pattern: /^(\d\d?)[/-](\d\d?)[/-](\d{4}|\d\d)$/, partOrder: 'mdy' },
  { pattern: /^(\d\d?)[/-](\d\d?)[/-](\d{4}|\d\d)$/, partOrder: 'dmy' },
  { pattern: /^([a-zä]{3,})\.? (\d\d?)(?:st|nd|rd|th)?[, ]+(\d{4})$/, partOrder: 'mdy' },
  { pattern: /^(\d\d?)(?:st|nd|rd|th|\.)?[ -]?([a-zä]{3,})\.?,?[ -]?(\d{4}|\d\d)$/, partOrder: 'dmy' },
];

/** Spells out the month, because Americans and Germans read numeric dates in opposite order. */
export function formatLetterDate(date: IsoDate, language: Language): string {
  const [year, month, day] = date.split('-');
  const monthName = MONTH_NAMES[language][Number(month) - 1];
  return language === 'german'
    ? `${Number(day)}. ${monthName} ${year}`
    : `${monthName} ${Number(day)}, ${year}`;
}

/** `text` is digits, or the lowercase start of a month's name. Returns 0 for an unknown name. */
function parseMonth(text: string): number {
  if (/^\d/.test(text)) return Number(text);
  const names = [...MONTH_NAMES.german, ...MONTH_NAMES.english];
  return (names.findIndex((name) => name.toLowerCase().startsWith(text)) % 12) + 1;
}

/** Returns each date that `text` can mean: none if it is no date, two if day and month can be swapped. */
export function parseTypedDate(text: string): IsoDate[] {
  const dates = TYPED_DATE_FORMATS.flatMap(({ pattern, partOrder }) => {
    const match = pattern.exec(text.toLowerCase());
    if (!match) return [];
    const getPart = (symbol: string): string => match[partOrder.indexOf(symbol) + 1] ?? '';
    const month = String(parseMonth(getPart('m')));
    return `${getPart('y').padStart(4, '20')}-${month.padStart(2, '0')}-${getPart('d').padStart(2, '0')}`;
  });
  return [...new Set(dates)].filter((date) => v.is(isoDateSchema, date));
}
