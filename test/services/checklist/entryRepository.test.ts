import { MAX_ENTRY_TABLE_BYTES } from '../../../src/config/checklistLimits';
import {
  findEntry,
  upsertEntry,
  writeEntry,
  writeEntryWithinLimit,
} from '../../../src/services/checklist/entryRepository';
import { createStorageDependencies } from '../../support/testDatabase';

const FUTURE_HLC = 9_000_000_000_000;

async function createFullTable() {
  const dependencies = await createStorageDependencies();
  writeEntry(dependencies, 'filler', 'x'.repeat(MAX_ENTRY_TABLE_BYTES));
  writeEntry(dependencies, 'note', 'stored text');
  return dependencies;
}

test('an edit exceeds the previous hlc even if the wall clock is behind it', async () => {
  const dependencies = await createStorageDependencies();
  upsertEntry(dependencies.database, { key: 'key', value: '1', hlc: FUTURE_HLC });

  writeEntry(dependencies, 'key', 2);

  expect(findEntry(dependencies.database, 'key').hlc).toBe(9_000_000_000_001);
});

test('writing an unchanged value keeps its hlc', async () => {
  const dependencies = await createStorageDependencies();
  upsertEntry(dependencies.database, { key: 'key', value: '1', hlc: 5 });

  writeEntry(dependencies, 'key', 1);

  expect(findEntry(dependencies.database, 'key').hlc).toBe(5);
});

test('a full table refuses a longer note', async () => {
  expect(writeEntryWithinLimit(await createFullTable(), 'note', 'stored text and more')).toBe('tableFull');
});

test('a full table accepts a shorter note', async () => {
  expect(writeEntryWithinLimit(await createFullTable(), 'note', 'stored')).toBe('saved');
});
