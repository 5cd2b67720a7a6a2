import { findLengthError } from '@poker-journal/journal/fieldValidation';
import { MAX_NOTES_LENGTH } from '@poker-journal/journal/limits';
import { updateSession } from '@poker-journal/storage/sessions/sessions';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { SectionHeader } from '../../ui/lists/SectionHeader.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { TextSheet } from '../../ui/sheets/TextSheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../ui/Text.tsx';
import { NOTES_PLACEHOLDER } from '../sessionForm/SessionFields.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';

export function SessionNotes({ session }: SessionProps): ReactNode {
  const store = useStore();
  const openSheet = useOpenSheet();
  const { id, notes } = session;

  const sheet = (
    <TextSheet
      multiline
      title="Session notes"
      placeholder={NOTES_PLACEHOLDER}
      initialText={notes}
      submitLabel="Save notes"
      findError={(text) => findLengthError(text, MAX_NOTES_LENGTH)?.userMessage}
      onSubmit={(text) => updateSession(store, id, { notes: text.trim() })}
    />
  );

  return (
    <>
      <SectionHeader title="Notes" />
      <Touchable
        label={undefined}
        accessibilityHint="Edits the session notes"
        onPress={() => openSheet(sheet)}
      >
        <Panel>
          <Text color={notes ? 'text' : 'textSecondary'}>
            {notes || 'Add your thoughts on this session'}
          </Text>
        </Panel>
      </Touchable>
    </>
  );
}
