import { saveAppointment } from '../../src/services/appointments/appointmentRepository';
import { getToday } from '../../src/services/device/clock';
import { saveProfile } from '../../src/services/profile/profileRepository';
import { addCalendarDays } from '../../src/utils/calendar/isoDate';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import type { SeedDependencies } from './support/seedHousehold';

const SAMPLE_APPOINTMENTS = [
  { offsetDays: -5, time: '14:00', title: 'Passport photos', place: '' },
  { offsetDays: 4, time: '15:00', title: 'Call with the Housing Office', place: '' },
  { offsetDays: 15, time: '10:30', title: 'Vet: pet health certificate', place: 'Vet clinic' },
  { offsetDays: 25, time: '09:00', title: 'Housing briefing', place: 'Vogelweh' },
  { offsetDays: 35, time: null, title: 'House viewing', place: 'Mackenbach' },
];

export function seedAppointments({ database, clock, randomSource }: SeedDependencies): void {
  for (const { offsetDays, ...fields } of SAMPLE_APPOINTMENTS) {
    saveAppointment(database, {
      ...fields,
      id: randomSource.createUuid(),
      date: addCalendarDays(getToday(clock), offsetDays),
      timeZone: 'germany',
      placeId: null,
      reminderMinutes: 60,
      eventId: null,
    });
  }
}

export function seedGrantedNotifications(dependencies: FakeDependencies): void {
  saveProfile(dependencies, { notifyDaily: true });
  dependencies.notificationScheduler.permission = 'granted';
}

export function seedDeniedNotifications(dependencies: FakeDependencies): void {
  saveProfile(dependencies, { notifyDaily: true });
  dependencies.notificationScheduler.permission = 'denied';
}
