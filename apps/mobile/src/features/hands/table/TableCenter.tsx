import { formatCardName } from '@poker-journal/poker/cardNames';
import type { Card } from '@poker-journal/poker/cards';
import {
  BOARD_CARD_COUNTS,
  findAssumedPart,
  type AssumedCard,
} from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getCardShape, PlayingCard } from '../../../ui/cards/PlayingCard.tsx';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { FittedText } from '../../../ui/FittedText.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { Text } from '../../../ui/Text.tsx';
import { createStyles, spacing } from '../../../ui/theme.ts';

/** The screen's padding, the seats on both sides of the board, and the gaps between its cards. */
const RESERVED_WIDTH = 196;
const MAX_CARD_WIDTH = 60;
const MIN_POT_WIDTH = 112;

interface TableCenterProps {
  potText: string;
  board: readonly Card[];
  assumedCards: readonly AssumedCard[];
  onBoardPress?: () => void;
}

/** The pot above five board slots. */
export function TableCenter({
  potText,
  board,
  assumedCards,
  onBoardPress,
}: TableCenterProps): ReactNode {
  const styles = useStyles();
  const availableWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const width = Math.min(Math.floor(availableWidth / BOARD_CARD_COUNTS.river), MAX_CARD_WIDTH);
  const potWidth = Math.max(3 * width, MIN_POT_WIDTH);
  const slotSize = getCardShape(width);
  const slots = (
    <Row gap="xs">
      {Array.from({ length: BOARD_CARD_COUNTS.river }, (_, index) => {
        const card = board[index];
        return card ? (
          <PlayingCard
            key={index}
            card={card}
            width={width}
            assumedPart={findAssumedPart(card, assumedCards)}
          />
        ) : (
          <View key={index} style={[styles.emptySlot, slotSize]} />
        );
      })}
    </Row>
  );

  return (
    <View style={styles.center}>
      <View accessible role="group" aria-label={`Pot ${potText}`} style={{ width: potWidth }}>
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1}>
          Pot
        </Text>
        <FittedText variant="title" align="center" maxFontSizeMultiplier={1}>
          {potText}
        </FittedText>
      </View>
      {onBoardPress ? (
        <Touchable
          label={`Change the board: ${board.map(formatCardName).join(', ')}`}
          onPress={() => onBoardPress()}
        >
          {slots}
        </Touchable>
      ) : (
        slots
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  center: { alignItems: 'center', gap: spacing.xs },
  emptySlot: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.border },
}));
