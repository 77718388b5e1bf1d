import * as v from 'valibot';
import { idSchema, sourceIdsSchema, statusesSchema, textSchema } from './fieldSchemas';
import { confirmedOnSchema, dialableNumberSchema, dsnSchema, e164Schema } from './phoneSchemas';

export const contactSchema = v.strictObject({
  id: idSchema,
  label: textSchema,
  /** Dialed exactly as stored. */
  phone: dialableNumberSchema,
  dsn: v.optional(dsnSchema),
  group: v.picklist(['onBase', 'german', 'support']),
  /** Moves the contact out of its group's list to the top of the Emergency screen. */
  highlight: v.optional(v.picklist(['ambulance', 'police', 'urgentCare'])),
  /** Limits an `urgentCare` highlight to households of these statuses. */
  highlightStatuses: v.optional(statusesSchema),
  whenToCall: textSchema,
  /** Search terms that `label` and `whenToCall` lack. */
  keywords: v.optional(v.array(textSchema), []),
  /** Offered for an on-base place that has no phone number. */
  isBaseOperator: v.optional(v.boolean(), false),
  confirmedOn: confirmedOnSchema,
  sourceIds: sourceIdsSchema,
});

export const emergencyPhraseSchema = v.strictObject({
  german: textSchema,
  pronunciation: textSchema,
  english: textSchema,
});

export const emergencyTipSchema = v.strictObject({
  title: textSchema,
  /** Markdown. */
  body: textSchema,
  sourceIds: sourceIdsSchema,
});

/** A DSN number is dialed from a cell phone as `civilianPrefix` followed by its last four digits. */
export const dsnPrefixSchema = v.strictObject({
  prefix: v.pipe(v.string(), v.regex(/^\d{3}$/, 'Expected three digits')),
  civilianPrefix: e164Schema,
  area: textSchema,
  sourceIds: sourceIdsSchema,
});

export type Contact = v.InferOutput<typeof contactSchema>;
export type EmergencyPhrase = v.InferOutput<typeof emergencyPhraseSchema>;
export type DsnPrefix = v.InferOutput<typeof dsnPrefixSchema>;
