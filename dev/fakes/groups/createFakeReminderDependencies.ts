import type { ReminderDependencies } from '../../../src/services/device/groups/reminderDependencies';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeReminderDependencies = ReminderDependencies;

export function createFakeReminderDependencies(_core: FakeCoreDependencies): FakeReminderDependencies {
  return {};
}
