import type { PairingDependencies } from '../../../src/services/device/groups/pairingDependencies';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';

export function createPreviewPairingOverrides(_fakes: FakeDependencies): Partial<PairingDependencies> {
  return {};
}
