import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import { useProfileQuery } from '../../services/profile/profileQueries';
import { useNotificationPermissionQuery } from '../../services/reminders/permissionQueries';
import { notifyDeadlinesPreference } from '../../services/reminders/reminderPreferences';

/**
 * "Not now" in onboarding turns off the daily reminder and leaves the system prompt unanswered. The preference
 * stays true, so that a later grant starts the deadline reminders, but is presented as off until then.
 */
export function useAreDeadlineRemindersOn(): boolean {
  const permission = useNotificationPermissionQuery();
  const isDailyReminderOn = useProfileQuery()?.notifyDaily ?? false;
  const isPostponed = permission === 'requestable' && !isDailyReminderOn;
  return usePreferenceQuery(notifyDeadlinesPreference) && !isPostponed;
}
