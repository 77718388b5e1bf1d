/** The first matching pattern's groups are the number's blocks. German area codes vary in length. */
const BLOCK_PATTERNS = [
  /^(116)(\d{3})$/,
  /^(0800)(\d{3})(\d{4})$/,
  /^(\+1)(\d{3})(\d{3})(\d{4})$/,
  /^(\+44)(20)(\d{4})(\d{4})$/,
  /^(\+49)(611)(143)(\d{3})(\d{4})$/,
  /^(\+49)(30|69|89|611|631|1[5-7]\d|6[1-9]\d{2})(?:(\d{2,4})(\d{4})|(\d+))$/,
];

/** Inserts spaces for reading aloud: "+496371472050" gives "+49 6371 47 2050". The digits never change. */
export function formatPhoneNumber(phone: string): string {
  const blocks = BLOCK_PATTERNS.find((pattern) => pattern.test(phone))
    ?.exec(phone)
    ?.slice(1);
  return blocks?.filter(Boolean).join(' ') ?? phone;
}
