import { ICalCalendar, type ICalEventData } from 'ical-generator';
import type { TimeZone } from '../calendar/wallClock';
import type { Appointment } from './appointment';
import { APPOINTMENT_DURATION_MS, getStartTimestampMs } from './appointmentTime';

const PRODUCT_ID = { company: 'Hallo K-Town', product: 'Dates' };

// ical-generator writes the UTC fields of a Date, so a floating or all-day value is passed as if it were UTC.
const utcTimeZone: TimeZone = { getUtcOffsetMinutes: () => 0 };

function createEventTimes(appointment: Appointment): ICalEventData {
  if (appointment.time === null) return { allDay: true, start: new Date(appointment.date) };
  const startMs = getStartTimestampMs(appointment, utcTimeZone);
  return {
    floating: appointment.timeZone === 'local',
    start: new Date(startMs),
    end: new Date(startMs + APPOINTMENT_DURATION_MS),
  };
}

/**
 * Returns an iCalendar document. German time becomes a UTC instant, and local time a floating time. It has no
 * alarm, which would duplicate the app's own reminder.
 */
export function createCalendarFile(appointment: Appointment, nowMs: number): string {
  const calendar = new ICalCalendar({ prodId: PRODUCT_ID });
  calendar.createEvent({
    ...createEventTimes(appointment),
    id: appointment.id,
    stamp: new Date(nowMs),
    summary: appointment.title,
    location: appointment.place || null,
  });
  return calendar.toString();
}
