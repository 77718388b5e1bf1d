import type { FakeSecretStore } from '../fakes/fakeSecretStore';

const STORAGE_KEY = 'secrets';

/** Fills `secretStore` from localStorage and writes it back when the page unloads. */
export function persistSecretStore({ secrets }: FakeSecretStore): void {
  const storedSecrets = JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as [string, string][];
  for (const [key, value] of storedSecrets) secrets.set(key, value);
  addEventListener('pagehide', () => localStorage.setItem(STORAGE_KEY, JSON.stringify([...secrets])));
}
