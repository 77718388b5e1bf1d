import type { ReactNode } from 'react';
import { useUpcomingAppointments } from '../../services/appointments/appointmentQueries';
import { useProfileQuery } from '../../services/profile/profileQueries';
import { formatList } from '../../utils/text/formatList';
import { MissingPermissionBanner } from './MissingPermissionBanner';
import { useAreDeadlineRemindersOn } from './useAreDeadlineRemindersOn';

/** The Home banner. It appears only if the missing permission blocks a reminder that is turned on. */
export function NotificationPermissionBanner(): ReactNode {
  const areDeadlineRemindersOn = useAreDeadlineRemindersOn();
  const hasAppointmentReminder = useUpcomingAppointments().some(
    ({ reminderMinutes }) => reminderMinutes !== null,
  );
  const isDailyReminderOn = useProfileQuery()?.notifyDaily ?? false;
  const subjects = [
    areDeadlineRemindersOn && 'deadlines',
    hasAppointmentReminder && 'appointments',
    isDailyReminderOn && 'daily tasks',
  ].filter((subject) => subject !== false);
  if (subjects.length === 0) return null;
  return <MissingPermissionBanner message={`You’ll miss reminders for ${formatList(subjects)}.`} />;
}
