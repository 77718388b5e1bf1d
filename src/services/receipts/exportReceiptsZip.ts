import { buildReceiptArchive } from '../../utils/receipts/receiptArchive';
import type { ReceiptEntry } from '../../utils/receipts/receiptEntries';
import type { FileStore } from '../device/fileStore';
import { getExportPath } from '../files/exportDirectory';
import type { ExportedFile } from '../files/exportResult';
import type { ProgressListener } from '../files/progress';
import { writeZipFile } from '../files/writeZipFile';
import { getPhotoFilePath, hasPhotoFile } from './photoStorage';

/** Writes `<fileStem>.zip` with the CSV of `entries` and every photo that still exists. */
export async function exportReceiptsZip(
  fileStore: FileStore,
  fileStem: string,
  entries: readonly ReceiptEntry[],
  onProgress: ProgressListener,
): Promise<ExportedFile> {
  const { csv, photos } = buildReceiptArchive(entries, (photoPath) => hasPhotoFile(fileStore, photoPath));
  const photoEntries = photos
    .filter(({ isMissing }) => !isMissing)
    .map(({ entryName, photoPath }) => ({ name: entryName, sourcePath: getPhotoFilePath(photoPath) }));
  const path = getExportPath(`${fileStem}.zip`);
  await writeZipFile(fileStore, path, [{ name: 'receipts.csv', text: csv }, ...photoEntries], onProgress);
  return { path, fileType: 'zip', missingPhotoCount: photos.length - photoEntries.length };
}
