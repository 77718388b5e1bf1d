/** Checks the form and the ISO 7064 mod 97-10 checksum of an uppercase IBAN without spaces. */
export function isValidIban(iban: string): boolean {
  if (!/^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/.test(iban)) return false;
  const digits = [...iban.slice(4), ...iban.slice(0, 4)].map((character) => parseInt(character, 36)).join('');
  return [...digits].reduce((remainder, digit) => (remainder * 10 + Number(digit)) % 97, 0) === 1;
}

/** Inserts a space after every fourth character. */
export function formatIban(iban: string): string {
  return iban.replace(/.{4}(?!$)/g, '$& ');
}
