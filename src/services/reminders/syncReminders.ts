import { MAX_DELIVERY_DELAY_MS } from '../../config/reminderLimits';
import type { Task } from '../../utils/checklist/task';
import { buildReminderSchedule, type ReminderSources } from '../../utils/reminders/buildReminderSchedule';
import { updateFirstSeenTimestamps, type FirstSeenTimestamps } from '../../utils/reminders/deadlineReminders';
import type { Reminder } from '../../utils/reminders/reminder';
import type { Dependencies } from '../dependencies';
import { readPreference, writePreference } from '../preferences/preferenceRepository';
import { firstSeenTimestampsPreference } from './reminderPreferences';

type SyncDependencies = Pick<Dependencies, 'clock' | 'database' | 'notificationScheduler'>;

/** iOS truncates a trigger to whole seconds and rejects one that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 1000;

function recordDeadlines({ clock, database }: SyncDependencies, tasks: readonly Task[]): FirstSeenTimestamps {
  const storedTimestamps = readPreference(database, firstSeenTimestampsPreference);
  const timestamps = updateFirstSeenTimestamps(storedTimestamps, tasks, clock.getTimestampMs());
  if (JSON.stringify(timestamps) !== JSON.stringify(storedTimestamps)) {
    writePreference(database, firstSeenTimestampsPreference, timestamps);
  }
  return timestamps;
}

function areRemindersEqual(left: Reminder, right: Reminder): boolean {
  return left.id === right.id && JSON.stringify(left) === JSON.stringify(right);
}

/**
 * Makes the pending notifications match the schedule for `sources`, and returns that schedule. A pending
 * reminder that is unchanged since `previousSchedule` is left alone.
 */
export async function syncReminders(
  dependencies: SyncDependencies,
  sources: ReminderSources,
  previousSchedule: readonly Reminder[],
): Promise<Reminder[]> {
  const { clock, notificationScheduler } = dependencies;
  let schedule: Reminder[] = [];
  if ((await notificationScheduler.getPermission()) === 'granted') {
    const firstSeenTimestamps = recordDeadlines(dependencies, sources.checklist.tasks);
    // Starting in the past keeps a reminder that is due, but not yet delivered, from being canceled.
    const startMs = clock.getTimestampMs() - MAX_DELIVERY_DELAY_MS;
    schedule = buildReminderSchedule({ ...sources, firstSeenTimestamps }, startMs, clock);
  }

  // Canceling first keeps the number of pending reminders within the platform's limit.
  const pendingIds = await notificationScheduler.listPendingIds();
  const obsoleteIds = pendingIds.filter((pendingId) => !schedule.some(({ id }) => id === pendingId));
  await Promise.all(obsoleteIds.map((id) => notificationScheduler.cancelReminder(id)));

  const pendingReminders = previousSchedule.filter(({ id }) => pendingIds.includes(id));
  const changedReminders = schedule
    .filter(({ timestampMs }) => timestampMs > clock.getTimestampMs() + MIN_TRIGGER_DELAY_MS)
    .filter((reminder) => !pendingReminders.some((pending) => areRemindersEqual(pending, reminder)));
  await Promise.all(changedReminders.map((reminder) => notificationScheduler.scheduleReminder(reminder)));
  return schedule;
}
