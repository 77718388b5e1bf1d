import { hasUnknownTemplate } from '../../../src/utils/sync/unknownTemplates';

test.each([
  ['task/new-task/state', true],
  ['task/book-lodging/notes', false],
  ['task/5a3f0c1e-7b2d-4e8a-9c6f-1d4b8e2a7c90/definition', false],
  ['household/move', false],
])('for the key %s returns %s', (key, expected) => {
  expect(hasUnknownTemplate([{ key, value: 'null', hlc: 1 }], [{ id: 'book-lodging' }])).toBe(expected);
});
