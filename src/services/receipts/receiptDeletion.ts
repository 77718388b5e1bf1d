import type { Receipt } from '../../utils/receipts/receipt';
import type { Dependencies } from '../dependencies';
import type { FilePath } from '../device/fileStore';
import { getPhotoFilePath } from './photoStorage';
import { deleteReceipt, saveReceipt } from './receiptRepository';

type StorageDependencies = Pick<Dependencies, 'database' | 'fileStore'>;

/** Holds the photos in memory while Undo is offered, so that no file outlives its row. */
export type DeletedReceipt = { receipt: Receipt; photos: { path: FilePath; bytes: Uint8Array }[] };

export async function deleteReceiptWithPhotos(
  { database, fileStore }: StorageDependencies,
  receipt: Receipt,
): Promise<DeletedReceipt> {
  const paths = receipt.photoPaths.map(getPhotoFilePath).filter((path) => fileStore.hasFile(path));
  const photos = await Promise.all(
    paths.map(async (path) => ({ path, bytes: await fileStore.readBytes(path) })),
  );
  deleteReceipt(database, receipt.id);
  for (const path of paths) fileStore.deleteFile(path);
  return { receipt, photos };
}

/** Call it in a transaction: if a photo cannot be written, the rows must roll back. */
export function restoreReceipt(
  { database, fileStore }: StorageDependencies,
  { receipt, photos }: DeletedReceipt,
): void {
  const result = saveReceipt(database, receipt);
  if (result.status === 'dayFull') {
    throw new Error(`restoreReceipt: date=${result.date} is at its entry limit for receiptId=${receipt.id}`);
  }
  for (const { path, bytes } of photos) fileStore.writeFile(path, bytes);
}
