import type { ReminderSources } from '../../utils/reminders/buildReminderSchedule';
import type { Reminder } from '../../utils/reminders/reminder';
import { buildWidgetTimeline } from '../../utils/widgets/buildWidgetTimeline';
import type { Dependencies } from '../dependencies';
import { clearRemindersAndWidget } from './clearRemindersAndWidget';
import { syncReminders } from './syncReminders';

type PublisherDependencies = Pick<
  Dependencies,
  'clock' | 'database' | 'homeScreenWidget' | 'notificationScheduler'
>;

/** `sources` is null before onboarding and after Delete all. */
type PublishSchedule = (sources: ReminderSources | null) => Promise<void>;

/**
 * Returns a function that hands the reminders and the widget timeline to the operating system. Its calls run
 * one at a time. The first one reschedules every reminder, because a force stop on Android removes the alarms
 * while expo-notifications still lists them as pending.
 */
export function createSchedulePublisher(dependencies: PublisherDependencies): PublishSchedule {
  const { clock, homeScreenWidget } = dependencies;
  let lastSchedule = Promise.resolve<Reminder[]>([]);

  async function publishSources(
    sources: ReminderSources | null,
    previousSchedule: Reminder[],
  ): Promise<Reminder[]> {
    if (sources === null) {
      await clearRemindersAndWidget(dependencies);
      return [];
    }
    const [schedule] = await Promise.all([
      syncReminders(dependencies, sources, previousSchedule),
      homeScreenWidget.updateTimeline(buildWidgetTimeline(sources.checklist, clock.getTimestampMs(), clock)),
    ]);
    return schedule;
  }

  return async (sources) => {
    const schedule = lastSchedule.then((previousSchedule) => publishSources(sources, previousSchedule));
    lastSchedule = schedule.catch(() => []); // After a failure, the next call reschedules everything.
    await schedule;
  };
}
