import { listConsecutiveDates, type IsoDate } from '../calendar/isoDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import { sumCents } from '../money/cents';
import { sumByCurrency, type CurrencyTotals } from '../money/currency';
import { convertEuroCents } from '../money/exchangeRate';
import type { EntriesByDate, ReceiptEntry } from '../receipts/receiptEntries';
import type { ClaimPeriod } from './claimPeriods';
import { estimateDay, type DayEstimate } from './estimateDay';
import type { Stay } from './stay';
import { getRatesOnDate } from './stayChanges';

export type ClaimContext = {
  rules: AllowanceRules;
  stays: readonly Stay[];
  entriesByDate: EntriesByDate;
  today: IsoDate;
};

export type ClaimDay = {
  date: IsoDate;
  dayNumber: number;
  entries: ReceiptEntry[];
  exchangeRateMicros: number | null;
  /** Dollars, plus the day's euros if it has an exchange rate. */
  spentCents: number;
  unconvertedEuroCents: number;
  /** A future day without entries. It adds nothing to the estimate yet. */
  isUpcoming: boolean;
  /** A past night without a lodging entry. */
  isLodgingMissing: boolean;
  estimate: DayEstimate | null;
};

export type Claim = ClaimPeriod & {
  days: ClaimDay[];
  /** Set if the period ends the stay and the check-out date has entries. It is listed, but not estimated. */
  checkOutDay: ClaimDay | null;
  entries: ReceiptEntry[];
  totals: CurrencyTotals;
  unconvertedEuroCents: number;
  /** Null if the stay has no allowance or a per diem rate is missing. */
  estimate: {
    /** Each day is limited by its own ceiling. This is the figure that the app leads with. */
    dayByDayCents: number;
    /** TQSA only: the period's spending is limited by the sum of its ceilings. */
    wholePeriodCents: number | null;
  } | null;
};

const isLodging = ({ receipt }: ReceiptEntry): boolean => receipt.kind === 'lodging';

/** TLA pays meals at a flat rate, so only lodging belongs to its claim. */
function listClaimEntries({ entriesByDate }: ClaimContext, stay: Stay, date: IsoDate): ReceiptEntry[] {
  const entries = entriesByDate.get(date) ?? [];
  return stay.allowance === 'tla' ? entries.filter(isLodging) : entries;
}

function buildDay(context: ClaimContext, stay: Stay, date: IsoDate, dayNumber: number): ClaimDay {
  const entries = listClaimEntries(context, stay, date);
  const totals = sumByCurrency(entries);
  const { exchangeRateMicros } = getRatesOnDate(stay, date);
  const spentCents =
    totals.USD + (exchangeRateMicros === null ? 0 : convertEuroCents(totals.EUR, exchangeRateMicros));
  return {
    date,
    dayNumber,
    entries,
    exchangeRateMicros,
    spentCents,
    unconvertedEuroCents: exchangeRateMicros === null ? totals.EUR : 0,
    isUpcoming: date > context.today && entries.length === 0,
    isLodgingMissing: date < context.today && !entries.some(isLodging),
    estimate: estimateDay(context.rules, stay, { date, dayNumber, spentCents }),
  };
}

function buildCheckOutDay(context: ClaimContext, period: ClaimPeriod): ClaimDay | null {
  const { stay, readyDate, firstDayNumber, dayCount } = period;
  const startsAnotherStay = context.stays.some(({ checkInDate }) => checkInDate === readyDate);
  if (readyDate !== stay.checkOutDate || startsAnotherStay) return null;
  const day = buildDay(context, stay, readyDate, firstDayNumber + dayCount);
  return day.entries.length === 0 ? null : { ...day, isLodgingMissing: false, estimate: null };
}

function sumEstimates(stay: Stay, days: readonly ClaimDay[]): Claim['estimate'] {
  if (days.some(({ estimate }) => estimate === null)) return null;
  const countedDays = days.filter(({ isUpcoming }) => !isUpcoming);
  const spentCents = sumCents(countedDays, (day) => day.spentCents);
  const ceilingCents = sumCents(countedDays, (day) => day.estimate?.ceilingCents ?? 0);
  return {
    dayByDayCents: sumCents(countedDays, (day) => day.estimate?.allowedCents ?? 0),
    wholePeriodCents: stay.allowance === 'tqsa' ? Math.min(spentCents, ceilingCents) : null,
  };
}

export function buildClaim(context: ClaimContext, period: ClaimPeriod): Claim {
  const { stay, startDate, firstDayNumber, dayCount } = period;
  const days = listConsecutiveDates(startDate, dayCount).map((date, dayIndex) =>
    buildDay(context, stay, date, firstDayNumber + dayIndex),
  );
  const checkOutDay = buildCheckOutDay(context, period);
  const entries = listReportedDays({ days, checkOutDay }).flatMap((day) => day.entries);
  return {
    ...period,
    days,
    checkOutDay,
    entries,
    totals: sumByCurrency(entries),
    unconvertedEuroCents: sumCents(days, (day) => day.unconvertedEuroCents),
    estimate: sumEstimates(stay, days),
  };
}

/** The rows of a day grid: every day that is not upcoming, then the check-out day. */
export function listReportedDays({ days, checkOutDay }: Pick<Claim, 'days' | 'checkOutDay'>): ClaimDay[] {
  const countedDays = days.filter(({ isUpcoming }) => !isUpcoming);
  return checkOutDay ? [...countedDays, checkOutDay] : countedDays;
}
