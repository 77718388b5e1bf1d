/** Orders by UTF-16 code unit, so the result is the same in every locale. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
