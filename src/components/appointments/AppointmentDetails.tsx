import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useContent } from '../../services/content/contentQueries';
import { useDependencies } from '../../services/dependencies';
import { useMinuteTimestampMs, useToday } from '../../services/time/useClockValue';
import type { Appointment } from '../../utils/appointments/appointment';
import {
  describeConvertedTime,
  formatAppointmentTime,
  isUpcoming,
} from '../../utils/appointments/appointmentTime';
import { describeReminder, formatRelativeDay } from '../../utils/appointments/describeAgendaItem';
import { formatLongDate } from '../../utils/calendar/formatDate';
import { MissingPermissionBanner } from '../reminders/MissingPermissionBanner';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ClosedDayWarnings } from './ClosedDayWarnings';

export function AppointmentDetails({ appointment }: { appointment: Appointment }): ReactNode {
  const { clock } = useDependencies();
  const today = useToday();
  const isAppointmentUpcoming = isUpcoming(appointment, useMinuteTimestampMs(), clock);
  const directoryPlace = useContent().places.find(({ id }) => id === appointment.placeId);
  const hasReminder = appointment.reminderMinutes !== null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Calendar}
          title={formatLongDate(appointment.date, today)}
          subtitle={formatRelativeDay(appointment.date, today)}
        />
        <ListRow
          icon={Clock}
          title={formatAppointmentTime(appointment, clock) ?? 'No time set'}
          subtitle={describeConvertedTime(appointment, clock)}
        />
        {appointment.place !== '' && (
          <ListRow
            icon={MapPin}
            title={appointment.place}
            subtitle={directoryPlace && 'Open in the directory'}
            onPress={directoryPlace && (() => router.push(`/places/${directoryPlace.id}`))}
          />
        )}
        <ListRow
          icon={hasReminder ? Bell : BellOff}
          tone={hasReminder ? 'primary' : 'neutral'}
          title={describeReminder(appointment)}
        />
      </RowGroup>
      {isAppointmentUpcoming && <ClosedDayWarnings date={appointment.date} />}
      {isAppointmentUpcoming && hasReminder && (
        <MissingPermissionBanner message="You won’t get this reminder." />
      )}
    </>
  );
}
