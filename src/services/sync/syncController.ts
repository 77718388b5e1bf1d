import type { Entry } from '../../utils/sync/entry';
import type { PairingSecret } from '../../utils/sync/keyAgreement';
import type { SyncState } from '../../utils/sync/syncStatus';
import type { Dependencies } from '../dependencies';
import {
  acceptUnpair,
  deliverUnpair,
  endPairing,
  enqueueUnpairMessage,
  reconcilePairing,
  revokePairingSecret,
  savePairing,
  type PairingStorage,
} from '../pairing/pairingLifecycle';
import { readPairing } from '../pairing/pairingRepository';
import { deletePendingUnpair, listPendingUnpairs } from '../pairing/secretRepository';
import { throwIfAborted } from './cancellation';
import { retryWithBackoff } from './relayRequests';
import { SyncSession, type SessionDependencies } from './SyncSession';

type SyncDependencies = PairingStorage & SessionDependencies & Pick<Dependencies, 'appLifecycle'>;

type SyncOptions = {
  /** If false, the database is never accessed and only pending unpairs are delivered. */
  isDatabaseReady: boolean;
  /** Called after the pairing row or the unpair notice was written. */
  onPairingChange?: () => void;
  onEntriesChange?: (changedEntries: Entry[]) => void;
};

export type SyncController = {
  /** Syncs whenever the app is in the foreground, until the returned function is called. */
  startSync: (options: SyncOptions) => () => void;
  /** Ends a pause or a backoff delay, and posts the current state. */
  restartSync: () => void;
  /** Call after a local write to the entry table. */
  scheduleSend: () => void;
  getSyncState: () => SyncState;
  addStateListener: (listener: () => void) => () => void;
  confirmPairing: (secret: PairingSecret) => Promise<void>;
  /** Tells the other phone that this user did not confirm the comparison number. */
  rejectPairing: (secret: PairingSecret) => Promise<void>;
  /** Stops the loops and deletes the key. It needs no network: the partner is notified once one is available. */
  unpairDevice: () => Promise<void>;
};

const INITIAL_SYNC_STATE: SyncState = { connection: 'connecting', areDigestsEqual: null };

/** Decides when the loops run. They are stopped while the stored pairing changes. */
export function createSyncController(dependencies: SyncDependencies): SyncController {
  const { appLifecycle, database, relayClient, secretStore } = dependencies;
  const stateListeners = new Set<() => void>();
  let syncState = INITIAL_SYNC_STATE;
  /** Null unless started. */
  let syncOptions: SyncOptions | null = null;
  let session: SyncSession | null = null;
  let sessionAbortController = new AbortController();
  let deliveryAbortController = new AbortController();
  let lastStorageOperation: Promise<unknown> = Promise.resolve();

  function updateSyncState(changes: Partial<SyncState>): void {
    const { connection, areDigestsEqual } = { ...syncState, ...changes };
    if (connection === syncState.connection && areDigestsEqual === syncState.areDigestsEqual) return;
    syncState = { connection, areDigestsEqual };
    stateListeners.forEach((listener) => listener());
  }

  function notifyPairingChange(): void {
    if (syncOptions?.isDatabaseReady) syncOptions.onPairingChange?.();
  }

  /** Runs `operation` after all earlier ones have settled. */
  function enqueueStorageOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastStorageOperation.then(operation, operation);
    lastStorageOperation = result;
    return result;
  }

  function enqueuePairingChange(changePairing: () => Promise<void>): Promise<void> {
    return enqueueStorageOperation(async () => {
      abortSync();
      try {
        await changePairing();
      } finally {
        notifyPairingChange();
        restartSync();
      }
    });
  }

  async function loadPairingSecret(): Promise<PairingSecret | null> {
    const hadRow = readPairing(database) !== null;
    const secret = await reconcilePairing(dependencies);
    if (hadRow && !secret) notifyPairingChange();
    return secret;
  }

  async function runSession(signal: AbortSignal): Promise<void> {
    const secret = await enqueueStorageOperation(loadPairingSecret);
    if (!secret || signal.aborted) return;
    session = new SyncSession(dependencies, {
      secret,
      signal,
      onStateChange: updateSyncState,
      onMessageStored(changedEntries) {
        notifyPairingChange();
        if (changedEntries.length > 0) syncOptions?.onEntriesChange?.(changedEntries);
      },
    });
    await session.runUntilUnpaired();
    await enqueueStorageOperation(() => {
      throwIfAborted(signal);
      return acceptUnpair(dependencies, secret).finally(notifyPairingChange);
    });
    restartSync();
  }

  async function runSessionUntilFailure(abortController: AbortController): Promise<void> {
    try {
      await runSession(abortController.signal);
    } catch {
      if (abortController.signal.aborted) return;
      // The relay refused a request, or the database or the secure store failed.
      abortController.abort();
      updateSyncState({ connection: 'paused' });
    }
  }

  async function deliverPendingUnpairs(signal: AbortSignal): Promise<void> {
    try {
      // Queued behind loadPairingSecret, which can add a record.
      const pendingUnpairs = await enqueueStorageOperation(() => listPendingUnpairs(secretStore));
      for (const pendingUnpair of pendingUnpairs) {
        await retryWithBackoff(dependencies, () => deliverUnpair(relayClient, pendingUnpair, signal), {
          signal,
        });
        await enqueueStorageOperation(() => deletePendingUnpair(secretStore, pendingUnpair.sendPairId));
      }
    } catch {
      // Undelivered records stay in the secure store, and the next restart repeats them.
    }
  }

  function abortSync(): void {
    sessionAbortController.abort();
    deliveryAbortController.abort();
  }

  function restartSync(): void {
    abortSync();
    if (!syncOptions || !appLifecycle.isForeground()) return;
    sessionAbortController = new AbortController();
    deliveryAbortController = new AbortController();
    updateSyncState(INITIAL_SYNC_STATE);
    if (syncOptions.isDatabaseReady) void runSessionUntilFailure(sessionAbortController);
    void deliverPendingUnpairs(deliveryAbortController.signal);
  }

  return {
    startSync(options) {
      syncOptions = options;
      restartSync();
      const removeListener = appLifecycle.addForegroundListener(restartSync);
      return () => {
        syncOptions = null;
        removeListener();
        abortSync();
      };
    },
    restartSync,
    scheduleSend: () => session?.scheduleSend(),
    getSyncState: () => syncState,
    addStateListener(listener) {
      stateListeners.add(listener);
      return () => void stateListeners.delete(listener);
    },
    confirmPairing: (secret) => enqueuePairingChange(() => savePairing(dependencies, secret)),
    rejectPairing: (secret) => enqueuePairingChange(() => enqueueUnpairMessage(dependencies, secret)),
    unpairDevice: () =>
      enqueuePairingChange(() =>
        syncOptions?.isDatabaseReady ? endPairing(dependencies) : revokePairingSecret(dependencies),
      ),
  };
}
