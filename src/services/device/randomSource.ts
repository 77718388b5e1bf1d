/** Cryptographically secure random values. */
export type RandomSource = {
  createUuid(): string;
  getRandomBytes(byteCount: number): Uint8Array;
};
