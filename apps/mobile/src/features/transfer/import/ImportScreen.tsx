import { readCsvTable } from '@poker-journal/journal/csv/csvTable';
import Columns3 from 'lucide-react-native/icons/columns-3';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Eye from 'lucide-react-native/icons/eye';
import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { FilePromptScreen } from '../FilePromptScreen.tsx';
import { useFileSelection } from '../useFileSelection.ts';
import { ImportPreview } from './ImportPreview.tsx';

export function ImportScreen(): ReactNode {
  const selection = useFileSelection(readCsvTable);
  const { file, pickAction } = selection;
  if (file) return <ImportPreview key={file.id} file={file} onPickFile={pickAction.runOperation} />;

  return (
    <FilePromptScreen
      icon={Import}
      title="Bring your history"
      message="Export a CSV from your old tracker or spreadsheet, then choose it here."
      buttonLabel="Choose a CSV file"
      selection={selection}
    >
      <ListRow
        icon={Columns3}
        title="Any layout"
        subtitle="A date and a result are enough. Columns are matched for you."
      />
      <ListRow
        icon={Eye}
        title="You check it first"
        subtitle="See the totals and every skipped row before anything is saved."
      />
      <ListRow
        icon={CopyCheck}
        title="No doubles"
        subtitle="Import a file again and only its new sessions are added."
      />
    </FilePromptScreen>
  );
}
