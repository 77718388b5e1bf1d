import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildBundle } from '../../content/build/buildBundle';
import { builtInContent } from '../../src/services/content/contentRepository';
import { PLACE_CATEGORIES } from '../../src/utils/content/placeSchema';

const { places, events } = builtInContent;

/** Builds a copy of the content in which the first `searchText` in `file` is replaced. */
function listErrorsAfterEdit(file, searchText, replacementText) {
  const directory = mkdtempSync(path.join(tmpdir(), 'community-content-'));
  try {
    cpSync('content', directory, { recursive: true });
    const filePath = path.join(directory, file);
    writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(searchText, replacementText));
    return buildBundle(directory).errors;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

test('has at least 140 places', () => {
  expect(places.length).toBeGreaterThanOrEqual(140);
});

test('has a place in every category', () => {
  expect([...new Set(places.map(({ category }) => category))]).toEqual(PLACE_CATEGORIES);
});

test('marks every restaurant as community-sourced', () => {
  expect(places.filter((place) => place.category === 'dining' && !place.communitySourced)).toEqual([]);
});

test('has events in December 2028', () => {
  expect(events.map(({ end }) => end.slice(0, 7))).toContain('2028-12');
});

test.each([
  [
    'a vetted place with an undated source',
    'places/pets.yaml',
    'onBase: true',
    'onBase: true\n  vetted: true',
    'item 1.vetted',
  ],
  ['hours in free text', 'places/pets.yaml', 'hours: Mon-Wed', 'hours: Weekdays', 'item 1.hours'],
  ['a pin outside Germany', 'places/pets.yaml', 'lat: 49', 'lat: 7', 'item 1.lat'],
  [
    'a short code with a country code',
    'emergency/contacts.yaml',
    /phone: .112./,
    "phone: '+49112'",
    'item 1.phone',
  ],
  ['a missing ambulance number', 'emergency/contacts.yaml', 'highlight: ambulance', '', 'highlight'],
  [
    'an event that ends before it starts',
    'events.yaml',
    '2027-02-08T11:11',
    '2027-02-08, end: 2027-02-07',
    'item 1.dates.0',
  ],
])('names the file and field of %s', (_description, file, searchText, replacementText, field) => {
  expect(listErrorsAfterEdit(file, searchText, replacementText)[0]).toMatchObject({ file, field });
});
