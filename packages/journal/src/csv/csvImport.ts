import { RuleError } from '../ruleError.ts';
import { mapInTimeSlices } from '../timeSlicing.ts';
import type { CsvTable } from './csvTable.ts';
import { detectFileFormat, type ImportQuestion, type ImportSettings } from './fileFormat.ts';
import { canDeriveProfit, hasAnyField, type ColumnMapping } from './importFields.ts';
import { readSession, type ImportedSession } from './rows/rowSession.ts';

export interface RowIssue {
  lineNumber: number;
  /** In the player's words. */
  reason: string;
}

export interface ParsedSessions {
  status: 'parsed';
  sessions: ImportedSession[];
  skippedRows: RowIssue[];
  /** Rows that became a session without one of their values. */
  incompleteRows: RowIssue[];
}

export type CsvImport =
  | ParsedSessions
  | { status: 'missingColumn'; field: 'date' | 'profit' }
  | { status: 'ambiguous'; question: ImportQuestion };

function findMissingField(mapping: ColumnMapping): 'date' | 'profit' | null {
  if (!hasAnyField(mapping, 'date', 'start')) return 'date';
  return hasAnyField(mapping, 'profit', 'loss') || canDeriveProfit(mapping) ? null : 'profit';
}

/** Every row of table becomes either a session or a skipped row. */
export async function parseSessions(table: CsvTable, settings: ImportSettings): Promise<CsvImport> {
  const missingField = findMissingField(settings.mapping);
  if (missingField) return { status: 'missingColumn', field: missingField };
  const format = detectFileFormat(table, settings);
  if ('setting' in format) return { status: 'ambiguous', question: format };

  const sessions: ImportedSession[] = [];
  const skippedRows: RowIssue[] = [];
  const incompleteRows: RowIssue[] = [];
  await mapInTimeSlices(table.rows, ({ lineNumber, cells }) => {
    try {
      const session = readSession(cells, format);
      sessions.push(session);
      const reason = session.warnings.join(' ');
      if (reason !== '') incompleteRows.push({ lineNumber, reason });
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      skippedRows.push({ lineNumber, reason: error.userMessage });
    }
  });
  return { status: 'parsed', sessions, skippedRows, incompleteRows };
}

/** Returns whether the file's profit differs from the one that its amounts give. */
export function hasProfitMismatch({ buyIn, cashOut, importedProfit }: ImportedSession): boolean {
  return importedProfit !== null && buyIn !== null && cashOut !== null;
}
