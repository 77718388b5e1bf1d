import { randomBytes } from 'node:crypto';
import { createFakeFileStore } from '../../../dev/fakes/fakeFileStore';
import { writeZipFile } from '../../../src/services/files/writeZipFile';
import { readZipEntries } from '../../support/readZipEntries';

const OUTPUT_PATH = 'cache/exports/test.zip';
const SOURCE_PATH = 'documents/source.jpg';
const SOURCE_BYTES = randomBytes(600_000);
const ENTRIES = [
  { name: 'note.txt', text: 'groß' },
  { name: 'photos/source.jpg', sourcePath: SOURCE_PATH },
];

let fileStore;

beforeEach(() => {
  fileStore = createFakeFileStore(new Map([[SOURCE_PATH, SOURCE_BYTES]]));
});

test('copies a file of several chunks byte for byte', async () => {
  await writeZipFile(fileStore, OUTPUT_PATH, ENTRIES, () => {});

  const zipEntries = await readZipEntries(await fileStore.readBytes(OUTPUT_PATH));
  expect(zipEntries['photos/source.jpg'].equals(SOURCE_BYTES)).toBe(true);
});

test('reports progress after each entry', async () => {
  const fractions = [];

  await writeZipFile(fileStore, OUTPUT_PATH, ENTRIES, (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([0.5, 1]);
});

test('lets a timer run before it finishes', async () => {
  const onTimeout = jest.fn();
  setTimeout(onTimeout, 0);

  await writeZipFile(fileStore, OUTPUT_PATH, ENTRIES, () => {});

  expect(onTimeout).toHaveBeenCalled();
});

test('leaves only the source file when the disk fills up midway', async () => {
  const fillDisk = () => (fileStore.isDiskFull = true);

  await expect(writeZipFile(fileStore, OUTPUT_PATH, ENTRIES, fillDisk)).rejects.toThrow('ENOSPC');

  expect([...fileStore.files.keys()]).toEqual([SOURCE_PATH]);
});
