import type { Card } from '@poker-journal/poker/cards';
import { BOARD_CARD_COUNTS } from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatPickerPrompt } from '../../../ui/cards/CardPicker.tsx';
import { TextButton } from '../../../ui/controls/Button.tsx';
import { Fill, Row } from '../../../ui/layout/Row.tsx';
import { FeltPanel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, spacing, useTheme } from '../../../ui/theme.ts';
import { usePanelPadding } from '../usePanelPadding.ts';
import { CardListEntryPicker, CardListEntrySlots, type CardListEntry } from './CardListEntry.tsx';
import type { TableCards } from './useTableCards.ts';

const HERO_LABELS = ['Your first card', 'Your second card'];
const BOARD_LABELS = ['Flop card 1', 'Flop card 2', 'Flop card 3', 'Turn', 'River'];
const SLOT_COUNT = HERO_LABELS.length + BOARD_LABELS.length;
const MIN_CARD_COUNTS = { heroCards: HERO_LABELS.length, board: BOARD_CARD_COUNTS.flop };

/** The padding of the screen and of the panel, and the gap between the two groups. */
const RESERVED_WIDTH = 2 * spacing.lg + 2 * spacing.md + spacing.lg;

interface CardGroupProps {
  title: string;
  entry: CardListEntry;
  labels: string[];
}

function CardGroup({ title, entry, labels }: CardGroupProps): ReactNode {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const slotWidth = Math.floor((contentWidth - RESERVED_WIDTH) / SLOT_COUNT);
  const cardWidth = slotWidth - spacing.xs;
  // A narrow card is already spaced by its wider touch target.
  const gap = Math.max(0, slotWidth - Math.max(cardWidth, MIN_TOUCH_SIZE));
  return (
    <View style={styles.group}>
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.25}
        style={styles.title}
      >
        {title}
      </Text>
      <Row style={{ gap }}>
        <CardListEntrySlots entry={entry} labels={labels} cardWidth={cardWidth} />
      </Row>
    </View>
  );
}

export function TableCardsPanel({ tableCards }: { tableCards: TableCards }): ReactNode {
  const panelPadding = usePanelPadding();
  return (
    <FeltPanel style={[styles.panel, panelPadding]}>
      <CardGroup title="Your cards" entry={tableCards.heroCards} labels={HERO_LABELS} />
      <CardGroup title="Board" entry={tableCards.board} labels={BOARD_LABELS} />
    </FeltPanel>
  );
}

interface TableCardsPickerProps {
  tableCards: TableCards;
  knownCards: readonly Card[];
}

/** The keypad for the active slot of a TableCardsPanel. */
export function TableCardsPicker({ tableCards, knownCards }: TableCardsPickerProps): ReactNode {
  const { colors } = useTheme();
  if (!tableCards.focus) return null;
  const { field, cursor } = tableCards.focus;
  const entry = tableCards[field];
  return (
    <View>
      <Row style={[styles.toolbar, { borderColor: colors.border }]}>
        <Fill>
          <Text color="textSecondary" aria-live="polite" maxFontSizeMultiplier={1.3}>
            {formatPickerPrompt(cursor.pendingRank)}
          </Text>
        </Fill>
        <TextButton label="Done" onPress={() => entry.onCursorChange(null)} />
      </Row>
      <CardListEntryPicker
        entry={entry}
        cursor={cursor}
        knownCards={knownCards}
        minCardCount={MIN_CARD_COUNTS[field]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 0,
    paddingHorizontal: spacing.md,
  },
  group: { gap: spacing.sm },
  title: { paddingLeft: 2 },
  toolbar: {
    marginTop: -spacing.sm,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
