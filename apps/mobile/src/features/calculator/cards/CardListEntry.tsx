import type { Card, Rank } from '@poker-journal/poker/cards';
import type { ReactNode } from 'react';
import { CardPicker } from '../../../ui/cards/CardPicker.tsx';
import { CardSlot } from '../../../ui/cards/CardSlot.tsx';

/** The slot that the picker fills, in a list of cards without gaps. */
export interface CardCursor {
  index: number;
  pendingRank: Rank | null;
}

export interface CardListEntry {
  cards: readonly Card[];
  /** Null while the picker does not edit these cards. */
  cursor: CardCursor | null;
  onCardsChange: (cards: Card[]) => void;
  onCursorChange: (cursor: CardCursor | null) => void;
}

export function createCursor(index: number): CardCursor {
  return { index, pendingRank: null };
}

interface CardListEntrySlotsProps {
  entry: CardListEntry;
  /** One per slot. */
  labels: readonly string[];
  cardWidth: number;
}

export function CardListEntrySlots({
  entry,
  labels,
  cardWidth,
}: CardListEntrySlotsProps): ReactNode {
  const { cards, cursor, onCursorChange } = entry;
  return labels.map((label, index) => (
    <CardSlot
      key={label}
      label={label}
      card={cards[index] ?? null}
      width={cardWidth}
      isActive={index === cursor?.index}
      pendingRank={index === cursor?.index ? cursor.pendingRank : null}
      onPress={() => onCursorChange(createCursor(Math.min(index, cards.length)))}
    />
  ));
}

interface CardListEntryPickerProps {
  entry: CardListEntry;
  cursor: CardCursor;
  knownCards: readonly Card[];
  /** A pick that leaves at least this many cards clears the cursor. */
  minCardCount: number;
}

export function CardListEntryPicker({
  entry,
  cursor,
  knownCards,
  minCardCount,
}: CardListEntryPickerProps): ReactNode {
  const { cards, onCardsChange, onCursorChange } = entry;

  function handlePick(card: Card): void {
    const updatedCards = [...cards.slice(0, cursor.index), card, ...cards.slice(cursor.index + 1)];
    onCardsChange(updatedCards);
    onCursorChange(updatedCards.length < minCardCount ? createCursor(updatedCards.length) : null);
  }

  function handleDelete(): void {
    const deletedIndex = Math.min(cursor.index, cards.length - 1);
    const remainingCards = cards.filter((_, index) => index !== deletedIndex);
    onCardsChange(remainingCards);
    onCursorChange(createCursor(remainingCards.length));
  }

  return (
    <CardPicker
      usedCards={[...knownCards, ...cards].filter((card) => card !== cards[cursor.index])}
      pendingRank={cursor.pendingRank}
      onRankChange={(pendingRank) => onCursorChange({ ...cursor, pendingRank })}
      onPick={handlePick}
      onDelete={handleDelete}
    />
  );
}
