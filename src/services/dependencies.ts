import { createContext } from 'react';
import type { AppLifecycle } from './device/appLifecycle';
import type { Clock } from './device/clock';
import type { ContentClient } from './device/contentClient';
import type { Database } from './device/database';
import type { DatabaseFile } from './device/databaseFile';
import type { DateTimePickerView } from './device/dateTimePickerView';
import type { FilePicker } from './device/filePicker';
import type { FileStore } from './device/fileStore';
import type { Haptics } from './device/haptics';
import type { Hasher } from './device/hasher';
import type { HomeScreenWidget } from './device/homeScreenWidget';
import type { LinkOpener } from './device/linkOpener';
import type { LocationProvider } from './device/locationProvider';
import type { NotificationScheduler } from './device/notificationScheduler';
import type { PhotoPicker } from './device/photoPicker';
import type { PhotoResizer } from './device/photoResizer';
import type { Printer } from './device/printer';
import type { QrScanner } from './device/qrScanner';
import type { RandomSource } from './device/randomSource';
import type { RelayClient } from './device/relayClient';
import type { SecretStore } from './device/secretStore';
import type { ShareSheet } from './device/shareSheet';
import type { SystemBackup } from './device/systemBackup';
import type { TileMapView } from './device/tileMapView';
import { useRequiredContext } from './useRequiredContext';

/** Everything that the app takes from the device. An entry point supplies the implementations. */
export type Dependencies = {
  appLifecycle: AppLifecycle;
  appVersion: string;
  clock: Clock;
  contentClient: ContentClient;
  database: Database;
  databaseFile: DatabaseFile;
  DateTimePickerView: DateTimePickerView;
  filePicker: FilePicker;
  fileStore: FileStore;
  haptics: Haptics;
  hasher: Hasher;
  homeScreenWidget: HomeScreenWidget;
  linkOpener: LinkOpener;
  locationProvider: LocationProvider;
  notificationScheduler: NotificationScheduler;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  printer: Printer;
  qrScanner: QrScanner;
  randomSource: RandomSource;
  relayClient: RelayClient;
  secretStore: SecretStore;
  shareSheet: ShareSheet;
  systemBackup: SystemBackup;
  /** Null in a build without a Google Maps key. */
  TileMapView: TileMapView | null;
};

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
