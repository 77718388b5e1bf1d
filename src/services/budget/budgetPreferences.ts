import * as v from 'valibot';
import type { SpendingCaps } from '../../utils/budget/summarizeBudget';
import type { Preference } from '../preferences/preferenceRepository';

const capCentsSchema = v.nullable(v.pipe(v.number(), v.integer(), v.minValue(1)));

export const spendingCapsPreference: Preference<SpendingCaps> = {
  key: 'spendingCaps',
  schema: v.object({ USD: capCentsSchema, EUR: capCentsSchema }),
  defaultValue: { USD: null, EUR: null },
};

export const budgetIncludesReceiptsPreference: Preference<boolean> = {
  key: 'budgetIncludesReceipts',
  schema: v.boolean(),
  defaultValue: false,
};
