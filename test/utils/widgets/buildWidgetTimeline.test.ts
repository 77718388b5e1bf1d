import { buildWidgetTimeline } from '../../../src/utils/widgets/buildWidgetTimeline';
import { createTemplate } from '../../support/checklistFixtures';
import { BERLIN, CHICAGO, createChecklist, listWallClockTimes } from '../../support/dateFixtures';

const checklist = createChecklist([
  createTemplate('due-january-11', { keyOffset: -34 }),
  createTemplate('undated'),
]);

function buildTimeline({ now = '2027-01-09T12:00Z', timeZone = BERLIN } = {}) {
  return buildWidgetTimeline(checklist, Date.parse(now), timeZone);
}

function selectContent(timeline, isoTimestamp) {
  return timeline.findLast(({ timestampMs }) => timestampMs <= Date.parse(isoTimestamp)).content;
}

test.each([
  ['2027-01-12T07:00+01:00', '33 days to go'],
  ['2027-02-13T23:59+01:00', '1 day to go'],
  ['2027-02-14T00:00+01:00', 'Today is arrival day'],
  ['2027-02-16T00:00+01:00', 'Day 2 since arrival'],
])('built on 9 January, reads at %s "%s"', (isoTimestamp, expected) => {
  const { figure, caption } = selectContent(buildTimeline(), isoTimestamp);

  expect(`${figure} ${caption}`).toBe(expected);
});

test.each([
  ['2027-01-10T07:00+01:00', { text: 'Monday', urgency: 'normal' }],
  ['2027-01-11T07:00+01:00', { text: 'Due today', urgency: 'urgent' }],
  ['2027-01-12T07:00+01:00', { text: '1 day overdue', urgency: 'overdue' }],
])('gives a task due on 11 January, at %s, the status %o', (isoTimestamp, expected) => {
  expect(selectContent(buildTimeline(), isoTimestamp).tasks[0].status).toEqual(expected);
});

test('advances at local midnight across the German clock change', () => {
  const timeline = buildTimeline({ now: '2027-03-27T12:00+01:00' });

  expect(listWallClockTimes(timeline.slice(1, 3), BERLIN)).toEqual(['2027-03-28 00:00', '2027-03-29 00:00']);
});

test('advances at midnight in Texas before the flight', () => {
  const timeline = buildTimeline({ now: '2027-02-13T23:58-06:00', timeZone: CHICAGO });

  expect(listWallClockTimes(timeline.slice(0, 2), CHICAGO)).toEqual(['2027-02-13 23:58', '2027-02-14 00:00']);
});

test('advances at German midnight after the flight, when built in Texas', () => {
  expect(selectContent(buildTimeline({ timeZone: CHICAGO }), '2027-02-15T00:00+01:00').figure).toBe('Day 1');
});

test('asks for a refresh instead of showing an outdated count after its last day', () => {
  expect(selectContent(buildTimeline(), '2027-06-01T12:00Z')).toMatchObject({
    figure: 'Hallo',
    summary: 'Tap to refresh',
  });
});

test('holds no null or undefined, which a property list cannot store', () => {
  const json = JSON.stringify(buildTimeline(), (_key, value) => value ?? null);

  expect(json).not.toContain('null');
});
