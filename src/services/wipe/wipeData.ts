import { STAGING_DIRECTORY } from '../backup/stagedRestore';
import type { Dependencies } from '../dependencies';
import type { FilePath, FileStore } from '../device/fileStore';
import { PHOTO_DIRECTORY } from '../receipts/photoStorage';

const WIPE_MARKER_PATH: FilePath = 'documents/wipe-committed';

/** From here on the wipe completes, at the latest on the next launch. */
export function commitWipe(fileStore: FileStore): void {
  fileStore.writeFile(WIPE_MARKER_PATH, '');
}

export function isWipeCommitted(fileStore: FileStore): boolean {
  return fileStore.hasFile(WIPE_MARKER_PATH);
}

/** Idempotent. It deletes the database's files, because deleted rows stay readable in the write-ahead log. */
export function applyWipe({
  databaseFile,
  fileStore,
}: Pick<Dependencies, 'databaseFile' | 'fileStore'>): void {
  databaseFile.deleteFile();
  fileStore.clearDirectory(PHOTO_DIRECTORY);
  fileStore.clearDirectory(STAGING_DIRECTORY);
  fileStore.clearCache();
  fileStore.deleteFile(WIPE_MARKER_PATH);
}
