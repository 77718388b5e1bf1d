import { formatCsv } from '../../../src/utils/money/formatCsv';

test('starts with the UTF-8 byte-order mark', () => {
  expect([...Buffer.from(formatCsv([['a']]))]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});

test('quotes a cell with a comma and quotation marks', () => {
  expect(formatCsv([['Bäckerei Müller, "groß"']])).toBe('\uFEFF"Bäckerei Müller, ""groß"""');
});

test.each(['=1+1', '+49 call hotel', '-5 coupon', '@home', '=1+1\nsecond line'])(
  'exports %j as text',
  (note) => {
    expect(formatCsv([[note]])).toBe(`\uFEFF"'${note}"`);
  },
);
