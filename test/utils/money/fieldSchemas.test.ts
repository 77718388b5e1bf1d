import * as v from 'valibot';
import {
  allowBlank,
  createAmountSchema,
  listFieldErrors,
  nightCountSchema,
  noteSchema,
} from '../../../src/utils/money/fieldSchemas';

function getErrorMessage(schema, text) {
  return listFieldErrors(v.object({ field: schema }), { field: text }).field;
}

test.each([
  ['1,234', 'That could be thousands or cents. Type 1234, or use two digits for cents.'],
  ['0', 'Enter an amount greater than 0.'],
  ['-5', 'Enter an amount greater than 0.'],
  ['100000.01', 'The most you can enter is €100,000.00.'],
  ['abc', 'That isn’t a number. Type it like 42.50 or 42,50.'],
  ['$42.50', 'This would be saved in euros, but it’s marked as another currency.'],
])('names the cause for the euro amount %j', (text, expected) => {
  expect(getErrorMessage(createAmountSchema('EUR'), text)).toBe(expected);
});

test('reads a blank optional amount as null', () => {
  expect(v.parse(allowBlank(createAmountSchema('USD')), ' ')).toBeNull();
});

test.each(['', '0', '181', '2.5', 'two'])('rejects the night count %j', (text) => {
  expect(getErrorMessage(nightCountSchema, text)).toBe('Enter a whole number from 1 to 180.');
});

test('rejects a note over the limit instead of truncating it', () => {
  expect(getErrorMessage(noteSchema, 'x'.repeat(201))).toBe('Keep the note to 200 characters.');
});
