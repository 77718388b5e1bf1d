import { MAX_BACKUP_BYTES } from '../../config/backupLimits';
import { BackupError } from '../../utils/backup/backupError';
import type { Dependencies } from '../dependencies';
import type { FilePath } from '../device/fileStore';
import { inspectBackup, type InspectedBackup } from './inspectBackup';

export const PICKED_FILE_PATH: FilePath = 'cache/picked-backup.zip';

/** Returns null if the user cancels. */
export async function pickBackup(
  dependencies: Pick<Dependencies, 'databaseFile' | 'filePicker' | 'fileStore'>,
): Promise<InspectedBackup | null> {
  const result = await dependencies.filePicker.pickFile(PICKED_FILE_PATH, MAX_BACKUP_BYTES);
  if (result === 'canceled') return null;
  if (result === 'tooLarge')
    throw new BackupError('tooLarge', `pickBackup: the file exceeds maxByteCount=${MAX_BACKUP_BYTES}`);
  return inspectBackup(dependencies, PICKED_FILE_PATH);
}
