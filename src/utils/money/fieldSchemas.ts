import * as v from 'valibot';
import { MAX_AMOUNT_CENTS, MAX_MONEY_NOTE_LENGTH, MAX_NIGHT_COUNT } from '../../config/moneyLimits';
import { CURRENCY_NAMES, type Currency } from './currency';
import { formatDecimal, formatMoney } from './formatMoney';
import { parseAmount, type AmountError } from './parseAmount';

// Each schema converts the text of a form field to its stored value. Its messages are shown to the user.

const OTHER_CURRENCY_MARKS: Record<Currency, RegExp> = { USD: /€|eur/i, EUR: /\$|usd/i };

function describeAmountError(error: AmountError, text: string, currency: Currency): string {
  const messages: Record<AmountError, string> = {
    empty: 'Enter an amount.',
    notANumber: 'That isn’t a number. Type it like 42.50 or 42,50.',
    ambiguous: `That could be thousands or cents. Type ${text.replace(/\D/g, '')}, or use two digits for cents.`,
    tooManyDecimals: 'Use at most two digits for cents.',
    notPositive: 'Enter an amount greater than 0.',
    tooLarge: `The most you can enter is ${formatMoney(MAX_AMOUNT_CENTS, currency)}.`,
  };
  return messages[error];
}

/** Outputs integer cents. Rejects text that is marked with a currency other than `currency`. */
export function createAmountSchema(currency: Currency): v.GenericSchema<string, number> {
  return v.pipe(
    v.string(),
    v.check(
      (text) => !OTHER_CURRENCY_MARKS[currency].test(text),
      `This would be saved in ${CURRENCY_NAMES[currency]}, but it’s marked as another currency.`,
    ),
    v.rawTransform(({ dataset: { value: text }, addIssue, NEVER }) => {
      const result = parseAmount(text);
      if ('amountCents' in result) return result.amountCents;
      addIssue({ message: describeAmountError(result.error, text, currency) });
      return NEVER;
    }),
  );
}

/** Outputs null for blank text, and applies `schema` to any other. */
export function allowBlank<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string, Output | null> {
  return v.pipe(
    v.string(),
    v.transform((text) => (text.trim() === '' ? null : text)),
    v.nullable(schema),
  );
}

/** The initial text of an amount field. */
export function formatAmountField(amountCents: number | null): string {
  return amountCents === null ? '' : formatDecimal(amountCents);
}

export const noteSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_MONEY_NOTE_LENGTH, `Keep the note to ${MAX_MONEY_NOTE_LENGTH} characters.`),
);

const NIGHT_COUNT_MESSAGE = `Enter a whole number from 1 to ${MAX_NIGHT_COUNT}.`;

export const nightCountSchema = v.pipe(
  v.string(),
  v.trim(),
  v.digits(NIGHT_COUNT_MESSAGE),
  v.transform(Number),
  v.minValue(1, NIGHT_COUNT_MESSAGE),
  v.maxValue(MAX_NIGHT_COUNT, NIGHT_COUNT_MESSAGE),
);

/** Returns the first message for each field of `draft` that `schema` rejects. */
export function listFieldErrors<Draft>(
  schema: v.GenericSchema<NoInfer<Draft>, unknown>,
  draft: Draft,
): Partial<Record<keyof Draft, string>> {
  const errors: Partial<Record<keyof Draft, string>> = {};
  for (const issue of v.safeParse(schema, draft).issues ?? []) {
    errors[v.getDotPath(issue) as keyof Draft] ??= issue.message;
  }
  return errors;
}
