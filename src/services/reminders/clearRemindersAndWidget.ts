import { buildWidgetTimeline } from '../../utils/widgets/buildWidgetTimeline';
import type { Dependencies } from '../dependencies';

/** Removes the user data that the operating system holds: reminders, delivered or pending, and the timeline. */
export async function clearRemindersAndWidget({
  clock,
  homeScreenWidget,
  notificationScheduler,
}: Pick<Dependencies, 'clock' | 'homeScreenWidget' | 'notificationScheduler'>): Promise<void> {
  await Promise.all([
    notificationScheduler.clearReminders(),
    homeScreenWidget.updateTimeline(buildWidgetTimeline(null, clock.getTimestampMs(), clock)),
  ]);
}
