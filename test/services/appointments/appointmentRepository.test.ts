import { listAppointments, saveAppointment } from '../../../src/services/appointments/appointmentRepository';
import { createAppointment } from '../../support/dateFixtures';
import { openMigratedDatabase } from '../../support/testDatabase';

test('returns every field as it was saved', async () => {
  const database = await openMigratedDatabase();
  const appointment = createAppointment({
    title: "Müller's; --",
    placeId: 'housing-office',
    eventId: 'fair/2027',
  });

  saveAppointment(database, appointment);

  expect(listAppointments(database)).toEqual([appointment]);
});

test('stores an event occurrence once', async () => {
  const database = await openMigratedDatabase();
  saveAppointment(database, createAppointment({ id: 'first', eventId: 'fair/2027' }));

  saveAppointment(database, createAppointment({ id: 'second', eventId: 'fair/2027' }));

  expect(listAppointments(database)).toMatchObject([{ id: 'first' }]);
});

test.each([
  { date: '16.02.2027' },
  { time: '9:00' },
  { timeZone: 'utc' },
  { title: '' },
  { reminderMinutes: -1 },
])('rejects %o', async (fields) => {
  const database = await openMigratedDatabase();

  expect(() => saveAppointment(database, createAppointment(fields))).toThrow('CHECK constraint failed');
});
