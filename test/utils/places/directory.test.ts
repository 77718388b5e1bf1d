import { groupDirectoryPlaces } from '../../../src/utils/places/directory';

const OFFICE = { id: 'office', onBase: true, lat: 49.3, lon: 7 };
const CASTLE = { id: 'castle', onBase: false, lat: 49.1, lon: 7 };
const SHOP = { id: 'shop', onBase: false, lat: 49.2, lon: 7 };

function groupPlaces(order) {
  return groupDirectoryPlaces([SHOP, OFFICE, CASTLE], {
    origin: null,
    isRanked: false,
    favoriteIds: [],
    ...order,
  });
}

test('sorts by distance from origin', () => {
  expect(groupPlaces({ origin: { lat: 49, lon: 7 } })[0].items).toEqual([CASTLE, SHOP, OFFICE]);
});

test('keeps the order of search results', () => {
  expect(groupPlaces({ isRanked: true })[0].items).toEqual([SHOP, OFFICE, CASTLE]);
});

test('moves a favorite to the first section', () => {
  expect(groupPlaces({ favoriteIds: ['castle'] })).toEqual([
    { title: 'Your favorites', items: [CASTLE] },
    { title: 'On base', items: [OFFICE] },
    { title: 'Off base', items: [SHOP] },
  ]);
});
