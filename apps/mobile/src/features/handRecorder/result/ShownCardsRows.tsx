import { formatCardName } from '@poker-journal/poker/cardNames';
import { resolveCards } from '@poker-journal/poker/recorder/assumedCards';
import { setCardEntries } from '@poker-journal/poker/recorder/cardEdits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardRow } from '../../../ui/cards/PlayingCard.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { Text } from '../../../ui/Text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { CardSheet } from '../cards/CardSheet.tsx';
import type { StepProps } from '../useRecorder.ts';

/** A row for each opponent in seatIndexes, to enter the cards that they showed. */
export function ShownCardsRows({
  recorder,
  seatIndexes,
}: StepProps & { seatIndexes: number[] }): ReactNode {
  const openSheet = useOpenSheet();
  const { draft, format, changeDraft } = recorder;
  const { holeCards, assumedCards } = resolveCards(draft);
  const opponentIndexes = seatIndexes.filter(
    (seatIndex) => seatIndex !== draft.setup.heroSeatIndex,
  );

  return (
    <View style={styles.rows}>
      {opponentIndexes.map((seatIndex) => {
        const title = `${format.getSeatName(seatIndex)}’s cards`;
        const cards = holeCards[seatIndex] ?? [];
        const isShown = cards.length > 0;
        const sheet = (
          <CardSheet
            title={title}
            draft={draft}
            owner={seatIndex}
            slotCount={2}
            onChange={changeDraft}
            onClear={isShown ? () => changeDraft(setCardEntries(draft, seatIndex, [])) : undefined}
          />
        );
        return (
          <ListRow
            key={seatIndex}
            title={title}
            label={`${title}, ${cards.map(formatCardName).join(', ') || 'Add if shown'}`}
            trailing={
              isShown ? (
                <CardRow cards={cards} assumedCards={assumedCards} width={24} />
              ) : (
                <Text weight="semibold" color="accentText">
                  Add if shown
                </Text>
              )
            }
            onPress={() => openSheet(sheet)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {
    marginHorizontal: -spacing.lg,
    marginBottom: -spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.panel,
  },
});
