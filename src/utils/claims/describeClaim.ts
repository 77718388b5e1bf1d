import { formatShortDate } from '../calendar/formatDate';
import type { IsoDate } from '../calendar/isoDate';
import { sumCents } from '../money/cents';
import { formatDollars, formatMoney, formatTotals } from '../money/formatMoney';
import { listReportedDays, type Claim } from './buildClaim';
import type { ClaimPeriod } from './claimPeriods';
import { countOccupants, getDayNumber, type Allowance, type Stay } from './stay';

type AllowanceTerms = {
  fullName: string;
  claimName: string;
  stayName: string;
  dayLabel: string;
  dayNoun: string;
};

export const ALLOWANCE_TERMS: Record<Allowance, AllowanceTerms> = {
  tla: {
    fullName: 'Temporary Lodging Allowance',
    claimName: 'TLA claim',
    stayName: 'TLA stay',
    dayLabel: 'Night',
    dayNoun: 'night',
  },
  tqsa: {
    fullName: 'Temporary Quarters Subsistence Allowance',
    claimName: 'TQSA claim',
    stayName: 'TQSA stay',
    dayLabel: 'Day',
    dayNoun: 'day',
  },
  none: {
    fullName: 'Temporary lodging expenses',
    claimName: 'Expense report',
    stayName: 'Hotel stay',
    dayLabel: 'Night',
    dayNoun: 'night',
  },
};

const STATUS_LABELS = { upcoming: 'Upcoming', ready: 'Ready to file', filed: 'Filed', paid: 'Paid' };

/** "TLA claim 2" */
export function formatClaimTitle({ stay, claimNumber }: ClaimPeriod): string {
  return `${ALLOWANCE_TERMS[stay.allowance].claimName} ${claimNumber}`;
}

export function describeReadyClaim(period: ClaimPeriod): string {
  return `${formatClaimTitle(period)} is ready to file`;
}

/** "Jun 15 – Jun 24", or "Jun 15" for a single day. */
export function formatDateRange({ startDate, endDate }: { startDate: IsoDate; endDate: IsoDate }): string {
  const startText = formatShortDate(startDate);
  return startDate === endDate ? startText : `${startText} – ${formatShortDate(endDate)}`;
}

export function getClaimRoute({ stay, claimNumber }: ClaimPeriod): string {
  return `/stays/${stay.id}/${claimNumber}`;
}

export function getCalculationRoute(period: ClaimPeriod): string {
  return `${getClaimRoute(period)}/calculation`;
}

/** Opens the rates from the first day of `period`, so that an edit changes no earlier claim. */
export function getRatesRoute({ stay, startDate }: ClaimPeriod): string {
  return startDate === stay.checkInDate
    ? `/forms/stay?stayId=${stay.id}&part=rates`
    : `/forms/rate-change?stayId=${stay.id}&startDate=${startDate}`;
}

/** "Night 24 of 30" */
export function describeStayProgress(stay: Stay, today: IsoDate): string {
  const dayText = `${ALLOWANCE_TERMS[stay.allowance].dayLabel} ${getDayNumber(stay, today)}`;
  return stay.allowance === 'none' ? dayText : `${dayText} of ${stay.dayLimit}`;
}

export function describeClaimStatus({ stay, status }: ClaimPeriod, today: IsoDate): string {
  return status === 'running' ? describeStayProgress(stay, today) : STATUS_LABELS[status];
}

function describeConvertedTotal(claim: Claim): string | null {
  const days = listReportedDays(claim);
  if (claim.totals.EUR === 0 || days.some((day) => day.unconvertedEuroCents > 0)) return null;
  return `An estimated ${formatDollars(sumCents(days, (day) => day.spentCents))} at your exchange rate`;
}

/** The leading figure of a claim: its estimate, or the logged totals while it has none. */
export function describeClaimAmount(claim: Claim): {
  amount: string;
  caption: string;
  euroNote: string | null;
} {
  const { estimate, stay, totals, unconvertedEuroCents } = claim;
  if (!estimate) {
    const caption = stay.allowance === 'none' ? 'spent' : 'logged';
    return { amount: formatTotals(totals), caption, euroNote: describeConvertedTotal(claim) };
  }
  const euroNote = `Plus ${formatMoney(unconvertedEuroCents, 'EUR')} that isn’t in the estimate`;
  return {
    amount: formatDollars(estimate.dayByDayCents),
    caption: 'estimated claim',
    euroNote: unconvertedEuroCents > 0 ? euroNote : null,
  };
}

export function isEstimateForOnePerson({ days }: Claim): boolean {
  return days.every(({ estimate }) => estimate !== null && countOccupants(estimate.occupancy) === 1);
}

/** "TLA-claim-2-2027-06-25" */
export function formatClaimFileStem(period: ClaimPeriod): string {
  return `${formatClaimTitle(period).replaceAll(' ', '-')}-${period.startDate}`;
}
