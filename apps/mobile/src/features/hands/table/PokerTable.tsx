import type { SeatState } from '@poker-journal/poker/betting/state';
import type { Card } from '@poker-journal/poker/cards';
import type { AssumedCard } from '@poker-journal/poker/hand/hand';
import { getButtonSeatIndex } from '@poker-journal/poker/hand/positions';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RadialGlow } from '../../../ui/RadialGlow.tsx';
import { FELT_THEME, radius, TABLE_GRADIENT, ThemeContext, THEMES } from '../../../ui/theme.ts';
import { joinParts } from '../../sessions/sessionText.ts';
import type { HandFormat } from '../handFormat.ts';
import { listSeatPoints } from './seatLayout.ts';
import { SEAT_HEIGHT, SEAT_WIDTH, TableSeat } from './TableSeat.tsx';

const MAX_STACK_TEXT_LENGTH = 9;
const MAX_BET_TEXT_LENGTH = 7;

type SeatView = Pick<SeatState, 'stack' | 'streetBet' | 'hasFolded'>;

interface PokerTableProps {
  format: HandFormat;
  seats: readonly SeatView[];
  /** By seatIndex. */
  holeCards?: readonly (readonly Card[] | null)[];
  /** Without it, only hero's holeCards are drawn. */
  isShowdown?: boolean;
  assumedCards?: readonly AssumedCard[];
  highlightedSeatIndexes?: readonly number[];
  /** Returns undefined for a seat that cannot be pressed. */
  getSeatPressHandler?: (seatIndex: number) => (() => void) | undefined;
  /** Drawn in the middle of the felt. */
  children?: ReactNode;
  /** For the height; by default the table fills its parent. */
  style?: StyleProp<ViewStyle>;
}

function getSeatStatus({ stack, hasFolded }: SeatView, format: HandFormat): string {
  if (hasFolded) return 'Folded';
  return stack === 0 ? 'All-in' : format.formatShortAmount(stack, MAX_STACK_TEXT_LENGTH);
}

function getBetText({ streetBet }: SeatView, format: HandFormat): string | null {
  return streetBet > 0 ? format.formatShortAmount(streetBet, MAX_BET_TEXT_LENGTH) : null;
}

/** A table seen from hero's seat, which is at the bottom. It looks the same in both themes. */
export function PokerTable({
  format,
  seats,
  holeCards = [],
  isShowdown = false,
  assumedCards = [],
  highlightedSeatIndexes = [],
  getSeatPressHandler,
  children,
  style,
}: PokerTableProps): ReactNode {
  const { heroSeatIndex } = format.setup;
  return (
    <View style={[styles.table, style]}>
      <View style={styles.seatArea}>
        <View style={styles.rail}>
          <View style={styles.felt}>
            <RadialGlow color={TABLE_GRADIENT.from} centerX={0.5} centerY={0.45} extent={0.62} />
            <ThemeContext value={FELT_THEME}>{children}</ThemeContext>
          </View>
        </View>
        <ThemeContext value={THEMES.dark}>
          {listSeatPoints(seats.length).map((point, offset) => {
            const seatIndex = (heroSeatIndex + offset) % seats.length;
            const seat = seats[seatIndex];
            const isHero = seatIndex === heroSeatIndex;
            return (
              seat && (
                <TableSeat
                  key={seatIndex}
                  point={point}
                  name={joinParts(format.getSeatName(seatIndex), isHero && format.heroPosition)}
                  status={getSeatStatus(seat, format)}
                  betText={getBetText(seat, format)}
                  cards={isHero || isShowdown ? (holeCards[seatIndex] ?? []) : []}
                  assumedCards={assumedCards}
                  isHero={isHero}
                  isButton={seatIndex === getButtonSeatIndex(seats.length)}
                  isHighlighted={highlightedSeatIndexes.includes(seatIndex)}
                  hasFolded={seat.hasFolded}
                  onPress={getSeatPressHandler?.(seatIndex)}
                />
              )
            );
          })}
        </ThemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 300,
    paddingHorizontal: SEAT_WIDTH / 2 - 4,
    paddingVertical: SEAT_HEIGHT / 2,
  },
  seatArea: { flex: 1, maxHeight: 760 },
  rail: {
    position: 'absolute',
    top: -6,
    right: -12,
    bottom: -6,
    left: -12,
    padding: 9,
    borderRadius: radius.pill,
    backgroundColor: THEMES.dark.colors.surfaceRaised,
  },
  felt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    // Hero's cards and bet take the bottom of the felt.
    paddingBottom: 48,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: TABLE_GRADIENT.to,
  },
});
