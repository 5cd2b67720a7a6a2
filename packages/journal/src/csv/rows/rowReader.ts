import { RuleError } from '../../ruleError.ts';
import { normalizeCell, truncateCell, unescapeFormula } from '../cells/text.ts';
import type { FileFormat } from '../fileFormat.ts';
import { FIELD_LABELS, type ImportField } from '../importFields.ts';

type CellParser<Value> = (cell: string, field: ImportField) => Value | null;

function describeCell(field: ImportField, cell: string): string {
  return `${FIELD_LABELS[field]} “${truncateCell(cell)}”`;
}

export function createCellError(field: ImportField, cell: string): RuleError {
  return new RuleError(`${field} cannot be parsed`, `${describeCell(field, cell)} can’t be read.`);
}

/** Reads one row's cells by field, and collects a warning for each value that is left out. */
export class RowReader {
  readonly warnings: string[] = [];
  readonly format: FileFormat;
  private readonly rawCells: readonly string[];
  /** Normalized, by column index. */
  readonly cells: readonly string[];

  constructor(rawCells: readonly string[], format: FileFormat) {
    this.format = format;
    this.rawCells = rawCells;
    this.cells = rawCells.map((cell, index) => (format.mapping[index] ? normalizeCell(cell) : ''));
  }

  /** Returns the normalized cell, or an empty string if field has no column. */
  getCell(field: ImportField): string {
    const columnIndex = this.format.columnIndexes[field]?.[0];
    return columnIndex === undefined ? '' : (this.cells[columnIndex] ?? '');
  }

  /** Returns the normalized cells of a repeatable field that are not blank. */
  listCells(field: ImportField): string[] {
    return (this.format.columnIndexes[field] ?? []).flatMap((index) => this.cells[index] || []);
  }

  /** Returns the player's text as written, with one line for each column of field. */
  getText(field: ImportField): string {
    return (this.format.columnIndexes[field] ?? [])
      .map((index) => unescapeFormula(this.rawCells[index] ?? ''))
      .filter((text) => text.trim() !== '')
      .join('\n');
  }

  /** Returns null for a blank cell. An invalid cell throws a RuleError, which skips the row. */
  readValue<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
    const cell = this.getCell(field);
    if (cell === '') return null;
    const value = parseCell(cell, field);
    if (value === null) throw createCellError(field, cell);
    return value;
  }

  /** Like readValue, for a value that the session can lack: an invalid cell adds a warning. */
  readOptionalValue<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
    const cell = this.getCell(field);
    if (cell === '') return null;
    const value = parseCell(cell, field);
    if (value === null) this.warnings.push(`${describeCell(field, cell)} can’t be read.`);
    return value;
  }
}
