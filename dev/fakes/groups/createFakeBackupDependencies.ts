import type { BackupDependencies } from '../../../src/services/device/groups/backupDependencies';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeBackupDependencies = BackupDependencies;

export function createFakeBackupDependencies(_core: FakeCoreDependencies): FakeBackupDependencies {
  return {};
}
