import { PHOTO_LONG_EDGE_PIXELS } from '../../../src/config/moneyLimits';
import { fitPhotoSize } from '../../../src/utils/receipts/photoSize';

test.each([
  ['a landscape photo', { width: 4032, height: 3024 }, { width: 1600, height: 1200 }],
  ['a portrait photo', { width: 3024, height: 4032 }, { width: 1200, height: 1600 }],
  ['a narrow strip', { width: 2, height: 16_000 }, { width: 1, height: 1600 }],
])('scales %s to a long edge of 1600 pixels', (_, size, expected) => {
  expect(fitPhotoSize(size, PHOTO_LONG_EDGE_PIXELS)).toEqual(expected);
});

test('does not enlarge a small photo', () => {
  expect(fitPhotoSize({ width: 800, height: 600 }, PHOTO_LONG_EDGE_PIXELS)).toEqual({
    width: 800,
    height: 600,
  });
});
