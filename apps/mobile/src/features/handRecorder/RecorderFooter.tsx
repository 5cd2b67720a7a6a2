import { toHand } from '@poker-journal/poker/recorder/conversion';
import type { HandDraft } from '@poker-journal/poker/recorder/draft';
import {
  getNextStep,
  getPreviousStep,
  isCurrentStepComplete,
  isStreet,
} from '@poker-journal/poker/recorder/steps';
import type { DraftRecord } from '@poker-journal/storage/hands/drafts';
import { saveHand } from '@poker-journal/storage/hands/hands';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from '../../data/store.ts';
import { useServices } from '../../services/services.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Row } from '../../ui/layout/Row.tsx';
import { useClose } from '../../ui/layout/useClose.ts';
import { useAction } from '../../ui/useAction.ts';
import type { StepProps } from './useRecorder.ts';

function SaveButton({ record, draft }: { record: DraftRecord; draft: HandDraft }): ReactNode {
  const store = useStore();
  const router = useRouter();
  const closeScreen = useClose();
  const { playHaptic } = useServices();
  const hand = toHand(draft);
  const saveAction = useAction(async () => {
    if (!hand) return;
    const { id, session, createdAt, currency, isEdit } = record;
    const { notes, tagIds } = draft;
    await saveHand(store, { id, sessionId: session.id, createdAt, currency, hand, notes, tagIds });
    playHaptic('success');
    if (isEdit) closeScreen();
    else router.replace(`/hand/${id}`);
  });
  return (
    <Button
      label="Save hand"
      isDisabled={!hand}
      onPress={saveAction.runOperation}
      style={styles.next}
    />
  );
}

function NextButton({ recorder: { draft, openStep } }: StepProps): ReactNode {
  const nextStep = getNextStep(draft);
  const isSkipping = isStreet(draft.step) && !isCurrentStepComplete(draft);
  return (
    <Button
      label={isSkipping ? 'Skip to result' : 'Next'}
      variant={isSkipping ? 'secondary' : 'primary'}
      isDisabled={nextStep === null}
      onPress={() => nextStep && openStep(nextStep)}
      style={styles.next}
    />
  );
}

export function RecorderFooter({
  recorder,
  record,
}: StepProps & { record: DraftRecord }): ReactNode {
  const { draft, openStep } = recorder;
  const previousStep = getPreviousStep(draft);
  return (
    <Row>
      {previousStep && (
        <Button
          label="Back"
          variant="secondary"
          onPress={() => openStep(previousStep)}
          style={styles.back}
        />
      )}
      {draft.step === 'result' ? (
        <SaveButton record={record} draft={draft} />
      ) : (
        <NextButton recorder={recorder} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  back: { flex: 1 },
  next: { flex: 2.4 },
});
