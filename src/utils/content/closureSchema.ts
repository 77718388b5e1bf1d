import * as v from 'valibot';
import { isoDateSchema } from '../calendar/isoDate';
import { sourceIdsSchema, textSchema } from './fieldSchemas';
import { holidaySchema } from './holidaySchema';

/** What the holidays of `country` close. */
export const holidayClosureSchema = v.strictObject({
  country: holidaySchema.entries.country,
  summary: textSchema,
  advice: textSchema,
  sourceIds: sourceIdsSchema,
});

/** A German day that is not a public holiday but on which opening hours may differ. */
export const specialDaySchema = v.strictObject({
  name: textSchema,
  germanName: textSchema,
  closures: textSchema,
  dates: v.array(isoDateSchema),
  sourceIds: sourceIdsSchema,
});

export const typicalHoursSchema = v.strictObject({
  title: textSchema,
  hours: textSchema,
  note: textSchema,
  sourceIds: sourceIdsSchema,
});
