import type { HandRecord } from '@poker-journal/storage/hands/handRecords';
import { deleteHand } from '@poker-journal/storage/hands/hands';
import { restoreEntry } from '@poker-journal/storage/sessions/entries';
import { useRouter } from 'expo-router';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { useIsDetailPane } from '../../ui/layout/SplitView.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useShowToast } from '../../ui/Toast.tsx';
import { useAction } from '../../ui/useAction.ts';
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
  const showToast = useShowToast();
  const closeScreen = useClose();
  const isDetailPane = useIsDetailPane();
  const format = useHandFormat(record);

  const shareAction = useAction(() => shareText(formatHandText(record, format)), {
    failureMessage: 'The hand couldn’t be shared. Try again.',
  });
  const restoreAction = useAction(() => restoreEntry(store, 'hands', record.id));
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
    showToast({ message: 'Hand deleted', action: { label: 'Undo', onPress: restoreAction.run } });
  });

  return {
    editHand: () => router.navigate(`/hand/${record.id}/edit`),
    addActions: () => router.navigate(`/hand/${record.id}/edit?step=stacks`),
    shareHand: shareAction.run,
    confirmDelete: deleteAction.run,
  };
}
