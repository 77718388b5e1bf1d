import type { ReminderDependencies } from '../../../src/services/device/groups/reminderDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

export function createPreviewReminderOverrides(_fakes: FakeDependencies): Partial<ReminderDependencies> {
  return {};
}
