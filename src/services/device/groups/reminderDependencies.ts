import type { HomeScreenWidget } from '../homeScreenWidget';
import type { NotificationScheduler } from '../notificationScheduler';

export type ReminderDependencies = {
  homeScreenWidget: HomeScreenWidget;
  notificationScheduler: NotificationScheduler;
};
