import type { Session } from '@poker-journal/journal/sessions/session';
import type { Tag } from '@poker-journal/journal/tags/tag';
import { deleteEntry, saveTagEvent } from '@poker-journal/storage/sessions/entries';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { useAction } from '../../ui/useAction.ts';
import { useShowUndoToast } from '../../ui/useShowUndoToast.ts';
import { useSessionTimeFormatter } from '../sessions/sessionText.ts';

/** Returns the function that adds a tag to session and offers to undo exactly that event. */
export function useAddTag(session: Session): (tag: Tag) => void {
  const store = useStore();
  const { getNow, playHaptic } = useServices();
  const showUndoToast = useShowUndoToast();
  const formatTime = useSessionTimeFormatter(session);

  return useAction(async (tag: Tag) => {
    const eventId = await saveTagEvent(store, { sessionId: session.id, tagId: tag.id });
    const timeText = session.status === 'live' ? ` at ${formatTime(getNow())}` : '';
    playHaptic('success');
    showUndoToast(`${tag.label} added${timeText}`, () => deleteEntry(store, 'tag_events', eventId));
  }).runOperation;
}
