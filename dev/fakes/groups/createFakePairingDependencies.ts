import type { PairingDependencies } from '../../../src/services/device/groups/pairingDependencies';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakePairingDependencies = PairingDependencies;

export function createFakePairingDependencies(_core: FakeCoreDependencies): FakePairingDependencies {
  return {};
}
