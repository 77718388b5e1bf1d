import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useDependencies } from '../../services/dependencies';
import { useSavePreferenceMutation } from '../../services/preferences/preferenceQueries';
import { useProfileQuery, useSaveProfileMutation } from '../../services/profile/profileQueries';
import { useRequestNotificationPermissionMutation } from '../../services/reminders/permissionQueries';
import { notifyDeadlinesPreference } from '../../services/reminders/reminderPreferences';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';
import { DailyHourRow } from './DailyHourRow';
import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { useAreDeadlineRemindersOn } from './useAreDeadlineRemindersOn';

export function ReminderSettings(): ReactNode {
  const { linkOpener, notificationScheduler } = useDependencies();
  const profile = useProfileQuery();
  const areDeadlineRemindersOn = useAreDeadlineRemindersOn();
  const saveProfileMutation = useSaveProfileMutation();
  const saveNotifyDeadlinesMutation = useSavePreferenceMutation(notifyDeadlinesPreference);
  const requestPermissionMutation = useRequestNotificationPermissionMutation();
  if (profile === null) return null;

  function setDailyReminder(isOn: boolean): void {
    saveProfileMutation.mutate({ notifyDaily: isOn });
    if (isOn) requestPermissionMutation.mutate();
  }

  function setDeadlineReminders(isOn: boolean): void {
    saveNotifyDeadlinesMutation.mutate(isOn);
    if (isOn) requestPermissionMutation.mutate();
  }

  return (
    <Section title="Reminders">
      <NotificationPermissionBanner />
      <RowGroup>
        <SwitchRow
          icon={Sunrise}
          title="Daily reminder"
          subtitle="Silent when nothing is due"
          value={profile.notifyDaily}
          onChange={setDailyReminder}
        />
        {profile.notifyDaily && (
          <DailyHourRow
            hour={profile.dailyHour}
            onChange={(dailyHour) => saveProfileMutation.mutate({ dailyHour })}
          />
        )}
        <SwitchRow
          icon={AlarmClock}
          title="Deadline alerts"
          subtitle="For tasks, receipts and letters"
          value={areDeadlineRemindersOn}
          onChange={setDeadlineReminders}
        />
        {notificationScheduler.requiresExactAlarmAccess && (
          <ListRow
            icon={Timer}
            title="Get reminders on time"
            subtitle="Allow “Alarms & reminders” in your phone’s settings, or they can be up to an hour late."
            onPress={() => void linkOpener.openSystemSettings()}
          />
        )}
        <ListRow
          icon={LayoutGrid}
          tone="neutral"
          title="Home screen widget"
          subtitle="To add it, touch and hold your home screen, then look for Hallo K‑Town under widgets."
        />
      </RowGroup>
    </Section>
  );
}
