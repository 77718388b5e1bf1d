import Constants from 'expo-constants';
import { createHttpContentClient } from '../content/httpContentClient';
import type { Dependencies } from '../dependencies';
import { createHttpRelayClient } from '../sync/httpRelayClient';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeClock } from './nativeClock';
import { nativeDatabase, nativeDatabaseFile } from './nativeDatabase';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeHaptics } from './nativeHaptics';
import { nativeHasher } from './nativeHasher';
import { nativeHomeScreenWidget } from './nativeHomeScreenWidget';
import { nativeLinkOpener } from './nativeLinkOpener';
import { nativeLocationProvider } from './nativeLocationProvider';
import { createNativeNotificationScheduler } from './nativeNotificationScheduler';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativePhotoResizer } from './nativePhotoResizer';
import { nativePrinter } from './nativePrinter';
import { nativeQrScanner } from './nativeQrScanner';
import { nativeRandomSource } from './nativeRandomSource';
import { nativeSecretStore } from './nativeSecretStore';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeSystemBackup } from './nativeSystemBackup';
import { hasGoogleMapsKey, NativeTileMap } from './NativeTileMap';
import { getRelayUrl } from './relayUrl';

export function createNativeDependencies(): Dependencies {
  return {
    appLifecycle: nativeAppLifecycle,
    appVersion: Constants.expoConfig?.version ?? '',
    clock: nativeClock,
    contentClient: createHttpContentClient(getRelayUrl),
    database: nativeDatabase,
    databaseFile: nativeDatabaseFile,
    DateTimePickerView: NativeDateTimePicker,
    filePicker: nativeFilePicker,
    fileStore: nativeFileStore,
    haptics: nativeHaptics,
    hasher: nativeHasher,
    homeScreenWidget: nativeHomeScreenWidget,
    linkOpener: nativeLinkOpener,
    locationProvider: nativeLocationProvider,
    notificationScheduler: createNativeNotificationScheduler(),
    photoPicker: nativePhotoPicker,
    photoResizer: nativePhotoResizer,
    printer: nativePrinter,
    qrScanner: nativeQrScanner,
    randomSource: nativeRandomSource,
    relayClient: createHttpRelayClient(getRelayUrl),
    secretStore: nativeSecretStore,
    shareSheet: nativeShareSheet,
    systemBackup: nativeSystemBackup,
    TileMapView: hasGoogleMapsKey() ? NativeTileMap : null,
  };
}
