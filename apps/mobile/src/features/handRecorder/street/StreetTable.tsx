import { getPot, type BettingState } from '@poker-journal/poker/betting/state';
import { getVisibleBoard, type Street } from '@poker-journal/poker/hand/hand';
import { appendActions, listActionsBeforeSeat } from '@poker-journal/poker/recorder/actionEdits';
import { resolveCards } from '@poker-journal/poker/recorder/assumedCards';
import type { ReactNode } from 'react';
import { useOpenSheet } from '../../../ui/sheets/useOpenSheet.ts';
import { PokerTable } from '../../hands/table/PokerTable.tsx';
import { TableCenter } from '../../hands/table/TableCenter.tsx';
import { CardSheet } from '../cards/CardSheet.tsx';
import type { StepProps } from '../useRecorder.ts';

interface StreetTableProps extends StepProps {
  street: Street;
  state: BettingState;
  actorIndex: number | null;
  /** Whether pressing a later seat folds or checks the seats before it. */
  canSkipSeats: boolean;
}

export function StreetTable({
  recorder,
  street,
  state,
  actorIndex,
  canSkipSeats,
}: StreetTableProps): ReactNode {
  const openSheet = useOpenSheet();
  const { draft, format, changeDraft } = recorder;
  const { holeCards, board, assumedCards } = resolveCards(draft);
  const visibleBoard = getVisibleBoard(board, street);

  function getSeatPressHandler(seatIndex: number): (() => void) | undefined {
    const actions = canSkipSeats ? listActionsBeforeSeat(state, seatIndex) : [];
    return actions.length > 0 ? () => changeDraft(appendActions(draft, actions)) : undefined;
  }

  function editBoard(): void {
    openSheet(
      <CardSheet
        title="Change the board"
        draft={draft}
        owner="board"
        slotCount={visibleBoard.length}
        minCardCount={board.length}
        onChange={changeDraft}
      />,
    );
  }

  return (
    <PokerTable
      format={format}
      seats={state.seats}
      holeCards={holeCards}
      assumedCards={assumedCards}
      highlightedSeatIndexes={actorIndex === null ? [] : [actorIndex]}
      getSeatPressHandler={getSeatPressHandler}
    >
      <TableCenter
        potText={format.formatAmount(getPot(state))}
        board={visibleBoard}
        assumedCards={assumedCards}
        onBoardPress={visibleBoard.length > 0 ? editBoard : undefined}
      />
    </PokerTable>
  );
}
