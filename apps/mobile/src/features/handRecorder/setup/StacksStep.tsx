import { resolveCards } from '@poker-journal/poker/recorder/assumedCards';
import type { HandDraft } from '@poker-journal/poker/recorder/draft';
import { setAllStacks, setStack } from '@poker-journal/poker/recorder/setupEdits';
import Coins from 'lucide-react-native/icons/coins';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { AmountSheet } from '../../../ui/amounts/AmountSheet.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { PokerTable } from '../../hands/table/PokerTable.tsx';
import { findZeroAmountError } from '../DraftAmountField.tsx';
import type { StepProps } from '../useRecorder.ts';
import { TablePrompt } from './TablePrompt.tsx';

const PRESET_BIG_BLINDS = [50, 100, 150, 200, 300];

export function StacksStep({ recorder }: StepProps): ReactNode {
  const openSheet = useOpenSheet();
  const { draft, format, changeDraft, openStep } = recorder;
  const { stacks, bigBlind, heroSeatIndex } = draft.setup;
  const { holeCards, assumedCards } = resolveCards(draft);

  function openStackSheet(
    title: string,
    initialAmount: number | null,
    applyStack: (stack: number) => HandDraft,
  ): void {
    openSheet(
      <AmountSheet
        title={title}
        subtitle="At the start of the hand"
        currency={format.currency}
        initialAmount={initialAmount}
        presets={PRESET_BIG_BLINDS.map((count) => count * bigBlind)}
        findError={findZeroAmountError}
        onSubmit={(stack) => changeDraft(applyStack(stack))}
      />,
    );
  }

  function editStack(seatIndex: number): void {
    const owner = seatIndex === heroSeatIndex ? 'Your' : `${format.getSeatName(seatIndex)}’s`;
    openStackSheet(`${owner} stack`, stacks[seatIndex] ?? null, (stack) =>
      setStack(draft, seatIndex, stack),
    );
  }

  return (
    <>
      <PokerTable
        format={format}
        seats={stacks.map((stack) => ({ stack, streetBet: 0, hasFolded: false }))}
        holeCards={holeCards}
        assumedCards={assumedCards}
        getSeatPressHandler={(seatIndex) => () => editStack(seatIndex)}
      >
        <TablePrompt
          title="Stacks"
          message="Tap a seat to change it. Only those who played the hand matter."
        />
      </PokerTable>
      <ListPanel>
        <ListRow
          icon={Coins}
          title="Set every stack"
          onPress={() => openStackSheet('Every stack', null, (stack) => setAllStacks(draft, stack))}
        />
        <ListRow
          icon={Zap}
          iconColor="accentText"
          title="Save just cards and a result"
          onPress={() => openStep('result')}
        />
      </ListPanel>
    </>
  );
}
