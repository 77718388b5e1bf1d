/**
 * A restore first writes the new state beside the old one. Renaming the staged database commits it: before that
 * the old state is intact, and after it applyRestore is repeated until it has run to its end.
 */
import { migrateDatabase } from '../database/migrateDatabase';
import type { Dependencies } from '../dependencies';
import type { FilePath, FileStore } from '../device/fileStore';
import type { ProgressListener } from '../files/progress';
import { deleteOrphanPhotos, PHOTO_DIRECTORY } from '../receipts/photoStorage';
import { copyEntry } from './archiveReader';
import type { InspectedBackup } from './inspectBackup';

/** Not in the cache, which the system can clear between a commit and the next launch. */
export const STAGING_DIRECTORY: FilePath = 'documents/staged-restore';
const STAGED_PHOTO_DIRECTORY: FilePath = `${STAGING_DIRECTORY}/photos`;
const UNCOMMITTED_DATABASE_PATH: FilePath = `${STAGING_DIRECTORY}/uncommitted.db`;
const COMMITTED_DATABASE_PATH: FilePath = `${STAGING_DIRECTORY}/committed.db`;

async function stagePhotos(
  fileStore: FileStore,
  { archivePath, photos }: InspectedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  const reader = fileStore.openReader(archivePath);
  try {
    for (const [index, { fileName, entry }] of photos.entries()) {
      const writer = fileStore.openWriter(`${STAGED_PHOTO_DIRECTORY}/${fileName}`);
      await copyEntry(reader, entry, writer).finally(() => writer.close());
      onProgress((index + 1) / photos.length);
    }
  } finally {
    reader.close();
  }
}

export function isRestoreCommitted(fileStore: FileStore): boolean {
  return fileStore.hasFile(COMMITTED_DATABASE_PATH);
}

export function discardUncommittedRestore(fileStore: FileStore): void {
  if (!isRestoreCommitted(fileStore)) fileStore.clearDirectory(STAGING_DIRECTORY);
}

export async function commitRestore(
  fileStore: FileStore,
  backup: InspectedBackup,
  onProgress: ProgressListener,
): Promise<void> {
  try {
    await stagePhotos(fileStore, backup, onProgress);
    fileStore.writeFile(UNCOMMITTED_DATABASE_PATH, backup.databaseBytes);
    fileStore.moveFile(UNCOMMITTED_DATABASE_PATH, COMMITTED_DATABASE_PATH);
  } catch (error) {
    discardUncommittedRestore(fileStore);
    throw error;
  }
}

/** Idempotent. It never reads the old database, which may be unreadable. */
export async function applyRestore(
  dependencies: Pick<Dependencies, 'database' | 'databaseFile' | 'fileStore'>,
): Promise<void> {
  const { database, databaseFile, fileStore } = dependencies;
  fileStore.clearCache(); // First, because it frees the space of the picked file.
  databaseFile.replaceContent(await fileStore.readBytes(COMMITTED_DATABASE_PATH));
  migrateDatabase(database); // The app may have been updated since the commit.
  for (const fileName of fileStore.listFileNames(STAGED_PHOTO_DIRECTORY)) {
    fileStore.moveFile(`${STAGED_PHOTO_DIRECTORY}/${fileName}`, `${PHOTO_DIRECTORY}/${fileName}`);
  }
  deleteOrphanPhotos(dependencies);
  fileStore.deleteFile(COMMITTED_DATABASE_PATH);
}
