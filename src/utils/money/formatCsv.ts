import { unparse } from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Excel reads the file as UTF-8 only if it starts with a byte-order mark. No cell evaluates as a formula. */
export function formatCsv(rows: (string | number)[][]): string {
  return BYTE_ORDER_MARK + unparse(rows, { escapeFormulae: FORMULA_PREFIX });
}
