import { replayActions } from '@poker-journal/poker/betting/replay';
import { BOARD_CARD_COUNTS, type HandAction, type Street } from '@poker-journal/poker/hand/hand';
import { appendActions, replaceAction } from '@poker-journal/poker/recorder/actionEdits';
import { isCurrentStepComplete } from '@poker-journal/poker/recorder/steps';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../../services/services.ts';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { CardEntryPanel } from '../cards/CardEntryPanel.tsx';
import type { StepProps } from '../useRecorder.ts';
import { ActionPanel } from './ActionPanel.tsx';
import { ActionStrip } from './ActionStrip.tsx';
import { StreetTable } from './StreetTable.tsx';

interface StreetStepProps extends StepProps {
  street: Street;
}

function ScrollArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

/** The table scrolls if large text leaves it no room, so the action buttons stay visible. */
function StreetActions({ recorder, street }: StreetStepProps): ReactNode {
  const { playHaptic } = useServices();
  const { draft, format, changeDraft } = recorder;
  const [editedActionIndex, setEditedActionIndex] = useState<number | null>(null);
  const { steps, finalState } = replayActions(draft);
  const streetSteps = steps.filter(({ action }) => action.street === street);
  const editedStep = streetSteps.find(({ actionIndex }) => actionIndex === editedActionIndex);
  const isComplete = isCurrentStepComplete(draft);
  const decisionState = editedStep?.stateBefore ?? (isComplete ? null : finalState);

  function recordAction(action: HandAction): void {
    playHaptic('selection');
    setEditedActionIndex(null);
    changeDraft(
      editedStep
        ? replaceAction(draft, editedStep.actionIndex, action)
        : appendActions(draft, [action]),
    );
  }

  return (
    <>
      <ScrollArea>
        <StreetTable
          recorder={recorder}
          street={street}
          state={decisionState ?? streetSteps.at(-1)?.stateAfter ?? finalState}
          actorIndex={decisionState?.actorIndex ?? null}
          canSkipSeats={!isComplete && !editedStep}
        />
        <ActionStrip
          steps={streetSteps}
          format={format}
          editedStep={editedStep}
          emptyText={
            isComplete
              ? 'No betting after the all-in.'
              : 'Tap a later seat to fold or check everyone before it.'
          }
          onEdit={setEditedActionIndex}
        />
      </ScrollArea>
      {decisionState ? (
        <ActionPanel
          state={decisionState}
          format={format}
          isEditing={editedStep !== undefined}
          onAction={recordAction}
        />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          Tap an action or the board to change it.
        </Text>
      )}
    </>
  );
}

/** Asks for the street's cards, and then for its actions. */
export function StreetStep({ recorder, street }: StreetStepProps): ReactNode {
  const { draft, changeDraft } = recorder;
  const cardCount = BOARD_CARD_COUNTS[street];
  if (draft.board.length >= cardCount) return <StreetActions recorder={recorder} street={street} />;
  return (
    <ScrollArea>
      <CardEntryPanel
        draft={draft}
        owner="board"
        slotCount={cardCount}
        minCardCount={street === 'flop' ? 0 : cardCount - 1}
        onChange={changeDraft}
      />
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, marginHorizontal: -spacing.lg },
  scrollerContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
