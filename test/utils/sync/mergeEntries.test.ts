import fc from 'fast-check';
import { selectNewerEntries, serializeTable } from '../../../src/utils/sync/mergeEntries';

// Few keys and clock values, so that conflicts and ties are frequent.
const tableArbitrary = fc.uniqueArray(
  fc.record({
    key: fc.constantFrom('task/a/state', 'task/B/notes', 'household/move', 'future/ä'),
    value: fc.string({ unit: 'grapheme', maxLength: 2 }),
    hlc: fc.nat(2),
  }),
  { selector: (entry) => entry.key },
);

function mergeTables(localEntries, remoteEntries) {
  const entries = [...localEntries, ...selectNewerEntries(localEntries, remoteEntries)];
  return [...new Map(entries.map((entry) => [entry.key, entry])).values()];
}

test('merge is commutative', () => {
  fc.assert(
    fc.property(tableArbitrary, tableArbitrary, (left, right) => {
      expect(new Set(mergeTables(left, right))).toEqual(new Set(mergeTables(right, left)));
    }),
  );
});

test('merge is associative', () => {
  fc.assert(
    fc.property(tableArbitrary, tableArbitrary, tableArbitrary, (first, second, third) => {
      expect(new Set(mergeTables(mergeTables(first, second), third))).toEqual(
        new Set(mergeTables(first, mergeTables(second, third))),
      );
    }),
  );
});

test('merge is idempotent', () => {
  fc.assert(
    fc.property(tableArbitrary, tableArbitrary, (left, right) => {
      expect(selectNewerEntries(mergeTables(left, right), right)).toEqual([]);
    }),
  );
});

test('the greater hlc wins over the greater value', () => {
  expect(selectNewerEntries([{ key: 'k', value: 'a', hlc: 2 }], [{ key: 'k', value: 'z', hlc: 1 }])).toEqual(
    [],
  );
});

test('a tie compares values by code unit', () => {
  const remoteEntry = { key: 'k', value: 'a', hlc: 1 };

  expect(selectNewerEntries([{ key: 'k', value: 'Z', hlc: 1 }], [remoteEntry])).toEqual([remoteEntry]);
});

test('equal tables serialize equally in any order', () => {
  fc.assert(
    fc.property(tableArbitrary, (entries) => {
      expect(serializeTable(entries.toReversed())).toBe(serializeTable(entries));
    }),
  );
});

test('a table serializes as its rows sorted by code unit', () => {
  const entries = [
    { key: 'a', value: 'ü', hlc: 2 },
    { key: 'B', value: 'null', hlc: 1 },
  ];

  expect(serializeTable(entries)).toBe('[["B",1,"null"],["a",2,"ü"]]');
});
