import * as v from 'valibot';
import { isoDateSchema } from '../calendar/isoDate';

const quotedPhoneSchema = v.string('Expected a phone number in quotation marks');

export const e164Schema = v.pipe(
  quotedPhoneSchema,
  v.regex(/^\+[1-9]\d{6,14}$/, 'Expected a plus sign, the country code and digits, without spaces'),
);

/** E.164, a short code such as 112, or a German toll-free number. The last two have no country code. */
export const dialableNumberSchema = v.pipe(
  quotedPhoneSchema,
  v.regex(
    /^(\+[1-9]\d{6,14}|[1-9]\d{2,5}|0800\d{7})$/,
    'Expected a number with its country code, a short code or a 0800 number, without spaces',
  ),
);

export const dsnSchema = v.pipe(
  v.string(),
  v.regex(/^\d{3}-\d{4}$/, 'Expected a DSN number such as 480-1110'),
);

/** The date on which the publisher last confirmed a phone number with its owner. */
export const confirmedOnSchema = v.optional(isoDateSchema);
