import type { BackupDependencies } from '../../../src/services/device/groups/backupDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';
import { createBrowserFilePicker } from '../createBrowserFilePicker';

export function createPreviewBackupOverrides(fakes: FakeDependencies): Partial<BackupDependencies> {
  return { filePicker: createBrowserFilePicker(fakes.filePicker) };
}
