import * as v from 'valibot';
import { householdDetailsSchema } from '../checklist/household';
import {
  idSchema,
  optionalIdListSchema,
  phasesSchema,
  sourceEntries,
  statusesSchema,
  textSchema,
} from './fieldSchemas';

const offsetSchema = v.pipe(v.number(), v.integer(), v.minValue(-3650), v.maxValue(3650));

export const assigneeSchema = v.picklist(['sponsor', 'each', 'any']);

const dueRuleSchema = v.strictObject({
  relativeTo: v.picklist(['keyDate', 'inputDate']),
  /** Applied before `offsetDays`. */
  offsetMonths: v.optional(offsetSchema),
  offsetDays: v.optional(offsetSchema, 0),
  /** Gives a suggested date, counted from the key date, while the input date is unset. */
  fallbackOffsetDays: v.optional(offsetSchema),
});

export const taskSectionSchema = v.strictObject({ id: idSchema, title: textSchema });

/** A date that the user enters once and that any number of tasks count from. */
export const inputFieldSchema = v.strictObject({
  id: idSchema,
  /** The form label, such as "Move-in date". */
  label: textSchema,
  /** Completes "90 days after ...", such as "move-in". */
  eventName: textSchema,
  /** The date recurs, as an expiry does: entering the next one reopens the tasks that count from it. */
  isRecurring: v.optional(v.boolean(), false),
});

export const taskTemplateSchema = v.strictObject({
  id: idSchema,
  section: idSchema,
  title: textSchema,
  topic: textSchema,
  phases: phasesSchema,
  statuses: statusesSchema,
  /** The task is hidden only if a household answer contradicts one of these values. */
  appliesTo: v.optional(v.strictObject(householdDetailsSchema.entries), {}),
  assignee: assigneeSchema,
  dependsOn: optionalIdListSchema,
  inputField: v.optional(idSchema),
  dueRule: v.optional(dueRuleSchema),
  /** `dueRule` states a requirement rather than a suggestion. */
  isDeadline: v.optional(v.boolean(), false),
  /** Suggests doing a deadline task this many days early. */
  leadDays: v.optional(v.pipe(offsetSchema, v.minValue(1))),
  /** Starts a waiting or notice period: once its date has passed, it is due on the plan's first day. */
  isTimeCritical: v.optional(v.boolean(), false),
  /** The first date on which the task counts, relative to the same date as `dueRule`. */
  notBeforeOffsetDays: v.optional(offsetSchema),
  /** The days on which the task can be done, such as a briefing's schedule. */
  offeredDays: v.optional(textSchema),
  bring: v.optional(v.array(textSchema), []),
  placeIds: optionalIdListSchema,
  body: textSchema,
  ...sourceEntries,
});

export const taskContentSchema = v.object({
  taskSections: v.array(taskSectionSchema),
  inputFields: v.array(inputFieldSchema),
  tasks: v.array(taskTemplateSchema),
});

export type Assignee = v.InferOutput<typeof assigneeSchema>;
export type DueRule = v.InferOutput<typeof dueRuleSchema>;
export type TaskSection = v.InferOutput<typeof taskSectionSchema>;
export type InputField = v.InferOutput<typeof inputFieldSchema>;
export type TaskTemplate = v.InferOutput<typeof taskTemplateSchema>;
export type TaskContent = v.InferOutput<typeof taskContentSchema>;
