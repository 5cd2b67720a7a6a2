import type { SessionBreak } from '@poker-journal/journal/sessions/session';
import { findBreakErrors } from '@poker-journal/journal/sessions/validation';
import { updateBreak } from '@poker-journal/storage/sessions/breaks';
import { useState, type ReactNode } from 'react';
import { ListPanel } from '../../ui/lists/ListPanel.tsx';
import { SheetRows } from '../../ui/sheets/Sheet.tsx';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { SessionTimeRow } from '../sessions/SessionTimeRow.tsx';
import { EntrySheet } from './EntrySheet.tsx';

export function BreakSheet({
  session,
  sessionBreak,
}: SessionProps & { sessionBreak: SessionBreak }): ReactNode {
  const [startedAt, setStartedAt] = useState(sessionBreak.startedAt);
  const [endedAt, setEndedAt] = useState(sessionBreak.endedAt);
  const error = findBreakErrors({ startedAt, endedAt }).endedAt;

  return (
    <EntrySheet
      title="Break"
      noun="break"
      table="breaks"
      entryId={sessionBreak.id}
      isValid={!error}
      saveEntry={(store) => updateBreak(store, sessionBreak.id, { startedAt, endedAt })}
    >
      <SheetRows>
        <ListPanel>
          <SessionTimeRow
            label="Left the table"
            session={session}
            instant={startedAt}
            onChange={setStartedAt}
          />
          <SessionTimeRow
            label="Came back"
            session={session}
            instant={endedAt}
            error={error?.userMessage}
            onChange={setEndedAt}
          />
        </ListPanel>
      </SheetRows>
    </EntrySheet>
  );
}
