import { SUITS, type Rank } from '@poker-journal/poker/cards';
import { findAssumedPart } from '@poker-journal/poker/hand/hand';
import { resolveCards } from '@poker-journal/poker/recorder/assumedCards';
import {
  listUnavailableCards,
  removeLastCard,
  setCard,
  type CardOwner,
} from '@poker-journal/poker/recorder/cardEdits';
import type { CardEntry, HandDraft } from '@poker-journal/poker/recorder/draft';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardPicker, formatPickerPrompt } from '../../../ui/cards/CardPicker.tsx';
import { CardSlot } from '../../../ui/cards/CardSlot.tsx';
import { Chip } from '../../../ui/controls/Chip.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { FeltPanel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing } from '../../../ui/theme.ts';

export interface CardEntryProps {
  draft: HandDraft;
  owner: CardOwner;
  slotCount: number;
  /** Backspace removes no card below this count, such as those of an earlier street. */
  minCardCount?: number;
  onChange: (draft: HandDraft) => void;
}

function useSlotWidth(slotCount: number): number {
  const { width, height } = useWindowDimensions();
  const rowWidth = Math.min(width, MAX_CONTENT_WIDTH) - 4 * spacing.lg;
  return Math.floor(Math.min(rowWidth / slotCount - spacing.sm, height / 9));
}

function getPrompt(pendingRank: Rank | null, isFull: boolean): string {
  if (isFull && !pendingRank) return 'Tap a card, then pick its replacement';
  return formatPickerPrompt(pendingRank);
}

/** The cards of one seat, or the board, above the card picker. */
export function CardEntryPanel({
  draft,
  owner,
  slotCount,
  minCardCount = 0,
  onChange,
}: CardEntryProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [selectedRank, setSelectedRank] = useState<Rank | null>(null);
  const slotWidth = useSlotWidth(slotCount);
  const { board, holeCards, assumedCards } = resolveCards(draft);
  const cards = owner === 'board' ? board : (holeCards[owner] ?? []);
  const slot = {
    owner,
    index: Math.min(selectedIndex ?? cards.length, cards.length, slotCount - 1),
  };
  const unavailableCards = listUnavailableCards(draft, slot);
  // Selecting another slot, or Undo, can leave selectedRank without an available suit.
  const pendingRank =
    selectedRank && SUITS.some((suit) => !unavailableCards.includes(`${selectedRank}${suit}`))
      ? selectedRank
      : null;
  // A hole card needs at least its rank; a board card can be forgotten entirely.
  const forgottenEntry = pendingRank ?? (owner === 'board' ? 'unknown' : null);

  function enterCard(entry: CardEntry): void {
    setSelectedIndex(null);
    setSelectedRank(null);
    onChange(setCard(draft, slot, entry));
  }

  function deleteCard(): void {
    setSelectedIndex(null);
    if (cards.length > minCardCount) onChange(removeLastCard(draft, owner));
  }

  return (
    <>
      <FeltPanel style={styles.felt}>
        <Row>
          {Array.from({ length: slotCount }, (_, index) => {
            const card = cards[index] ?? null;
            return (
              <CardSlot
                key={index}
                label={`Card ${index + 1}`}
                card={card}
                assumedPart={card ? findAssumedPart(card, assumedCards) : undefined}
                width={slotWidth}
                isActive={index === slot.index}
                pendingRank={index === slot.index ? pendingRank : null}
                onPress={() => setSelectedIndex(index)}
              />
            );
          })}
        </Row>
        <Text color="textSecondary" align="center" aria-live="polite">
          {getPrompt(pendingRank, cards.length >= slotCount)}
        </Text>
        <View style={styles.chipArea}>
          {forgottenEntry && (
            <Chip
              label={pendingRank ? 'Don’t remember the suit' : 'Don’t remember'}
              onPress={() => enterCard(forgottenEntry)}
            />
          )}
        </View>
      </FeltPanel>
      <CardPicker
        usedCards={unavailableCards}
        pendingRank={pendingRank}
        onRankChange={setSelectedRank}
        onPick={enterCard}
        onDelete={deleteCard}
      />
    </>
  );
}

const styles = StyleSheet.create({
  felt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  chipArea: { minHeight: MIN_TOUCH_SIZE },
});
