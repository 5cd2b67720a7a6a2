import type { Card } from '@poker-journal/poker/cards';
import type { AssumedCard } from '@poker-journal/poker/hand/hand';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_FACE_COLOR } from '../../../ui/cards/cardAppearance.ts';
import { CardRow } from '../../../ui/cards/PlayingCard.tsx';
import { Touchable } from '../../../ui/controls/Touchable.tsx';
import { FittedText } from '../../../ui/FittedText.tsx';
import { Text } from '../../../ui/Text.tsx';
import { applyOpacity, createStyles, FELT_THEME, radius, spacing } from '../../../ui/theme.ts';
import { getBetOffset, type SeatPoint } from './seatLayout.ts';

export const SEAT_WIDTH = 66;
export const SEAT_HEIGHT = 44;
const HERO_SEAT_WIDTH = 96;
/** Wider than anything that is centred on a seat. */
const OVERLAY_WIDTH = 160;

interface TableSeatProps {
  point: SeatPoint;
  name: string;
  /** The stack, "All-in" or "Folded". */
  status: string;
  betText: string | null;
  cards: readonly Card[];
  assumedCards: readonly AssumedCard[];
  isHero: boolean;
  isButton: boolean;
  isHighlighted: boolean;
  hasFolded: boolean;
  onPress?: () => void;
}

export function TableSeat(props: TableSeatProps): ReactNode {
  const { point, name, status, betText, isHero, isHighlighted, hasFolded, onPress } = props;
  const styles = useStyles();
  const label = [name, status, betText && `bet ${betText}`].filter(Boolean).join(', ');
  const color = hasFolded ? 'textSecondary' : 'text';
  const betOffset = getBetOffset(point);
  const plateStyle = [
    styles.plate,
    isHero && styles.heroPlate,
    hasFolded && styles.foldedPlate,
    isHighlighted && styles.highlightedPlate,
  ];
  const content = (
    <>
      <FittedText
        variant="caption"
        weight="semibold"
        align="center"
        color={color}
        maxFontSizeMultiplier={1}
      >
        {name}
      </FittedText>
      <FittedText
        variant="caption"
        weight="regular"
        align="center"
        color={color}
        maxFontSizeMultiplier={1}
      >
        {status}
      </FittedText>
      {props.isButton && (
        <View
          aria-hidden
          style={[styles.dealerButton, point.x > 50 ? styles.rightEdge : styles.leftEdge]}
        >
          <Text variant="micro" weight="bold" color="onAccent" allowFontScaling={false}>
            D
          </Text>
        </View>
      )}
    </>
  );

  return (
    <View style={[styles.seat, { left: `${point.x}%`, top: `${point.y}%` }]}>
      <View style={[styles.overlay, styles.cards, hasFolded && styles.foldedCards]}>
        <CardRow cards={props.cards} assumedCards={props.assumedCards} width={isHero ? 32 : 22} />
      </View>
      {onPress ? (
        <Touchable label={label} onPress={() => onPress()} style={plateStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={plateStyle}>
          {content}
        </View>
      )}
      {betText !== null && (
        <View
          aria-hidden
          style={[
            styles.overlay,
            { transform: [{ translateX: betOffset.left }, { translateY: betOffset.top }] },
          ]}
        >
          <View style={styles.bet}>
            <View style={styles.chip} />
            <Text variant="micro" allowFontScaling={false} style={styles.betText}>
              {betText}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  seat: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: HERO_SEAT_WIDTH,
    height: SEAT_HEIGHT,
    marginLeft: -HERO_SEAT_WIDTH / 2,
    marginTop: -SEAT_HEIGHT / 2,
    pointerEvents: 'box-none',
  },
  plate: {
    justifyContent: 'center',
    width: SEAT_WIDTH,
    height: SEAT_HEIGHT,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderColor: applyOpacity(colors.textSecondary, 0.3),
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  heroPlate: { width: HERO_SEAT_WIDTH },
  foldedPlate: { borderColor: colors.border, backgroundColor: colors.surface },
  highlightedPlate: {
    borderColor: colors.accent,
    boxShadow: `0 0 14px 2px ${applyOpacity(colors.accent, 0.45)}`,
  },
  overlay: {
    position: 'absolute',
    alignItems: 'center',
    width: OVERLAY_WIDTH,
    pointerEvents: 'none',
  },
  cards: { bottom: SEAT_HEIGHT - 2 },
  foldedCards: { opacity: 0.5 },
  dealerButton: {
    position: 'absolute',
    top: -7,
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radius.pill,
    backgroundColor: CARD_FACE_COLOR,
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.4)',
  },
  leftEdge: { left: -10 },
  rightEdge: { right: -10 },
  bet: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    height: 20,
    paddingLeft: spacing.xs,
    paddingRight: 7,
    borderRadius: radius.pill,
    backgroundColor: FELT_THEME.colors.surfaceRaised,
  },
  chip: {
    width: 12,
    height: 12,
    borderWidth: 2,
    borderColor: CARD_FACE_COLOR,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  betText: { color: FELT_THEME.colors.text, fontSize: 12 },
}));
