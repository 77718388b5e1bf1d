import { germanTimeZone } from '../calendar/wallClock';
import type { Appointment } from './appointment';
import { getReminderTimestampMs } from './appointmentTime';

/** In order of preference. */
const EVENT_REMINDER_MINUTES = [1440, 60];

/** `eventId` identifies one occurrence. `time` is German time, or null if the start time is unknown. */
export type EventOccurrence = Pick<Appointment, 'title' | 'date' | 'time' | 'place'> & { eventId: string };

/** The appointment gets the first reminder in EVENT_REMINDER_MINUTES that is still after `nowMs`. */
export function createEventAppointment(occurrence: EventOccurrence, id: string, nowMs: number): Appointment {
  const appointment = { ...occurrence, id, placeId: null, timeZone: 'germany' as const };
  const reminderMinutes = EVENT_REMINDER_MINUTES.find(
    (minutes) => getReminderTimestampMs(appointment, minutes, germanTimeZone) > nowMs,
  );
  return { ...appointment, reminderMinutes: reminderMinutes ?? null };
}
