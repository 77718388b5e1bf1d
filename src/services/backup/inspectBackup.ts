import { BackupError } from '../../utils/backup/backupError';
import {
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  parseManifest,
  parseRecords,
  RECORDS_ENTRY_NAME,
  type BackupManifest,
  type RowsByTable,
} from '../../utils/backup/backupFormat';
import type { DirectoryEntry } from '../../utils/backup/zipStructure';
import type { IsoDate } from '../../utils/calendar/isoDate';
import { migrateDatabase, MIGRATIONS } from '../database/migrateDatabase';
import type { Dependencies } from '../dependencies';
import type { Database } from '../device/database';
import type { FilePath } from '../device/fileStore';
import { writePreference } from '../preferences/preferenceRepository';
import { listPhotoPaths } from '../receipts/receiptRepository';
import { readDirectory, readEntryText } from './archiveReader';
import { lastBackupPreference } from './lastBackupPreference';
import { summarizeRecords, type RecordSummary } from './summarizeRecords';
import { importTables } from './tableRows';

type EntriesByName = Map<string, DirectoryEntry>;
type BackupPhoto = { fileName: string; entry: DirectoryEntry };

export type InspectedBackup = {
  archivePath: FilePath;
  createdDate: IsoDate;
  summary: RecordSummary;
  /** A database file with the backup's records, in the current schema. */
  databaseBytes: Uint8Array;
  photos: BackupPhoto[];
  /** The number of photos whose files were already gone when the backup was made. */
  missingPhotoCount: number;
};

const PHOTO_PATH_PATTERN = /^receipt-photos\/([0-9A-Za-z-]{1,64}\.jpg)$/;

function requireEntry(entries: EntriesByName, entryName: string): DirectoryEntry {
  const entry = entries.get(entryName);
  if (!entry) throw new Error(`requireEntry: no entry with entryName=${entryName}`);
  return entry;
}

/** Loads the rows into the schema that they were exported from, where its constraints check them, then migrates. */
function loadRecords(
  database: Database,
  { schemaVersion, createdDate }: BackupManifest,
  rowsByTable: RowsByTable,
): { summary: RecordSummary; referencedPaths: Set<string> } {
  migrateDatabase(database, MIGRATIONS.slice(0, schemaVersion));
  importTables(database, rowsByTable);
  migrateDatabase(database);
  const summary = summarizeRecords(database);
  writePreference(database, lastBackupPreference, { createdDate, receiptCount: summary.receiptCount });
  return { summary, referencedPaths: new Set(listPhotoPaths(database)) };
}

/** A photo's file name comes from its validated record, never from the name of an entry. */
function listPhotos(
  entries: EntriesByName,
  photoPaths: string[],
  referencedPaths: Set<string>,
): BackupPhoto[] {
  return photoPaths.map((photoPath, photoIndex) => {
    const fileName = PHOTO_PATH_PATTERN.exec(photoPath)?.[1];
    if (!fileName || !referencedPaths.has(photoPath))
      throw new Error(`listPhotos: invalid path at photoIndex=${photoIndex}`);
    return { fileName, entry: requireEntry(entries, getPhotoEntryName(photoIndex)) };
  });
}

/** Validates everything except the photos' checksums, and writes nothing. Throws BackupError for an invalid file. */
export function inspectBackup(
  { databaseFile, fileStore }: Pick<Dependencies, 'databaseFile' | 'fileStore'>,
  archivePath: FilePath,
): InspectedBackup {
  const reader = fileStore.openReader(archivePath);
  try {
    const entries = readDirectory(reader, fileStore.getByteCount(archivePath));
    const manifestJson = readEntryText(reader, requireEntry(entries, MANIFEST_ENTRY_NAME));
    const manifest = parseManifest(manifestJson, MIGRATIONS.length);
    const rowsByTable = parseRecords(readEntryText(reader, requireEntry(entries, RECORDS_ENTRY_NAME)));
    const { bytes, result } = databaseFile.buildContent((database) =>
      loadRecords(database, manifest, rowsByTable),
    );
    const photos = listPhotos(entries, manifest.photoPaths, result.referencedPaths);
    return {
      archivePath,
      createdDate: manifest.createdDate,
      summary: result.summary,
      databaseBytes: bytes,
      photos,
      missingPhotoCount: result.referencedPaths.size - photos.length,
    };
  } catch (cause) {
    if (cause instanceof BackupError) throw cause;
    throw new BackupError('corrupt', `inspectBackup: invalid content in archivePath=${archivePath}`, {
      cause,
    });
  } finally {
    reader.close();
  }
}
