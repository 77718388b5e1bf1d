import { version } from '../../package.json';
import type { Dependencies } from '../../src/services/dependencies';
import { createFakeAppLifecycle, type FakeAppLifecycle } from './fakeAppLifecycle';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeContentClient, type FakeContentClient } from './fakeContentClient';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { createFakeFilePicker, type FakeFilePicker } from './fakeFilePicker';
import { createFakeFileStore, type FakeFileStore } from './fakeFileStore';
import { createFakeHaptics, type FakeHaptics } from './fakeHaptics';
import { createFakeHomeScreenWidget, type FakeHomeScreenWidget } from './fakeHomeScreenWidget';
import { createFakeLinkOpener, type FakeLinkOpener } from './fakeLinkOpener';
import { createFakeLocationProvider, type FakeLocationProvider } from './fakeLocationProvider';
import { createFakeNotificationScheduler, type FakeNotificationScheduler } from './fakeNotificationScheduler';
import { createFakePhotoPicker, type FakePhotoPicker } from './fakePhotoPicker';
import { createFakePhotoResizer } from './fakePhotoResizer';
import { createFakePrinter, type FakePrinter } from './fakePrinter';
import { createFakeQrScanner, type FakeQrScanner } from './fakeQrScanner';
import { createFakeRelayClient, type FakeRelayClient } from './fakeRelayClient';
import { createFakeSecretStore, type FakeSecretStore } from './fakeSecretStore';
import { createFakeShareSheet, type FakeShareSheet } from './fakeShareSheet';
import { createFakeSystemBackup, type FakeSystemBackup } from './fakeSystemBackup';
import { createFakeTileMap, type FakeTileMap } from './fakeTileMap';
import type { SqlJsDatabase, SqlJsDatabaseFile } from './sqlJsDatabase';
import { tweetnaclHasher } from './tweetnaclHasher';
import { webCryptoRandomSource } from './webCryptoRandomSource';

/** Dependencies whose stand-ins a test can inspect and control. */
export type FakeDependencies = Dependencies & {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  contentClient: FakeContentClient;
  database: SqlJsDatabase;
  databaseFile: SqlJsDatabaseFile;
  filePicker: FakeFilePicker;
  fileStore: FakeFileStore;
  haptics: FakeHaptics;
  homeScreenWidget: FakeHomeScreenWidget;
  linkOpener: FakeLinkOpener;
  locationProvider: FakeLocationProvider;
  notificationScheduler: FakeNotificationScheduler;
  photoPicker: FakePhotoPicker;
  printer: FakePrinter;
  qrScanner: FakeQrScanner;
  relayClient: FakeRelayClient;
  secretStore: FakeSecretStore;
  shareSheet: FakeShareSheet;
  systemBackup: FakeSystemBackup;
  tileMap: FakeTileMap;
};

export function createFakeDependencies(
  database: SqlJsDatabase,
  fileStore: FakeFileStore = createFakeFileStore(),
): FakeDependencies {
  const clock = createFakeClock();
  const tileMap = createFakeTileMap();
  return {
    appLifecycle: createFakeAppLifecycle(),
    appVersion: version,
    clock,
    contentClient: createFakeContentClient(),
    database,
    databaseFile: database.file,
    DateTimePickerView: FakeDateTimePicker,
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    haptics: createFakeHaptics(),
    hasher: tweetnaclHasher,
    homeScreenWidget: createFakeHomeScreenWidget(clock),
    linkOpener: createFakeLinkOpener(),
    locationProvider: createFakeLocationProvider(),
    notificationScheduler: createFakeNotificationScheduler(clock),
    photoPicker: createFakePhotoPicker(fileStore),
    photoResizer: createFakePhotoResizer(fileStore),
    printer: createFakePrinter(fileStore),
    qrScanner: createFakeQrScanner(),
    randomSource: webCryptoRandomSource,
    relayClient: createFakeRelayClient(),
    secretStore: createFakeSecretStore(),
    shareSheet: createFakeShareSheet(fileStore),
    systemBackup: createFakeSystemBackup(),
    tileMap,
    TileMapView: tileMap.View,
  };
}
