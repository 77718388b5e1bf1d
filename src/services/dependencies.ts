import { createContext } from 'react';
import type { AppLifecycle } from './device/appLifecycle';
import type { Clock } from './device/clock';
import type { Database } from './device/database';
import type { DateTimePickerView } from './device/dateTimePickerView';
import type { FileStore } from './device/fileStore';
import type { BackupDependencies } from './device/groups/backupDependencies';
import type { CommunityDependencies } from './device/groups/communityDependencies';
import type { ContentDependencies } from './device/groups/contentDependencies';
import type { MoneyDependencies } from './device/groups/moneyDependencies';
import type { PairingDependencies } from './device/groups/pairingDependencies';
import type { ReminderDependencies } from './device/groups/reminderDependencies';
import type { Haptics } from './device/haptics';
import type { LinkOpener } from './device/linkOpener';
import type { Printer } from './device/printer';
import type { RandomSource } from './device/randomSource';
import type { ShareSheet } from './device/shareSheet';
import { useRequiredContext } from './useRequiredContext';

/** Everything that the app takes from the device. An entry point supplies the implementations. */
export type Dependencies = {
  appLifecycle: AppLifecycle;
  clock: Clock;
  database: Database;
  DateTimePickerView: DateTimePickerView;
  fileStore: FileStore;
  haptics: Haptics;
  linkOpener: LinkOpener;
  printer: Printer;
  randomSource: RandomSource;
  shareSheet: ShareSheet;
} & BackupDependencies &
  CommunityDependencies &
  ContentDependencies &
  MoneyDependencies &
  PairingDependencies &
  ReminderDependencies;

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
