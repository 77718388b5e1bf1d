import type { DatedItem } from '../calendar/datedItem';
import type { IsoDate } from '../calendar/isoDate';
import type { AllowanceRules } from '../content/allowanceSchema';
import { isFiled, listClaimPeriods } from './claimPeriods';
import { describeReadyClaim, getClaimRoute } from './describeClaim';
import { getDayDate, type Stay } from './stay';
import { listAllowanceChanges } from './stayNotices';

export type ClaimDate = DatedItem & { reminderDate: IsoDate; reminderBody: string };

/** One item per claim that is not yet filed, on the day that it becomes ready to file. */
function listReadyDates(rules: AllowanceRules, stay: Stay, today: IsoDate): ClaimDate[] {
  return listClaimPeriods(rules, stay, today)
    .filter((period) => !isFiled(period))
    .map((period) => ({
      id: `claim-${stay.id}-${period.claimNumber}`,
      date: period.readyDate,
      title: describeReadyClaim(period),
      route: getClaimRoute(period),
      reminderDate: period.readyDate,
      reminderBody: 'Check your receipts and hand it in.',
    }));
}

/** A change that has passed is omitted, because the agenda would list it as overdue. */
function listAllowanceChangeDates(rules: AllowanceRules, stay: Stay, today: IsoDate): ClaimDate[] {
  return listAllowanceChanges(rules, stay)
    .map(({ title, dayNumber, noticeDayNumber, notice }) => ({
      id: `${notice.kind}-${stay.id}-${dayNumber}`,
      date: getDayDate(stay, dayNumber),
      title,
      route: '/stays',
      reminderDate: getDayDate(stay, noticeDayNumber),
      reminderBody: [notice.title, notice.message].join(' '),
    }))
    .filter(({ date }) => date >= today);
}

export function listClaimDates(rules: AllowanceRules, stay: Stay, today: IsoDate): ClaimDate[] {
  return [...listReadyDates(rules, stay, today), ...listAllowanceChangeDates(rules, stay, today)];
}
