import { formatPhoneNumber } from '../../../src/utils/emergency/formatPhoneNumber';

test.each([
  '112',
  '22833',
  '116 117',
  '0800 071 3516',
  '+1 844 702 5495',
  '+44 20 8762 8384',
  '+49 6371 47 2050',
  '+49 631 536 6060',
  '+49 6131 19240',
  '+49 611 143 537 7233',
  '+49 69 75350',
  '+33123456789',
])('formats a number as "%s"', (expected) => {
  expect(formatPhoneNumber(expected.replaceAll(' ', ''))).toBe(expected);
});
