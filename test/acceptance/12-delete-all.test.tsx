import { screen } from 'expo-router/testing-library';
import { strFromU8 } from 'fflate';
import { seedGrantedNotifications } from '../../dev/samples/appointments';
import { seedEveryRecord } from '../../dev/samples/backup';
import { builtInContent, readContent, saveDownload } from '../../src/services/content/contentRepository';
import { commitWipe } from '../../src/services/wipe/wipeData';
import { advanceTime, createTestDependencies, pressButton, renderApp } from '../support/renderApp';

const UNPAIR_SEQ = 2 ** 31 - 1;

const EMPTY_STORES = {
  hasRows: false,
  hasTextInDatabaseFile: false,
  hasPhotos: false,
  hasExportedFiles: false,
  hasOtherFiles: false,
  hasDownloadedContent: false,
  hasPairingKey: false,
  hasPendingReminders: false,
  hasDeliveredReminders: false,
  hasWidgetData: false,
};
const FILLED_STORES = Object.fromEntries(Object.keys(EMPTY_STORES).map((name) => [name, true]));

function describeStores({
  database,
  databaseFile,
  fileStore,
  homeScreenWidget,
  notificationScheduler,
  secretStore,
}) {
  const tables = database.selectRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return {
    hasRows: tables.some(({ name }) => database.selectRows(`SELECT 1 FROM ${name}`).length > 0),
    hasTextInDatabaseFile: strFromU8(databaseFile.readContent(), true).includes('Musterweg'),
    hasPhotos: fileStore.listFileNames('documents/receipt-photos').length > 0,
    hasExportedFiles: fileStore.listFileNames('cache/exports').length > 0,
    hasOtherFiles: [...fileStore.files.keys()].some((path) => !/receipt-photos|exports/.test(path)),
    hasDownloadedContent: readContent(database) !== builtInContent,
    hasPairingKey: secretStore.secrets.has('pairingSecret'),
    hasPendingReminders: notificationScheduler.pendingReminders.length > 0,
    hasDeliveredReminders: notificationScheduler.deliveredReminders.length > 0,
    hasWidgetData: homeScreenWidget.getVisibleContent().summary !== 'Tap to set up',
  };
}

function listRelaySeqs({ relayClient }) {
  return relayClient.envelopeStore.listRows().map(({ envelope }) => envelope.seq);
}

async function openSettingsWithData() {
  const dependencies = await createTestDependencies();
  await seedEveryRecord(dependencies);
  seedGrantedNotifications(dependencies);
  saveDownload(dependencies.database, { ...builtInContent, version: builtInContent.version + 1 });
  dependencies.fileStore.writeFile('cache/exports/Budget.csv', 'Wardrobes and lamps');
  dependencies.fileStore.writeFile('cache/ImagePicker/original.jpg', 'photo');
  await renderApp(dependencies, '/settings');
  await advanceTime(1000);
  const { notificationScheduler } = dependencies;
  notificationScheduler.deliveredReminders = notificationScheduler.pendingReminders.slice(0, 1);
  return dependencies;
}

async function deleteAllData() {
  await pressButton(/Delete all data/);
  await pressButton('Delete everything');
  await advanceTime(1000);
}

test('Delete all returns to Onboarding', async () => {
  await openSettingsWithData();

  await deleteAllData();

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('Delete all empties every store', async () => {
  const dependencies = await openSettingsWithData();

  await deleteAllData();

  expect(describeStores(dependencies)).toEqual(EMPTY_STORES);
});

test('Cancel keeps every store', async () => {
  const dependencies = await openSettingsWithData();

  await pressButton(/Delete all data/);
  await pressButton('Cancel');

  expect(describeStores(dependencies)).toEqual(FILLED_STORES);
});

test('the confirmation says that the partner will be told', async () => {
  await openSettingsWithData();

  await pressButton(/Delete all data/);

  expect(screen.getByText(/Sam will be told/)).toBeOnTheScreen();
});

test('Delete all leaves only the unpair message on the relay', async () => {
  const dependencies = await openSettingsWithData();

  await deleteAllData();

  expect(listRelaySeqs(dependencies)).toEqual([UNPAIR_SEQ]);
});

test('after Delete all while offline, the partner is told once the phone is online', async () => {
  const dependencies = await openSettingsWithData();
  dependencies.relayClient.failure = {};
  await deleteAllData();

  dependencies.relayClient.failure = null;
  await advanceTime(60_000);

  expect(listRelaySeqs(dependencies)).toEqual([UNPAIR_SEQ]);
});

test('an interrupted Delete all finishes at the next launch', async () => {
  const dependencies = await openSettingsWithData();
  screen.unmount();
  commitWipe(dependencies.fileStore);

  await renderApp(dependencies);
  await advanceTime(1000);

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(describeStores(dependencies)).toEqual(EMPTY_STORES);
});

test('a Delete all that fails partway finishes on Try again', async () => {
  const dependencies = await openSettingsWithData();
  jest.spyOn(dependencies.fileStore, 'clearCache').mockImplementationOnce(() => {
    throw new Error('Injected failure');
  });
  await deleteAllData();

  await pressButton('Try again');
  await advanceTime(1000);

  expect(describeStores(dependencies)).toEqual(EMPTY_STORES);
});
