import { createFakeHomeScreenWidget, type FakeHomeScreenWidget } from '../fakeHomeScreenWidget';
import {
  createFakeNotificationScheduler,
  type FakeNotificationScheduler,
} from '../fakeNotificationScheduler';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeReminderDependencies = {
  homeScreenWidget: FakeHomeScreenWidget;
  notificationScheduler: FakeNotificationScheduler;
};

export function createFakeReminderDependencies({ clock }: FakeCoreDependencies): FakeReminderDependencies {
  return {
    homeScreenWidget: createFakeHomeScreenWidget(clock),
    notificationScheduler: createFakeNotificationScheduler(clock),
  };
}
