import { formatCount } from '../numberFormat.ts';
import { RuleError } from '../ruleError.ts';
import { readTextFile, type InputFile } from '../textFile.ts';
import { normalizeCell } from './cells/text.ts';
import { assertQuotesMatch, parseRows, type CsvRow } from './csvRows.ts';
import { findHeaderCurrency, findHeaderDurationUnit, normalizeHeader } from './headers.ts';

const MAX_CSV_MEGABYTES = 20;
const MAX_CSV_ROW_COUNT = 50_000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 64_000;
const MIN_SECTION_NAME_COUNT = 3;
/** The start of JSON, XML, HTML, RTF, PDF or a ZIP archive such as XLSX. */
const OTHER_FORMAT_PATTERN = /^\s*(\{|\[\s*[[{]|<[?!a-z]|%PDF|PK[^\s -~])/i;
const NOT_CSV_MESSAGE =
  'This isn’t a CSV file in UTF-8. In your spreadsheet or tracker, save it as “CSV UTF-8” and try again.';

export interface CsvTable {
  delimiter: string;
  /** The text above the header. */
  title: string;
  headers: string[];
  /** The rows below the header, without blank ones. */
  rows: CsvRow[];
}

interface HeaderCandidate {
  delimiter: string;
  rowIndex: number;
  knownNameCount: number;
  textCellCount: number;
}

function countKnownNames(cells: readonly string[]): number {
  return new Set(cells.map(normalizeHeader).filter(Boolean)).size;
}

/** The header has the most known names or, in an unknown language, the most cells of text. */
function findHeader(text: string): HeaderCandidate | undefined {
  const textStart = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(textStart, delimiter, HEADER_SEARCH_ROW_COUNT).map(({ cells }, rowIndex) => ({
      delimiter,
      rowIndex,
      knownNameCount: countKnownNames(cells),
      textCellCount: cells.filter((cell) => /^\D+$/.test(cell.trim())).length,
    })),
  );
  const [knownHeader] = candidates
    .filter(({ knownNameCount }) => knownNameCount >= 2)
    .sort((a, b) => b.knownNameCount - a.knownNameCount);
  if (knownHeader) {
    // A later section can have a wider header than the first.
    const { delimiter, knownNameCount } = knownHeader;
    return candidates.find(
      (candidate) =>
        candidate.delimiter === delimiter &&
        candidate.knownNameCount >= Math.min(knownNameCount, MIN_SECTION_NAME_COUNT),
    );
  }
  return candidates
    .filter(({ textCellCount }) => textCellCount >= 2)
    .sort((a, b) => b.textCellCount - a.textCellCount || a.rowIndex - b.rowIndex)[0];
}

function isSectionHeader({ cells }: CsvRow): boolean {
  return (
    !cells.some((cell) => /^\W*\d+(\W|$)/.test(cell)) &&
    countKnownNames(cells) >= MIN_SECTION_NAME_COUNT
  );
}

/** Columns of two sections are the same if their names and units are. */
function getColumnKey(header: string): string {
  const name = normalizeHeader(header) || header.trim();
  return [name, findHeaderCurrency(header), findHeaderDurationUnit(header)].join();
}

/** Returns the index in headers of each cell of sectionHeader, and appends the names it lacks. */
function mergeHeaders(headers: string[], sectionHeader: CsvRow): number[] {
  const unusedNames: (string | null)[] = headers.map(getColumnKey);
  return sectionHeader.cells.map((cell) => {
    const columnIndex = unusedNames.indexOf(getColumnKey(cell));
    if (columnIndex === -1) return headers.push(cell.trim()) - 1;
    unusedNames[columnIndex] = null;
    return columnIndex;
  });
}

/** Some trackers write cash games and tournaments as sections, each with its own header. */
function mergeSections(
  header: CsvRow,
  bodyRows: readonly CsvRow[],
): Pick<CsvTable, 'headers' | 'rows'> {
  const headers: string[] = [];
  let columnIndexes = mergeHeaders(headers, header);
  const sectionRows: { row: CsvRow; columnIndexes: number[] }[] = [];
  for (const row of bodyRows) {
    if (isSectionHeader(row)) columnIndexes = mergeHeaders(headers, row);
    else sectionRows.push({ row, columnIndexes });
  }
  const rows = sectionRows.map(({ row, columnIndexes }) => {
    const cells = headers.map(() => '');
    // A cell without a header goes past the last column, where the row reader detects it.
    row.cells.forEach((cell, index) => (cells[columnIndexes[index] ?? cells.length] = cell));
    return { lineNumber: row.lineNumber, cells };
  });
  return { headers, rows };
}

/** Throws a RuleError that names the cause if text is not a table with at least one row. */
export function parseCsvTable(fileText: string): CsvTable {
  // Fixed-width exports pad with NUL, at which SQLite ends a text.
  const text = fileText.replaceAll('\0', '');
  if (text.trim() === '') throw new RuleError('text is blank', 'This file is empty.');
  const header = OTHER_FORMAT_PATTERN.test(text) ? undefined : findHeader(text);
  if (!header) {
    throw new RuleError(
      'text has no header row',
      'This isn’t a CSV file with a row of column names, such as Date and Profit.',
    );
  }

  const { delimiter, rowIndex } = header;
  const allRows = parseRows(text, delimiter, rowIndex + MAX_CSV_ROW_COUNT + 2);
  assertQuotesMatch(allRows);
  const [headerRow, ...bodyRows] = allRows.slice(rowIndex);
  if (!headerRow || bodyRows.length === 0) {
    throw new RuleError('text has no data row', 'This file has column names but no sessions.');
  }
  if (bodyRows.length > MAX_CSV_ROW_COUNT) {
    throw new RuleError(
      `row count must be <= ${MAX_CSV_ROW_COUNT}`,
      `This file has more than ${formatCount(MAX_CSV_ROW_COUNT, 'row')}. Split it and import each part.`,
    );
  }
  const title = allRows
    .slice(0, rowIndex)
    .flatMap(({ cells }) => cells)
    .join(' ');
  return { delimiter, title, ...mergeSections(headerRow, bodyRows) };
}

export async function readCsvTable(file: InputFile): Promise<CsvTable> {
  const rules = { maxMegabytes: MAX_CSV_MEGABYTES, notTextMessage: NOT_CSV_MESSAGE };
  return parseCsvTable(await readTextFile(file, rules));
}

/** Returns the first maxCount normalized cells of a column that are not blank. */
export function listColumnCells(
  table: CsvTable,
  columnIndex: number,
  maxCount = Infinity,
): string[] {
  const columnCells: string[] = [];
  for (const { cells } of table.rows) {
    const cell = normalizeCell(cells[columnIndex] ?? '');
    if (cell !== '') columnCells.push(cell);
    if (columnCells.length >= maxCount) break;
  }
  return columnCells;
}
