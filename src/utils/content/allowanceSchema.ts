import * as v from 'valibot';
import { MAX_NIGHT_COUNT } from '../../config/moneyLimits';
import { sourceIdsSchema, textSchema } from './fieldSchemas';

const percentSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(100));
const dayCountSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_NIGHT_COUNT));

const reportEntries = {
  periodDayCount: dayCountSchema,
  papers: v.pipe(v.array(textSchema), v.nonEmpty('Expected at least one paper')),
  notes: v.array(textSchema),
  sourceIds: sourceIdsSchema,
};

const allowanceEntries = {
  ...reportEntries,
  dayLimits: v.strictObject({ arrival: dayCountSchema, departure: dayCountSchema }),
  /** How many days before the limit the app prompts for an extension. */
  extensionNoticeDayCount: dayCountSchema,
};

const tqsaTierSchema = v.strictObject({
  firstDayNumber: dayCountSchema,
  firstOccupantPercent: percentSchema,
  age12OrOverPercent: percentSchema,
  under12Percent: percentSchema,
});

/** A tier applies until the next one starts; the last one also covers extensions. */
const tqsaTiersSchema = v.pipe(
  v.tupleWithRest([tqsaTierSchema], tqsaTierSchema),
  v.check((tiers) => tiers[0].firstDayNumber === 1, 'Expected firstDayNumber=1 in the first tier'),
  v.check(
    (tiers) => tiers.every((tier, index) => tier.firstDayNumber > (tiers[index - 1]?.firstDayNumber ?? 0)),
    'Expected tiers in ascending order of firstDayNumber',
  ),
);

export const allowanceRulesSchema = v.strictObject({
  perDiemUrl: v.pipe(v.string(), v.startsWith('https://', 'Expected an https URL')),
  tla: v.strictObject({
    ...allowanceEntries,
    oneOccupantPercent: percentSchema,
    twoOccupantsPercent: percentSchema,
    age12OrOverPercent: percentSchema,
    under12Percent: percentSchema,
    kitchenMealsPercent: percentSchema,
    hasFullMealsOnFirstAndLastDay: v.boolean(),
  }),
  tqsa: v.strictObject({
    ...allowanceEntries,
    /** How many days before a lower tier starts the app warns of it. */
    ceilingNoticeDayCount: dayCountSchema,
    tiers: v.strictObject({ arrival: tqsaTiersSchema, departure: tqsaTiersSchema }),
  }),
  /** The expense report of a stay without an allowance. */
  none: v.strictObject(reportEntries),
});

export type AllowanceRules = v.InferOutput<typeof allowanceRulesSchema>;
