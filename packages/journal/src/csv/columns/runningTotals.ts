import { parseNumber } from '../cells/numbers.ts';
import { normalizeCell } from '../cells/text.ts';
import type { CsvTable } from '../csvTable.ts';
import { listSynonyms } from '../headers.ts';
import type { ColumnMapping, ImportField } from '../importFields.ts';
import { SAMPLE_CELL_COUNT, type Column } from './column.ts';

const MIN_STEP_COUNT = 2;
/** Half of the smallest minor unit. */
const AMOUNT_TOLERANCE = 0.005;

/** Returns the sum of the cells at columnIndexes for each sampled row. */
function sumColumns(table: CsvTable, columnIndexes: readonly number[]): number[] {
  const decimalSeparator = table.delimiter === ';' ? ',' : '.';
  return table.rows
    .slice(0, SAMPLE_CELL_COUNT)
    .map(({ cells }) =>
      columnIndexes
        .map(
          (index) => parseNumber(normalizeCell(cells[index] ?? ''), decimalSeparator)?.value ?? 0,
        )
        .reduce((total, value) => total + value, 0),
    );
}

/** Returns the cash-out less the buy-ins for each sampled row. */
function deriveProfits(table: CsvTable, mapping: ColumnMapping): number[] {
  function sumFields(...fields: ImportField[]): number[] {
    const indexes = mapping.flatMap((field, index) =>
      field && fields.includes(field) ? index : [],
    );
    return sumColumns(table, indexes);
  }
  const costs = mapping.includes('totalBuyIn')
    ? sumFields('totalBuyIn')
    : sumFields('buyIn', 'rebuyTotal');
  return sumFields('cashOut', 'prize').map((cashOut, index) => cashOut - (costs[index] ?? 0));
}

/** Returns whether most rows add their profit to the total of the row before. */
function isCumulativeSum(totals: readonly number[], profits: readonly number[]): boolean {
  const rows = profits
    .map((profit, index) => ({ profit, total: totals[index] ?? 0 }))
    .filter(({ profit }) => profit !== 0);
  return [rows, [...rows].reverse()].some((orderedRows) => {
    const stepCount = orderedRows.filter(({ profit, total }, index) => {
      const previousTotal = orderedRows[index - 1]?.total ?? 0;
      return previousTotal !== 0 && Math.abs(previousTotal + profit - total) < AMOUNT_TOLERANCE;
    }).length;
    return stepCount >= Math.max(MIN_STEP_COUNT, rows.length / 2);
  });
}

/** Returns the columns that have a name of the profit but hold its running total. */
export function findRunningTotals(
  table: CsvTable,
  columns: readonly Column[],
  mapping: ColumnMapping,
): Column[] {
  const candidates = columns.filter(({ name }) => listSynonyms('profit').includes(name));
  const profitSeries = [
    deriveProfits(table, mapping),
    ...candidates.map(({ index }) => sumColumns(table, [index])),
  ];
  return candidates.filter(({ index }) => {
    const totals = sumColumns(table, [index]);
    return profitSeries.some((profits) => isCumulativeSum(totals, profits));
  });
}
