import ICAL from 'ical.js';
import { createCalendarFile } from '../../../src/utils/appointments/createCalendarFile';
import { createAppointment } from '../../support/dateFixtures';

/** Reads the file back with an independent parser. */
function parseEvent(fields = {}) {
  const text = createCalendarFile(createAppointment(fields), Date.parse('2027-01-09T12:00Z'));
  return new ICAL.Event(new ICAL.Component(ICAL.parse(text)).getFirstSubcomponent('vevent'));
}

test.each([
  ['German winter time as UTC', {}, '2027-02-16T08:00:00Z'],
  ['German summer time as UTC', { date: '2027-03-29' }, '2027-03-29T07:00:00Z'],
  ['local time as a floating time', { timeZone: 'local' }, '2027-02-16T09:00:00'],
  ['a missing time as a date', { time: null }, '2027-02-16'],
])('writes %s', (_description, fields, expected) => {
  expect(parseEvent(fields).startDate.toString()).toBe(expected);
});

test('ends one hour after the start', () => {
  expect(parseEvent().endDate.toString()).toBe('2027-02-16T09:00:00Z');
});

test('uses the appointment id as the UID', () => {
  expect(parseEvent().uid).toBe('briefing');
});

test('preserves separators, line breaks and umlauts in a folded line', () => {
  const text = `Müller, Söhne; C:\\Büro\nEND:VEVENT ${'ü'.repeat(60)}`;

  const { summary, location } = parseEvent({ title: text, place: text });

  expect([summary, location]).toEqual([text, text]);
});
