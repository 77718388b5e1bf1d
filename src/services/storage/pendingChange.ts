import { applyRestore, isRestoreCommitted } from '../backup/stagedRestore';
import type { Dependencies } from '../dependencies';
import type { FileStore } from '../device/fileStore';
import { clearRemindersAndWidget } from '../reminders/clearRemindersAndWidget';
import { applyWipe, isWipeCommitted } from '../wipe/wipeData';

type ChangeDependencies = Pick<
  Dependencies,
  'clock' | 'database' | 'databaseFile' | 'fileStore' | 'homeScreenWidget' | 'notificationScheduler'
>;

/** A pending change is a wipe or a restore that is committed but not yet completely applied. */
export function hasPendingChange(fileStore: FileStore): boolean {
  return isWipeCommitted(fileStore) || isRestoreCommitted(fileStore);
}

export async function applyPendingChange(
  dependencies: ChangeDependencies,
  unpairDevice: () => Promise<void>,
): Promise<void> {
  // Neither failure may block the change, and both steps are repeated once the database is ready: sync revokes a
  // key that has no pairing row, and the reminders and the widget are rebuilt from the stored data.
  await Promise.allSettled([unpairDevice(), clearRemindersAndWidget(dependencies)]);
  if (isWipeCommitted(dependencies.fileStore)) applyWipe(dependencies);
  if (isRestoreCommitted(dependencies.fileStore)) await applyRestore(dependencies);
}
