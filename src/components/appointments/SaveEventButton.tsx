import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import {
  useAppointmentsQuery,
  useSaveAppointmentMutation,
} from '../../services/appointments/appointmentQueries';
import { useDependencies } from '../../services/dependencies';
import { useRequestNotificationPermissionMutation } from '../../services/reminders/permissionQueries';
import { getAppointmentRoute } from '../../utils/appointments/appointment';
import {
  createEventAppointment,
  type EventOccurrence,
} from '../../utils/appointments/createEventAppointment';
import { Button } from '../ui/Button';

export function SaveEventButton(occurrence: EventOccurrence): ReactNode {
  const { clock, randomSource } = useDependencies();
  const savedAppointment = useAppointmentsQuery().find(({ eventId }) => eventId === occurrence.eventId);
  const saveAppointmentMutation = useSaveAppointmentMutation();
  const requestPermissionMutation = useRequestNotificationPermissionMutation();

  function saveEvent(): void {
    const appointment = createEventAppointment(occurrence, randomSource.createUuid(), clock.getTimestampMs());
    saveAppointmentMutation.mutate(appointment, {
      onSuccess() {
        if (appointment.reminderMinutes !== null) requestPermissionMutation.mutate();
      },
    });
  }

  if (!savedAppointment) {
    return <Button label="Save to Dates" icon={CalendarPlus} onPress={saveEvent} />;
  }
  return (
    <Button
      label="Saved to Dates"
      icon={CalendarCheck}
      variant="secondary"
      onPress={() => router.navigate(getAppointmentRoute(savedAppointment.id))}
    />
  );
}
