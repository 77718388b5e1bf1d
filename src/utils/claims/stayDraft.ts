import * as v from 'valibot';
import { MAX_NIGHT_COUNT } from '../../config/moneyLimits';
import { formatShortDate } from '../calendar/formatDate';
import { countDaysBetween, type IsoDate } from '../calendar/isoDate';
import type { Household, Status } from '../checklist/household';
import type { AllowanceRules } from '../content/allowanceSchema';
import { listFieldErrors, nightCountSchema } from '../money/fieldSchemas';
import { convertRatesToDraft, ratesSchema, type RatesDraft } from './ratesDraft';
import { countNights, findOverlappingStay, type Allowance, type Occupants, type Stay } from './stay';

export type StayDraft = Omit<Stay, 'dayLimit' | 'occupants' | 'rates'> &
  Occupants &
  RatesDraft & { dayLimit: string };
type StayErrors = Partial<Record<keyof StayDraft, string>>;

/** A NAF employee has TQSA only if the job offer says so, so it is not assumed. */
export const DEFAULT_ALLOWANCES: Record<Status, Allowance> = {
  activeDuty: 'tla',
  civilian: 'tqsa',
  contractor: 'none',
  naf: 'none',
};

const dayLimitSchema = v.object({ dayLimit: nightCountSchema });

export function getDefaultDayLimit(
  rules: AllowanceRules,
  { allowance, stayType }: Pick<Stay, 'allowance' | 'stayType'>,
): number {
  return allowance === 'none' ? MAX_NIGHT_COUNT : rules[allowance].dayLimits[stayType];
}

/** The stay that the form suggests to `household`. */
export function createDefaultStay(
  rules: AllowanceRules,
  household: Household,
  today: IsoDate,
): Omit<Stay, 'id'> {
  const allowance = DEFAULT_ALLOWANCES[household.status];
  const stayType = household.phase === 'outbound' ? 'departure' : 'arrival';
  return {
    allowance,
    stayType,
    checkInDate: (household.phase === 'incoming' ? household.keyDate : null) ?? today,
    checkOutDate: null,
    dayLimit: getDefaultDayLimit(rules, { allowance, stayType }),
    occupants: { age12OrOverCount: 1, under12Count: 0 },
    hasKitchen: false,
    occupancyChanges: [],
    rates: { lodgingRateCents: null, mealsRateCents: null, exchangeRateMicros: null },
    rateChanges: [],
    filings: [],
  };
}

/** True from the arrival of `household` until the usual limit of its allowance. */
export function isInArrivalAllowancePeriod(
  rules: AllowanceRules,
  { phase, keyDate, status }: Household,
  today: IsoDate,
): boolean {
  const allowance = DEFAULT_ALLOWANCES[status];
  if (phase !== 'incoming' || keyDate === null || allowance === 'none') return false;
  return keyDate <= today && countDaysBetween(keyDate, today) < rules[allowance].dayLimits.arrival;
}

export function convertStayToDraft({ dayLimit, occupants, rates, ...fields }: Stay): StayDraft {
  return { ...fields, ...occupants, ...convertRatesToDraft(rates), dayLimit: String(dayLimit) };
}

/** Without an allowance the per diem fields are hidden, so their text is ignored. */
function getVisibleRates(draft: StayDraft): RatesDraft {
  return draft.allowance === 'none' ? { ...draft, lodgingRate: '', mealsRate: '' } : draft;
}

/** Throws if a text field of `draft` is invalid. */
export function parseStayDraft(draft: StayDraft): Stay {
  const { id, allowance, stayType, checkInDate, checkOutDate, hasKitchen, rateChanges, filings } = draft;
  return {
    id,
    allowance,
    stayType,
    checkInDate,
    checkOutDate,
    dayLimit: v.parse(nightCountSchema, draft.dayLimit),
    occupants: { age12OrOverCount: draft.age12OrOverCount, under12Count: draft.under12Count },
    hasKitchen,
    occupancyChanges: draft.occupancyChanges,
    rates: v.parse(ratesSchema, getVisibleRates(draft)),
    rateChanges,
    filings,
  };
}

/** Returns the date of a change that would override the values at check-in once check-in has moved. */
function findOverridingChangeDate(stay: Stay, stays: readonly Stay[]): IsoDate | undefined {
  if (stays.find(({ id }) => id === stay.id)?.checkInDate === stay.checkInDate) return undefined;
  // Without an allowance, occupancy changes are hidden and have no effect.
  const changes = [...stay.rateChanges, ...(stay.allowance === 'none' ? [] : stay.occupancyChanges)];
  return changes.find(({ startDate }) => startDate <= stay.checkInDate)?.startDate;
}

function validateDates(stay: Stay, stays: readonly Stay[]): StayErrors {
  const nightCount = countNights(stay);
  if (nightCount < 1)
    return { checkOutDate: `Choose a day after check-in, ${formatShortDate(stay.checkInDate)}.` };
  if (stay.checkOutDate !== null && nightCount > MAX_NIGHT_COUNT) {
    return {
      checkOutDate: `A stay can have up to ${MAX_NIGHT_COUNT} nights. Add a second stay for the rest.`,
    };
  }
  const changeDate = findOverridingChangeDate(stay, stays);
  if (changeDate !== undefined) {
    return {
      checkInDate: `The rates or people change on ${formatShortDate(changeDate)}. Choose an earlier day, or delete that change first.`,
    };
  }
  const otherStay = findOverlappingStay(stay, stays);
  if (!otherStay) return {};
  const overlapText = `This overlaps your stay from ${formatShortDate(otherStay.checkInDate)}.`;
  return otherStay.checkInDate > stay.checkInDate
    ? { checkOutDate: `${overlapText} Check out by that day.` }
    : { checkInDate: `${overlapText} Choose a later day, or change that stay’s check-out first.` };
}

export function validateStayDraft(draft: StayDraft, stays: readonly Stay[]): StayErrors {
  const errors = {
    ...listFieldErrors(dayLimitSchema, { dayLimit: draft.dayLimit }),
    ...listFieldErrors(ratesSchema, getVisibleRates(draft)),
  };
  return Object.keys(errors).length > 0 ? errors : validateDates(parseStayDraft(draft), stays);
}
