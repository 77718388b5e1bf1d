import type { MoneyDependencies } from '../../../src/services/device/groups/moneyDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

export function createPreviewMoneyOverrides(_fakes: FakeDependencies): Partial<MoneyDependencies> {
  return {};
}
