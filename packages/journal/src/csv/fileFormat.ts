import type { Currency } from '../currency.ts';
import { HOUR_MS } from '../time/duration.ts';
import type { DateOrder } from './cells/dates.ts';
import { inferDurationUnit } from './cells/durations.ts';
import { detectDecimalSeparator, parseNumber, type DecimalSeparator } from './cells/numbers.ts';
import { normalizeCell } from './cells/text.ts';
import { detectDateOrder, type CellPair } from './cells/timestamps.ts';
import { listColumnCells, type CsvTable } from './csvTable.ts';
import {
  findHeaderCurrency,
  findHeaderDateOrder,
  findHeaderDurationUnit,
  getHeaderScale,
} from './headers.ts';
import { RESULT_FIELDS, type ColumnMapping, type ImportField } from './importFields.ts';

/** What the player can change in the preview. */
export interface ImportSettings {
  mapping: ColumnMapping;
  /** Applies to the rows that name no currency. */
  currency: Currency;
  /** The answers to an ImportQuestion. */
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
}

/** A notation that the file leaves open, with a cell whose value depends on it. */
export interface ImportQuestion {
  setting: 'dateOrder' | 'decimalSeparator';
  exampleCell: string;
}

/** What is decided once for the whole file, so that every row is read alike. */
export interface FileFormat extends Required<ImportSettings> {
  columnIndexes: Partial<Record<ImportField, number[]>>;
  /** By column index. */
  headerCurrencyCodes: (string | undefined)[];
  /** The result of getHeaderScale for each of RESULT_FIELDS. */
  amountScales: ReadonlyMap<ImportField, number>;
  durationUnitMs: number;
  breakUnitMs: number;
}

const TIMESTAMP_FIELDS: readonly ImportField[] = ['date', 'start', 'endDate', 'end'];
const MAX_MEDIAN_DURATION_MS = 24 * HOUR_MS;
const MAX_MEDIAN_BREAK_MS = 3 * HOUR_MS;

/** Returns the cells that hold the start date and the end date of each row. */
function listSessionSpans(table: CsvTable, mapping: ColumnMapping): CellPair[] {
  const startIndex = mapping.indexOf(mapping.includes('date') ? 'date' : 'start');
  const endIndex = mapping.indexOf(mapping.includes('endDate') ? 'endDate' : 'end');
  return table.rows.map(({ cells }) => [
    normalizeCell(cells[startIndex] ?? ''),
    normalizeCell(cells[endIndex] ?? ''),
  ]);
}

/** Returns the format of table, or the first question that settings does not answer. */
export function detectFileFormat(
  table: CsvTable,
  settings: ImportSettings,
): FileFormat | ImportQuestion {
  const columnIndexes: FileFormat['columnIndexes'] = {};
  settings.mapping.forEach((field, index) => field && (columnIndexes[field] ??= []).push(index));

  function listCells(fields: readonly ImportField[]): string[] {
    return fields
      .flatMap((field) => columnIndexes[field] ?? [])
      .flatMap((index) => listColumnCells(table, index));
  }
  function getHeader(field: ImportField): string {
    return table.headers[settings.mapping.indexOf(field)] ?? '';
  }
  function detectUnit(field: ImportField, maxMedianMs: number): number {
    return (
      findHeaderDurationUnit(getHeader(field)) ?? inferDurationUnit(listCells([field]), maxMedianMs)
    );
  }

  const dates = detectDateOrder(
    listCells(TIMESTAMP_FIELDS),
    listSessionSpans(table, settings.mapping),
  );
  const dateOrder =
    settings.dateOrder ??
    dates.dateOrder ??
    TIMESTAMP_FIELDS.map(getHeader).map(findHeaderDateOrder).find(Boolean);
  if (!dateOrder) return { setting: 'dateOrder', exampleCell: dates.exampleCell };

  const amountCells = listCells(RESULT_FIELDS);
  const decimalSeparator =
    settings.decimalSeparator ?? detectDecimalSeparator(amountCells, table.delimiter);
  if (!decimalSeparator) {
    const exampleCell = amountCells.find(
      (cell) => parseNumber(cell, '.')?.value !== parseNumber(cell, ',')?.value,
    );
    return { setting: 'decimalSeparator', exampleCell: exampleCell ?? '' };
  }

  return {
    ...settings,
    dateOrder,
    decimalSeparator,
    columnIndexes,
    headerCurrencyCodes: table.headers.map(findHeaderCurrency),
    amountScales: new Map(RESULT_FIELDS.map((field) => [field, getHeaderScale(getHeader(field))])),
    durationUnitMs: detectUnit('duration', MAX_MEDIAN_DURATION_MS),
    breakUnitMs: detectUnit('breaks', MAX_MEDIAN_BREAK_MS),
  };
}
