import type { PairingDependencies } from '../../../src/services/device/groups/pairingDependencies';
import { createHttpRelayClient } from '../../../src/services/sync/httpRelayClient';
import type { FakeDependencies } from '../../fakes/createFakeDependencies';
import { persistSecretStore } from '../persistSecretStore';
import { readPreviewRelayUrl } from '../relayUrl';

export function createPreviewPairingOverrides(fakes: FakeDependencies): Partial<PairingDependencies> {
  persistSecretStore(fakes.secretStore);
  const relayUrl = readPreviewRelayUrl();
  return relayUrl ? { relayClient: createHttpRelayClient(() => relayUrl) } : {};
}
