import * as v from 'valibot';
import { statusSchema } from '../checklist/household';
import { deliverySchema } from '../letters/letter';
import { NOTICE_RULE_NAMES, RENEWALS } from '../letters/noticeDates';
import { CONDITION_PATTERN, parseTemplateText } from '../letters/templateText';
import { idSchema, optionalIdListSchema, sourceEntries, textSchema } from './fieldSchemas';

const nameSchema = v.pipe(v.string(), v.regex(/^\w+$/, 'Expected a name of letters and digits'));
const optionalConditionSchema = v.optional(
  v.pipe(v.string(), v.regex(CONDITION_PATTERN, 'Expected "fieldId" or "fieldId=option,option"')),
);
const offsetSchema = v.pipe(v.number(), v.integer(), v.minValue(-365), v.maxValue(365));

const templateTextSchema = v.pipe(
  textSchema,
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed) return;
    const result = parseTemplateText(dataset.value);
    if ('error' in result) addIssue({ message: result.error });
  }),
);

const optionSchema = v.strictObject({
  id: nameSchema,
  label: textSchema,
  /** Options that have a description are shown as cards instead of chips. */
  description: v.optional(textSchema),
  /** What the field's placeholder prints. */
  german: v.optional(textSchema),
  english: v.optional(textSchema),
});

export const letterFieldSchema = v.strictObject({
  id: nameSchema,
  type: v.picklist([
    'address',
    'amount',
    'choice',
    'date',
    'email',
    'expiryDate',
    'iban',
    'names',
    'numberOrDate',
    'phone',
    'postalCode',
    'text',
  ]),
  group: v.optional(v.picklist(['recipient', 'details', 'move', 'sender']), 'details'),
  label: textSchema,
  /** Replaces `label` on the form. */
  question: v.optional(textSchema),
  hint: v.optional(textSchema),
  isOptional: v.optional(v.boolean()),
  when: optionalConditionSchema,
  options: v.optional(v.array(optionSchema)),
  /** The id of another date field, or `today`. */
  notBefore: v.optional(nameSchema),
  /** Fields with the same key share their last value, across letters and templates. */
  rememberAs: v.optional(nameSchema),
  /** The checklist date that prefills a date field. */
  inputField: v.optional(idSchema),
  defaultValue: v.optional(textSchema),
  defaultByStatus: v.optional(v.record(statusSchema, textSchema)),
  /** The default of a date field, counted from today. */
  defaultOffsetDays: v.optional(offsetSchema),
});

const ruleNameSchema = v.picklist(NOTICE_RULE_NAMES);

const termEndRuleSchema = v.strictObject({
  name: v.literal('termEnd'),
  renewal: v.picklist(RENEWALS),
  termEndField: nameSchema,
  /** A choice whose option ids are month counts. Any other option selects `noticeMonths`. */
  noticeMonthsField: v.optional(nameSchema),
  noticeMonths: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(12)),
});

const terminationSchema = v.strictObject({
  type: v.literal('termination'),
  when: optionalConditionSchema,
  /** The field that holds the requested last day. */
  dateField: nameSchema,
  rule: v.union([ruleNameSchema, termEndRuleSchema]),
  /** The rule that the other side may apply instead. `note` can print its dates. */
  alternativeRule: v.optional(ruleNameSchema),
  endLabel: textSchema,
  note: v.optional(templateTextSchema),
});

/** A letter that ends no contract but must arrive by `dateField` plus the offsets. */
const deadlineSchema = v.strictObject({
  type: v.literal('deadline'),
  when: optionalConditionSchema,
  dateField: nameSchema,
  offsetMonths: v.optional(offsetSchema, 0),
  offsetDays: v.optional(offsetSchema, 0),
  /** The advice shown once the deadline has passed. */
  missedNote: textSchema,
});

const enclosureSchema = v.strictObject({
  when: optionalConditionSchema,
  german: templateTextSchema,
  english: templateTextSchema,
  needsRedaction: v.optional(v.boolean()),
});

export const letterTextSchema = v.strictObject({
  germanSubject: templateTextSchema,
  englishSubject: templateTextSchema,
  germanBody: templateTextSchema,
  englishBody: templateTextSchema,
});

export const letterTemplateSchema = v.strictObject({
  id: idSchema,
  title: textSchema,
  summary: textSchema,
  category: v.picklist(['cancellation', 'other']),
  /** A key of the app's icon table. An unknown key shows an envelope. */
  icon: v.optional(nameSchema),
  taskIds: optionalIdListSchema,
  delivery: deliverySchema,
  fields: v.array(letterFieldSchema),
  /** The first item whose condition holds gives the letter's dates. */
  notice: v.optional(v.array(v.variant('type', [terminationSchema, deadlineSchema])), []),
  /** An address field that replaces the German home in the letterhead. */
  senderAddressField: v.optional(nameSchema),
  ...letterTextSchema.entries,
  receipt: v.optional(v.strictObject({ german: templateTextSchema, english: templateTextSchema })),
  enclosures: v.optional(v.array(enclosureSchema), []),
  warnings: v.optional(
    v.array(v.strictObject({ when: optionalConditionSchema, title: textSchema, text: textSchema })),
    [],
  ),
  tips: v.array(v.strictObject({ when: optionalConditionSchema, text: textSchema })),
  ...sourceEntries,
});

export const letterContentSchema = v.object({
  letters: v.array(letterTemplateSchema),
  letterFollowUp: letterTextSchema,
});

export type LetterField = v.InferOutput<typeof letterFieldSchema>;
export type Termination = v.InferOutput<typeof terminationSchema>;
export type Deadline = v.InferOutput<typeof deadlineSchema>;
export type LetterText = v.InferOutput<typeof letterTextSchema>;
export type LetterTemplate = v.InferOutput<typeof letterTemplateSchema>;
export type LetterContent = v.InferOutput<typeof letterContentSchema>;
