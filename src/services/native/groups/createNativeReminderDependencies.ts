import type { ReminderDependencies } from '../../device/groups/reminderDependencies';
import { nativeHomeScreenWidget } from '../nativeHomeScreenWidget';
import { createNativeNotificationScheduler } from '../nativeNotificationScheduler';

export function createNativeReminderDependencies(): ReminderDependencies {
  return {
    homeScreenWidget: nativeHomeScreenWidget,
    notificationScheduler: createNativeNotificationScheduler(),
  };
}
