import type { CsvTable } from '@poker-journal/journal/csv/csvTable';
import { formatCount } from '@poker-journal/journal/numberFormat';
import { importSessions } from '@poker-journal/storage/transfer/sessionImport';
import Columns3 from 'lucide-react-native/icons/columns-3';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/controls/Button.tsx';
import { Header } from '../../../ui/layout/Header.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { TransferProgress } from '../TransferProgress.tsx';
import type { SelectedFile } from '../useFileSelection.ts';
import { useTransferAction } from '../useTransferAction.ts';
import { ColumnList } from './ColumnList.tsx';
import { FormatFields } from './FormatFields.tsx';
import { FormatQuestion } from './FormatQuestion.tsx';
import { ImportSummary } from './ImportSummary.tsx';
import { RowIssueList } from './RowIssueList.tsx';
import { SessionSamples } from './SessionSamples.tsx';
import { useImportPreview } from './useImportPreview.ts';

const MISSING_COLUMN_NOTICES = {
  date: {
    title: 'Which column has the date?',
    message: 'Tap it below and choose Date.',
  },
  profit: {
    title: 'Which column has the result?',
    message: 'Tap it below and choose Profit, or match both a buy-in and a cash-out.',
  },
};

interface ImportPreviewProps {
  file: SelectedFile<CsvTable>;
  onPickFile: () => void;
}

export function ImportPreview({ file, onPickFile }: ImportPreviewProps): ReactNode {
  const { result, newSessions, isParsing, ...settingsProps } = useImportPreview(file);
  const importAction = useTransferAction(async (store, onProgress) => {
    const sessions = result?.status === 'parsed' ? result.sessions : [];
    const addedCount = await importSessions(store, sessions, onProgress);
    return `${formatCount(addedCount, 'session')} imported`;
  });
  if (importAction.isPending) {
    return <TransferProgress label="Importing sessions" fraction={importAction.fraction} />;
  }

  function renderFooter(): ReactNode {
    if (!isParsing && newSessions.length === 0) {
      return <Button variant="secondary" label="Choose another file" onPress={onPickFile} />;
    }
    const label = isParsing
      ? 'Reading your file'
      : `Import ${formatCount(newSessions.length, 'session')}`;
    return <Button label={label} isLoading={isParsing} onPress={importAction.runOperation} />;
  }

  return (
    <Screen
      header={<Header title="Import sessions" subtitle={file.name} />}
      footer={renderFooter()}
    >
      {result?.status === 'ambiguous' && (
        <FormatQuestion question={result.question} onChange={settingsProps.onChange} />
      )}
      {result?.status === 'missingColumn' && (
        <>
          <Notice icon={Columns3} color="accentText" {...MISSING_COLUMN_NOTICES[result.field]} />
          <ColumnList table={file.content} {...settingsProps} />
        </>
      )}
      {result?.status === 'parsed' && (
        <>
          <ImportSummary
            newSessions={newSessions}
            duplicateCount={result.sessions.length - newSessions.length}
            skippedCount={result.skippedRows.length}
          />
          <FormatFields sessions={result.sessions} {...settingsProps} />
          <RowIssueList
            title="Skipped rows"
            subtitle="To add one, fix it in the file and import again."
            issues={result.skippedRows}
          />
          <RowIssueList
            title="Values left out"
            subtitle="The rest of each session is imported."
            issues={result.incompleteRows}
          />
          <SessionSamples sessions={newSessions} />
          <ColumnList table={file.content} {...settingsProps} />
        </>
      )}
    </Screen>
  );
}
