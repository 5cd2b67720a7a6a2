import type { SettledPot } from '@poker-journal/poker/hand/settlement';
import { toggleWinner } from '@poker-journal/poker/recorder/resultEdits';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../../ui/controls/Chip.tsx';
import { Panel } from '../../../ui/Panel.tsx';
import { Text } from '../../../ui/Text.tsx';
import { describePot, getPotName } from '../../hands/descriptions.ts';
import type { StepProps } from '../useRecorder.ts';
import { ShownCardsRows } from './ShownCardsRows.tsx';

interface WinnerPickerProps extends StepProps {
  pots: SettledPot[];
}

function PotQuestion({ recorder, pots, pot }: WinnerPickerProps & { pot: SettledPot }): ReactNode {
  const { draft, format, changeDraft } = recorder;
  const potIndex = pots.indexOf(pot);
  const potName = getPotName(potIndex, pots.length);
  if (pot.isDetermined) return <Text variant="headline">{describePot(pot, potName, format)}</Text>;

  return (
    <>
      <Text role="heading" variant="headline">
        {`Who won ${potName} of ${format.formatAmount(pot.amount)}?`}
      </Text>
      <ChipGroup>
        {pot.eligibleSeatIndexes.map((seatIndex) => {
          const isWinner = pot.winnerSeatIndexes.includes(seatIndex);
          return (
            <Chip
              key={seatIndex}
              role="checkbox"
              icon={isWinner ? Trophy : undefined}
              label={`${format.getSeatName(seatIndex)} won`}
              accessibilityLabel={`${format.getSeatName(seatIndex)} won ${potName}`}
              isSelected={isWinner}
              onPress={() => changeDraft(toggleWinner(draft, potIndex, seatIndex))}
            />
          );
        })}
      </ChipGroup>
    </>
  );
}

/** Names or asks for the winner of each pot. Renders nothing until betting is complete. */
export function WinnerPicker({ recorder, pots }: WinnerPickerProps): ReactNode {
  const [mainPot] = pots;
  if (!mainPot) return null;
  return (
    <Panel>
      {pots.map((pot, potIndex) => (
        <PotQuestion key={potIndex} recorder={recorder} pots={pots} pot={pot} />
      ))}
      {pots.some((pot) => !pot.isDetermined) && (
        <Text variant="caption" color="textSecondary">
          Pick more than one for a split.
        </Text>
      )}
      <ShownCardsRows recorder={recorder} seatIndexes={mainPot.eligibleSeatIndexes} />
    </Panel>
  );
}
