import type { BackupDependencies } from '../../device/groups/backupDependencies';

export function createNativeBackupDependencies(): BackupDependencies {
  return {};
}
