import { useMemo } from 'react';
import { listClaimDates, type ClaimDate } from '../../utils/claims/claimDates';
import { useContent } from '../content/contentQueries';
import { useToday } from '../time/useClockValue';
import { useStaysQuery } from './stayQueries';

/** The claim dates for the agenda and reminders. The array changes only with a stay, the content or the date. */
export function useClaimDates(): ClaimDate[] {
  const { allowanceRules } = useContent();
  const stays = useStaysQuery();
  const today = useToday();
  return useMemo(
    () => stays.flatMap((stay) => listClaimDates(allowanceRules, stay, today)),
    [allowanceRules, stays, today],
  );
}
