import { fromByteArray } from 'base64-js';
import { strToU8 } from 'fflate';
import nacl from 'tweetnacl';
import type { Hasher } from '../../src/services/device/hasher';

/** Web Crypto would resolve from another thread, which a test's fake timers do not control. */
export const tweetnaclHasher: Hasher = {
  hashText: async (text) => fromByteArray(nacl.hash(strToU8(text))),
};
