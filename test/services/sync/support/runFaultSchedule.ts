import { isDeepStrictEqual } from 'node:util';
import { listEntries, upsertEntry } from '../../../../src/services/checklist/entryRepository';
import { MILLISECONDS_PER_DAY } from '../../../../src/utils/calendar/isoDate';
import { HOST_SECRET, pairPhones } from '../../../support/testPhone';
import { createFaultyNetwork } from './faultyNetwork';
import { createSeededRandom } from './seededRandom';

const STEP_COUNT = 40;
const STEP_DURATIONS_MS = [0, 10, 40, 100, 400, 3000];
const ENTRY_KEYS = ['a', 'b', 'c'].flatMap((taskId) => [`task/${taskId}/state`, `task/${taskId}/notes`]);

function createBackup({ database }) {
  const [pairingRow] = database.selectRows('SELECT last_seq, partner_digest FROM pairing');
  return { entries: listEntries(database), pairingRow };
}

/** Each edit writes its own index as the value, and records every value that it directly or indirectly replaces. */
function editEntry({ random, edits }, phone) {
  const key = random.pickItem(ENTRY_KEYS);
  const replacedEdit = edits[phone.readValue(key)];
  const replacedValues = replacedEdit ? [replacedEdit.value, ...replacedEdit.replacedValues] : [undefined];
  const edit = { key, value: edits.length, replacedValues, isRolledBack: false };
  edits.push(edit);
  phone.writeValue(key, edit.value);
}

/** A restore discards the edits that no phone holds afterwards, either as its value or as a replaced one. */
function markRolledBackEdits({ phones, edits }) {
  const storedEdits = phones.flatMap((phone) => listEntries(phone.database).map(({ value }) => edits[value]));
  const survivingValues = storedEdits.flatMap(({ value, replacedValues }) => [value, ...replacedValues]);
  for (const edit of edits) edit.isRolledBack ||= !survivingValues.includes(edit.value);
}

const FAULTS = [
  function crashApp(_simulation, phone) {
    phone.launchApp();
  },
  function toggleForeground(_simulation, { appLifecycle }) {
    appLifecycle.setForeground(!appLifecycle.isForeground());
  },
  function skewClock({ random }, { clock }) {
    const skewMs = (random.getInteger(801) - 400) * MILLISECONDS_PER_DAY;
    clock.setTime(new Date(Date.now() + skewMs).toISOString());
  },
  async function expireEnvelope({ random, network: { envelopeStore } }) {
    const row = random.pickItem(envelopeStore.listRows());
    if (row) await envelopeStore.deleteEnvelope(row.pairIdHash, row.envelope.seq);
  },
  function loseRelayData({ network }) {
    network.envelopeStore.clearRows();
  },
  async function replayEnvelope({ random, network }) {
    const envelope = random.pickItem(network.postedEnvelopes);
    const pairId = random.pickItem([HOST_SECRET.sendPairId, HOST_SECRET.receivePairId]);
    if (envelope) await network.envelopeStore.insertEnvelope(pairId, envelope, false);
  },
  function saveBackup({ backups }, phone) {
    backups.set(phone, createBackup(phone));
  },
  function restoreBackup(simulation, phone) {
    const { entries, pairingRow } = simulation.backups.get(phone);
    phone.terminateApp();
    phone.database.runStatement('DELETE FROM entries');
    for (const entry of entries) upsertEntry(phone.database, entry);
    phone.database.runStatement(
      'UPDATE pairing SET last_seq = ?, partner_digest = ?',
      Object.values(pairingRow),
    );
    markRolledBackEdits(simulation);
    phone.launchApp();
  },
];

/** An app that is already open is not restarted, so it depends on the periodic repost. */
async function openAppsTogether(phones) {
  for (const { appLifecycle } of phones) {
    if (!appLifecycle.isForeground()) appLifecycle.setForeground(true);
  }
  await jest.advanceTimersByTimeAsync(150_000);
}

async function openAppsAlternately(phones) {
  for (const { appLifecycle } of phones) appLifecycle.setForeground(false);
  for (const { appLifecycle } of [...phones, ...phones, ...phones]) {
    appLifecycle.setForeground(true);
    await jest.advanceTimersByTimeAsync(10_000);
    appLifecycle.setForeground(false);
  }
}

function resetPhone(phone, { random, network }) {
  phone.database.executeScript('DELETE FROM entries; DELETE FROM pairing');
  phone.secretStore.secrets.clear();
  phone.clock.setTime(new Date().toISOString());
  phone.appLifecycle.setForeground(true);
  Object.assign(phone, { randomSource: random, relayClient: network.relayClient });
}

/** Runs the edits and faults of `seed` on two test phones, then lets them sync without faults. */
export async function runFaultSchedule(phones, seed) {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T09:00Z') });
  const random = createSeededRandom(seed);
  const network = createFaultyNetwork(random);
  const simulation = { phones, random, network, edits: [], backups: new Map() };
  for (const phone of phones) resetPhone(phone, simulation);
  await pairPhones(...phones);
  for (const phone of phones) simulation.backups.set(phone, createBackup(phone));

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const runStep = random.getInteger(2) === 0 ? editEntry : random.pickItem(FAULTS);
    await runStep(simulation, random.pickItem(phones));
    await jest.advanceTimersByTimeAsync(random.pickItem(STEP_DURATIONS_MS));
  }

  network.hasFaults = false;
  await random.pickItem([openAppsTogether, openAppsAlternately])(phones);
  for (const phone of phones) phone.terminateApp();

  const isLost = ({ key, replacedValues, isRolledBack }) =>
    !isRolledBack && phones.some((phone) => replacedValues.includes(phone.readValue(key)));
  return {
    hasConverged: isDeepStrictEqual(...phones.map((phone) => listEntries(phone.database))),
    lostEdits: simulation.edits.filter(isLost),
  };
}
