import { buildReport } from '../../content/report/buildReport';

const TODAY = '2027-01-09';
const EMPTY_BUNDLE = { contacts: [], places: [], holidays: [], specialDays: [], events: [], sources: [] };
const OPERATOR = { id: 'operator', label: 'Operator', phone: '+496371471110', group: 'onBase' };
const SOURCE = { id: 'handbook', publisher: 'Garrison', title: 'Handbook' };

function listFindings(titleStart, content) {
  return buildReport({ ...EMPTY_BUNDLE, ...content }, TODAY).find(({ title }) => title.startsWith(titleStart))
    .findings;
}

test('lists unconfirmed military numbers first', () => {
  expect(buildReport({ ...EMPTY_BUNDLE, contacts: [OPERATOR] }, TODAY)[0].findings).toEqual([
    { summary: '+49 6371 47 1110: Operator (contacts/operator)' },
  ]);
});

test.each([
  [0, '2026-01-09'],
  [1, '2026-01-08'],
])('has %i findings for a number with confirmedOn=%s', (expectedCount, confirmedOn) => {
  expect(listFindings('Unconfirmed military', { contacts: [{ ...OPERATOR, confirmedOn }] })).toHaveLength(
    expectedCount,
  );
});

test('names the items of every content kind that cite an undated source', () => {
  const [finding] = listFindings('Undated sources', {
    sources: [SOURCE],
    tasks: [{ id: 'get-orders', sourceIds: ['handbook'] }],
    allowanceRules: { tla: { sourceIds: ['handbook'] } },
  });

  expect(finding.itemNames).toEqual(['tasks/get-orders', 'allowanceRules/tla']);
});

test.each([
  [1, '2024-12-31'],
  [0, '2025'],
])('has %i findings for a source with date=%s', (expectedCount, date) => {
  expect(listFindings('Sources older', { sources: [{ ...SOURCE, date }] })).toHaveLength(expectedCount);
});

test('lists only approximate pins', () => {
  const places = [
    { id: 'castle', lat: 49.4, lon: 7.5, pinAccuracy: 'exact' },
    { id: 'office', lat: 49.4, lon: 7.6, pinAccuracy: 'site' },
  ];

  expect(listFindings('Approximate pins', { places })).toEqual([
    { summary: '49.4, 7.6 (site)', itemNames: ['places/office'] },
  ]);
});

test('lists only the calendars that end within a year', () => {
  const findings = listFindings('Calendars', {
    holidays: [
      { country: 'DE', date: '2028-12-26' },
      { country: 'US', date: '2027-12-31' },
    ],
    specialDays: [{ dates: ['2028-12-31'] }],
    events: [{ start: '2028-12-27', end: '2028-12-30' }],
  });

  expect(findings).toEqual([{ summary: 'US federal holidays: last date 2027-12-31' }]);
});
