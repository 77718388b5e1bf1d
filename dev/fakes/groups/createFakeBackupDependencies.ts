import { version } from '../../../package.json';
import { createFakeFilePicker, type FakeFilePicker } from '../fakeFilePicker';
import { createFakeSystemBackup, type FakeSystemBackup } from '../fakeSystemBackup';
import type { SqlJsDatabaseFile } from '../sqlJsDatabase';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeBackupDependencies = {
  appVersion: string;
  databaseFile: SqlJsDatabaseFile;
  filePicker: FakeFilePicker;
  systemBackup: FakeSystemBackup;
};

export function createFakeBackupDependencies(core: FakeCoreDependencies): FakeBackupDependencies {
  return {
    appVersion: version,
    databaseFile: core.database.file,
    filePicker: createFakeFilePicker(core.fileStore),
    systemBackup: createFakeSystemBackup(),
  };
}
