import { deleteEntry, restoreEntry } from '@poker-journal/storage/sessions/entries';
import type { SessionChildTable } from '@poker-journal/storage/sessions/sessionDetail';
import type { Store } from '@poker-journal/storage/store';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Chip } from '../../ui/controls/Chip.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useDiscardGuard } from '../../ui/layout/useDiscardGuard.ts';
import { Sheet } from '../../ui/sheets/Sheet.tsx';
import { useOpenSheet } from '../../ui/sheets/useOpenSheet.ts';
import { useAction } from '../../ui/useAction.ts';
import { useShowUndoToast } from '../../ui/useShowUndoToast.ts';
import type { SessionProps } from '../sessions/SessionLoader.tsx';
import { useSessionTimeFormatter } from '../sessions/sessionText.ts';
import { SessionTimeSheet } from '../sessions/SessionTimeRow.tsx';

interface EntryTimeChipProps extends SessionProps {
  at: number | null;
  onChange: (at: number) => void;
}

export function EntryTimeChip({ session, at, onChange }: EntryTimeChipProps): ReactNode {
  const openSheet = useOpenSheet();
  const formatTime = useSessionTimeFormatter(session);
  const label = at === null ? 'Add time' : formatTime(at);

  function openPicker(): void {
    openSheet(
      <SessionTimeSheet
        title="Time"
        session={session}
        initialInstant={at ?? session.startedAt}
        onChange={onChange}
      />,
    );
  }

  if (!session.hasStartTime) return null;
  return (
    <Chip icon={Clock} label={label} accessibilityLabel={`Time, ${label}`} onPress={openPicker} />
  );
}

interface EntrySheetProps {
  title: string;
  /** Completes "Save …" and "Delete …". */
  noun: string;
  table: SessionChildTable;
  /** Undefined for a new entry. */
  entryId: string | undefined;
  /** An EntryTimeChip, shown beside the title. */
  timeChip?: ReactNode;
  isValid?: boolean;
  hasUnsavedText?: boolean;
  saveEntry: (store: Store) => Promise<unknown>;
  children: ReactNode;
}

/** The frame of every sheet that adds, edits or deletes a timeline entry. */
export function EntrySheet({
  title,
  noun,
  table,
  entryId,
  timeChip,
  isValid = true,
  hasUnsavedText = false,
  saveEntry,
  children,
}: EntrySheetProps): ReactNode {
  const store = useStore();
  const { playHaptic } = useServices();
  const showUndoToast = useShowUndoToast();
  const closeSheet = useClose();
  const releaseGuard = useDiscardGuard(hasUnsavedText);

  function finishEditing(): void {
    playHaptic('success');
    releaseGuard();
    closeSheet();
  }

  const saveAction = useAction(async () => {
    await saveEntry(store);
    finishEditing();
  });
  const deleteAction = useAction(async (id: string) => {
    await deleteEntry(store, table, id);
    finishEditing();
    showUndoToast(`Deleted the ${noun}`, () => restoreEntry(store, table, id));
  });

  return (
    <Sheet
      title={title}
      trailing={
        entryId !== undefined && (
          <>
            {timeChip}
            <IconButton
              icon={Trash}
              color="loss"
              label={`Delete ${noun}`}
              onPress={() => deleteAction.runOperation(entryId)}
            />
          </>
        )
      }
      footer={
        <Button label={`Save ${noun}`} isDisabled={!isValid} onPress={saveAction.runOperation} />
      }
    >
      {children}
    </Sheet>
  );
}
