import { readBackup } from '@poker-journal/storage/transfer/backup';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Merge from 'lucide-react-native/icons/merge';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { FilePromptScreen } from '../FilePromptScreen.tsx';
import { useFileSelection } from '../useFileSelection.ts';
import { RestorePreview } from './RestorePreview.tsx';

export function RestoreScreen(): ReactNode {
  const selection = useFileSelection(readBackup);
  if (selection.file) return <RestorePreview file={selection.file} />;

  return (
    <FilePromptScreen
      icon={RotateCcw}
      title="Restore a backup"
      message="Choose a backup made by Poker Journal on this or another device."
      buttonLabel="Choose a backup"
      selection={selection}
    >
      <ListRow
        icon={Merge}
        title="It joins your journal"
        subtitle="Sessions and hands you’ve added since stay."
      />
      <ListRow
        icon={ShieldCheck}
        title="Newer edits are kept"
        subtitle="An old backup never overwrites a later change."
      />
      <ListRow
        icon={ArchiveRestore}
        title="Deleted something?"
        subtitle="You choose whether it comes back."
      />
    </FilePromptScreen>
  );
}
