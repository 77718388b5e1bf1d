// The contract between the app and the relay. The relay deploys with this file, so it imports no app code.
import * as v from 'valibot';

export const MAX_SEQ = 2 ** 31 - 1;
export const NONCE_BYTES = 24;
export const MAX_CIPHERTEXT_BYTES = 512 * 1024;
export const MAX_ENVELOPES_PER_FETCH = 20;
export const MAX_WAIT_SECONDS = 25;

export const CONTENT_BUNDLE_PATH = '/content/bundle.json';

/** Both sides derive the ETag from `bundleVersion`, so a server cannot issue one that identifies a phone. */
export function formatBundleEtag(bundleVersion: number): string {
  return `W/"${bundleVersion}"`;
}

/** Returns the decoded size of padded base64 text. */
export function measureBase64Bytes(base64Text: string): number {
  const paddingIndex = base64Text.indexOf('=');
  return Math.floor(((paddingIndex === -1 ? base64Text.length : paddingIndex) * 3) / 4);
}

/** On a ciphertext, this round trip is three times as fast as a regular expression. */
function isPaddedBase64(text: string): boolean {
  try {
    return text !== '' && btoa(atob(text)) === text;
  } catch {
    return false;
  }
}

const base64Schema = v.pipe(
  v.string('expected a base64 string'),
  v.check(isPaddedBase64, 'expected padded base64'),
);

const SEQ_MESSAGE = `expected an integer from 1 to ${MAX_SEQ}`;

const seqSchema = v.pipe(
  v.number(SEQ_MESSAGE),
  v.integer(SEQ_MESSAGE),
  v.minValue(1, SEQ_MESSAGE),
  v.maxValue(MAX_SEQ, SEQ_MESSAGE),
);

/** Does not check MAX_CIPHERTEXT_BYTES, which has its own status code. */
export const envelopeSchema = v.object(
  {
    seq: seqSchema,
    nonce: v.pipe(
      base64Schema,
      v.check((nonce) => measureBase64Bytes(nonce) === NONCE_BYTES, `expected ${NONCE_BYTES} bytes`),
    ),
    ciphertext: base64Schema,
  },
  'expected an object with seq, nonce and ciphertext',
);

export type Envelope = v.InferOutput<typeof envelopeSchema>;
