import type { IsoDate } from '../calendar/isoDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import { countCoveredDays, getDayDate, type FilingStatus, type Stay } from './stay';

export type ClaimStatus = 'upcoming' | 'running' | 'ready' | FilingStatus;

/** The days of a stay that are filed together. It is derived without reading any receipt. */
export type ClaimPeriod = {
  stay: Stay;
  /** Starts at 1 in each stay. */
  claimNumber: number;
  firstDayNumber: number;
  dayCount: number;
  startDate: IsoDate;
  /** The last night. */
  endDate: IsoDate;
  /** The morning after `endDate`. */
  readyDate: IsoDate;
  status: ClaimStatus;
};

function getUnfiledStatus(startDate: IsoDate, endDate: IsoDate, today: IsoDate): ClaimStatus {
  if (today < startDate) return 'upcoming';
  return today <= endDate ? 'running' : 'ready';
}

export function listClaimPeriods(rules: AllowanceRules, stay: Stay, today: IsoDate): ClaimPeriod[] {
  const coveredDayCount = countCoveredDays(stay);
  // With neither a check-out date nor an approved length, no period after the current one is known.
  const isOpenEnded = stay.allowance === 'none' && stay.checkOutDate === null;
  const filings = new Map(stay.filings.map((filing) => [filing.firstDayNumber, filing]));
  const periods: ClaimPeriod[] = [];
  let firstDayNumber = 1;
  while (firstDayNumber <= coveredDayCount) {
    const filing = filings.get(firstDayNumber);
    const laterFilingDayNumbers = [...filings.keys()].filter((dayNumber) => dayNumber > firstDayNumber);
    const maxDayCount = Math.min(coveredDayCount + 1, ...laterFilingDayNumbers) - firstDayNumber;
    const dayCount = Math.min(filing?.dayCount ?? rules[stay.allowance].periodDayCount, maxDayCount);
    const startDate = getDayDate(stay, firstDayNumber);
    const endDate = getDayDate(stay, firstDayNumber + dayCount - 1);
    periods.push({
      stay,
      claimNumber: periods.length + 1,
      firstDayNumber,
      dayCount,
      startDate,
      endDate,
      readyDate: getDayDate(stay, firstDayNumber + dayCount),
      status: filing?.status ?? getUnfiledStatus(startDate, endDate, today),
    });
    if (isOpenEnded && endDate >= today) break;
    firstDayNumber += dayCount;
  }
  return periods;
}

export function getFilingStatus({ status }: ClaimPeriod): FilingStatus | null {
  return status === 'filed' || status === 'paid' ? status : null;
}

export function isFiled(period: ClaimPeriod): boolean {
  return getFilingStatus(period) !== null;
}

function includesDate({ startDate, endDate }: ClaimPeriod, date: IsoDate): boolean {
  return startDate <= date && date <= endDate;
}

/** Returns the stay of `period` with the period marked as `status`, or as not filed if `status` is null. */
export function setFilingStatus(
  { stay, firstDayNumber, dayCount }: ClaimPeriod,
  status: FilingStatus | null,
): Stay {
  const otherFilings = stay.filings.filter((filing) => filing.firstDayNumber !== firstDayNumber);
  return {
    ...stay,
    filings: status ? [...otherFilings, { firstDayNumber, dayCount, status }] : otherFilings,
  };
}

/** The period that most needs attention: today's, else the oldest unfiled one, else the last that awaits payment. */
export function selectFeaturedPeriod(
  periods: readonly ClaimPeriod[],
  today: IsoDate,
): ClaimPeriod | undefined {
  return (
    periods.find((period) => includesDate(period, today)) ??
    periods.find((period) => !isFiled(period)) ??
    periods.findLast(({ status }) => status === 'filed')
  );
}
