import { discardUncommittedRestore } from '../../../src/services/backup/stagedRestore';
import {
  migrateDatabase,
  MIGRATIONS,
  readSchemaVersion,
} from '../../../src/services/database/migrateDatabase';
import { openDatabase } from '../../../src/services/database/openDatabase';
import { reconcilePairing } from '../../../src/services/pairing/pairingLifecycle';
import { commitWipe } from '../../../src/services/wipe/wipeData';
import {
  applyChange,
  createBackupBytes,
  createEmptyPhone,
  createSeededPhone,
  readUserData,
  restoreBytes,
} from '../backup/support/backupPhone';

const STORE_NAMES = [
  'database',
  'databaseFile',
  'fileStore',
  'homeScreenWidget',
  'notificationScheduler',
  'secretStore',
];

/** A step is one call to a store. After a crash no later step runs either, including those of error handlers. */
const FAILURE_MODES = [
  ['an error', (stepIndex, failingStepIndex) => stepIndex === failingStepIndex],
  ['a crash', (stepIndex, failingStepIndex) => stepIndex >= failingStepIndex],
];

/** Calls `onStep` before each method of `target`, and of each file handle that a method returns. */
function interceptMethods(target, onStep) {
  for (const [name, method] of Object.entries(target)) {
    if (typeof method !== 'function') continue;
    target[name] = (...parameters) => {
      onStep();
      const result = method.apply(target, parameters);
      if (result?.close) interceptMethods(result, onStep);
      return result;
    };
  }
}

/** Runs `runOperation` on a new phone per step, fails it at that step, and returns the distinct outcomes in order. */
async function listOutcomes(shouldFail, { createPhone, runOperation, readOutcome }) {
  const outcomes = new Set();
  for (let failingStepIndex = 0; ; failingStepIndex += 1) {
    const phone = await createPhone();
    let stepCount = 0;
    let isInjecting = true;
    for (const storeName of STORE_NAMES) {
      interceptMethods(phone[storeName], () => {
        if (isInjecting && shouldFail(stepCount++, failingStepIndex)) throw new Error('Injected failure');
      });
    }
    await runOperation(phone).catch(() => {});
    isInjecting = false;
    outcomes.add(JSON.stringify(await readOutcome(phone)));
    if (stepCount <= failingStepIndex) return [...outcomes].map((outcome) => JSON.parse(outcome));
  }
}

async function copyPhone({ databaseFile, fileStore, secretStore }) {
  const phone = await createEmptyPhone();
  phone.databaseFile.replaceContent(databaseFile.readContent());
  fileStore.files.forEach((bytes, path) => phone.fileStore.writeFile(path, bytes));
  phone.secretStore.secrets = new Map(secretStore.secrets);
  return phone;
}

/** Runs the storage operations of the root layout's first render and effects. */
async function readStateAfterLaunch(phone) {
  discardUncommittedRestore(phone.fileStore);
  if (openDatabase(phone) === 'changePending') await applyChange(phone);
  const status = openDatabase(phone);
  await reconcilePairing(phone);
  return { status, data: readUserData(phone), secretKeys: [...phone.secretStore.secrets.keys()] };
}

test.each(FAILURE_MODES)(
  '%s at any step of a restore leaves the old state or the new one',
  async (_name, shouldFail) => {
    const oldPhone = await createSeededPhone();
    const sourcePhone = await createSeededPhone();
    const backupBytes = await createBackupBytes(sourcePhone);

    const outcomes = await listOutcomes(shouldFail, {
      createPhone: () => copyPhone(oldPhone),
      runOperation: (phone) => restoreBytes(phone, backupBytes),
      readOutcome: readStateAfterLaunch,
    });

    expect(outcomes).toEqual([
      { status: 'ready', data: readUserData(oldPhone), secretKeys: ['pairingSecret'] },
      { status: 'ready', data: readUserData(sourcePhone), secretKeys: ['pendingUnpairs'] },
    ]);
  },
);

test.each(FAILURE_MODES)(
  '%s at any step of a wipe leaves the old state or an empty one',
  async (_name, shouldFail) => {
    const oldPhone = await createSeededPhone();

    const outcomes = await listOutcomes(shouldFail, {
      createPhone: () => copyPhone(oldPhone),
      async runOperation(phone) {
        commitWipe(phone.fileStore);
        await applyChange(phone);
      },
      readOutcome: readStateAfterLaunch,
    });

    expect(outcomes).toEqual([
      { status: 'ready', data: readUserData(oldPhone), secretKeys: ['pairingSecret'] },
      { status: 'ready', data: readUserData(await createEmptyPhone()), secretKeys: ['pendingUnpairs'] },
    ]);
  },
);

test.each(FAILURE_MODES)(
  '%s at any step of a migration leaves the old schema or the new one',
  async (_name, shouldFail) => {
    const oldPhone = await createEmptyPhone();
    oldPhone.databaseFile.deleteFile();
    migrateDatabase(oldPhone.database, MIGRATIONS.slice(0, 1));
    const readSchema = ({ database }) => [
      readSchemaVersion(database),
      database.selectRows('SELECT sql FROM sqlite_schema'),
    ];

    const outcomes = await listOutcomes(shouldFail, {
      createPhone: () => copyPhone(oldPhone),
      runOperation: async (phone) => openDatabase(phone),
      readOutcome(phone) {
        // Discards an open transaction, as the end of a process does. The savepoint ensures that there is one.
        phone.database.executeScript('SAVEPOINT crash; ROLLBACK');
        return readSchema(phone);
      },
    });

    expect(outcomes).toEqual([readSchema(oldPhone), readSchema(await createEmptyPhone())]);
  },
);
