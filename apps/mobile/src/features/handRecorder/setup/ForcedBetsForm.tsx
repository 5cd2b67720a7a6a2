import { getPosition } from '@poker-journal/poker/hand/positions';
import { setItem } from '@poker-journal/poker/recorder/draft';
import {
  listNonBlindSeats,
  setBigBlind,
  setBombPot,
  setSmallBlind,
  togglePost,
  toggleStraddle,
  updateSetup,
} from '@poker-journal/poker/recorder/setupEdits';
import type { ReactNode } from 'react';
import { Chip, ChipScroller } from '../../../ui/controls/Chip.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { SectionHeader } from '../../../ui/lists/SectionHeader.tsx';
import { SwitchRow } from '../../../ui/lists/SwitchRow.tsx';
import { DraftAmountField, findZeroAmountError } from '../DraftAmountField.tsx';
import type { StepProps } from '../useRecorder.ts';

function findStraddleError(amount: number, bigBlind: number): string | undefined {
  return amount <= bigBlind ? 'A straddle has to be more than the big blind.' : undefined;
}

const SEAT_BET_KINDS = {
  straddles: {
    title: 'Straddles',
    noun: 'straddle',
    toggleSeat: toggleStraddle,
    findError: findStraddleError,
  },
  posts: {
    title: 'Posted blinds',
    noun: 'post',
    toggleSeat: togglePost,
    findError: findZeroAmountError,
  },
};

/** A chip for each seat that can make the bet, and an amount for each that does. */
function SeatBets({
  recorder,
  kind,
}: StepProps & { kind: keyof typeof SEAT_BET_KINDS }): ReactNode {
  const { draft, format, changeDraft } = recorder;
  const { title, noun, toggleSeat, findError } = SEAT_BET_KINDS[kind];
  const bets = draft.setup[kind];
  const seatIndexes = listNonBlindSeats(draft.setup);
  const getSeatLabel = (seatIndex: number): string =>
    getPosition(seatIndex, draft.setup.stacks.length);
  if (draft.setup.isBombPot || seatIndexes.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ChipScroller>
        {seatIndexes.map((seatIndex) => (
          <Chip
            key={seatIndex}
            role="checkbox"
            label={getSeatLabel(seatIndex)}
            accessibilityLabel={`${getSeatLabel(seatIndex)} ${noun}`}
            isSelected={bets.some((bet) => bet.seatIndex === seatIndex)}
            onPress={() => changeDraft(toggleSeat(draft, seatIndex))}
          />
        ))}
      </ChipScroller>
      <ListPanel>
        {bets.map((bet, index) => (
          <DraftAmountField
            key={bet.seatIndex}
            label={`${getSeatLabel(bet.seatIndex)} ${noun}`}
            amount={bet.amount}
            currency={format.currency}
            findError={(amount) => findError(amount, draft.setup.bigBlind)}
            onChange={(amount) =>
              changeDraft(updateSetup(draft, { [kind]: setItem(bets, index, { ...bet, amount }) }))
            }
          />
        ))}
      </ListPanel>
    </>
  );
}

export function ForcedBetsForm({ recorder }: StepProps): ReactNode {
  const { draft, changeDraft } = recorder;
  const { currency } = recorder.format;
  const { smallBlind, bigBlind, ante, bigBlindAnte, isBombPot } = draft.setup;
  return (
    <>
      <ListPanel>
        <DraftAmountField
          isOptional
          label="Small blind"
          amount={smallBlind}
          currency={currency}
          onChange={(amount) => changeDraft(setSmallBlind(draft, amount))}
        />
        <DraftAmountField
          label="Big blind"
          amount={bigBlind}
          currency={currency}
          onChange={(amount) => changeDraft(setBigBlind(draft, amount))}
        />
        <SwitchRow
          title="Bomb pot"
          subtitle="Everyone antes, and play starts on the flop"
          isOn={isBombPot}
          onChange={(isOn) => changeDraft(setBombPot(draft, isOn))}
        />
        <DraftAmountField
          isOptional={!isBombPot}
          label="Ante from each player"
          amount={ante}
          currency={currency}
          onChange={(amount) => changeDraft(updateSetup(draft, { ante: amount }))}
        />
        {!isBombPot && (
          <DraftAmountField
            isOptional
            label="Big-blind ante"
            amount={bigBlindAnte}
            currency={currency}
            presets={[bigBlind]}
            onChange={(amount) => changeDraft(updateSetup(draft, { bigBlindAnte: amount }))}
          />
        )}
      </ListPanel>
      <SeatBets recorder={recorder} kind="straddles" />
      <SeatBets recorder={recorder} kind="posts" />
    </>
  );
}
