import type { ClaimDate } from '../claims/claimDates';
import { createDateTrigger, type TimeZoneContext } from './predictTimeZone';
import type { ReminderCandidate } from './reminder';

export function listClaimCandidates(
  claimDates: readonly ClaimDate[],
  context: TimeZoneContext,
): ReminderCandidate[] {
  return claimDates.map(({ id, title, route, reminderDate, reminderBody }) => ({
    kind: 'deadline',
    sourceId: id,
    route,
    trigger: createDateTrigger(reminderDate, context),
    isFromUserInput: false,
    formatText: () => ({ title, body: reminderBody }),
  }));
}
