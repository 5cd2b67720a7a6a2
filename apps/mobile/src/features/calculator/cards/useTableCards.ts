import type { CalculationDraft } from '@poker-journal/poker/equity/calculationDraft';
import { useState } from 'react';
import { createCursor, type CardCursor, type CardListEntry } from './CardListEntry.tsx';

type CardField = 'heroCards' | 'board';

interface Focus {
  field: CardField;
  cursor: CardCursor;
}

export interface TableCards extends Record<CardField, CardListEntry> {
  /** Null while the picker is closed. */
  focus: Focus | null;
}

/** Shares one card picker between hero's cards and the board. It starts open on a blank draft. */
export function useTableCards(
  draft: CalculationDraft,
  updateDraft: (changes: Partial<CalculationDraft>) => void,
): TableCards {
  const [focus, setFocus] = useState<Focus | null>(
    draft.heroCards.length === 0 ? { field: 'heroCards', cursor: createCursor(0) } : null,
  );

  function createEntry(field: CardField): CardListEntry {
    return {
      cards: draft[field],
      cursor: focus?.field === field ? focus.cursor : null,
      onCardsChange: (cards) => updateDraft({ [field]: cards }),
      onCursorChange: (cursor) => setFocus(cursor && { field, cursor }),
    };
  }

  return { focus, heroCards: createEntry('heroCards'), board: createEntry('board') };
}
