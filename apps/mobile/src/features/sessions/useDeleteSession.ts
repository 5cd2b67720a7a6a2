import type { SessionSummary } from '@poker-journal/journal/sessions/session';
import { deleteSession, recoverSession } from '@poker-journal/storage/sessions/deletedSessions';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { useAction } from '../../ui/useAction.ts';
import { useShowUndoToast } from '../../ui/useShowUndoToast.ts';

/** Returns the function that asks for confirmation, deletes a session and offers Undo. */
export function useDeleteSession(onDeleted?: () => void): (session: SessionSummary) => void {
  const store = useStore();
  const { confirmAction, playHaptic } = useServices();
  const showUndoToast = useShowUndoToast();

  return useAction(async ({ id, status }: SessionSummary) => {
    const verb = status === 'live' ? 'Discard' : 'Delete';
    const isConfirmed = await confirmAction({
      title: `${verb} this session?`,
      message: 'It leaves your results. You can recover it from Recently deleted in Settings.',
      confirmLabel: verb,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deleteSession(store, id);
    playHaptic('success');
    showUndoToast('Moved to Recently deleted', () => recoverSession(store, id));
    onDeleted?.();
  }).runOperation;
}
