import { ANY_DOLLAR, findCurrencyCode } from '../cells/currencyCode.ts';
import type { CsvTable } from '../csvTable.ts';
import { findHeaderCurrency, listSynonyms } from '../headers.ts';
import {
  canDeriveProfit,
  hasAnyField,
  IMPORT_FIELDS,
  REPEATABLE_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '../importFields.ts';
import { listSampleValues, type Column } from './column.ts';
import { findRunningTotals } from './runningTotals.ts';
import { hasUnnamedDates, VALUE_CHECKS } from './valueChecks.ts';

/** Names of the profit that, beside a buy-in, can also name the cash-out. */
const WINNINGS_NAMES = ['winnings', 'amountwon', 'won', 'earnings', 'gains'];
/** Names of the profit that can also name a running total or another amount. */
const AMBIGUOUS_PROFIT_PATTERN = /^total|^(amount|金額|金额|금액)$/;
/** A session rarely breaks even exactly, so repeated zeros under "Result" are lost buy-ins. */
const MIN_ZERO_COUNT = 2;

function hasNegativeValue(column: Column | undefined): boolean {
  return column !== undefined && listSampleValues(column).some((value) => value < 0);
}

/** Beside a buy-in, winnings that are never negative are what was paid out, not the profit. */
function isGrossWinnings(column: Column, mapping: ColumnMapping): boolean {
  const zeroCount = listSampleValues(column).filter((value) => value === 0).length;
  const isGrossResult = /^results?$/.test(column.name) && zeroCount >= MIN_ZERO_COUNT;
  return (
    (WINNINGS_NAMES.includes(column.name) || isGrossResult) &&
    hasAnyField(mapping, 'buyIn', 'totalBuyIn') &&
    !hasAnyField(mapping, 'prize', 'loss', 'outcome') &&
    !hasNegativeValue(column)
  );
}

/** Returns whether the header of column names a currency that a row of currencyColumn does not. */
function isConverted(column: Column, currencyColumn: Column | undefined): boolean {
  const code = findHeaderCurrency(column.header)?.replace(ANY_DOLLAR, 'USD');
  if (!code || !currencyColumn) return false;
  return currencyColumn.sampleCells.some(
    (cell) => findCurrencyCode(cell)?.replace(ANY_DOLLAR, 'USD') !== code,
  );
}

/** Gives each field the column with its best synonym, other than excludedColumns. */
function matchSynonyms(
  columns: readonly Column[],
  excludedColumns: readonly Column[] = [],
): (ImportField | null)[] {
  const mapping = columns.map((): ImportField | null => null);
  /** An empty or converted column is used only for lack of another. */
  function getPenalty(column: Column): number {
    const currencyColumn = columns[mapping.indexOf('currency')];
    return Number(column.sampleCells.length === 0 || isConverted(column, currencyColumn));
  }
  for (const field of IMPORT_FIELDS) {
    const matches = listSynonyms(field)
      .flatMap((synonym) => columns.filter(({ name }) => name === synonym))
      .filter((column) => !mapping[column.index] && !excludedColumns.includes(column))
      .filter((column) => VALUE_CHECKS[field]?.(column) ?? true)
      .sort((a, b) => getPenalty(a) - getPenalty(b));
    const maxCount = REPEATABLE_FIELDS.includes(field) ? matches.length : 1;
    for (const { index } of matches.slice(0, maxCount)) mapping[index] = field;
  }
  return mapping;
}

/** Returns whether other columns state the same value as column, or a more reliable one. */
function isRedundant(column: Column, columns: readonly Column[], mapping: ColumnMapping): boolean {
  switch (mapping[column.index]) {
    case 'rebuyTotal':
      return (
        /^rebuy(?!.*total)/.test(column.name) &&
        columns.some(({ index, name }) => mapping[index] === 'rebuyTotal' && name.includes('total'))
      );
    case 'profit':
      return (
        canDeriveProfit(mapping) &&
        (AMBIGUOUS_PROFIT_PATTERN.test(column.name) ||
          isConverted(column, columns[mapping.indexOf('currency')]))
      );
    case 'outcome':
      return hasNegativeValue(columns[mapping.indexOf('profit')]);
    default:
      return false;
  }
}

/** Maps each column by its header and values, then corrects the fields that depend on others. */
export function detectColumnMapping(table: CsvTable, columns: readonly Column[]): ColumnMapping {
  const runningTotals = findRunningTotals(table, columns, matchSynonyms(columns));
  const mapping = matchSynonyms(columns, runningTotals);
  for (const column of columns) {
    const { index, name, header } = column;
    const isNumberedBuyIn = name === 'buyin' && /\D[2-9]\b|\b[2-9](nd|rd|th)/.test(header);
    if (isRedundant(column, columns, mapping)) mapping[index] = null;
    if (isNumberedBuyIn) mapping[index] ??= 'rebuyTotal';
    if (isGrossWinnings(column, mapping) && !runningTotals.includes(column))
      mapping[index] = 'prize';
    if (!hasAnyField(mapping, 'date', 'start') && hasUnnamedDates(column)) mapping[index] = 'date';
  }
  return mapping;
}
