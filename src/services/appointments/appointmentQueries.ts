import type { Appointment } from '../../utils/appointments/appointment';
import { getStartTimestampMs, isUpcoming } from '../../utils/appointments/appointmentTime';
import { useDatabaseMutation, type DatabaseMutation } from '../database/useDatabaseMutation';
import { useDatabaseQuery } from '../database/useDatabaseQuery';
import { useDependencies } from '../dependencies';
import { useMinuteTimestampMs } from '../time/useClockValue';
import { deleteAppointment, listAppointments, saveAppointment } from './appointmentRepository';

const appointmentsQueryKey = ['appointments'];

export function useAppointmentsQuery(): Appointment[] {
  return useDatabaseQuery(appointmentsQueryKey, listAppointments);
}

/** Ordered by start, across both time zones. */
export function useUpcomingAppointments(): Appointment[] {
  const { clock } = useDependencies();
  const nowMs = useMinuteTimestampMs();
  return useAppointmentsQuery()
    .filter((appointment) => isUpcoming(appointment, nowMs, clock))
    .sort((left, right) => getStartTimestampMs(left, clock) - getStartTimestampMs(right, clock));
}

export function useSaveAppointmentMutation(): DatabaseMutation<Appointment> {
  return useDatabaseMutation([appointmentsQueryKey], ({ database }, appointment: Appointment) =>
    saveAppointment(database, appointment),
  );
}

/** Resolves to the deleted appointment, so that saving it again undoes the deletion. */
export function useDeleteAppointmentMutation(): DatabaseMutation<Appointment, Appointment> {
  return useDatabaseMutation([appointmentsQueryKey], ({ database }, appointment: Appointment) => {
    deleteAppointment(database, appointment.id);
    return appointment;
  });
}
