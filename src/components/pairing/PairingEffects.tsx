import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { entriesQueryKey, useChecklistQuery } from '../../services/checklist/checklistQueries';
import { invalidateQueryKeys } from '../../services/database/queryClient';
import { useDatabaseQuery } from '../../services/database/useDatabaseQuery';
import type { Database } from '../../services/device/database';
import { usePairingQuery, usePartnerQuery } from '../../services/pairing/pairingQueries';
import { useSyncController } from '../../services/sync/syncContext';

/** Changes with every write and reads no table, so it adds nothing to the time of a check-off. */
function readChangeCount(database: Database): number {
  return (
    database.selectRows<{ changeCount: number }>('SELECT total_changes() AS changeCount')[0]?.changeCount ?? 0
  );
}

function useSendAfterEntryWrite(): void {
  const { scheduleSend } = useSyncController();
  const changeCount = useDatabaseQuery([...entriesQueryKey, 'changeCount'], readChangeCount);
  useEffect(() => scheduleSend(), [scheduleSend, changeCount]);
}

/** The checklist query attributes check-offs by the partner's device id. */
function useRefreshChecklistOnPartnerChange(): void {
  const queryClient = useQueryClient();
  const partnerDeviceId = usePartnerQuery()?.deviceId;
  const previousDeviceIdRef = useRef(partnerDeviceId);
  useEffect(() => {
    if (previousDeviceIdRef.current === partnerDeviceId) return;
    previousDeviceIdRef.current = partnerDeviceId;
    void invalidateQueryKeys(queryClient, [entriesQueryKey]);
  }, [queryClient, partnerDeviceId]);
}

/** Returns to the join screen if the app was closed before the host's household arrived. */
function useResumeInterruptedJoin(): void {
  const isPaired = usePairingQuery() !== null;
  const hasChecklist = useChecklistQuery() !== null;
  const [wasInterrupted] = useState(isPaired && !hasChecklist);
  useEffect(() => {
    if (wasInterrupted) router.navigate('/join');
  }, [wasInterrupted]);
}

/** Mounted only while the database is ready. */
export function PairingEffects(): ReactNode {
  useSendAfterEntryWrite();
  useRefreshChecklistOnPartnerChange();
  useResumeInterruptedJoin();
  return null;
}
