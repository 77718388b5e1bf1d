import {
  describeConvertedTime,
  formatAppointmentTime,
  isUpcoming,
  suggestTimeZone,
} from '../../../src/utils/appointments/appointmentTime';
import { BERLIN, CHICAGO, createAppointment } from '../../support/dateFixtures';

test.each([
  { timeZone: 'germany', phone: BERLIN, expected: '9:00 AM' },
  { timeZone: 'local', phone: BERLIN, expected: '9:00 AM' },
  { timeZone: 'germany', phone: CHICAGO, expected: '9:00 AM German time' },
  { timeZone: 'local', phone: CHICAGO, expected: '9:00 AM local time' },
])('formats $timeZone time in $phone.timeZoneName as $expected', ({ timeZone, phone, expected }) => {
  expect(formatAppointmentTime(createAppointment({ timeZone }), phone)).toBe(expected);
});

test.each([
  [{ date: '2027-03-12' }, 'That’s 2:00 AM where you are now.'],
  [{ date: '2027-03-19' }, 'That’s 3:00 AM where you are now.'],
  [{ time: '06:00' }, 'That’s 11:00 PM on Mon, February 15 where you are now.'],
  [{ timeZone: 'local' }, 'That’s 4:00 PM in Germany.'],
])('converts %o for a phone in Texas', (fields, expected) => {
  expect(describeConvertedTime(createAppointment(fields), CHICAGO)).toBe(expected);
});

test.each([
  { phase: 'incoming', date: '2027-02-13', phone: CHICAGO, expected: 'local' },
  { phase: 'incoming', date: '2027-02-14', phone: CHICAGO, expected: 'germany' },
  { phase: 'incoming', date: '2027-02-13', phone: BERLIN, expected: 'germany' },
  { phase: 'settled', date: '2027-02-13', phone: CHICAGO, expected: 'germany' },
  { phase: 'outbound', date: '2027-02-14', phone: BERLIN, expected: 'germany' },
  { phase: 'outbound', date: '2027-02-15', phone: BERLIN, expected: 'local' },
])(
  'suggests $expected for $date when $phase on 14 February, in $phone.timeZoneName',
  ({ phase, date, phone, expected }) => {
    expect(suggestTimeZone(date, { phase, keyDate: '2027-02-14' }, phone)).toBe(expected);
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
