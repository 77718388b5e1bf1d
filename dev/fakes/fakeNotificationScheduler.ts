import type { Clock } from '../../src/services/device/clock';
import type {
  NotificationPermission,
  NotificationScheduler,
} from '../../src/services/device/notificationScheduler';
import type { Reminder } from '../../src/utils/reminders/reminder';

export type FakeNotificationScheduler = NotificationScheduler & {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  pendingReminders: Reminder[];
  deliveredReminders: Reminder[];
  /** Moves the reminders that are due at the clock's time to `deliveredReminders`. */
  deliverDueReminders(): void;
  /** Without a listener, the tap is kept for the next one, as on a cold start. */
  tapReminder(reminder: Pick<Reminder, 'route'>): void;
};

export function createFakeNotificationScheduler(clock: Clock): FakeNotificationScheduler {
  let tapListener: ((route: string) => void) | null = null;
  let launchRoute: string | null = null;
  return {
    requiresExactAlarmAccess: false,
    permission: 'requestable',
    promptResult: 'granted',
    pendingReminders: [],
    deliveredReminders: [],
    async getPermission() {
      return this.permission;
    },
    async requestPermission() {
      if (this.permission === 'requestable') this.permission = this.promptResult;
      return this.permission;
    },
    async listPendingIds() {
      return this.pendingReminders.map(({ id }) => id);
    },
    async scheduleReminder(reminder) {
      this.pendingReminders = [...this.pendingReminders.filter(({ id }) => id !== reminder.id), reminder];
    },
    async cancelReminder(reminderId) {
      this.pendingReminders = this.pendingReminders.filter(({ id }) => id !== reminderId);
    },
    async clearReminders() {
      this.pendingReminders = [];
      this.deliveredReminders = [];
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchRoute !== null) listener(launchRoute);
      launchRoute = null;
      return () => {
        tapListener = null;
      };
    },
    deliverDueReminders() {
      const nowMs = clock.getTimestampMs();
      this.deliveredReminders.push(
        ...this.pendingReminders.filter(({ timestampMs }) => timestampMs <= nowMs),
      );
      this.pendingReminders = this.pendingReminders.filter(({ timestampMs }) => timestampMs > nowMs);
    },
    tapReminder({ route }) {
      if (tapListener) tapListener(route);
      else launchRoute = route;
    },
  };
}
