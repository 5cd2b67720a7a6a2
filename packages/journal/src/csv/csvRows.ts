import Papa from 'papaparse';
import { RuleError } from '../ruleError.ts';

export interface CsvRow {
  /** The one-based line of the file on which the row starts. */
  lineNumber: number;
  cells: string[];
  /** True if an unmatched quote made the row absorb the lines below it. */
  hasUnmatchedQuote?: boolean;
}

/**
 * Papa Parse needs one kind of line end, and an opening quote directly after the delimiter.
 * Quoted cells are matched as a whole, so their content stays unchanged.
 */
function normalizeLayout(text: string, delimiter: string): string {
  const pattern = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")|\\r\\n?`, 'gm');
  return text.replace(pattern, (_match, cellStart?: string, quotedCell?: string) =>
    quotedCell === undefined ? '\n' : `${cellStart}${quotedCell}`,
  );
}

/** Returns the first maxRowCount rows that are not blank. */
export function parseRows(text: string, delimiter: string, maxRowCount: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(normalizeLayout(text, delimiter), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      const content = cells.join(' ');
      const lineBreakCount = content.match(/\r\n?|\n/g)?.length ?? 0;
      const hasUnmatchedQuote = errors.length > 0 && lineBreakCount > 0;
      if (content.trim() !== '') rows.push({ lineNumber, cells, hasUnmatchedQuote });
      lineNumber += 1 + lineBreakCount;
      if (rows.length >= maxRowCount) parser.abort();
    },
  });
  return rows;
}

export function assertQuotesMatch(rows: readonly CsvRow[]): void {
  const lineNumber = rows.find((row) => row.hasUnmatchedQuote)?.lineNumber;
  if (lineNumber === undefined) return;
  throw new RuleError(
    `row at line ${lineNumber} has an unmatched quote`,
    `Line ${lineNumber} has a quotation mark that is never closed. Fix it and choose the file again.`,
  );
}
