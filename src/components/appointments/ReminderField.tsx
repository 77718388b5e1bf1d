import type { ReactNode } from 'react';
import { DATE_REMINDER_TIME } from '../../config/reminderLimits';
import { useDependencies } from '../../services/dependencies';
import { useNotificationPermissionQuery } from '../../services/reminders/permissionQueries';
import { useMinuteTimestampMs } from '../../services/time/useClockValue';
import { REMINDER_OPTIONS, type AppointmentTime } from '../../utils/appointments/appointment';
import { getReminderTimestampMs } from '../../utils/appointments/appointmentTime';
import { formatClockTime } from '../../utils/calendar/wallClock';
import { MissingPermissionBanner } from '../reminders/MissingPermissionBanner';
import { ChoiceField } from '../ui/form/ChoiceField';

type ReminderFieldProps = {
  appointmentTime: AppointmentTime | null;
  value: number | null;
  onChange: (reminderMinutes: number | null) => void;
};

export function ReminderField({ appointmentTime, value, onChange }: ReminderFieldProps): ReactNode {
  const { clock } = useDependencies();
  const nowMs = useMinuteTimestampMs();
  const permission = useNotificationPermissionQuery();

  function getHint(): string | undefined {
    if (appointmentTime === null || value === null) return undefined;
    if (getReminderTimestampMs(appointmentTime, value, clock) <= nowMs) {
      return 'That moment has already passed, so you won’t get this reminder.';
    }
    if (appointmentTime.time !== null) return undefined;
    return `With no time set, this counts back from ${formatClockTime(DATE_REMINDER_TIME)}.`;
  }

  return (
    <>
      <ChoiceField
        label="Remind me before"
        hint={getHint()}
        options={REMINDER_OPTIONS}
        value={value}
        onChange={onChange}
      />
      {value !== null && permission === 'denied' && (
        <MissingPermissionBanner message="You won’t get this reminder." />
      )}
    </>
  );
}
