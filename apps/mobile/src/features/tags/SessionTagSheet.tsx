import type { TagEvent } from '@poker-journal/journal/sessions/session';
import type { Tag } from '@poker-journal/journal/tags/tag';
import { deleteEntry } from '@poker-journal/storage/sessions/entries';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { useShowToast } from '../../ui/Toast.tsx';
import { useAction } from '../../ui/useAction.ts';
import { useSessionQuery } from '../sessions/queries.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { TagPickerSheet } from './TagPickerSheet.tsx';
import { useAddTag } from './useAddTag.ts';

/** One tap adds a tag to the session, and a second tap removes it. Open it with size "tall". */
export function SessionTagSheet({ session: initialSession }: SessionProps): ReactNode {
  const store = useStore();
  const showToast = useShowToast();
  const session = useSessionQuery(initialSession.id) ?? initialSession;
  const addTag = useAddTag(session);
  const isLive = session.status === 'live';

  // A state can recur during live play, so events from before the sheet opened are not selected.
  const earlierEventIds = isLive ? initialSession.tagEvents.map(({ id }) => id) : [];
  const selectedEvents = session.tagEvents.filter(({ id }) => !earlierEventIds.includes(id));

  const removeAction = useAction(async (tag: Tag, events: TagEvent[]) => {
    for (const { id } of events) await deleteEntry(store, 'tag_events', id);
    showToast({ message: `${tag.label} removed` });
  });

  function toggleTag(tag: Tag): void {
    const events = selectedEvents.filter(({ tagId }) => tagId === tag.id);
    if (events.length > 0) removeAction.runOperation(tag, events);
    else addTag(tag);
  }

  return (
    <TagPickerSheet
      title={isLive ? 'How are you playing?' : 'How did you play?'}
      selectedTagIds={selectedEvents.map(({ tagId }) => tagId)}
      onPressTag={toggleTag}
    />
  );
}
