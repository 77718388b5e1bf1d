import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import nacl from 'tweetnacl';
import type { PairingSecret } from './keyAgreement';
import { parseMessage, type ReceivedMessage, type SyncMessage } from './syncMessage';
import type { Envelope } from './wireSchema';

type EncryptionParameters = { secret: PairingSecret; seq: number; nonce: Uint8Array };

/** `nonce` must be random and must not be reused. */
export function encryptEnvelope(
  message: SyncMessage,
  { secret, seq, nonce }: EncryptionParameters,
): Envelope {
  const ciphertext = nacl.secretbox(strToU8(JSON.stringify(message)), nonce, toByteArray(secret.sharedKey));
  return { seq, nonce: fromByteArray(nonce), ciphertext: fromByteArray(ciphertext) };
}

/** Returns null if `envelope` fails authentication, is malformed, or reflects this phone's own message. */
export function decryptEnvelope(envelope: Envelope, secret: PairingSecret): ReceivedMessage | null {
  const plaintext = nacl.secretbox.open(
    toByteArray(envelope.ciphertext),
    toByteArray(envelope.nonce),
    toByteArray(secret.sharedKey),
  );
  const message = plaintext && parseMessage(strFromU8(plaintext));
  return message?.sender === secret.side ? null : message;
}
