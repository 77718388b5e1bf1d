import * as v from 'valibot';
import { isoDateSchema } from '../calendar/isoDate';

/** In chronological order. */
export const PHASES = ['incoming', 'settled', 'outbound'] as const;
export const STATUSES = ['activeDuty', 'civilian', 'contractor', 'naf'] as const;

export const phaseSchema = v.picklist(PHASES);
export const statusSchema = v.picklist(STATUSES);

export const moveSchema = v.object({
  phase: phaseSchema,
  /** The departure date when outbound, otherwise the arrival date. */
  keyDate: v.nullable(isoDateSchema),
  /** The date on which the plan was made. Suggested dates before it are rescheduled from it. */
  planStartDate: isoDateSchema,
});

/** An absent answer matches every task. */
export const householdDetailsSchema = v.object({
  branch: v.optional(v.picklist(['airForce', 'army'])),
  hasChildren: v.optional(v.boolean()),
  hasPets: v.optional(v.boolean()),
  hasCar: v.optional(v.boolean()),
  housing: v.optional(v.picklist(['onBase', 'offBase'])),
});

export type Phase = v.InferOutput<typeof phaseSchema>;
export type Status = v.InferOutput<typeof statusSchema>;
export type Move = v.InferOutput<typeof moveSchema>;
export type HouseholdDetails = v.InferOutput<typeof householdDetailsSchema>;
export type Household = Move & { status: Status; details: HouseholdDetails };
export type HouseholdAnswers = Omit<Household, 'planStartDate'>;

/** `primary` is the sponsor, the household member on orders. */
export type Role = 'primary' | 'partner';

export const PHASE_LABELS: Record<Phase, string> = {
  incoming: 'Moving here',
  settled: 'Living here',
  outbound: 'Leaving',
};

export const STATUS_LABELS: Record<Status, string> = {
  activeDuty: 'Active duty',
  civilian: 'Government civilian',
  contractor: 'Contractor',
  naf: 'NAF employee',
};

const HOUSEHOLD_QUESTIONS = v.keyof(householdDetailsSchema).options;

export function areAnswersEqual(left: HouseholdAnswers, right: HouseholdAnswers): boolean {
  return (
    left.phase === right.phase &&
    left.status === right.status &&
    left.keyDate === right.keyDate &&
    HOUSEHOLD_QUESTIONS.every((question) => left.details[question] === right.details[question])
  );
}
