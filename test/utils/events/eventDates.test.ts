import { describeEventDate, groupUpcomingEvents } from '../../../src/utils/events/eventDates';

const PARADE = { start: '2027-02-09T14:00', end: '2027-02-09' };
const MARKET = { start: '2027-11-22', end: '2027-12-23' };
const LANTERN_WALK = { start: '2027-11-01', end: '2027-11-15', season: 'Around November 11' };

test.each([
  ['Expected Tue, Feb 9 at 2:00 PM', PARADE],
  ['Tue, Feb 9 at 2:00 PM', { ...PARADE, isConfirmed: true }],
  ['Expected Mon, Nov 22 – Thu, Dec 23', MARKET],
  ['Around November 11', LANTERN_WALK],
])('describes a date as "%s"', (expected, event) => {
  expect(describeEventDate(event)).toBe(expected);
});

test('lists an event on its last day under the current month', () => {
  expect([...groupUpcomingEvents([MARKET], '2027-12-23')]).toEqual([['December 2027', [MARKET]]]);
});

test('omits an event that has ended', () => {
  expect(groupUpcomingEvents([MARKET], '2027-12-24').size).toBe(0);
});

test('lists an event with only a season after the dated events of its month', () => {
  expect(groupUpcomingEvents([LANTERN_WALK, MARKET], '2027-01-09').get('November 2027')).toEqual([
    MARKET,
    LANTERN_WALK,
  ]);
});
