import { MAX_QUICK_NOTE_LENGTH } from '@poker-journal/journal/limits';
import type { QuickNote } from '@poker-journal/journal/sessions/session';
import { findQuickNoteErrors } from '@poker-journal/journal/sessions/validation';
import { saveLocalValue } from '@poker-journal/storage/localValues';
import { saveQuickNote } from '@poker-journal/storage/sessions/entries';
import { getQuickNoteDraft } from '@poker-journal/storage/sessions/quickNoteDraft';
import { useState, type ReactNode } from 'react';
import { useLocalValue } from '../../data/localValues.ts';
import { useStore } from '../../data/store.ts';
import { TextField } from '../../ui/controls/TextField.tsx';
import { Text } from '../../ui/Text.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { EntrySheet, EntryTimeChip } from './EntrySheet.tsx';

interface NoteFieldProps {
  text: string;
  onChange: (text: string) => void;
}

function NoteField({ text, onChange }: NoteFieldProps): ReactNode {
  const characterCount = text.trim().length;
  return (
    <>
      <TextField
        autoFocus
        multiline
        isLabelHidden
        label="Note"
        placeholder="A read, a feeling, something to look up later"
        value={text}
        onChangeText={onChange}
        error={characterCount > 0 ? findQuickNoteErrors(text).text?.userMessage : undefined}
      />
      <Text variant="caption" color="textSecondary" align="right" isTabular>
        {characterCount} / {MAX_QUICK_NOTE_LENGTH}
      </Text>
    </>
  );
}

/** Stores each keystroke as a draft, so closing the sheet or the app loses nothing. */
export function NewQuickNoteSheet({ session }: SessionProps): ReactNode {
  const store = useStore();
  const draft = getQuickNoteDraft(session.id);
  const storedText = useLocalValue(draft);
  const [typedText, setTypedText] = useState<string>();
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const text = typedText ?? storedText ?? '';

  function saveDraft(draftText: string): void {
    saveLocalValue(store, draft, draftText).catch(() => setHasDraftFailed(true));
  }

  async function saveNote(): Promise<void> {
    await saveQuickNote(store, { sessionId: session.id, text });
    saveDraft('');
  }

  return (
    <EntrySheet
      title="Quick note"
      noun="note"
      table="quick_notes"
      entryId={undefined}
      isValid={!findQuickNoteErrors(text).text}
      hasUnsavedText={hasDraftFailed}
      saveEntry={saveNote}
    >
      <NoteField
        text={text}
        onChange={(nextText) => {
          setTypedText(nextText);
          saveDraft(nextText);
        }}
      />
    </EntrySheet>
  );
}

export function EditQuickNoteSheet({
  session,
  note,
}: SessionProps & { note: QuickNote }): ReactNode {
  const [text, setText] = useState(note.text);
  const [at, setAt] = useState(note.at);
  return (
    <EntrySheet
      title="Note"
      noun="note"
      table="quick_notes"
      entryId={note.id}
      timeChip={<EntryTimeChip session={session} at={at} onChange={setAt} />}
      isValid={!findQuickNoteErrors(text).text}
      hasUnsavedText={text !== note.text}
      saveEntry={(store) => saveQuickNote(store, { sessionId: session.id, id: note.id, at, text })}
    >
      <NoteField text={text} onChange={setText} />
    </EntrySheet>
  );
}
