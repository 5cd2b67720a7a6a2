import type { Card } from '@poker-journal/poker/cards';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { formatPickerPrompt } from '../../../ui/cards/CardPicker.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { FeltPanel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import {
  CardListEntryPicker,
  CardListEntrySlots,
  createCursor,
  type CardListEntry,
} from './CardListEntry.tsx';

const LABELS = ['Their first card', 'Their second card'];

interface OpponentCardsEditorProps {
  cards: readonly Card[];
  knownCards: readonly Card[];
  onChange: (cards: Card[]) => void;
}

export function OpponentCardsEditor({
  cards,
  knownCards,
  onChange,
}: OpponentCardsEditorProps): ReactNode {
  const [cursor, setCursor] = useState(createCursor(cards.length % LABELS.length));
  const cardWidth = Math.round(useWindowDimensions().height / 10);
  const entry: CardListEntry = {
    cards,
    cursor,
    onCardsChange: onChange,
    // This picker stays open, so a complete hand moves the cursor to the other card.
    onCursorChange: (nextCursor) => setCursor(nextCursor ?? createCursor(1 - cursor.index)),
  };

  return (
    <>
      <FeltPanel style={styles.felt}>
        <Row gap="md">
          <CardListEntrySlots entry={entry} labels={LABELS} cardWidth={cardWidth} />
        </Row>
        <Text color="textSecondary" align="center" aria-live="polite">
          {formatPickerPrompt(cursor.pendingRank)}
        </Text>
      </FeltPanel>
      <CardListEntryPicker
        entry={entry}
        cursor={cursor}
        knownCards={knownCards}
        minCardCount={LABELS.length}
      />
    </>
  );
}

const styles = StyleSheet.create({
  felt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
