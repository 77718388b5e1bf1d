import { describeDistance } from '../../../src/utils/places/distance';

// One degree of latitude is 69.1 miles.
test.each([
  ['6.9 mi', 'exact', 49.1],
  ['69 mi', 'exact', 50],
  ['About 7 mi', 'site', 49.1],
  ['In your area', 'town', 49.01],
])('gives "%s" for pinAccuracy=%s at lat=%d', (expected, pinAccuracy, lat) => {
  expect(describeDistance({ lat, lon: 7, pinAccuracy }, { lat: 49, lon: 7 })).toBe(expected);
});
