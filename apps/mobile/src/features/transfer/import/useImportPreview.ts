import { detectImportSettings } from '@poker-journal/journal/csv/columnDetection';
import { parseSessions, type CsvImport } from '@poker-journal/journal/csv/csvImport';
import type { CsvTable } from '@poker-journal/journal/csv/csvTable';
import type { ImportSettings } from '@poker-journal/journal/csv/fileFormat';
import { selectNewSessions, type NewSession } from '@poker-journal/storage/transfer/duplicates';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useStoreQuery } from '../../../data/queries.ts';
import { useDefaultCurrency } from '../../currency/useDefaultCurrency.ts';
import type { SelectedFile } from '../useFileSelection.ts';

export interface SettingsProps {
  settings: ImportSettings;
  onChange: (changes: Partial<ImportSettings>) => void;
}

interface ImportPreviewState extends SettingsProps {
  /** Undefined until the file is first parsed. */
  result?: CsvImport;
  newSessions: NewSession[];
  /** True while result is missing or is that of earlier settings. */
  isParsing: boolean;
}

/** Lets the spinner appear before detectFileFormat scans a large file. */
function waitForNextFrame(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(resolve));
}

export function useImportPreview({
  id,
  content: table,
}: SelectedFile<CsvTable>): ImportPreviewState {
  const currency = useDefaultCurrency();
  const [settings, setSettings] = useState(() => detectImportSettings(table, currency));
  const settingsKey = JSON.stringify(settings);
  const preview = useStoreQuery({
    key: ['importPreview', id, settingsKey],
    // importSessions checks for duplicates again, so a write need not parse the file again.
    tables: [],
    placeholderData: keepPreviousData,
    structuralSharing: false,
    async readData(store) {
      await waitForNextFrame();
      const result = await parseSessions(table, settings);
      const sessions = result.status === 'parsed' ? result.sessions : [];
      return { settingsKey, result, newSessions: await selectNewSessions(store, sessions) };
    },
  });
  return {
    settings,
    onChange: (changes) => setSettings((current) => ({ ...current, ...changes })),
    result: preview?.result,
    newSessions: preview?.newSessions ?? [],
    isParsing: preview?.settingsKey !== settingsKey,
  };
}
