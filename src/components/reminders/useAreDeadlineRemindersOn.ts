import { usePreferenceQuery } from '../../services/preferences/preferenceQueries';
import { useNotificationPermissionQuery } from '../../services/reminders/permissionQueries';
import { notifyDeadlinesPreference } from '../../services/reminders/reminderPreferences';

/** The preference defaults to true, but is presented as off until the user has answered the system prompt. */
export function useAreDeadlineRemindersOn(): boolean {
  const permission = useNotificationPermissionQuery();
  return usePreferenceQuery(notifyDeadlinesPreference) && permission !== 'requestable';
}
