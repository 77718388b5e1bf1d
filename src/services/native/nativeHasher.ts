import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync } from 'expo-crypto';
import type { Hasher } from '../device/hasher';

export const nativeHasher: Hasher = {
  hashText: (text) =>
    digestStringAsync(CryptoDigestAlgorithm.SHA512, text, { encoding: CryptoEncoding.BASE64 }),
};
