import { createEventAppointment } from '../../../src/utils/appointments/createEventAppointment';

const OCCURRENCE = {
  eventId: 'fair/2027',
  title: 'Fair',
  date: '2027-05-21',
  time: '18:00',
  place: 'Messeplatz',
};

test.each([
  ['2027-05-01T12:00+02:00', 1440],
  ['2027-05-21T12:00+02:00', 60],
  ['2027-05-21T17:30+02:00', null],
])('saved at %s, has reminderMinutes=%s', (now, expected) => {
  expect(createEventAppointment(OCCURRENCE, 'id', Date.parse(now)).reminderMinutes).toBe(expected);
});
