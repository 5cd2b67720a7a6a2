import {
  listPlayingOpponents,
  OPPONENT_TYPES,
  type OpponentType,
} from '@poker-journal/poker/hand/hand';
import { setItem } from '@poker-journal/poker/recorder/draft';
import type { ReactNode } from 'react';
import { FieldRow } from '../../../ui/lists/FieldRow.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { OptionSheet, type Option } from '../../../ui/sheets/OptionSheet.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import type { StepProps } from '../useRecorder.ts';

const TYPE_TEXTS: Record<OpponentType, { label: string; subtitle: string }> = {
  tight: { label: 'Tight', subtitle: 'Plays few hands' },
  loose: { label: 'Loose', subtitle: 'Plays many hands' },
  passive: { label: 'Passive', subtitle: 'Calls a lot, rarely bluffs' },
  aggressive: { label: 'Aggressive', subtitle: 'Bets and raises a lot' },
};

const TYPE_OPTIONS: Option<OpponentType | null>[] = [
  ...OPPONENT_TYPES.map((type) => ({ value: type, ...TYPE_TEXTS[type] })),
  { value: null, label: 'No read' },
];

/** Sets the type of each opponent who played the hand. */
export function OpponentList({ recorder: { draft, format, changeDraft } }: StepProps): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <ListPanel>
      {listPlayingOpponents(draft).map((seatIndex) => {
        const title = `Read on ${format.getSeatName(seatIndex)}`;
        const type = draft.opponentTypes[seatIndex] ?? null;
        const sheet = (
          <OptionSheet
            title={title}
            subtitle="The analysis uses it to estimate their range."
            options={TYPE_OPTIONS}
            selectedValue={type}
            onSelect={(nextType) =>
              changeDraft({
                ...draft,
                opponentTypes: setItem(draft.opponentTypes, seatIndex, nextType),
              })
            }
          />
        );
        return (
          <FieldRow
            key={seatIndex}
            label={title}
            value={type && TYPE_TEXTS[type].label}
            onPress={() => openSheet(sheet)}
          />
        );
      })}
    </ListPanel>
  );
}
