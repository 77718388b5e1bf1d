import { createHash } from 'node:crypto';

/** A reproducible random source: SHA-512 of `seed` and a counter. */
export function createSeededRandom(seed) {
  let counter = 0;
  const getRandomBytes = (byteCount) =>
    new Uint8Array(createHash('sha512').update(`${seed}/${counter++}`).digest().subarray(0, byteCount));
  const getInteger = (upperBound) => new DataView(getRandomBytes(4).buffer).getUint32(0) % upperBound;
  return {
    getRandomBytes,
    /** From 0 to `upperBound` - 1. */
    getInteger,
    pickItem: (items) => items[getInteger(items.length)],
  };
}
