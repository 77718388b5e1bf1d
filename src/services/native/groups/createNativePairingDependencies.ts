import type { PairingDependencies } from '../../device/groups/pairingDependencies';
import { createHttpRelayClient } from '../../sync/httpRelayClient';
import { nativeQrScanner } from '../nativeQrScanner';
import { nativeSecretStore } from '../nativeSecretStore';
import { getRelayUrl } from '../relayUrl';

export function createNativePairingDependencies(): PairingDependencies {
  return {
    qrScanner: nativeQrScanner,
    relayClient: createHttpRelayClient(getRelayUrl),
    secretStore: nativeSecretStore,
  };
}
