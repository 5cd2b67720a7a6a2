/** Includes leading apostrophes, so that escaping can be reversed for every text. */
const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠\t\r]/;
const BLANK_PATTERN = /^([-–—?]*|n\/?a|none|null|nil|unknown)$/i;
/** Excel's accounting format without a currency symbol writes zero as a padded dash. */
const ACCOUNTING_ZERO = ' -   ';
const MAX_DISPLAY_LENGTH = 40;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Returns cell trimmed and in NFKC, or an empty string for a placeholder such as "n/a". */
export function normalizeCell(cell: string): string {
  if (cell === ACCOUNTING_ZERO) return '0';
  const text = cell.normalize('NFKC').trim();
  return BLANK_PATTERN.test(text) ? '' : text;
}

/** Returns the start of cell on one line, for display. */
export function truncateCell(cell: string): string {
  const text = cell.slice(0, MAX_DISPLAY_LENGTH).replace(/\s+/g, ' ');
  return cell.length > MAX_DISPLAY_LENGTH ? `${text}…` : text;
}
