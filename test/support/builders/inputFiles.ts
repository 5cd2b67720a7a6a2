import { detectImportSettings } from '@poker-journal/journal/csv/columnDetection';
import {
  parseSessions,
  type CsvImport,
  type ParsedSessions,
} from '@poker-journal/journal/csv/csvImport';
import { parseCsvTable } from '@poker-journal/journal/csv/csvTable';
import type { ImportSettings } from '@poker-journal/journal/csv/fileFormat';
import type { InputFile } from '@poker-journal/journal/textFile';

export function createInputFile(content: string | Uint8Array, name = 'sessions.csv'): InputFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, byteCount: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

/** Parses text with the detected mapping and USD as the default currency. */
export function parseCsv(text: string, settings: Partial<ImportSettings> = {}): Promise<CsvImport> {
  const table = parseCsvTable(text);
  return parseSessions(table, { ...detectImportSettings(table, 'USD'), ...settings });
}

/** Like parseCsv, but throws if the importer needs an answer from the player. */
export async function parseCompleteCsv(
  text: string,
  settings?: Partial<ImportSettings>,
): Promise<ParsedSessions> {
  const result = await parseCsv(text, settings);
  if (result.status !== 'parsed') throw new Error(`status (${result.status}) must be "parsed"`);
  return result;
}
