import { getRandomValues, randomUUID } from 'expo-crypto';
import type { RandomSource } from '../device/randomSource';

export const nativeRandomSource: RandomSource = {
  createUuid: randomUUID,
  // expo-crypto's own getRandomBytes can fall back to Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
