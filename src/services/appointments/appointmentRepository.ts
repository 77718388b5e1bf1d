import type { Appointment } from '../../utils/appointments/appointment';
import type { Database } from '../device/database';

export function listAppointments(database: Database): Appointment[] {
  return database.selectRows<Appointment>(
    `SELECT id, title, date, time, time_zone AS timeZone, place, place_id AS placeId,
            reminder_minutes AS reminderMinutes, event_id AS eventId
     FROM appointments ORDER BY date, time, id`,
  );
}

/** Inserts or updates by id. Does nothing if another appointment already has the same eventId. */
export function saveAppointment(database: Database, appointment: Appointment): void {
  const { id, title, date, time, timeZone, place, placeId, reminderMinutes, eventId } = appointment;
  database.runStatement(
    `INSERT INTO appointments (id, title, date, time, time_zone, place, place_id, reminder_minutes, event_id)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, date = excluded.date, time = excluded.time, time_zone = excluded.time_zone,
       place = excluded.place, place_id = excluded.place_id, reminder_minutes = excluded.reminder_minutes
     ON CONFLICT (event_id) DO NOTHING`,
    [id, title, date, time, timeZone, place, placeId, reminderMinutes, eventId],
  );
}

export function deleteAppointment(database: Database, appointmentId: string): void {
  database.runStatement('DELETE FROM appointments WHERE id = ?', [appointmentId]);
}
