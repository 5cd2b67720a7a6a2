import { resolveDraft, settleDraft } from '@poker-journal/poker/recorder/conversion';
import { getFirstIncompleteStep, listReachableSteps } from '@poker-journal/poker/recorder/steps';
import { findHandNotesErrors } from '@poker-journal/storage/hands/hands';
import type { ReactNode } from 'react';
import { TextButton } from '../../../ui/controls/Button.tsx';
import { Chip, ChipScroller } from '../../../ui/controls/Chip.tsx';
import { TextField } from '../../../ui/controls/TextField.tsx';
import { describeTable } from '../../hands/descriptions.ts';
import { ResultCard } from '../../hands/ResultCard.tsx';
import { STEP_TITLES } from '../stepTitles.ts';
import type { StepProps } from '../useRecorder.ts';
import { OpponentList } from './OpponentList.tsx';
import { ResultFields } from './ResultFields.tsx';
import { WinnerPicker } from './WinnerPicker.tsx';

function StepLinks({ recorder: { draft, openStep } }: StepProps): ReactNode {
  const steps = listReachableSteps(draft).filter((step) => step !== draft.step);
  return (
    <ChipScroller>
      {steps.map((step) => (
        <Chip
          key={step}
          label={STEP_TITLES[step]}
          accessibilityLabel={`Change: ${STEP_TITLES[step]}`}
          color="textSecondary"
          onPress={() => openStep(step)}
        />
      ))}
    </ChipScroller>
  );
}

export function ResultStep({ recorder, isEdit }: StepProps & { isEdit: boolean }): ReactNode {
  const { draft, format, changeDraft, openStep, setNotes } = recorder;
  const { pots, heroResult } = settleDraft(draft);
  const result = draft.typedResult ?? heroResult;
  const incompleteStep = getFirstIncompleteStep(draft);
  return (
    <>
      {isEdit && <StepLinks recorder={recorder} />}
      <ResultCard
        play={resolveDraft(draft).play}
        result={result}
        caption={describeTable(format)}
        format={format}
      />
      {heroResult !== null && result !== heroResult && (
        <TextButton
          label={`Use ${format.formatResult(heroResult)}, as the actions give`}
          onPress={() => changeDraft({ ...draft, typedResult: null })}
        />
      )}
      <WinnerPicker recorder={recorder} pots={pots} />
      <ResultFields recorder={recorder} pots={pots} heroResult={heroResult} />
      {incompleteStep !== 'result' && draft.actions.length > 0 && (
        <TextButton label="Record the rest of the hand" onPress={() => openStep(incompleteStep)} />
      )}
      <OpponentList recorder={recorder} />
      <TextField
        multiline
        label="Notes"
        placeholder="Reads, timing, what you were thinking"
        value={draft.notes}
        error={findHandNotesErrors(draft.notes).notes?.userMessage}
        onChangeText={setNotes}
      />
    </>
  );
}
