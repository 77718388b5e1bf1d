import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { HOME_APPOINTMENT_COUNT } from '../../config/appointmentLimits';
import { useUpcomingAppointments } from '../../services/appointments/appointmentQueries';
import { useDependencies } from '../../services/dependencies';
import { useToday } from '../../services/time/useClockValue';
import { getAppointmentRoute } from '../../utils/appointments/appointment';
import { formatAppointmentStart } from '../../utils/appointments/appointmentTime';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function NextAppointments(): ReactNode {
  const { clock } = useDependencies();
  const today = useToday();
  const appointments = useUpcomingAppointments().slice(0, HOME_APPOINTMENT_COUNT);
  return (
    <RowGroup>
      {appointments.map((appointment) => (
        <ListRow
          key={appointment.id}
          icon={Calendar}
          title={appointment.title}
          subtitle={formatAppointmentStart(appointment, clock, today)}
          onPress={() => router.navigate(getAppointmentRoute(appointment.id))}
        />
      ))}
    </RowGroup>
  );
}
