import { parseNumber } from '../cells/numbers.ts';
import { listColumnCells, type CsvTable } from '../csvTable.ts';
import { normalizeHeader } from '../headers.ts';

export interface Column {
  index: number;
  header: string;
  /** The result of normalizeHeader. */
  name: string;
  /** The first cells that are not blank. */
  sampleCells: string[];
}

export const SAMPLE_CELL_COUNT = 200;

export function listColumns(table: CsvTable): Column[] {
  return table.headers.map((header, index) => ({
    index,
    header,
    name: normalizeHeader(header),
    sampleCells: listColumnCells(table, index, SAMPLE_CELL_COUNT),
  }));
}

export function listSampleValues({ sampleCells }: Column): number[] {
  return sampleCells.flatMap((cell) => parseNumber(cell)?.value ?? []);
}
