import type { SecretStore } from '../../src/services/device/secretStore';

export type FakeSecretStore = SecretStore & { secrets: Map<string, string>; isAvailable: boolean };

export function createFakeSecretStore(): FakeSecretStore {
  function getSecrets(): Map<string, string> {
    if (!secretStore.isAvailable) throw new Error('FakeSecretStore: isAvailable=false');
    return secretStore.secrets;
  }

  const secretStore: FakeSecretStore = {
    secrets: new Map(),
    isAvailable: true,
    readSecret: async (key) => getSecrets().get(key) ?? null,
    writeSecret: async (key, value) => void getSecrets().set(key, value),
    deleteSecret: async (key) => void getSecrets().delete(key),
  };
  return secretStore;
}
