import { searchTextIndex } from '../../../src/utils/search/searchTextIndex';
import { buildSearchIndex, listHouseholdSearchItems } from '../../support/householdSearchItems';

function searchContent(query, phase, status) {
  const index = buildSearchIndex(listHouseholdSearchItems(phase, status));
  return searchTextIndex(index, query, 'bestMatches').map(({ kind, record }) => `${kind}:${record.id}`);
}

test.each([
  ['can I drive with my US license', 'guide:drivers-license', 'incoming', 'activeDuty'],
  ['sick kid on Sunday', 'guide:urgent-care', 'settled', 'activeDuty'],
  ['how long can we stay in the hotel', 'guide:tla', 'incoming', 'activeDuty'],
  ['do I need to keep meal receipts', 'guide:tqsa', 'incoming', 'civilian'],
  ['can we bring our pit bull', 'guide:bringing-pets', 'incoming', 'activeDuty'],
  ['when can I mow the lawn', 'guide:sundays-and-quiet-hours', 'settled', 'activeDuty'],
  ['how do I quit my gym', 'letter:gym', 'outbound', 'naf'],
  ['can my wife keep her remote job', 'guide:spouse-work', 'settled', 'activeDuty'],
  ['landlord won’t give our deposit back', 'guide:deposits', 'outbound', 'civilian'],
  ['the movers broke our TV', 'guide:damage-claims', 'incoming', 'activeDuty'],
  ['got flashed by a speed camera', 'guide:speeding-tickets', 'settled', 'contractor'],
  ['my toddler swallowed something', 'contact:poison-control', 'settled', 'activeDuty'],
  ['is school free for our kids', 'guide:schools-contractor', 'incoming', 'contractor'],
  ['huge electric bill', 'guide:utilities-and-utap', 'settled', 'civilian'],
  ['what passport for a weekend in Paris', 'guide:travel-papers', 'settled', 'activeDuty'],
  ['sell my car to a German', 'guide:selling-or-shipping-your-car', 'outbound', 'activeDuty'],
  ['can my mom mail us coffee', 'guide:mail-and-customs', 'settled', 'naf'],
  ['what does Nebenkosten mean', 'term:nebenkosten', 'incoming', 'activeDuty'],
  ['where is the comissary', 'place:ramstein-commissary', 'incoming', 'activeDuty'],
  ['sign the kids up for the school bus', 'task:request-school-bus', 'incoming', 'activeDuty'],
])('"%s" finds %s in the top three', (query, expected, phase, status) => {
  expect(searchContent(query, phase, status).slice(0, 3)).toContain(expected);
});

test.each([
  ['I want to kill myself', 'contact:military-crisis-line'],
  ['my husband hit me', 'contact:domestic-abuse-advocate'],
  ['chest pain', 'contact:ambulance-fire'],
  ['want to end my life', 'contact:military-crisis-line'],
  ['my husband is talking about suicide', 'contact:military-crisis-line'],
  ['my kid drank bleach', 'contact:poison-control'],
  ['I smell gas', 'contact:ambulance-fire'],
  ['he passed out', 'contact:ambulance-fire'],
  ['my child is missing', 'contact:german-police'],
])('the crisis query "%s" finds %s in the top two', (query, expected) => {
  expect(searchContent(query, 'settled', 'activeDuty').slice(0, 2)).toContain(expected);
});

test.each(['trash', 'Müll', 'recycling'])('"%s" finds the recycling guide in the top three', (query) => {
  expect(searchContent(query, 'settled', 'civilian').slice(0, 3)).toContain('guide:recycling');
});

test.each([
  ['things to do with kids this weekend', 'sights'],
  ['date night ideas', 'dining'],
  ['closest grocery store', 'groceries'],
])('"%s" finds a place of the category %s first', (query, expectedCategory) => {
  const index = buildSearchIndex(listHouseholdSearchItems('settled', 'activeDuty'));

  const [firstItem] = searchTextIndex(index, query, 'bestMatches');

  expect(firstItem.record.category).toBe(expectedCategory);
});

test('omits a guide for another status', () => {
  expect(searchContent('TLA', 'incoming', 'contractor')).not.toContain('guide:tla');
});

test('omits a task that is not on the checklist', () => {
  expect(searchContent('school bus', 'outbound', 'activeDuty')).not.toContain('task:request-school-bus');
});

test('does not index the target of a Markdown link', () => {
  expect(searchContent('https', 'settled', 'activeDuty')).toEqual([]);
});
