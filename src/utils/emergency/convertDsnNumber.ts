import type { DsnPrefix } from '../content/emergencySchema';

export type DsnError = 'incomplete' | 'invalidCharacters' | 'tooLong' | 'otherRegion' | 'unknownPrefix';

const EUROPE_REGION_CODE = '314';
const LOCAL_DIGIT_COUNT = 7;

/** Converts text such as "DSN (314) 480-1110" to the E.164 number that reaches the same line. */
export function convertDsnNumber(
  text: string,
  dsnPrefixes: readonly DsnPrefix[],
): { phone: string; area: string } | { error: DsnError } {
  const digits = text.replace(/^\s*dsn/i, '').replace(/[\s():./\u2010-\u2015-]/g, '');
  if (/\D/.test(digits)) return { error: 'invalidCharacters' };

  const localDigits = digits.startsWith(EUROPE_REGION_CODE)
    ? digits.slice(EUROPE_REGION_CODE.length)
    : digits;
  if (localDigits.length < LOCAL_DIGIT_COUNT) return { error: 'incomplete' };
  if (localDigits.length > LOCAL_DIGIT_COUNT) {
    const hasRegionCode = digits.length === EUROPE_REGION_CODE.length + LOCAL_DIGIT_COUNT;
    return { error: hasRegionCode ? 'otherRegion' : 'tooLong' };
  }

  const match = dsnPrefixes.find(({ prefix }) => localDigits.startsWith(prefix));
  if (!match) return { error: 'unknownPrefix' };
  return { phone: match.civilianPrefix + localDigits.slice(match.prefix.length), area: match.area };
}
