import { CURRENCIES, isCurrency, type Currency } from '../currency.ts';
import { findCurrencyCode } from './cells/currencyCode.ts';
import { parseNumber } from './cells/numbers.ts';
import { listColumns, SAMPLE_CELL_COUNT, type Column } from './columns/column.ts';
import { detectColumnMapping } from './columns/columnMapping.ts';
import type { CsvTable } from './csvTable.ts';
import type { ImportSettings } from './fileFormat.ts';
import { findHeaderCurrency } from './headers.ts';
import { RESULT_FIELDS } from './importFields.ts';

/** Returns the supported currency that a column names in its header or in half of its rows. */
function findColumnCurrency(
  { header, sampleCells }: Column,
  rowCount: number,
): Currency | undefined {
  const codes = sampleCells.map(
    (cell) => parseNumber(cell)?.currencyCode ?? findCurrencyCode(cell),
  );
  const minCount = Math.min(rowCount, SAMPLE_CELL_COUNT) / 2;
  return CURRENCIES.find(
    (currency) =>
      currency === findHeaderCurrency(header) ||
      codes.filter((code) => code === currency).length >= minCount,
  );
}

/** Maps each column by its header and values, and preselects the currency. */
export function detectImportSettings(table: CsvTable, defaultCurrency: Currency): ImportSettings {
  const columns = listColumns(table);
  const mapping = detectColumnMapping(table, columns);
  const fileCurrency = columns
    .filter(({ index }) => RESULT_FIELDS.some((field) => field === mapping[index]))
    .map((column) => findColumnCurrency(column, table.rows.length))
    .find(Boolean);
  const titleCurrency = table.title.split(/\W+/).find(isCurrency);
  return { mapping, currency: fileCurrency ?? titleCurrency ?? defaultCurrency };
}
