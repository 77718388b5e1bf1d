import type { Dependencies } from '../../../src/services/dependencies';
import { createPhotoPath, getPhotoFilePath } from '../../../src/services/receipts/photoStorage';
import { saveReceipt } from '../../../src/services/receipts/receiptRepository';
import type { Receipt } from '../../../src/utils/receipts/receipt';
import { createReceipt } from './moneyRecords';
import { SAMPLE_PHOTO_BYTES } from './samplePhoto';

export type ReceiptSeed = Partial<Receipt> & { photoCount?: number; photoBytes?: Uint8Array };

/** Stores a receipt and `photoCount` photo files. */
export function seedReceipt(
  { database, fileStore, randomSource }: Pick<Dependencies, 'database' | 'fileStore' | 'randomSource'>,
  { photoCount = 0, photoBytes = SAMPLE_PHOTO_BYTES, ...overrides }: ReceiptSeed = {},
): Receipt {
  const photoPaths = Array.from({ length: photoCount }, () => createPhotoPath(randomSource));
  for (const photoPath of photoPaths) fileStore.writeFile(getPhotoFilePath(photoPath), photoBytes);
  const receipt = createReceipt({ photoPaths, ...overrides });
  const result = saveReceipt(database, receipt);
  if (result.status === 'dayFull') throw new Error(`seedReceipt: date=${result.date} is at its entry limit`);
  return receipt;
}
