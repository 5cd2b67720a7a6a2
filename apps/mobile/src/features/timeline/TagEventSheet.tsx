import type { TagEvent } from '@poker-journal/journal/sessions/session';
import { getTag } from '@poker-journal/journal/tags/catalogue';
import { saveTagEvent } from '@poker-journal/storage/sessions/entries';
import { useState, type ReactNode } from 'react';
import { useClose } from '../../ui/layout/useClose.ts';
import { FieldRow } from '../../ui/lists/FieldRow.tsx';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { SheetRows } from '../../ui/sheets/Sheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { TagPickerSheet } from '../tags/TagPickerSheet.tsx';
import { EntrySheet, EntryTimeChip } from './EntrySheet.tsx';

interface ReplaceTagSheetProps {
  tagId: number;
  onChange: (tagId: number) => void;
}

function ReplaceTagSheet({ tagId, onChange }: ReplaceTagSheetProps): ReactNode {
  const closeSheet = useClose();
  return (
    <TagPickerSheet
      title="Change the tag"
      selectedTagIds={[tagId]}
      onPressTag={(tag) => {
        closeSheet();
        onChange(tag.id);
      }}
    />
  );
}

export function TagEventSheet({ session, event }: SessionProps & { event: TagEvent }): ReactNode {
  const openSheet = useOpenSheet();
  const [tagId, setTagId] = useState(event.tagId);
  const [at, setAt] = useState(event.at);
  const tag = getTag(tagId);

  return (
    <EntrySheet
      title="Tag"
      noun="tag"
      table="tag_events"
      entryId={event.id}
      timeChip={<EntryTimeChip session={session} at={at} onChange={setAt} />}
      saveEntry={(store) => saveTagEvent(store, { ...event, sessionId: session.id, tagId, at })}
    >
      <SheetRows>
        <ListPanel>
          <FieldRow
            label={tag.category}
            value={tag.label}
            onPress={() => openSheet(<ReplaceTagSheet tagId={tagId} onChange={setTagId} />, 'tall')}
          />
        </ListPanel>
      </SheetRows>
    </EntrySheet>
  );
}
