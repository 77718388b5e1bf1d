import { createHash } from 'node:crypto';
import {
  deriveHandshakePairIds,
  deriveKeyAgreement,
  deriveKeyPair,
} from '../../../src/utils/sync/keyAgreement';

// The key pairs of RFC 7748, section 6.1, and their crypto_box_beforenm result.
const HOST_SECRET_KEY = '77076d0a7318a57d3c16c17251b26645df4c2f87ebc0992ab177fba51db92c2a';
const HOST_PUBLIC_KEY = '8520f0098930a754748b7ddcb43ef75a0dbf3a0d26381af4eba4a98eaa9b4e6a';
const JOINER_PUBLIC_KEY = 'de9edb7d7b7dc1b4d35b61c2ece435373f8343c85b78674dadfc7e146f882b4f';
const BOX_KEY = '1b27556473e985d462cd51197a9a46c76009549eac6474f206c4ee0844f68389';

const decodeHex = (hexText) => new Uint8Array(Buffer.from(hexText, 'hex'));
const hashWithPrefix = (prefix, bytes) => createHash('sha512').update(prefix).update(bytes).digest();

const material = decodeHex(BOX_KEY + HOST_PUBLIC_KEY + JOINER_PUBLIC_KEY);
const agreement = deriveKeyAgreement(
  'host',
  deriveKeyPair(decodeHex(HOST_SECRET_KEY)),
  decodeHex(JOINER_PUBLIC_KEY),
);

test('splits the keys hash into the shared key, the host’s address and the joiner’s', () => {
  const { sharedKey, sendPairId, receivePairId } = agreement.secret;

  const hexText =
    Buffer.from(sharedKey, 'base64').toString('hex') + (sendPairId + receivePairId).replaceAll('-', '');

  expect(hexText).toBe(hashWithPrefix('teamup/v1/keys\0', material).toString('hex'));
});

test('takes the comparison number from the first four bytes of the compare hash', () => {
  expect(Number(agreement.comparisonNumber)).toBe(
    hashWithPrefix('teamup/v1/compare\0', material).readUInt32BE() % 1_000_000,
  );
});

test('takes the handshake addresses from the first 32 bytes of the code hash', () => {
  const { host, joiner } = deriveHandshakePairIds('K7TM4QXD');

  expect((host + joiner).replaceAll('-', '')).toBe(
    hashWithPrefix('teamup/v1/code\0', 'K7TM4QXD').toString('hex', 0, 32),
  );
});
