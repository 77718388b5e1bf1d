import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createFakeFilePicker } from '../../../../dev/fakes/fakeFilePicker';
import { createFakeHomeScreenWidget } from '../../../../dev/fakes/fakeHomeScreenWidget';
import { createFakeNotificationScheduler } from '../../../../dev/fakes/fakeNotificationScheduler';
import { createFakeSecretStore } from '../../../../dev/fakes/fakeSecretStore';
import { seedEveryRecord } from '../../../../dev/samples/backup';
import { createBackup } from '../../../../src/services/backup/createBackup';
import { pickBackup } from '../../../../src/services/backup/pickBackup';
import { commitRestore } from '../../../../src/services/backup/stagedRestore';
import { exportTables } from '../../../../src/services/backup/tableRows';
import { revokePairingSecret } from '../../../../src/services/pairing/pairingLifecycle';
import { applyPendingChange } from '../../../../src/services/storage/pendingChange';
import { createStorageDependencies } from '../../../support/testDatabase';

export async function createEmptyPhone() {
  const storage = await createStorageDependencies('2027-05-23T08:41+02:00');
  return {
    ...storage,
    databaseFile: storage.database.file,
    filePicker: createFakeFilePicker(storage.fileStore),
    homeScreenWidget: createFakeHomeScreenWidget(storage.clock),
    notificationScheduler: createFakeNotificationScheduler(storage.clock),
    secretStore: createFakeSecretStore(),
  };
}

export async function createSeededPhone() {
  const phone = await createEmptyPhone();
  await seedEveryRecord(phone);
  return phone;
}

export async function createBackupBytes(phone) {
  const { archivePath } = await createBackup(phone, () => {});
  return phone.fileStore.files.get(archivePath);
}

export function applyChange(phone) {
  return applyPendingChange(phone, () => revokePairingSecret(phone));
}

export async function restoreBytes(phone, backupBytes, onProgress = () => {}) {
  phone.filePicker.pickedBytes = backupBytes;
  await commitRestore(phone.fileStore, await pickBackup(phone), onProgress);
  await applyChange(phone);
}

/** Returns the records and the files in the documents directory. It omits the date of the last backup. */
export function readUserData({ database, fileStore }) {
  const { preferences, ...otherTables } = exportTables(database);
  const documents = [...fileStore.files].filter(([path]) => path.startsWith('documents/'));
  return {
    tables: { ...otherTables, preferences: preferences.filter(({ key }) => key !== 'lastBackup') },
    documents: Object.fromEntries(
      documents.map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]),
    ),
  };
}

/** Returns a well-formed ZIP after `applyEdit` has modified the manifest, the records or the other entries. */
export function editBackup(backupBytes, applyEdit) {
  const entries = unzipSync(backupBytes);
  const manifest = JSON.parse(strFromU8(entries['hallo-k-town-backup.json']));
  const records = JSON.parse(strFromU8(entries['records.json']));
  applyEdit({ manifest, records, entries });
  entries['hallo-k-town-backup.json'] = strToU8(JSON.stringify(manifest));
  entries['records.json'] = strToU8(JSON.stringify(records));
  return zipSync(entries, { level: 0 });
}
