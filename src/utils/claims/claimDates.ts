import type { DatedItem } from '../calendar/datedItem';
import { isFiled, type ClaimPeriod } from './claimPeriods';
import { describeReadyClaim, getClaimRoute } from './describeClaim';

/** One item per claim that is not yet filed, on the day that it becomes ready to file. */
export function listClaimDates(periods: readonly ClaimPeriod[]): DatedItem[] {
  return periods
    .filter((period) => !isFiled(period))
    .map((period) => ({
      id: `claim-${period.stay.id}-${period.claimNumber}`,
      date: period.readyDate,
      title: describeReadyClaim(period),
      route: getClaimRoute(period),
    }));
}
