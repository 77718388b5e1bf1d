import type { Receipt } from '../../utils/receipts/receipt';
import type { Dependencies } from '../dependencies';
import type { FilePath, FileStore } from '../device/fileStore';
import type { RandomSource } from '../device/randomSource';
import { readPreference } from '../preferences/preferenceRepository';
import { interruptedReceiptPreference } from './interruptedReceiptPreference';
import { listPhotoPaths } from './receiptRepository';

const PHOTO_DIRECTORY_NAME = 'receipt-photos';

export const PHOTO_DIRECTORY: FilePath = `documents/${PHOTO_DIRECTORY_NAME}`;

/** Returns an unused path relative to the documents directory, as rows store it. */
export function createPhotoPath(randomSource: RandomSource): string {
  return `${PHOTO_DIRECTORY_NAME}/${randomSource.createUuid()}.jpg`;
}

export function getPhotoFilePath(photoPath: string): FilePath {
  return `documents/${photoPath}`;
}

export function hasPhotoFile(fileStore: FileStore, photoPath: string): boolean {
  return fileStore.hasFile(getPhotoFilePath(photoPath));
}

export function hasMissingPhoto(fileStore: FileStore, { photoPaths }: Receipt): boolean {
  return photoPaths.some((photoPath) => !hasPhotoFile(fileStore, photoPath));
}

/** Deletes each photo that no saved or interrupted receipt references, including an open form's unsaved photos. */
export function deleteOrphanPhotos({
  database,
  fileStore,
}: Pick<Dependencies, 'database' | 'fileStore'>): void {
  const draftPhotoPaths = readPreference(database, interruptedReceiptPreference)?.draft.photoPaths ?? [];
  const referencedPaths = new Set([...listPhotoPaths(database), ...draftPhotoPaths].map(getPhotoFilePath));
  for (const fileName of fileStore.listFileNames(PHOTO_DIRECTORY)) {
    const path: FilePath = `${PHOTO_DIRECTORY}/${fileName}`;
    if (!referencedPaths.has(path)) fileStore.deleteFile(path);
  }
}
