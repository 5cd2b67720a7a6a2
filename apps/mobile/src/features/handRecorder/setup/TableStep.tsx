import { isNoLimitHoldem } from '@poker-journal/journal/sessions/game';
import { createInitialState } from '@poker-journal/poker/betting/transitions';
import { MAX_SEAT_COUNT, MIN_SEAT_COUNT } from '@poker-journal/poker/hand/hand';
import { setHeroSeat, setSeatCount } from '@poker-journal/poker/recorder/setupEdits';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { SegmentedControl } from '../../../ui/controls/SegmentedControl.tsx';
import { Stepper } from '../../../ui/controls/Stepper.tsx';
import { ListPanel } from '../../../ui/lists/ListPanel.tsx';
import { ListRow } from '../../../ui/lists/ListRow.tsx';
import { Notice } from '../../../ui/Notice.tsx';
import { describeTable } from '../../hands/descriptions.ts';
import { PokerTable } from '../../hands/table/PokerTable.tsx';
import type { StepProps } from '../useRecorder.ts';
import { ForcedBetsForm } from './ForcedBetsForm.tsx';
import { TablePrompt } from './TablePrompt.tsx';

const TABS = [
  { value: 'seats', label: 'Seats' },
  { value: 'bets', label: 'Blinds and straddles' },
] as const;

function SeatPicker({ recorder: { draft, format, changeDraft } }: StepProps): ReactNode {
  const { setup } = draft;
  return (
    <>
      <PokerTable
        format={format}
        seats={createInitialState(setup).seats}
        highlightedSeatIndexes={[setup.heroSeatIndex]}
        getSeatPressHandler={(seatIndex) => () =>
          changeDraft({ ...setHeroSeat(draft, seatIndex), step: 'cards' })
        }
      >
        <TablePrompt title="Tap your seat" message={describeTable(format)} />
      </PokerTable>
      <ListPanel>
        <ListRow
          title="Players"
          trailing={
            <Stepper
              noun="players"
              value={setup.stacks.length}
              min={MIN_SEAT_COUNT}
              max={MAX_SEAT_COUNT}
              onChange={(seatCount) => changeDraft(setSeatCount(draft, seatCount))}
            />
          }
        />
      </ListPanel>
    </>
  );
}

export function TableStep({ recorder, game }: StepProps & { game: string }): ReactNode {
  const [tab, setTab] = useState<'seats' | 'bets'>('seats');
  return (
    <>
      {game !== '' && !isNoLimitHoldem(game) && (
        <Notice
          icon={Info}
          color="info"
          title="The recorder covers no-limit hold’em"
          message={`For a hand of ${game}, a quick note may suit better.`}
        />
      )}
      <SegmentedControl label="Table setup" options={TABS} value={tab} onChange={setTab} />
      {tab === 'seats' ? (
        <SeatPicker recorder={recorder} />
      ) : (
        <ForcedBetsForm recorder={recorder} />
      )}
    </>
  );
}
