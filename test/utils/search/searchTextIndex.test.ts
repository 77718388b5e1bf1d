import { assert, property, string } from 'fast-check';
import { searchTextIndex } from '../../../src/utils/search/searchTextIndex';
import { buildTextIndex } from '../../support/buildTextIndex';

function searchTitles(titles, query, { matchMode = 'allWords', synonymGroups = [] } = {}) {
  const index = buildTextIndex(titles, (title) => ({ title }), synonymGroups);
  return searchTextIndex(index, query, matchMode);
}

describe('spelling', () => {
  test.each(['ärzte', 'arzte', 'aerzte', 'STRASSE', 'straße', 'a\u0308rzte'])(
    'finds an umlaut name as "%s"',
    (query) => {
      expect(searchTitles(['Ärztehaus Mainzer Straße', 'Bakery'], query)).toEqual([
        'Ärztehaus Mainzer Straße',
      ]);
    },
  );

  test('finds a name spelled with "ue" by its umlaut', () => {
    expect(searchTitles(['Mueller', 'Bakery'], 'müller')).toEqual(['Mueller']);
  });

  test.each(['joe’s', "joe's", 'joes', 'joe'])('finds a name with an apostrophe as "%s"', (query) => {
    expect(searchTitles(["Joe's", 'Bakery'], query)).toEqual(["Joe's"]);
  });

  test('finds a form number typed without its space', () => {
    expect(searchTitles(['DD 2367', 'DD 1351'], 'dd2367')).toEqual(['DD 2367']);
  });

  test('finds text in a non-Latin script', () => {
    expect(searchTitles(['여권 갱신', 'Bakery'], '여권')).toEqual(['여권 갱신']);
  });

  test.each(['%', '', '   ', '.*', '('])('returns no result for "%s"', (query) => {
    expect(searchTitles(['100% beef'], query)).toEqual([]);
  });

  test('accepts any query', () => {
    assert(property(string({ unit: 'binary' }), (query) => Array.isArray(searchTitles(['Bakery'], query))));
  });
});

describe('typos', () => {
  test.each([
    'comissary',
    'commmissary',
    'commisaary',
    'commsisary',
    'kommissary',
    'ocmmissary',
    'commissari',
  ])('tolerates the typo in "%s"', (query) => {
    expect(searchTitles(['Commissary', 'Bakery'], query)).toEqual(['Commissary']);
  });

  test('tolerates a typo in the singular of an indexed plural', () => {
    expect(searchTitles(['Batteries'], 'batery')).toEqual(['Batteries']);
  });

  test('rejects two typos', () => {
    expect(searchTitles(['Commissary'], 'comisary')).toEqual([]);
  });

  test('does not treat a matching word as a typo', () => {
    expect(searchTitles(['Mail', 'Mall'], 'mail')).toEqual(['Mail']);
  });

  test('does not treat a different number as a typo', () => {
    expect(searchTitles(['Building 2106'], '2108')).toEqual([]);
  });
});

describe('word forms', () => {
  test.each([
    ['driving', 'Drive'],
    ['drive', 'Driving'],
    ['pharmacies', 'Pharmacy'],
    ['cars', 'Car'],
    ['taxes', 'Tax'],
  ])('"%s" finds "%s"', (query, title) => {
    expect(searchTitles([title, 'Bakery'], query)).toEqual([title]);
  });

  test('finds the items with both words of a compound typed without its space', () => {
    expect(searchTitles(['Car seat', 'Car wash', 'Window seat'], 'carseat')).toEqual(['Car seat']);
  });

  test('does not treat "car" as a form of "care"', () => {
    expect(searchTitles(['Car', 'Child care'], 'care')).toEqual(['Child care']);
  });
});

describe('synonyms', () => {
  const synonymGroups = [['trash', 'Müll', 'recycling']];

  test.each(['trash', 'Müll', 'muell', 'mull'])('"%s" finds a synonym', (query) => {
    expect(searchTitles(['Recycling center', 'Bakery'], query, { synonymGroups })).toEqual([
      'Recycling center',
    ]);
  });

  test('ranks the typed word above its synonym', () => {
    expect(searchTitles(['Recycling day', 'Trash day'], 'trash', { synonymGroups })).toEqual([
      'Trash day',
      'Recycling day',
    ]);
  });
});

describe('ranking', () => {
  const titles = ['Vogelweh Commissary', 'Ramstein Commissary'];

  test('allWords requires every word', () => {
    expect(searchTitles(titles, 'ramstein comm')).toEqual(['Ramstein Commissary']);
  });

  test('ignores stop words beside other words', () => {
    expect(searchTitles(titles, 'where is the ramstein commissary')).toEqual(['Ramstein Commissary']);
  });

  test('treats a lone stop word as a prefix', () => {
    expect(searchTitles(['Theater', 'Bakery'], 'the')).toEqual(['Theater']);
  });

  test('bestMatches ignores a word that matches nothing', () => {
    expect(searchTitles(titles, 'ramstein bananas', { matchMode: 'bestMatches' })).toEqual([
      'Ramstein Commissary',
    ]);
  });

  test('mostWords keeps only the items that match the most words', () => {
    expect(searchTitles(titles, 'big ramstein commissary', { matchMode: 'mostWords' })).toEqual([
      'Ramstein Commissary',
    ]);
  });

  test('ranks a title match above a body match', () => {
    const items = [
      { title: 'Moving', body: 'Deposit' },
      { title: 'Deposit', body: 'Moving' },
    ];

    const results = searchTextIndex(
      buildTextIndex(items, (item) => item),
      'deposit',
      'allWords',
    );

    expect(results.map((item) => item.title)).toEqual(['Deposit', 'Moving']);
  });
});
