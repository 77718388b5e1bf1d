import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminder, ReminderKind } from '../../utils/reminders/reminder';
import type { NotificationPermission, NotificationScheduler } from '../device/notificationScheduler';

/** From this API level, SCHEDULE_EXACT_ALARM is denied by default. */
const ANDROID_14_API_LEVEL = 34;

const ANDROID_CHANNELS: Record<ReminderKind, Notifications.NotificationChannelInput> = {
  appointment: { name: 'Appointments', importance: Notifications.AndroidImportance.HIGH },
  deadline: { name: 'Deadlines', importance: Notifications.AndroidImportance.HIGH },
  daily: { name: 'Daily reminder', importance: Notifications.AndroidImportance.DEFAULT, sound: null },
};

async function createAndroidChannel(kind: ReminderKind): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(kind, ANDROID_CHANNELS[kind]);
}

// `status` is unusable here: Android 13 reports `denied` before the first prompt.
function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

/** Only the calendar trigger holds a wall-clock time without a time zone, and only iOS implements it. */
function createTrigger({ kind, timestampMs, localTime }: Reminder): Notifications.NotificationTriggerInput {
  if (Platform.OS === 'ios' && localTime !== null) {
    const [year, month, day] = localTime.date.split('-').map(Number);
    const [hour, minute] = localTime.time.split(':').map(Number);
    return { type: Notifications.SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute };
  }
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: timestampMs, channelId: kind };
}

function addTapListener(listener: (route: string) => void): () => void {
  // The tap that launched the app can arrive both as the last response and as an event.
  let lastReminderId: string | null = null;

  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    const { identifier, content } = notification.request;
    Notifications.clearLastNotificationResponse();
    if (identifier === lastReminderId) return;
    lastReminderId = identifier;
    if (typeof content.data?.route === 'string') listener(content.data.route);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNativeNotificationScheduler(): NotificationScheduler {
  // Without a handler, a reminder that fires while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    requiresExactAlarmAccess: Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL,
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createAndroidChannel('deadline'); // Android 13 shows no prompt until a channel exists.
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async listPendingIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async scheduleReminder(reminder) {
      const { id, kind, title, body, route } = reminder;
      await createAndroidChannel(kind);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { route }, sound: kind !== 'daily' },
        trigger: createTrigger(reminder),
      });
    },
    cancelReminder: Notifications.cancelScheduledNotificationAsync,
    async clearReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    addTapListener,
  };
}
