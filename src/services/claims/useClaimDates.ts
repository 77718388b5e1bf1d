import { useMemo } from 'react';
import type { DatedItem } from '../../utils/calendar/datedItem';
import { listClaimDates } from '../../utils/claims/claimDates';
import { useClaimPeriods } from './claimQueries';

/** The claim dates for the agenda and reminders. The array changes only with a stay, the content or the date. */
export function useClaimDates(): DatedItem[] {
  const periods = useClaimPeriods();
  return useMemo(() => listClaimDates(periods), [periods]);
}
