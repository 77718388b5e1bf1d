import { createHash } from 'node:crypto';
import { createFakeAppLifecycle } from '../../dev/fakes/fakeAppLifecycle';
import { createFakeSecretStore } from '../../dev/fakes/fakeSecretStore';
import { saveTaskState } from '../../src/services/checklist/checklistRepository';
import { findEntry, writeEntry } from '../../src/services/checklist/entryRepository';
import { hostHandshake, joinHandshake } from '../../src/services/pairing/handshake';
import { nicknamePreference } from '../../src/services/pairing/nicknamePreference';
import { writePreference } from '../../src/services/preferences/preferenceRepository';
import { saveProfile } from '../../src/services/profile/profileRepository';
import { createSyncController } from '../../src/services/sync/syncController';
import { deriveKeyAgreement, deriveKeyPair } from '../../src/utils/sync/keyAgreement';
import { createStorageDependencies } from './testDatabase';

const hostKeyPair = deriveKeyPair(new Uint8Array(32).fill(1));
const joinerKeyPair = deriveKeyPair(new Uint8Array(32).fill(2));

/** The result of one handshake, for tests that are not about the handshake. */
export const HOST_SECRET = deriveKeyAgreement('host', hostKeyPair, joinerKeyPair.publicKey).secret;
export const JOINER_SECRET = deriveKeyAgreement('joiner', joinerKeyPair, hostKeyPair.publicKey).secret;

/** A phone without screens: the real sync controller on stand-ins. The result also serves as `dependencies`. */
export async function createTestPhone(nickname, relayClient, now = undefined) {
  let stopSync;
  const phone = {
    ...(await createStorageDependencies(now)),
    appLifecycle: createFakeAppLifecycle(),
    hasher: { hashText: async (text) => createHash('sha512').update(text).digest('base64') },
    secretStore: createFakeSecretStore(),
    relayClient,
    syncController: null,
    /** Discards all in-memory state, as a new process does. */
    launchApp(syncOptions = {}) {
      phone.terminateApp();
      phone.syncController = createSyncController(phone);
      stopSync = phone.syncController.startSync({ isDatabaseReady: true, ...syncOptions });
    },
    terminateApp: () => stopSync?.(),
    writeValue(key, value) {
      writeEntry(phone, key, value);
      phone.syncController?.scheduleSend();
    },
    completeTask(taskId) {
      saveTaskState(phone, { task: { id: taskId, assignee: 'any' }, state: 'done' });
      phone.syncController?.scheduleSend();
    },
    readValue(key) {
      const entry = findEntry(phone.database, key);
      return entry && JSON.parse(entry.value);
    },
  };
  saveProfile(phone, {});
  writePreference(phone.database, nicknamePreference, nickname);
  return phone;
}

/** Launches both apps and confirms HOST_SECRET and JOINER_SECRET. */
export async function pairPhones(host, joiner) {
  host.launchApp();
  joiner.launchApp();
  await host.syncController.confirmPairing(HOST_SECRET);
  await joiner.syncController.confirmPairing(JOINER_SECRET);
}

/** Resolves once the host shows its code. */
export function startHosting(phone) {
  const abortController = new AbortController();
  return new Promise((resolve) => {
    const resultPromise = hostHandshake(
      phone,
      ({ code }) => resolve({ code, resultPromise, abortController }),
      abortController.signal,
    );
  });
}

export function joinWithCode(phone, code) {
  return joinHandshake(phone, code, new AbortController().signal);
}
