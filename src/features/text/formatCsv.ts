import {unparse} from 'papaparse';

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses leading spaces, and text with a line break. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r\n])/;

/** Null is an empty cell. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: (string | number | null)[][]): string {
  // Quoting all text keeps a cell whole where the spreadsheet's separator is a semicolon.
  const quotes = (value: unknown) => typeof value === 'string';
  return `${BYTE_ORDER_MARK}${unparse(rows, {quotes, escapeFormulae: FORMULA_PATTERN})}\r\n`;
}
