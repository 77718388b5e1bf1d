import { builtInContent } from '../../../src/services/content/contentRepository';
import { fitCamera, projectToWorld } from '../../../src/utils/map/camera';
import { listPlacePoints, listVisiblePins } from '../../../src/utils/map/clusterPlaces';

const CENTER = { lat: 49.44, lon: 7.7 };
const SIZE = { width: 400, height: 400 };
const OFFICE = { ...CENTER, name: 'Office', area: 'Vogelweh' };
const NEARBY_SHOP = { lat: 49.44, lon: 7.71, name: 'Shop', area: 'Kaiserslautern' };

function listPins(places, zoom, size = SIZE) {
  return listVisiblePins(listPlacePoints(places), { ...CENTER, zoom }, size);
}

test('gives places that share a point one pin that is not a cluster', () => {
  expect(listPins([OFFICE, OFFICE], 17)).toMatchObject([{ places: [OFFICE, OFFICE], isCluster: false }]);
});

test('splits a cluster once the camera is fitted to its places', () => {
  const [{ places }] = listPins([OFFICE, NEARBY_SHOP], 10);

  const pins = listVisiblePins(listPlacePoints(places), fitCamera(places, SIZE), SIZE);

  expect(pins.map(({ caption }) => caption)).toEqual(['Office', 'Shop']);
});

test('captions a cluster with its most frequent area', () => {
  expect(listPins([NEARBY_SHOP, OFFICE, OFFICE], 10)).toMatchObject([{ caption: 'Vogelweh' }]);
});

test('omits a place outside the viewport', () => {
  expect(listPins([{ ...OFFICE, lon: 9 }], 10)).toEqual([]);
});

test('returns no pins for no places', () => {
  expect(listPins([], 10)).toEqual([]);
});

test.each([7, 10.3, 13, 17])('puts every bundled place in exactly one pin at zoom %d', (zoom) => {
  const pins = listPins(builtInContent.places, zoom, { width: 4 * 2 ** zoom, height: 4 * 2 ** zoom });

  const listSortedIds = (places) => places.map(({ id }) => id).sort();
  expect(listSortedIds(pins.flatMap(({ places }) => places))).toEqual(listSortedIds(builtInContent.places));
});

test.each([9, 10.4, 11.5, 13])('keeps the bundled pins a touch target apart at zoom %d', (zoom) => {
  const points = listPins(builtInContent.places, zoom, { width: 2000, height: 2000 }).map((pin) =>
    projectToWorld(pin, zoom),
  );

  const distances = points.flatMap((point, index) =>
    points.slice(index + 1).map((other) => Math.hypot(point.x - other.x, point.y - other.y)),
  );

  expect(Math.min(...distances)).toBeGreaterThanOrEqual(44);
});
