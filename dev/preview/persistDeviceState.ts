import type { NotificationPermission } from '../../src/services/device/notificationScheduler';
import type { FakeNotificationScheduler } from '../fakes/fakeNotificationScheduler';
import type { FakeSecretStore } from '../fakes/fakeSecretStore';

const SECRETS_STORAGE_KEY = 'secrets';
const PERMISSION_STORAGE_KEY = 'notificationPermission';

/** Fills `secretStore` from localStorage and writes it back when the page unloads. */
export function persistSecretStore({ secrets }: FakeSecretStore): void {
  const storedSecrets = JSON.parse(localStorage.getItem(SECRETS_STORAGE_KEY) ?? '[]') as [string, string][];
  for (const [key, value] of storedSecrets) secrets.set(key, value);
  addEventListener('pagehide', () => localStorage.setItem(SECRETS_STORAGE_KEY, JSON.stringify([...secrets])));
}

export function persistNotificationPermission(scheduler: FakeNotificationScheduler): void {
  const storedPermission = localStorage.getItem(PERMISSION_STORAGE_KEY) as NotificationPermission | null;
  if (storedPermission) scheduler.permission = storedPermission;
  addEventListener('pagehide', () => localStorage.setItem(PERMISSION_STORAGE_KEY, scheduler.permission));
}
