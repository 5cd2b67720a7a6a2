import { formatRankSymbol, RANK_NAMES, SUIT_NAMES } from '@poker-journal/poker/cardNames';
import {
  DESCENDING_RANKS,
  SUITS,
  type Card,
  type Rank,
  type Suit,
} from '@poker-journal/poker/cards';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../services/services.ts';
import { Touchable, type TouchableProps } from '../controls/Touchable.tsx';
import { Icon } from '../Icon.tsx';
import { Text } from '../Text.tsx';
import { createStyles, MIN_TOUCH_SIZE, radius, useTheme } from '../theme.ts';
import { useSuitColors } from './cardAppearance.ts';
import { SuitIcon } from './SuitIcon.tsx';

const SUIT_ORDER = [...SUITS].reverse();
const KEY_MARGIN = 3;
const MAX_KEY_HEIGHT = 54;

interface KeyProps extends Omit<TouchableProps, 'onPress'> {
  widthPercent: number;
  onPress: () => void;
}

function Key({ widthPercent, onPress, style, ...props }: KeyProps): ReactNode {
  const styles = useStyles();
  const { playHaptic } = useServices();
  const height = Math.min(Math.round(useWindowDimensions().height / 16), MAX_KEY_HEIGHT);
  // The basis is just below widthPercent, so that rounding cannot wrap the last key of a row.
  return (
    <View style={[styles.cell, { flexBasis: `${widthPercent * 0.99}%`, flexGrow: widthPercent }]}>
      <Touchable
        {...props}
        onPress={() => {
          playHaptic('selection');
          onPress();
        }}
        style={[styles.key, { height }, style]}
      />
    </View>
  );
}

function SuitKey({
  suit,
  ...props
}: { suit: Suit } & Pick<KeyProps, 'isDisabled' | 'onPress'>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { faceColor, foregroundColor } = useSuitColors(suit);
  return (
    <Key
      {...props}
      label={SUIT_NAMES[suit]}
      widthPercent={25}
      style={!props.isDisabled && [styles.suitKey, { backgroundColor: faceColor }]}
    >
      <SuitIcon suit={suit} size={28} color={props.isDisabled ? colors.text : foregroundColor} />
    </Key>
  );
}

interface CardPickerProps {
  /** These cannot be picked. */
  usedCards: readonly Card[];
  /** The rank that awaits its suit. The caller clears it in onPick. */
  pendingRank: Rank | null;
  onRankChange: (rank: Rank | null) => void;
  onPick: (card: Card) => void;
  /** Called by backspace when there is no pendingRank to clear. */
  onDelete: () => void;
}

export function formatPickerPrompt(pendingRank: Rank | null): string {
  return pendingRank
    ? `Pick a suit for the ${RANK_NAMES[pendingRank].toLowerCase()}`
    : 'Pick a rank, then a suit';
}

/** A keypad that enters a card in two taps: its rank, then its suit. */
export function CardPicker({
  usedCards,
  pendingRank,
  onRankChange,
  onPick,
  onDelete,
}: CardPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.keypad}>
      {DESCENDING_RANKS.map((rank) => (
        <Key
          key={rank}
          role="radio"
          aria-checked={rank === pendingRank}
          label={RANK_NAMES[rank]}
          widthPercent={20}
          isDisabled={SUITS.every((suit) => usedCards.includes(`${rank}${suit}`))}
          onPress={() => onRankChange(rank)}
          style={rank === pendingRank && styles.selectedKey}
        >
          <Text
            variant="title"
            weight="semibold"
            color={rank === pendingRank ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.3}
          >
            {formatRankSymbol(rank)}
          </Text>
        </Key>
      ))}
      <Key
        label="Backspace"
        widthPercent={40}
        onPress={() => (pendingRank ? onRankChange(null) : onDelete())}
      >
        <Icon icon={Delete} size={24} />
      </Key>
      {SUIT_ORDER.map((suit) => (
        <SuitKey
          key={suit}
          suit={suit}
          isDisabled={pendingRank === null || usedCards.includes(`${pendingRank}${suit}`)}
          onPress={() => pendingRank && onPick(`${pendingRank}${suit}`)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  keypad: { flexDirection: 'row', flexWrap: 'wrap', margin: -KEY_MARGIN },
  cell: { padding: KEY_MARGIN },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  selectedKey: { backgroundColor: colors.accent },
  suitKey: { borderWidth: 1, borderColor: colors.border },
}));
