import { useMemo } from 'react';
import { buildClaim, type Claim, type ClaimContext } from '../../utils/claims/buildClaim';
import { listClaimPeriods, type ClaimPeriod } from '../../utils/claims/claimPeriods';
import { useContent } from '../content/contentQueries';
import { useEntriesByDate } from '../receipts/receiptQueries';
import { useToday } from '../time/useClockValue';
import { useStaysQuery } from './stayQueries';

export type ClaimReference = { stayId: string; claimNumber: number };

/** The periods of every stay, earliest first. It reads no receipts, so it is cheap enough for start-up. */
export function useClaimPeriods(): ClaimPeriod[] {
  const { allowanceRules } = useContent();
  const stays = useStaysQuery();
  const today = useToday();
  return useMemo(
    () => stays.flatMap((stay) => listClaimPeriods(allowanceRules, stay, today)),
    [allowanceRules, stays, today],
  );
}

export function useClaimContext(): ClaimContext {
  const { allowanceRules: rules } = useContent();
  const stays = useStaysQuery();
  const entriesByDate = useEntriesByDate();
  const today = useToday();
  return useMemo(() => ({ rules, stays, entriesByDate, today }), [rules, stays, entriesByDate, today]);
}

/** Returns null if the stay does not exist or has no such period. */
export function useClaim({ stayId, claimNumber }: ClaimReference): Claim | null {
  const context = useClaimContext();
  const period = useClaimPeriods().find(
    (candidate) => candidate.stay.id === stayId && candidate.claimNumber === claimNumber,
  );
  return useMemo(() => (period ? buildClaim(context, period) : null), [context, period]);
}
