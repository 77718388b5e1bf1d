import {
  describeConvertedTime,
  formatAppointmentTime,
  isUpcoming,
  suggestTimeZone,
} from '../../../src/utils/appointments/appointmentTime';
import { BERLIN, CHICAGO, createAppointment } from '../../support/dateFixtures';

test.each([
  { timeZone: 'germany', phoneTimeZone: BERLIN, expected: '9:00 AM' },
  { timeZone: 'local', phoneTimeZone: BERLIN, expected: '9:00 AM' },
  { timeZone: 'germany', phoneTimeZone: CHICAGO, expected: '9:00 AM German time' },
  { timeZone: 'local', phoneTimeZone: CHICAGO, expected: '9:00 AM local time' },
])(
  'formats $timeZone time in $phoneTimeZone.timeZoneName as $expected',
  ({ timeZone, phoneTimeZone, expected }) => {
    expect(formatAppointmentTime(createAppointment({ timeZone }), phoneTimeZone)).toBe(expected);
  },
);

test.each([
  [{ date: '2027-03-12' }, 'That’s 2:00 AM where you are now.'],
  [{ date: '2027-03-19' }, 'That’s 3:00 AM where you are now.'],
  [{ time: '06:00' }, 'That’s 11:00 PM on Mon, February 15 where you are now.'],
  [{ timeZone: 'local' }, 'That’s 4:00 PM in Germany.'],
])('converts %o for a phone in Texas', (fields, expected) => {
  expect(describeConvertedTime(createAppointment(fields), CHICAGO)).toBe(expected);
});

test.each([
  { phase: 'incoming', date: '2027-02-13', phoneTimeZone: CHICAGO, expected: 'local' },
  { phase: 'incoming', date: '2027-02-14', phoneTimeZone: CHICAGO, expected: 'germany' },
  { phase: 'incoming', date: '2027-02-13', phoneTimeZone: BERLIN, expected: 'germany' },
  { phase: 'settled', date: '2027-02-13', phoneTimeZone: CHICAGO, expected: 'germany' },
  { phase: 'outbound', date: '2027-02-14', phoneTimeZone: BERLIN, expected: 'germany' },
  { phase: 'outbound', date: '2027-02-15', phoneTimeZone: BERLIN, expected: 'local' },
])(
  'suggests $expected for $date when $phase on 14 February, in $phoneTimeZone.timeZoneName',
  ({ phase, date, phoneTimeZone, expected }) => {
    expect(suggestTimeZone(date, { phase, keyDate: '2027-02-14' }, phoneTimeZone)).toBe(expected);
  },
);

test.each([
  { time: '09:00', now: '2027-02-16T09:59+01:00', expected: true },
  { time: '09:00', now: '2027-02-16T10:00+01:00', expected: false },
  { time: null, now: '2027-02-16T23:59+01:00', expected: true },
  { time: null, now: '2027-02-17T00:00+01:00', expected: false },
])('isUpcoming is $expected at $now for time=$time on 16 February', ({ time, now, expected }) => {
  expect(isUpcoming(createAppointment({ time }), Date.parse(now), CHICAGO)).toBe(expected);
});
