import type { Dependencies } from '../dependencies';
import { createNativeBackupDependencies } from './groups/createNativeBackupDependencies';
import { createNativeCommunityDependencies } from './groups/createNativeCommunityDependencies';
import { createNativeContentDependencies } from './groups/createNativeContentDependencies';
import { createNativeMoneyDependencies } from './groups/createNativeMoneyDependencies';
import { createNativePairingDependencies } from './groups/createNativePairingDependencies';
import { createNativeReminderDependencies } from './groups/createNativeReminderDependencies';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeClock } from './nativeClock';
import { nativeDatabase } from './nativeDatabase';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeHaptics } from './nativeHaptics';
import { nativeLinkOpener } from './nativeLinkOpener';
import { nativePrinter } from './nativePrinter';
import { nativeRandomSource } from './nativeRandomSource';
import { nativeShareSheet } from './nativeShareSheet';

export function createNativeDependencies(): Dependencies {
  return {
    appLifecycle: nativeAppLifecycle,
    clock: nativeClock,
    database: nativeDatabase,
    DateTimePickerView: NativeDateTimePicker,
    fileStore: nativeFileStore,
    haptics: nativeHaptics,
    linkOpener: nativeLinkOpener,
    printer: nativePrinter,
    randomSource: nativeRandomSource,
    shareSheet: nativeShareSheet,
    ...createNativeBackupDependencies(),
    ...createNativeCommunityDependencies(),
    ...createNativeContentDependencies(),
    ...createNativeMoneyDependencies(),
    ...createNativePairingDependencies(),
    ...createNativeReminderDependencies(),
  };
}
