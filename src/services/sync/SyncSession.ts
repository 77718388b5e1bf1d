import { MIN_RETRY_DELAY_MS, REPOST_INTERVAL_MS, SEND_DELAY_MS } from '../../config/syncLimits';
import type { Entry } from '../../utils/sync/entry';
import { decryptEnvelope, encryptEnvelope } from '../../utils/sync/envelopeEncryption';
import type { PairingSecret } from '../../utils/sync/keyAgreement';
import type { StateMessage } from '../../utils/sync/syncMessage';
import type { SyncState } from '../../utils/sync/syncStatus';
import { NONCE_BYTES } from '../../utils/sync/wireSchema';
import { incrementLastSeq, readPairing, updatePartnerVersion } from '../pairing/pairingRepository';
import { replaceDuplicateDeviceId } from '../pairing/replaceDuplicateDeviceId';
import { createAutoResetEvent, throwIfAborted, waitForDelay, type AutoResetEvent } from './cancellation';
import { longPollEnvelopes, retryWithBackoff, type RelayDependencies } from './relayRequests';
import {
  createStateMessage,
  mergeStateMessage,
  readTableSnapshot,
  type SnapshotDependencies,
  type TableSnapshot,
} from './stateMessages';

export type SessionDependencies = RelayDependencies & SnapshotDependencies;
type LoopName = 'receive' | 'send';

type SessionOptions = {
  secret: PairingSecret;
  signal: AbortSignal;
  onStateChange: (changes: Partial<SyncState>) => void;
  /** Called after a message from the partner has been stored. */
  onMessageStored: (changedEntries: Entry[]) => void;
};

