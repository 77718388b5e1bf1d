import { builtInContent } from '../../../src/services/content/contentRepository';
import { buildMapsUrl, getMapsTarget } from '../../../src/utils/places/mapsLink';

const { places } = builtInContent;

function getTargetById(placeId) {
  return getMapsTarget(
    places.find(({ id }) => id === placeId),
    places,
  );
}

test('never passes the coordinates of an approximate pin to the maps app', () => {
  const queries = places
    .filter(({ pinAccuracy }) => pinAccuracy !== 'exact')
    .map((place) => getMapsTarget(place, places).query);

  expect(queries.filter((query) => /\d\.\d/.test(query))).toEqual([]);
});

test('routes to the street address of a place with an approximate pin', () => {
  expect(getTargetById('nardini-klinikum-landstuhl')).toEqual({
    kind: 'directions',
    query: 'Nardinistraße 30, 66849 Landstuhl, Germany',
  });
});

test('searches for the installation of an office without an address', () => {
  expect(getTargetById('kleber-id-cards')).toEqual({ kind: 'search', query: 'Kleber Kaserne, Germany' });
});

test('encodes the query of an Android geo URI', () => {
  expect(buildMapsUrl({ kind: 'search', query: 'Müller & Söhne (Laden)' }, 'android')).toBe(
    'geo:0,0?q=M%C3%BCller%20%26%20S%C3%B6hne%20Laden',
  );
});
