import { PARTNER_INACTIVITY_DAYS } from '../../config/syncLimits';
import { MILLISECONDS_PER_DAY } from '../calendar/isoDate';
import { MESSAGE_VERSION } from './syncMessage';

/** The stored part of a pairing. The partner's fields are null until its first message. Times are ISO 8601. */
export type Pairing = {
  pairedAt: string;
  partnerDigest: string | null;
  partnerDeviceId: string | null;
  partnerName: string | null;
  partnerVersion: number | null;
  lastSyncAt: string | null;
};

/** The in-memory state of the sync loops. `paused` lasts until they are restarted. */
export type SyncState = {
  connection: 'connecting' | 'online' | 'offline' | 'paused';
  /** Null until the local table has been hashed. */
  areDigestsEqual: boolean | null;
};

export type SyncStatus =
  'connecting' | 'offline' | 'paused' | 'updateRequired' | 'partnerInactive' | 'waiting' | 'upToDate';

export function getLastContactTimestampMs({ lastSyncAt, pairedAt }: Pairing): number {
  return Date.parse(lastSyncAt ?? pairedAt);
}

export function getSyncStatus(pairing: Pairing, syncState: SyncState, timestampMs: number): SyncStatus {
  if (pairing.partnerVersion !== null && pairing.partnerVersion > MESSAGE_VERSION) return 'updateRequired';
  if (syncState.connection !== 'online') return syncState.connection;
  if (syncState.areDigestsEqual === null) return 'connecting';
  const inactiveDurationMs = timestampMs - getLastContactTimestampMs(pairing);
  if (inactiveDurationMs >= PARTNER_INACTIVITY_DAYS * MILLISECONDS_PER_DAY) return 'partnerInactive';
  return syncState.areDigestsEqual ? 'upToDate' : 'waiting';
}
