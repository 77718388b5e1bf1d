import type { PairingDependencies } from '../../device/groups/pairingDependencies';

export function createNativePairingDependencies(): PairingDependencies {
  return {};
}
