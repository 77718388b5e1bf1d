import { createContext, useSyncExternalStore } from 'react';
import { getSyncStatus, type Pairing, type SyncStatus } from '../../utils/sync/syncStatus';
import { useClockValue } from '../time/useClockValue';
import { useRequiredContext } from '../useRequiredContext';
import type { SyncController } from './syncController';

export const SyncControllerContext = createContext<SyncController | null>(null);

export function useSyncController(): SyncController {
  return useRequiredContext(SyncControllerContext, 'SyncControllerContext');
}

export function useSyncStatus(pairing: Pairing): SyncStatus {
  const { addStateListener, getSyncState } = useSyncController();
  const syncState = useSyncExternalStore(addStateListener, getSyncState);
  return useClockValue((clock) => getSyncStatus(pairing, syncState, clock.getTimestampMs()));
}
