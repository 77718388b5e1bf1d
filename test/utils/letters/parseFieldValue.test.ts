import { parseFieldValue } from '../../../src/utils/letters/parseFieldValue';

test.each([
  ['text', '  Müller   GmbH ', 'Müller GmbH'],
  ['postalCode', '66 877', '66877'],
  ['iban', 'de89370400440532013000', 'DE89 3704 0044 0532 0130 00'],
  ['amount', '€ 1.234,56', '123456'],
  ['address', 'Beispielstraße 12, 67655 Kaiserslautern', 'Beispielstraße 12\n67655 Kaiserslautern'],
  ['address', 'Beispielstraße 12\r\n\r\n67655 Kaiserslautern\n', 'Beispielstraße 12\n67655 Kaiserslautern'],
  ['names', 'Alex Example\n \nJamie Example\n', 'Alex Example\nJamie Example'],
  ['expiryDate', '2028-01-01', '2027-12-31'],
  ['numberOrDate', 'Nr. 0417', '#0417'],
  ['numberOrDate', 'NO-2024/17', '#NO-2024/17'],
  ['numberOrDate', '#06/01/2024', '#06/01/2024'],
])('parses the %s %j', (type, input, expectedValue) => {
  expect(parseFieldValue({ type }, input)).toEqual({ value: expectedValue });
});

test.each([
  '2024-03-15',
  '15.03.2024',
  '15.3.24',
  '3/15/2024',
  '15/3/2024',
  'march 15th, 2024',
  '15. März 2024',
  '15 MAR 24',
  '15-Mar-2024',
  '15th March 2024',
  'March 15,2024',
])('reads %s as the signing date', (input) => {
  expect(parseFieldValue({ type: 'numberOrDate' }, input)).toEqual({ value: '2024-03-15' });
});

test.each([
  ['numberOrDate', '06/01/2024', 'June 1, 2024 or January 6, 2024'],
  ['postalCode', '6687', 'five digits'],
  ['iban', 'DE89 3704 0044 0532 0130 01', 'wrong or missing character'],
  ['amount', '4,350', 'thousands or cents'],
  ['email', 'alex at example', 'name@example.com'],
  ['address', 'Beispielstraße 12', 'postal code and town'],
  ['address', 'a\nb\nc\nd\ne', 'up to 4 lines'],
  ['names', 'Alex and Jamie Example', 'one person per box'],
  ['date', '9999-12-31', 'between 2000 and 2099'],
])('rejects the %s %j and names the cause', (type, input, expectedText) => {
  expect(parseFieldValue({ type }, input)).toEqual({ errorMessage: expect.stringContaining(expectedText) });
});

test('says by how much a line is too long', () => {
  expect(parseFieldValue({ type: 'text' }, 'x'.repeat(103))).toEqual({
    errorMessage: 'Too long for a letter. Remove 3 characters.',
  });
});

test('treats an option that the template no longer has as unanswered', () => {
  expect(parseFieldValue({ type: 'choice', options: [{ id: 'gas' }] }, 'oil')).toBeNull();
});
