export const PAIRING_CODE_LENGTH = 8;

/** Crockford's base32 alphabet, which omits I, L, O and U. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const QR_PREFIX = 'TEAMUP1:';

export type PairingCodeError = 'wrongLength' | 'invalidCharacter';

/** Maps each of `randomBytes` to one character. The result is uniform, since 32 divides 256. */
export function encodePairingCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CODE_ALPHABET.charAt(byte % CODE_ALPHABET.length)).join('');
}

/** Ignores letter case, whitespace and dashes, and reads O as 0 and I or L as 1. */
export function parsePairingCode(text: string): { code: string } | { error: PairingCodeError } {
  const code = text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  if (code.length !== PAIRING_CODE_LENGTH) return { error: 'wrongLength' };
  if ([...code].some((character) => !CODE_ALPHABET.includes(character))) return { error: 'invalidCharacter' };
  return { code };
}

export function formatQrText(code: string): string {
  return QR_PREFIX + code;
}

/** Returns the pairing code in `qrText`, or null for any other QR code. */
export function parseQrText(qrText: string): string | null {
  if (!qrText.startsWith(QR_PREFIX)) return null;
  const result = parsePairingCode(qrText.slice(QR_PREFIX.length));
  return 'code' in result ? result.code : null;
}

/** "K7TM 4QXD", "482 913" */
export function formatInTwoGroups(characters: string): string {
  const middleIndex = characters.length / 2;
  return `${characters.slice(0, middleIndex)} ${characters.slice(middleIndex)}`;
}
