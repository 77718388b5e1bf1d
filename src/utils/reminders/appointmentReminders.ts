import { getAppointmentRoute, type Appointment } from '../appointments/appointment';
import { formatAppointmentStart, getReminderTimestampMs } from '../appointments/appointmentTime';
import { addCalendarDays } from '../calendar/isoDate';
import { convertToWallClock } from '../calendar/wallClock';
import { joinDetails } from '../text/joinDetails';
import { predictTimeZone, type TimeZoneContext } from './predictTimeZone';
import type { ReminderCandidate } from './reminder';

export function listAppointmentCandidates(
  appointments: readonly Appointment[],
  context: TimeZoneContext,
): ReminderCandidate[] {
  // East of Germany, the phone's date can be one day ahead of an upcoming appointment's.
  const earliestDate = addCalendarDays(context.today, -1);
  return appointments.flatMap((appointment) => {
    if (appointment.reminderMinutes === null || appointment.date < earliestDate) return [];
    const timeZone = predictTimeZone(appointment.date, context);
    const timestampMs = getReminderTimestampMs(appointment, appointment.reminderMinutes, timeZone);
    const localTime = appointment.timeZone === 'local' ? convertToWallClock(timestampMs, timeZone) : null;
    return {
      kind: 'appointment',
      sourceId: appointment.id,
      route: getAppointmentRoute(appointment.id),
      trigger: { timestampMs, localTime },
      isFromUserInput: true,
      formatText: () => ({
        title: appointment.title,
        body: joinDetails([formatAppointmentStart(appointment, context.phoneTimeZone), appointment.place]),
      }),
    };
  });
}
