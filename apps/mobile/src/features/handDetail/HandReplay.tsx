import { replayActions } from '@poker-journal/poker/betting/replay';
import { getPot } from '@poker-journal/poker/betting/state';
import { listReplayFrames, type ReplayFrame } from '@poker-journal/poker/hand/frames';
import type { Hand, Street } from '@poker-journal/poker/hand/hand';
import { listHoleCards, settleHand } from '@poker-journal/poker/hand/settlement';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../ui/controls/Button.tsx';
import { SegmentedControl } from '../../ui/controls/SegmentedControl.tsx';
import { FittedText } from '../../ui/FittedText.tsx';
import { Fill, Row } from '../../ui/layout/Row.tsx';
import { useIsWideLayout } from '../../ui/layout/SplitView.tsx';
import { Text } from '../../ui/Text.tsx';
import { getProfitColor, spacing } from '../../ui/theme.ts';
import { describeStep, STREET_NAMES } from '../hands/descriptions.ts';
import type { HandFormat } from '../hands/handFormat.ts';
import { PokerTable } from '../hands/table/PokerTable.tsx';
import { TableCenter } from '../hands/table/TableCenter.tsx';

type ReplaySection = Street | 'result';

interface HandReplayProps {
  hand: Hand;
  format: HandFormat;
}

interface FrameProps extends HandReplayProps {
  /** Undefined at the end of the hand, which shows the result, shown cards and winners. */
  frame: ReplayFrame | undefined;
}

function describeFrame({ street, step }: ReplayFrame, format: HandFormat): string {
  if (step) return describeStep(step, format);
  return street === 'preflop' ? 'The cards are dealt' : `The ${street} is dealt`;
}

function ReplayCaption({ hand, format, frame }: FrameProps): ReactNode {
  const { result } = hand.outcome;
  return frame ? (
    <Text weight="semibold" align="center" aria-live="polite">
      {describeFrame(frame, format)}
    </Text>
  ) : (
    <FittedText
      variant="largeTitle"
      align="center"
      color={getProfitColor(result)}
      aria-live="polite"
    >
      {format.formatResult(result)}
    </FittedText>
  );
}

function ReplayTable({ hand, format, frame }: FrameProps): ReactNode {
  const isWideLayout = useIsWideLayout();
  const { play, outcome } = hand;
  const state = frame?.state ?? replayActions(play).finalState;
  const actorIndexes = frame?.step ? [frame.step.action.seatIndex] : [];
  const winnerIndexes = settleHand(play, outcome).pots.flatMap((pot) => pot.winnerSeatIndexes);
  return (
    <PokerTable
      format={format}
      seats={state.seats}
      holeCards={listHoleCards(play, outcome.shownCards)}
      isShowdown={!frame}
      assumedCards={play.assumedCards}
      highlightedSeatIndexes={frame ? actorIndexes : winnerIndexes}
      style={[styles.table, isWideLayout && styles.wideTable]}
    >
      <TableCenter
        potText={format.formatAmount(getPot(state))}
        board={frame?.board ?? play.board}
        assumedCards={play.assumedCards}
      />
    </PokerTable>
  );
}

/** Steps through a hand by street or by action. It opens at the result. */
export function HandReplay({ hand, format }: HandReplayProps): ReactNode {
  const frames = listReplayFrames(hand.play);
  // The index after the last frame is the result.
  const [frameIndex, setFrameIndex] = useState(frames.length);
  const frame = frames[frameIndex];
  const sections: ReplaySection[] = [...frames.map(({ street }) => street), 'result'];

  return (
    <>
      <ReplayTable hand={hand} format={format} frame={frame} />
      <Row>
        <IconButton
          isFilled
          icon={ChevronLeft}
          label="Previous action"
          isDisabled={frameIndex === 0}
          onPress={() => setFrameIndex(frameIndex - 1)}
        />
        <Fill>
          <ReplayCaption hand={hand} format={format} frame={frame} />
        </Fill>
        <IconButton
          isFilled
          icon={frame ? ChevronRight : RotateCcw}
          label={frame ? 'Next action' : 'Replay from the start'}
          onPress={() => setFrameIndex(frame ? frameIndex + 1 : 0)}
        />
      </Row>
      <SegmentedControl<ReplaySection>
        label="Street"
        options={[...new Set(sections)].map((section) => ({
          value: section,
          label: section === 'result' ? 'Result' : STREET_NAMES[section],
        }))}
        value={frame?.street ?? 'result'}
        onChange={(section) => setFrameIndex(sections.indexOf(section))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The margin leaves room for cards shown by the seat opposite hero.
  table: { flexGrow: 0, height: 344, marginTop: spacing.xl + spacing.xs },
  wideTable: { height: 460 },
});
