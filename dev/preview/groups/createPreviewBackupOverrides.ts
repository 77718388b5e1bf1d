import type { BackupDependencies } from '../../../src/services/device/groups/backupDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

export function createPreviewBackupOverrides(_fakes: FakeDependencies): Partial<BackupDependencies> {
  return {};
}
