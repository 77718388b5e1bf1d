import {
  BACKUP_FORMAT_VERSION,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  RECORDS_ENTRY_NAME,
  type BackupManifest,
} from '../../utils/backup/backupFormat';
import { readSchemaVersion } from '../database/migrateDatabase';
import type { Dependencies } from '../dependencies';
import { getToday } from '../device/clock';
import { getExportPath } from '../files/exportDirectory';
import type { ProgressListener } from '../files/progress';
import { writeZipFile, type ZipEntry } from '../files/writeZipFile';
import { getPhotoFilePath, hasPhotoFile } from '../receipts/photoStorage';
import { listPhotoPaths } from '../receipts/receiptRepository';
import { inspectBackup, type InspectedBackup } from './inspectBackup';
import { exportTables } from './tableRows';

/** Writes a backup to the export directory and reads it back, so that no file is offered that restore would reject. */
export async function createBackup(
  dependencies: Pick<Dependencies, 'clock' | 'database' | 'databaseFile' | 'fileStore'>,
  onProgress: ProgressListener,
): Promise<InspectedBackup> {
  const { clock, database, fileStore } = dependencies;
  const manifest: BackupManifest = {
    formatVersion: BACKUP_FORMAT_VERSION,
    schemaVersion: readSchemaVersion(database),
    createdDate: getToday(clock),
    photoPaths: listPhotoPaths(database).filter((photoPath) => hasPhotoFile(fileStore, photoPath)),
  };
  const entries: ZipEntry[] = [
    { name: MANIFEST_ENTRY_NAME, text: JSON.stringify(manifest) },
    { name: RECORDS_ENTRY_NAME, text: JSON.stringify(exportTables(database)) },
    ...manifest.photoPaths.map((photoPath, photoIndex) => ({
      name: getPhotoEntryName(photoIndex),
      sourcePath: getPhotoFilePath(photoPath),
    })),
  ];
  const archivePath = getExportPath(`Hallo-K-Town-backup-${manifest.createdDate}.zip`);
  await writeZipFile(fileStore, archivePath, entries, onProgress);
  return inspectBackup(dependencies, archivePath);
}
