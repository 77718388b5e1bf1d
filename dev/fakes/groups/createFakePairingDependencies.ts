import { createFakeQrScanner, type FakeQrScanner } from '../fakeQrScanner';
import { createFakeRelayClient, type FakeRelayClient } from '../fakeRelayClient';
import { createFakeSecretStore, type FakeSecretStore } from '../fakeSecretStore';
import type { FakeCoreDependencies } from './createFakeCoreDependencies';

export type FakePairingDependencies = {
  qrScanner: FakeQrScanner;
  relayClient: FakeRelayClient;
  secretStore: FakeSecretStore;
};

export function createFakePairingDependencies(_core: FakeCoreDependencies): FakePairingDependencies {
  return {
    qrScanner: createFakeQrScanner(),
    relayClient: createFakeRelayClient(),
    secretStore: createFakeSecretStore(),
  };
}
