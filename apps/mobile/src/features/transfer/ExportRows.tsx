import type { OutputFile } from '@poker-journal/journal/textFile';
import type { Store } from '@poker-journal/storage/store';
import { createBackup } from '@poker-journal/storage/transfer/backup';
import { exportSessions } from '@poker-journal/storage/transfer/sessionExport';
import Archive from 'lucide-react-native/icons/archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon.tsx';
import { ListRow, type ListRowProps } from '../../ui/lists/ListRow.tsx';
import { RowSpinner } from '../../ui/lists/RowAccessories.tsx';
import { useShareAction } from './useShareAction.ts';

interface ExportRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  createFile: (store: Store) => Promise<OutputFile>;
}

function ExportRow({ createFile, ...rowProps }: ExportRowProps): ReactNode {
  const { runOperation, isPending } = useShareAction(createFile);
  const trailing = isPending ? (
    <RowSpinner />
  ) : (
    <Icon icon={Share} color="textSecondary" size={18} />
  );
  return <ListRow {...rowProps} aria-busy={isPending} trailing={trailing} onPress={runOperation} />;
}

export function ExportRows(): ReactNode {
  return (
    <>
      <ExportRow
        icon={FileSpreadsheet}
        title="Export sessions"
        subtitle="A CSV for Excel, Numbers or Sheets"
        createFile={exportSessions}
      />
      <ExportRow
        icon={Archive}
        title="Back up everything"
        subtitle="Sessions, hands, notes and analyses"
        createFile={createBackup}
      />
    </>
  );
}
