import { mkdtempSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { seedReceipt } from '../../../dev/samples/support/seedReceipt';
import {
  deleteOrphanPhotos,
  getPhotoFilePath,
  hasMissingPhoto,
} from '../../../src/services/receipts/photoStorage';
import { deleteReceiptWithPhotos, restoreReceipt } from '../../../src/services/receipts/receiptDeletion';
import { listReceipts } from '../../../src/services/receipts/receiptRepository';
import { createNodeFileStore } from '../../benchmarks/support/nodeFileStore';
import { createStorageDependencies, rejectDatabaseWrites } from '../../support/testDatabase';

let dependencies;

beforeEach(async () => {
  dependencies = await createStorageDependencies();
});

test('leaves no file behind a deleted receipt', async () => {
  await deleteReceiptWithPhotos(dependencies, seedReceipt(dependencies, { photoCount: 2 }));

  expect(dependencies.fileStore.files.size).toBe(0);
});

test('restores the bytes of a deleted photo', async () => {
  const receipt = seedReceipt(dependencies, { photoCount: 1, photoBytes: Uint8Array.of(1, 2, 3) });

  restoreReceipt(dependencies, await deleteReceiptWithPhotos(dependencies, receipt));

  expect(await dependencies.fileStore.readBytes(getPhotoFilePath(receipt.photoPaths[0]))).toEqual(
    Uint8Array.of(1, 2, 3),
  );
});

test('keeps the photos when the row cannot be deleted', async () => {
  const receipt = seedReceipt(dependencies, { photoCount: 2 });
  rejectDatabaseWrites(dependencies.database);

  await expect(deleteReceiptWithPhotos(dependencies, receipt)).rejects.toThrow();

  expect(dependencies.fileStore.files.size).toBe(2);
});

test('deletes a receipt whose photo is already gone', async () => {
  await deleteReceiptWithPhotos(
    dependencies,
    seedReceipt(dependencies, { photoPaths: ['receipt-photos/gone.jpg'] }),
  );

  expect(listReceipts(dependencies.database)).toEqual([]);
});

test('deletes only the photos that no receipt refers to', () => {
  const { photoPaths } = seedReceipt(dependencies, { photoCount: 1 });
  dependencies.fileStore.writeFile('documents/receipt-photos/orphan.jpg', 'orphan');

  deleteOrphanPhotos(dependencies);

  expect([...dependencies.fileStore.files.keys()]).toEqual([`documents/${photoPaths[0]}`]);
});

test('finds a photo after an update moves the documents directory', () => {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'photo-storage-'));
  const [oldDirectory, newDirectory] = ['old', 'new'].map((name) => path.join(rootDirectory, name));
  seedReceipt({ ...dependencies, fileStore: createNodeFileStore(oldDirectory) }, { photoCount: 1 });

  renameSync(oldDirectory, newDirectory);
  const isMissing = hasMissingPhoto(
    createNodeFileStore(newDirectory),
    listReceipts(dependencies.database)[0],
  );
  rmSync(rootDirectory, { recursive: true });

  expect(isMissing).toBe(false);
});
