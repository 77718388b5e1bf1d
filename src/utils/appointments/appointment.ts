import type { IsoDate } from '../calendar/isoDate';
import type { ClockTime } from '../calendar/wallClock';

/** `local` is the time zone that the phone is in when the appointment takes place. */
export type AppointmentTimeZone = 'germany' | 'local';

export type AppointmentTime = {
  date: IsoDate;
  /** Null if only the date is known. */
  time: ClockTime | null;
  timeZone: AppointmentTimeZone;
};

export type Appointment = AppointmentTime & {
  id: string;
  title: string;
  /** Free text, or the name of the directory entry `placeId`. Empty if there is no place. */
  place: string;
  placeId: string | null;
  /** Minutes before the start; null for no reminder. */
  reminderMinutes: number | null;
  /** The event occurrence that this appointment was saved from. */
  eventId: string | null;
};

export const DEFAULT_REMINDER_MINUTES = 60;

export const REMINDER_OPTIONS = [
  { value: null, label: 'None' },
  { value: 15, label: '15 minutes' },
  { value: 60, label: '1 hour' },
  { value: 120, label: '2 hours' },
  { value: 1440, label: '1 day' },
  { value: 10_080, label: '1 week' },
];

export const TIME_ZONE_LABELS: Record<AppointmentTimeZone, string> = {
  germany: 'German time',
  local: 'Local time',
};

export function getAppointmentRoute(appointmentId: string): string {
  return `/dates/${appointmentId}`;
}
