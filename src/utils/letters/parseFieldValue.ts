import * as v from 'valibot';
import { MAX_ADDRESS_LINE_COUNT, MAX_LINE_LENGTH } from '../../config/letterLimits';
import { addCalendarDays, isoDateSchema } from '../calendar/isoDate';
import type { LetterField } from '../content/letterSchema';
import { createAmountSchema } from '../money/fieldSchemas';
import { formatCount } from '../text/formatCount';
import { formatIban, isValidIban } from './iban';
import { formatLetterDate, parseTypedDate } from './letterDates';

/** `errorMessage` is shown to the user. */
type ParsedValue = { value: string } | { errorMessage: string };

const emailSchema = v.pipe(v.string(), v.rfcEmail());
const euroAmountSchema = createAmountSchema('EUR');

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function parseAddress(lines: string[]): ParsedValue {
  // An address typed on one line is broken at the comma before its postal code.
  const addressLines = lines.flatMap((line) => line.split(/ ?, ?(?=\d{5} )/));
  if (addressLines.length > MAX_ADDRESS_LINE_COUNT) {
    return { errorMessage: `An address can have up to ${MAX_ADDRESS_LINE_COUNT} lines.` };
  }
  const value = addressLines.join('\n');
  const isStreetOnly = addressLines.length === 1 && !/\d{4}|,/.test(value);
  return isStreetOnly ? { errorMessage: 'Add the postal code and town.' } : { value };
}

function parseNames(names: string[]): ParsedValue {
  if (names.some((name) => / (and|und|&) /i.test(name))) {
    return { errorMessage: 'Enter one person per box, so that each gets a signature line.' };
  }
  return { value: names.join('\n') };
}

/** The value is an IsoDate, or the number prefixed with "#". */
function parseNumberOrDate(text: string): ParsedValue {
  const [date, swappedDate] = parseTypedDate(text);
  if (date === undefined) return { value: `#${text.replace(/^(#|n[or]\.|n[or] ) ?(?=.)/i, '')}` };
  if (swappedDate === undefined) return { value: date };
  const readings = [date, swappedDate].map((reading) => formatLetterDate(reading, 'english'));
  return { errorMessage: `Is that ${readings.join(' or ')}? Spell out the month, or put # before a number.` };
}

function parseDate(text: string, isExpiry: boolean): ParsedValue {
  if (!v.is(isoDateSchema, text) || !text.startsWith('20')) {
    return { errorMessage: 'Choose a date between 2000 and 2099.' };
  }
  // A policy that expires on the first of a month does so at 00:00, so its last day is the day before.
  return { value: isExpiry && text.endsWith('-01') ? addCalendarDays(text, -1) : text };
}

function parseLines(field: LetterField, lines: string[]): ParsedValue | null {
  const text = lines.join(' ');
  const compactText = text.replaceAll(' ', '').toUpperCase();
  switch (field.type) {
    case 'address':
      return parseAddress(lines);
    case 'amount': {
      const result = v.safeParse(euroAmountSchema, text);
      return result.success ? { value: String(result.output) } : { errorMessage: result.issues[0].message };
    }
    case 'choice':
      return field.options?.some((option) => option.id === text) ? { value: text } : null;
    case 'date':
    case 'expiryDate':
      return parseDate(text, field.type === 'expiryDate');
    case 'email':
      return v.is(emailSchema, text) ? { value: text } : { errorMessage: 'Enter it like name@example.com.' };
    case 'iban':
      return isValidIban(compactText)
        ? { value: formatIban(compactText) }
        : { errorMessage: 'This IBAN has a wrong or missing character. Compare it with your bank card.' };
    case 'names':
      return parseNames(lines);
    case 'numberOrDate':
      return parseNumberOrDate(text);
    case 'postalCode':
      return /^\d{5}$/.test(compactText)
        ? { value: compactText }
        : { errorMessage: 'A German postal code has five digits.' };
    case 'phone':
    case 'text':
      return { value: text };
  }
}

/** Converts `input` as typed to its canonical form. Returns null if the field is empty. */
export function parseFieldValue(field: LetterField, input: string): ParsedValue | null {
  const lines = input.split('\n').map(collapseWhitespace).filter(Boolean);
  if (lines.length === 0) return null;
  const longLine = lines.find((line) => line.length > MAX_LINE_LENGTH);
  if (longLine === undefined) return parseLines(field, lines);
  return {
    errorMessage: `Too long for a letter. Remove ${formatCount(longLine.length - MAX_LINE_LENGTH, 'character')}.`,
  };
}
