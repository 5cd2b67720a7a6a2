import { resizeOpponents } from '@poker-journal/poker/equity/calculationDraft';
import { MAX_OPPONENT_COUNT } from '@poker-journal/poker/equity/scenario';
import { findExactCards } from '@poker-journal/poker/ranges/notation';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CardRow } from '../../ui/cards/PlayingCard.tsx';
import { ChipScroller } from '../../ui/controls/Chip.tsx';
import { Stepper } from '../../ui/controls/Stepper.tsx';
import { Touchable } from '../../ui/controls/Touchable.tsx';
import { ListPanel, RowDivider } from '../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../ui/lists/ListRow.tsx';
import { RowChevron } from '../../ui/lists/RowAccessories.tsx';
import { Text } from '../../ui/Text.tsx';
import { createStyles, radius, spacing } from '../../ui/theme.ts';
import { formatOpponentLabel, formatOpponentName, formatRangeName } from './calculatorText.ts';

const CARD_WIDTH = 24;

interface OpponentProps {
  name: string;
  notation: string;
  onPress: () => void;
}

function OpponentRow({ name, notation, onPress }: OpponentProps): ReactNode {
  const cards = findExactCards(notation);
  return (
    <ListRow
      title={name}
      label={formatOpponentLabel(name, notation)}
      value={cards ? undefined : formatRangeName(notation)}
      trailing={
        <>
          {cards && <CardRow cards={cards} width={CARD_WIDTH} />}
          <RowChevron />
        </>
      }
      onPress={onPress}
    />
  );
}

function OpponentTile({ name, notation, onPress }: OpponentProps): ReactNode {
  const styles = useStyles();
  const cards = findExactCards(notation);
  return (
    <Touchable label={formatOpponentLabel(name, notation)} onPress={onPress} style={styles.tile}>
      <View style={styles.tileText}>
        <Text variant="micro" color="textSecondary">
          {name}
        </Text>
        <Text weight="semibold" numberOfLines={1}>
          {cards ? 'Holds' : formatRangeName(notation)}
        </Text>
      </View>
      {cards && <CardRow cards={cards} width={CARD_WIDTH} />}
    </Touchable>
  );
}

interface OpponentsPanelProps {
  notations: readonly string[];
  onChange: (notations: string[]) => void;
  onEditOpponent: (opponentIndex: number) => void;
}

/** Several opponents share one scrolling line, so that the result stays on screen. */
export function OpponentsPanel({
  notations,
  onChange,
  onEditOpponent,
}: OpponentsPanelProps): ReactNode {
  const styles = useStyles();
  const isHeadsUp = notations.length === 1;
  const Opponent = isHeadsUp ? OpponentRow : OpponentTile;
  const opponents = notations.map((notation, index) => (
    <Opponent
      key={index}
      name={formatOpponentName(index, notations.length)}
      notation={notation}
      onPress={() => onEditOpponent(index)}
    />
  ));

  return (
    <ListPanel>
      <ListRow
        title="Players"
        trailing={
          <View style={styles.stepper}>
            <Stepper
              noun="players"
              value={notations.length + 1}
              min={2}
              max={MAX_OPPONENT_COUNT + 1}
              onChange={(playerCount) => onChange(resizeOpponents(notations, playerCount - 1))}
            />
          </View>
        }
      />
      {isHeadsUp ? (
        opponents
      ) : (
        <View style={styles.tiles}>
          <RowDivider />
          <ChipScroller>{opponents}</ChipScroller>
        </View>
      )}
    </ListPanel>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: { marginVertical: -spacing.xs },
  tiles: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  tileText: { flexShrink: 1 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 180,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceRaised,
  },
}));
