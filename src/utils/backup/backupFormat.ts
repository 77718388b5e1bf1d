import * as v from 'valibot';
import { MAX_BACKUP_PHOTO_COUNT } from '../../config/backupLimits';
import { isoDateSchema } from '../calendar/isoDate';
import { assertWithinLimit, BackupError } from './backupError';

/** The layout of the archive. A change to the tables increments `schemaVersion` instead. */
export const BACKUP_FORMAT_VERSION = 1;

/** The first entry. Its name identifies a backup even if the end of the file is missing. */
export const MANIFEST_ENTRY_NAME = 'hallo-k-town-backup.json';
export const RECORDS_ENTRY_NAME = 'records.json';

const versionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const manifestSchema = v.object({
  formatVersion: versionSchema,
  /** The number of migrations that the records have been through. */
  schemaVersion: versionSchema,
  createdDate: isoDateSchema,
  /** The record path of each photo entry, by the entry's index. */
  photoPaths: v.array(v.string()),
});

const rowSchema = v.record(v.string(), v.union([v.string(), v.number(), v.null()]));
const rowsByTableSchema = v.record(v.string(), v.array(rowSchema));

export type BackupManifest = v.InferOutput<typeof manifestSchema>;
export type TableRow = v.InferOutput<typeof rowSchema>;
export type RowsByTable = v.InferOutput<typeof rowsByTableSchema>;

export function getPhotoEntryName(photoIndex: number): string {
  return `photos/${photoIndex}.jpg`;
}

export function parseManifest(manifestJson: string, maxSchemaVersion: number): BackupManifest {
  const value: unknown = JSON.parse(manifestJson);
  // A later format can change every other field.
  const { formatVersion } = v.parse(v.pick(manifestSchema, ['formatVersion']), value);
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new BackupError('newerVersion', `parseManifest: unknown formatVersion=${formatVersion}`);
  }
  const manifest = v.parse(manifestSchema, value, { abortEarly: true });
  if (manifest.schemaVersion > maxSchemaVersion) {
    throw new BackupError('newerVersion', `parseManifest: unknown schemaVersion=${manifest.schemaVersion}`);
  }
  assertWithinLimit('photoCount', manifest.photoPaths.length, MAX_BACKUP_PHOTO_COUNT);
  return manifest;
}

export function parseRecords(recordsJson: string): RowsByTable {
  return v.parse(rowsByTableSchema, JSON.parse(recordsJson), { abortEarly: true });
}
