import type { RandomSource } from '../../src/services/device/randomSource';

export const webCryptoRandomSource: RandomSource = {
  createUuid: () => crypto.randomUUID(),
  getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
