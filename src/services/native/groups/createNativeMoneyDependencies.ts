import type { MoneyDependencies } from '../../device/groups/moneyDependencies';

export function createNativeMoneyDependencies(): MoneyDependencies {
  return {};
}
