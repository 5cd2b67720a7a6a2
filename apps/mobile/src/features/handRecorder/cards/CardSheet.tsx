import { getCardEntries } from '@poker-journal/poker/recorder/cardEdits';
import type { HandDraft } from '@poker-journal/poker/recorder/draft';
import { useState, type ReactNode } from 'react';
import { TextButton } from '../../../ui/controls/Button.tsx';
import { useClose } from '../../../ui/layout/useClose.ts';
import { Sheet } from '../../../ui/sheets/Sheet.tsx';
import { CardEntryPanel, type CardEntryProps } from './CardEntryPanel.tsx';

interface CardSheetProps extends CardEntryProps {
  title: string;
  onClear?: () => void;
}

/** Edits a copy of the draft. Once every slot holds a card, it closes and calls onChange. */
export function CardSheet({ title, onChange, onClear, ...entryProps }: CardSheetProps): ReactNode {
  const closeSheet = useClose();
  const [draft, setDraft] = useState(entryProps.draft);

  function handleChange(nextDraft: HandDraft): void {
    setDraft(nextDraft);
    if (getCardEntries(nextDraft, entryProps.owner).length < entryProps.slotCount) return;
    closeSheet();
    onChange(nextDraft);
  }

  function handleClear(): void {
    closeSheet();
    onClear?.();
  }

  return (
    <Sheet title={title} trailing={onClear && <TextButton label="Clear" onPress={handleClear} />}>
      <CardEntryPanel {...entryProps} draft={draft} onChange={handleChange} />
    </Sheet>
  );
}
