import type { MoneyDependencies } from '../../../src/services/device/groups/moneyDependencies';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakeMoneyDependencies = MoneyDependencies;

export function createFakeMoneyDependencies(_core: FakeCoreDependencies): FakeMoneyDependencies {
  return {};
}
