import { getRandomValues, randomUUID } from 'expo-crypto';

/** Hermes has no global `crypto`. ical-generator calls crypto.randomUUID() even for an event that has an id. */
export function installWebCrypto(): void {
  Object.assign(globalThis, { crypto: { getRandomValues, randomUUID } });
}
