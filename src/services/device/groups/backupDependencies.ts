import type { DatabaseFile } from '../databaseFile';
import type { FilePicker } from '../filePicker';
import type { SystemBackup } from '../systemBackup';

export type BackupDependencies = {
  appVersion: string;
  databaseFile: DatabaseFile;
  filePicker: FilePicker;
  systemBackup: SystemBackup;
};
