import { RECORDER_STEPS } from '@poker-journal/poker/recorder/draft';
import { isStreet } from '@poker-journal/poker/recorder/steps';
import type { DraftRecord } from '@poker-journal/storage/hands/drafts';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/controls/Button.tsx';
import { Header } from '../../ui/layout/Header.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { CardEntryPanel } from './cards/CardEntryPanel.tsx';
import { RecorderFooter } from './RecorderFooter.tsx';
import { ResultStep } from './result/ResultStep.tsx';
import { StacksStep } from './setup/StacksStep.tsx';
import { TableStep } from './setup/TableStep.tsx';
import { StepProgress } from './StepProgress.tsx';
import { STEP_TITLES } from './stepTitles.ts';
import { StreetStep } from './street/StreetStep.tsx';
import { useRecorder, type StepProps } from './useRecorder.ts';

function CurrentStep({ recorder, record }: StepProps & { record: DraftRecord }): ReactNode {
  const { draft, changeDraft } = recorder;
  switch (draft.step) {
    case 'table':
      return <TableStep recorder={recorder} game={record.session.game} />;
    case 'cards':
      return (
        <CardEntryPanel
          draft={draft}
          owner={draft.setup.heroSeatIndex}
          slotCount={2}
          onChange={changeDraft}
        />
      );
    case 'stacks':
      return <StacksStep recorder={recorder} />;
    case 'result':
      return <ResultStep recorder={recorder} isEdit={record.isEdit} />;
    default:
      return <StreetStep key={draft.step} recorder={recorder} street={draft.step} />;
  }
}

export function HandRecorder({ record }: { record: DraftRecord }): ReactNode {
  const recorder = useRecorder(record);
  const { step } = recorder.draft;
  const stepNumber = RECORDER_STEPS.indexOf(step) + 1;
  return (
    <Screen
      header={
        <>
          <Header
            dismissButton="close"
            title={STEP_TITLES[step]}
            subtitle={`Step ${stepNumber} of ${RECORDER_STEPS.length}`}
            trailing={
              <IconButton
                icon={Undo2}
                label="Undo"
                isDisabled={!recorder.canUndo}
                onPress={recorder.undoLastChange}
              />
            }
          />
          <StepProgress stepNumber={stepNumber} />
        </>
      }
      isScrollable={!isStreet(step)}
      footer={<RecorderFooter recorder={recorder} record={record} />}
    >
      <CurrentStep recorder={recorder} record={record} />
    </Screen>
  );
}
