import Constants from 'expo-constants';
import type { BackupDependencies } from '../../device/groups/backupDependencies';
import { nativeDatabaseFile } from '../nativeDatabase';
import { nativeFilePicker } from '../nativeFilePicker';
import { nativeSystemBackup } from '../nativeSystemBackup';

export function createNativeBackupDependencies(): BackupDependencies {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    databaseFile: nativeDatabaseFile,
    filePicker: nativeFilePicker,
    systemBackup: nativeSystemBackup,
  };
}
