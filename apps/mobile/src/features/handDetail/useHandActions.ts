import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { deleteHand } from '@poker-journal/storage/hands/hands';
import { restoreEntry } from '@poker-journal/storage/sessions/entries';
import { useRouter } from 'expo-router';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { useIsDetailPane } from '../../ui/layout/SplitView.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useAction } from '../../ui/useAction.ts';
import { useShowUndoToast } from '../../ui/useShowUndoToast.ts';
import { useHandFormat } from '../hands/handFormat.ts';
import { formatHandText } from './handText.ts';

interface HandActions {
  editHand: () => void;
  addActions: () => void;
  shareHand: () => void;
  confirmDelete: () => void;
}

export function useHandActions(record: HandRecord): HandActions {
  const store = useStore();
  const router = useRouter();
  const { confirmAction, shareText } = useServices();
  const showUndoToast = useShowUndoToast();
  const closeScreen = useClose();
  const isDetailPane = useIsDetailPane();
  const format = useHandFormat(record);

  const shareAction = useAction(() => shareText(formatHandText(record, format)), {
    failureMessage: 'The hand couldn’t be shared. Try again.',
  });
  const deleteAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Delete this hand?',
      message: 'Its notes and analyses go with it. The session’s result stays the same.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteHand(store, record.id);
    if (!isDetailPane) closeScreen();
    showUndoToast('Hand deleted', () => restoreEntry(store, 'hands', record.id));
  });

  return {
    editHand: () => router.navigate(`/hand/${record.id}/edit`),
    addActions: () => router.navigate(`/hand/${record.id}/edit?step=stacks`),
    shareHand: shareAction.runOperation,
    confirmDelete: deleteAction.runOperation,
  };
}
