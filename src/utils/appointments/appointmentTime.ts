import { APPOINTMENT_DURATION_MINUTES } from '../../config/appointmentLimits';
import { DATE_REMINDER_TIME } from '../../config/reminderLimits';
import { formatLongDate } from '../calendar/formatDate';
import { MILLISECONDS_PER_MINUTE, type IsoDate } from '../calendar/isoDate';
import {
  convertToTimestampMs,
  convertToWallClock,
  formatClockTime,
  germanTimeZone,
  type TimeZone,
} from '../calendar/wallClock';
import type { Move } from '../checklist/household';
import { joinDetails } from '../text/joinDetails';
import type { AppointmentTime, AppointmentTimeZone } from './appointment';

export const APPOINTMENT_DURATION_MS = APPOINTMENT_DURATION_MINUTES * MILLISECONDS_PER_MINUTE;

function resolveTimeZone({ timeZone }: AppointmentTime, phoneTimeZone: TimeZone): TimeZone {
  return timeZone === 'germany' ? germanTimeZone : phoneTimeZone;
}

/** An appointment without a time starts at DATE_REMINDER_TIME. */
export function getStartTimestampMs(appointment: AppointmentTime, phoneTimeZone: TimeZone): number {
  const wallClock = { date: appointment.date, time: appointment.time ?? DATE_REMINDER_TIME };
  return convertToTimestampMs(wallClock, resolveTimeZone(appointment, phoneTimeZone));
}

export function getReminderTimestampMs(
  appointment: AppointmentTime,
  reminderMinutes: number,
  phoneTimeZone: TimeZone,
): number {
  return getStartTimestampMs(appointment, phoneTimeZone) - reminderMinutes * MILLISECONDS_PER_MINUTE;
}

/** An appointment without a time is upcoming until its day ends. */
export function isUpcoming(appointment: AppointmentTime, nowMs: number, phoneTimeZone: TimeZone): boolean {
  if (appointment.time === null) {
    return appointment.date >= convertToWallClock(nowMs, resolveTimeZone(appointment, phoneTimeZone)).date;
  }
  return nowMs < getStartTimestampMs(appointment, phoneTimeZone) + APPOINTMENT_DURATION_MS;
}

/** Compares the offsets at the appointment's start, because US and German clocks change on different dates. */
export function doTimeZonesDiffer(appointment: AppointmentTime, phoneTimeZone: TimeZone): boolean {
  const startMs = getStartTimestampMs(appointment, phoneTimeZone);
  return phoneTimeZone.getUtcOffsetMinutes(startMs) !== germanTimeZone.getUtcOffsetMinutes(startMs);
}

/** Returns `local` if the move puts the household outside Germany on `date`. */
export function suggestTimeZone(
  date: IsoDate,
  { phase, keyDate }: Pick<Move, 'phase' | 'keyDate'>,
  phoneTimeZone: TimeZone,
): AppointmentTimeZone {
  const isAfterDeparture = phase === 'outbound' && keyDate !== null && date > keyDate;
  const isBeforeArrival = phase === 'incoming' && (keyDate === null || date < keyDate);
  const isPhoneAbroad = doTimeZonesDiffer({ date, time: null, timeZone: 'germany' }, phoneTimeZone);
  return isAfterDeparture || (isBeforeArrival && isPhoneAbroad) ? 'local' : 'germany';
}

/** "9:00 AM", followed by the time zone where the two differ. Returns null if there is no time. */
export function formatAppointmentTime(appointment: AppointmentTime, phoneTimeZone: TimeZone): string | null {
  if (appointment.time === null) return null;
  const timeText = formatClockTime(appointment.time);
  if (!doTimeZonesDiffer(appointment, phoneTimeZone)) return timeText;
  return `${timeText} ${appointment.timeZone === 'germany' ? 'German' : 'local'} time`;
}

/** "Mon, June 7 · 10:30 AM" */
export function formatAppointmentStart(
  appointment: AppointmentTime,
  phoneTimeZone: TimeZone,
  today?: IsoDate,
): string {
  return joinDetails([
    formatLongDate(appointment.date, today),
    formatAppointmentTime(appointment, phoneTimeZone),
  ]);
}

/** Gives the start in the other of the two time zones. Returns null without a time or where they agree. */
export function describeConvertedTime(appointment: AppointmentTime, phoneTimeZone: TimeZone): string | null {
  if (appointment.time === null || !doTimeZonesDiffer(appointment, phoneTimeZone)) return null;
  const isGermanTime = appointment.timeZone === 'germany';
  const startMs = getStartTimestampMs(appointment, phoneTimeZone);
  const { date, time } = convertToWallClock(startMs, isGermanTime ? phoneTimeZone : germanTimeZone);
  const dateText = date === appointment.date ? '' : ` on ${formatLongDate(date)}`;
  return `That’s ${formatClockTime(time)}${dateText} ${isGermanTime ? 'where you are now' : 'in Germany'}.`;
}