/** The receive and send loops of one pairing. Neither accesses the database after `signal` aborts. */
export class SyncSession {
  private readonly sendEvent: AutoResetEvent;
  private readonly firstFetchEvent: AutoResetEvent;
  private readonly failingLoops = new Set<LoopName>();
  private hasFetched = false;
  private isPosting = false;
  /** Null from a change of the table until the send loop has hashed it. */
  private localSnapshot: TableSnapshot | null = null;
  /** The latest local table whose digest the partner has reported. While it is null, the whole table is sent. */
  private acknowledgedSnapshot: TableSnapshot | null = null;
  private partnerDigest: string | null;
  private lastPostedState: Pick<StateMessage, 'deviceId' | 'digest'> | null = null;

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly options: SessionOptions,
  ) {
    this.partnerDigest = readPairing(dependencies.database)?.partnerDigest ?? null;
    this.sendEvent = createAutoResetEvent(options.signal);
    this.firstFetchEvent = createAutoResetEvent(options.signal);
  }

  /**
   * Resolves when the partner's `unpair` arrives. Rejects on abort and on an error that a retry cannot fix.
   * The caller must then abort `signal` to stop the other loop.
   */
  runUntilUnpaired(): Promise<void> {
    return Promise.race([this.runReceiveLoop(), this.runSendLoop()]);
  }

  scheduleSend(): void {
    this.localSnapshot = null;
    // The send loop compares the digests only after its POST, which can last until the request timeout.
    if (this.isPosting) this.options.onStateChange({ areDigestsEqual: false });
    this.sendEvent.setEvent();
  }

  private compareDigests(): void {
    if (!this.localSnapshot) return;
    const areDigestsEqual = this.localSnapshot.digest === this.partnerDigest;
    if (areDigestsEqual) this.acknowledgedSnapshot = this.localSnapshot;
    this.options.onStateChange({ areDigestsEqual });
  }

  private async runReceiveLoop(): Promise<void> {
    while ((await this.retryLoopStep('receive', () => this.receiveMessages())) === 'paired') {
      this.firstFetchEvent.setEvent();
    }
  }

  private async receiveMessages(): Promise<'paired' | 'unpaired'> {
    const { relayClient } = this.dependencies;
    const { secret, signal } = this.options;
    // The first request and a retry do not long-poll, so that the connection state is known at once.
    const envelopes =
      this.hasFetched && !this.failingLoops.has('receive')
        ? await longPollEnvelopes(this.dependencies, secret.receivePairId, { signal })
        : await relayClient.fetchEnvelopes(secret.receivePairId, { signal });
    this.hasFetched = true;
    for (const envelope of envelopes) {
      throwIfAborted(signal);
      const message = decryptEnvelope(envelope, secret);
      if (message?.type === 'unpair') return 'unpaired';
      if (message?.type === 'state') this.storeStateMessage(message);
      if (message?.type === 'unsupported') this.storePartnerVersion(message.version);
      await relayClient.deleteEnvelope(secret.receivePairId, envelope.seq, { signal });
    }
    return 'paired';
  }

  private storeStateMessage(message: StateMessage): void {
    const { secret, onMessageStored } = this.options;
    const changedEntries = mergeStateMessage(this.dependencies, secret.side, message);
    this.partnerDigest = message.digest;
    const hasNewDeviceId =
      secret.side === 'joiner' && replaceDuplicateDeviceId(this.dependencies, message.deviceId);
    if (changedEntries.length > 0 || hasNewDeviceId) this.scheduleSend();
    this.compareDigests();
    onMessageStored(changedEntries);
  }

  private storePartnerVersion(version: number): void {
    updatePartnerVersion(this.dependencies.database, version);
    this.options.onMessageStored([]);
  }

  private async runSendLoop(): Promise<void> {
    await this.firstFetchEvent.waitForEvent();
    const repostTimer = setInterval(() => this.scheduleRepost(), REPOST_INTERVAL_MS);
    try {
      while (true) {
        await this.debounceSendEvent();
        await this.retryLoopStep('send', () => this.postChangedState());
        await this.sendEvent.waitForEvent();
      }
    } finally {
      clearInterval(repostTimer);
    }
  }

  /** The periodic repost repairs every loss: a dropped response, an expired envelope, a restored backup. */
  private scheduleRepost(): void {
    // A partner that has since reported another digest may have lost entries.
    if (this.acknowledgedSnapshot?.digest !== this.partnerDigest) this.acknowledgedSnapshot = null;
    this.lastPostedState = null;
    this.scheduleSend();
  }

  /** Resolves SEND_DELAY_MS or more after the latest change of the table, so that the change is drawn first. */
  private async debounceSendEvent(): Promise<void> {
    do {
      await waitForDelay(SEND_DELAY_MS, this.options.signal);
    } while (this.sendEvent.resetEvent());
  }

  private async postChangedState(): Promise<void> {
    const { database, randomSource, relayClient } = this.dependencies;
    const { secret, signal } = this.options;
    const snapshot = await readTableSnapshot(this.dependencies, secret.side);
    throwIfAborted(signal);
    this.localSnapshot = snapshot;
    this.compareDigests();
    const message = createStateMessage(database, secret.side, snapshot, this.acknowledgedSnapshot?.entries);
    const { deviceId, digest } = message;
    if (digest === this.lastPostedState?.digest && deviceId === this.lastPostedState.deviceId) return;

    const seq = incrementLastSeq(database);
    const nonce = randomSource.getRandomBytes(NONCE_BYTES);
    const envelope = encryptEnvelope(message, { secret, seq, nonce });
    this.isPosting = true;
    const result = await relayClient
      .postEnvelope(secret.sendPairId, envelope, { shouldReplace: true, signal })
      .finally(() => (this.isPosting = false));
    if (result === 'stored') {
      this.lastPostedState = { deviceId, digest };
    } else {
      // A restored backup has reused `seq`. The next attempt increments it.
      this.scheduleSend();
      await waitForDelay(MIN_RETRY_DELAY_MS, signal);
    }
  }

  /** Reports the connection as offline for as long as either loop is failing. */
  private async retryLoopStep<Result>(loopName: LoopName, runStep: () => Promise<Result>): Promise<Result> {
    const { signal, onStateChange } = this.options;
    const onFailure = (): void => {
      this.failingLoops.add(loopName);
      onStateChange({ connection: 'offline' });
    };
    const result = await retryWithBackoff(this.dependencies, runStep, { signal, onFailure });
    throwIfAborted(signal);
    this.failingLoops.delete(loopName);
    if (this.failingLoops.size === 0) onStateChange({ connection: 'online' });
    return result;
  }
}
