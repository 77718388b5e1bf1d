import * as v from 'valibot';
import { describeSchema } from '../../../src/utils/content/describeSchema';

function createSchema(changedEntries = {}) {
  const entries = {
    id: v.pipe(v.string(), v.regex(/^[a-z]+$/)),
    kind: v.optional(v.picklist(['a', 'b']), 'a'),
  };
  return v.strictObject({
    tasks: v.pipe(v.array(v.strictObject({ ...entries, ...changedEntries })), v.nonEmpty()),
  });
}

test('describes equal schemas identically, whether or not they have been used', () => {
  const usedSchema = createSchema();
  v.parse(usedSchema, { tasks: [{ id: 'a' }] });

  expect(describeSchema(usedSchema)).toBe(describeSchema(createSchema()));
});

test.each([
  ['an added field', { title: v.string() }],
  ['a changed type', { id: v.number() }],
  ['a changed pattern', { id: v.pipe(v.string(), v.regex(/^[A-Z]+$/)) }],
  ['a removed option', { kind: v.optional(v.picklist(['a']), 'a') }],
  ['a changed default', { kind: v.optional(v.picklist(['a', 'b']), 'b') }],
])('reflects %s in a nested record', (_description, changedEntries) => {
  expect(describeSchema(createSchema(changedEntries))).not.toBe(describeSchema(createSchema()));
});
