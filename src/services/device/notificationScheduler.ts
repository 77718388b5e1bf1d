import type { Reminder } from '../../utils/reminders/reminder';

/** `requestable`: the system prompt can still be shown. `denied`: only the system settings can grant it. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

/** Local notifications. */
export type NotificationScheduler = {
  /** True where reminders can be late until the user allows exact alarms in the system settings. */
  requiresExactAlarmAccess: boolean;
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the permission is `requestable`. */
  requestPermission(): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending reminder that has the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /** Cancels every pending reminder and removes the delivered ones from the notification center. */
  clearReminders(): Promise<void>;
  /** Reports each tap once, including the one that launched the app. Returns the unsubscribe function. */
  addTapListener(listener: (route: string) => void): () => void;
};
