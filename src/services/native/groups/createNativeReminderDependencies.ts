import type { ReminderDependencies } from '../../device/groups/reminderDependencies';

export function createNativeReminderDependencies(): ReminderDependencies {
  return {};
}
