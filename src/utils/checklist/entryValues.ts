import * as v from 'valibot';
import { getLaterDate, isoDateSchema } from '../calendar/isoDate';
import { assigneeSchema } from '../content/taskSchema';
import type { Entry } from '../sync/entry';
import { entryKeys } from './entryKeys';
import { householdDetailsSchema, moveSchema, statusSchema, type Household } from './household';

export type EntryIndex = ReadonlyMap<string, Entry>;

export const stateValueSchema = v.object({
  state: v.picklist(['open', 'done', 'na']),
  doneBy: v.nullish(v.string(), null),
});

export const customTaskSchema = v.object({
  title: v.string(),
  dueDate: v.nullable(isoDateSchema),
  assignee: assigneeSchema,
});

export const catchUpSchema = v.object({
  /** The tasks that were closed when the plan was made. A snapshot, so later check-offs move no date. */
  closedTaskIds: v.array(v.string()),
  isReviewed: v.boolean(),
  /** Restarts the plan without rewriting the move entry, which could overwrite the partner's new date. */
  snapshotDate: isoDateSchema,
});

export type StateValue = v.InferOutput<typeof stateValueSchema>;
export type TaskState = StateValue['state'];
export type CustomTask = v.InferOutput<typeof customTaskSchema>;
export type CatchUp = v.InferOutput<typeof catchUpSchema>;

export function indexEntries(entries: readonly Entry[]): EntryIndex {
  return new Map(entries.map((entry) => [entry.key, entry]));
}

/** Returns null for an absent entry or a value that fails `schema`, as one from a newer app version may. */
export function parseEntryValue<Value>(
  entry: Entry | undefined,
  schema: v.GenericSchema<unknown, Value>,
): Value | null {
  if (!entry) return null;
  try {
    const result = v.safeParse(schema, JSON.parse(entry.value));
    return result.success ? result.output : null;
  } catch {
    return null; // entry.value is not JSON.
  }
}

export function parseHousehold(entryIndex: EntryIndex): Household | null {
  const move = parseEntryValue(entryIndex.get(entryKeys.move), moveSchema);
  const status = parseEntryValue(entryIndex.get(entryKeys.status), statusSchema);
  if (!move || !status) return null;
  const details = parseEntryValue(entryIndex.get(entryKeys.details), householdDetailsSchema) ?? {};
  const snapshotDate = parseEntryValue(entryIndex.get(entryKeys.catchUp), catchUpSchema)?.snapshotDate;
  const planStartDate = getLaterDate(move.planStartDate, snapshotDate ?? move.planStartDate);
  return { ...move, planStartDate, status, details };
}
