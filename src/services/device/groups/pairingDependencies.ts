import type { QrScanner } from '../qrScanner';
import type { RelayClient } from '../relayClient';
import type { SecretStore } from '../secretStore';

export type PairingDependencies = {
  qrScanner: QrScanner;
  relayClient: RelayClient;
  secretStore: SecretStore;
};
