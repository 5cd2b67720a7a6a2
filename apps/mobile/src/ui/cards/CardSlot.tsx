import { formatCardName, formatRankSymbol } from '@poker-journal/poker/cardNames';
import type { Card, Rank } from '@poker-journal/poker/cards';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/Touchable.tsx';
import { Text } from '../Text.tsx';
import { applyOpacity, createStyles, MIN_TOUCH_SIZE } from '../theme.ts';
import { getCardShape, PlayingCard } from './PlayingCard.tsx';

/** How much wider than its card a slot can be, so that seven slots fit the narrowest phone. */
const MAX_TARGET_MARGIN = 5;

interface CardSlotProps extends Omit<ComponentProps<typeof PlayingCard>, 'card'> {
  /** The accessibility label is "label, Ace of spades" or "label, empty". */
  label: string;
  card: Card | null;
  /** Whether the CardPicker fills this slot. */
  isActive: boolean;
  /** Shown instead of card while its suit is being picked. */
  pendingRank: Rank | null;
  onPress: () => void;
}

export function CardSlot({
  label,
  card,
  width,
  isActive,
  pendingRank,
  onPress,
  ...cardProps
}: CardSlotProps): ReactNode {
  const styles = useStyles();
  const shape = getCardShape(width);
  return (
    <Touchable
      role="radio"
      aria-checked={isActive}
      label={`${label}, ${card ? formatCardName(card) : 'empty'}`}
      onPress={() => onPress()}
      style={[styles.target, { minWidth: Math.min(width + MAX_TARGET_MARGIN, MIN_TOUCH_SIZE) }]}
    >
      {card && !pendingRank ? (
        <View style={[shape, isActive && styles.activeCard]}>
          <PlayingCard {...cardProps} card={card} width={width} />
        </View>
      ) : (
        <View style={[styles.frame, shape, isActive && styles.activeFrame]}>
          {pendingRank && (
            <Text
              weight="bold"
              allowFontScaling={false}
              style={{ fontSize: width * 0.58, lineHeight: width * 0.75 }}
            >
              {formatRankSymbol(pendingRank)}
            </Text>
          )}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { alignItems: 'center' },
  activeCard: {
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: 1,
    outlineColor: colors.accentText,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: applyOpacity(colors.textSecondary, 0.55),
  },
  activeFrame: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.accentText },
}));
