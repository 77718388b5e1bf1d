import * as v from 'valibot';

export const allowanceRulesSchema = v.strictObject({});

export type AllowanceRules = v.InferOutput<typeof allowanceRulesSchema>;
