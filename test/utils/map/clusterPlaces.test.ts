import { builtInContent } from '../../../src/services/content/contentRepository';
import { createClusterIndex, listVisiblePins } from '../../../src/utils/map/clusterPlaces';
import { selectCaptionedPins } from '../../../src/utils/map/selectCaptionedPins';

const CENTER = { lat: 49.44, lon: 7.7 };
const OFFICE = { ...CENTER, name: 'Office', area: 'Vogelweh' };
const NEARBY_SHOP = { lat: 49.44, lon: 7.71, name: 'Shop', area: 'Kaiserslautern' };

function listPins(places, zoom, size = { width: 400, height: 400 }) {
  return listVisiblePins(createClusterIndex(places), { ...CENTER, zoom }, size);
}

test('gives places that share a point one pin without an expansionZoom', () => {
  expect(listPins([OFFICE, OFFICE], 17)).toMatchObject([{ places: [OFFICE, OFFICE], expansionZoom: null }]);
});

test('splits a cluster at its expansionZoom', () => {
  const [cluster] = listPins([OFFICE, NEARBY_SHOP], 10);

  expect(listPins([OFFICE, NEARBY_SHOP], cluster.expansionZoom).map(({ caption }) => caption)).toEqual(['Office', 'Shop']);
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

test('omits a caption that would cover another pin', () => {
  const pins = [{ x: 100, y: 100, caption: 'Ramstein' }, { x: 100, y: 150, caption: 'Landstuhl' }];

  expect(selectCaptionedPins(pins)).toMatchObject([{ caption: 'Landstuhl' }]);
});
