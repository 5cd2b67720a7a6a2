import { findTranscriptErrors } from '@poker-journal/journal/voice/transcript';
import { saveVoiceDraft, submitVoiceDraft } from '@poker-journal/storage/voice/voiceDrafts';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from '../../../data/store.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Screen } from '../../../ui/layout/Screen.tsx';
import { Text } from '../../../ui/Text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useShowToast } from '../../../ui/Toast.tsx';
import { DEFAULT_FAILURE_MESSAGE, useAction } from '../../../ui/useAction.ts';
import { DiscardReviewButton, ReviewHeader } from '../ReviewHeader.tsx';
import { RecordControl } from './RecordControl.tsx';
import { SpeechFailureNotice } from './SpeechFailureNotice.tsx';
import { TranscriptField } from './TranscriptField.tsx';
import { useDictation } from './useDictation.ts';

function ReviewPrompt(): ReactNode {
  return (
    <View style={styles.prompt}>
      <Text role="heading" variant="largeTitle">
        How did it go?
      </Text>
      <Text color="textSecondary">
        Mention the venue, blinds, buy-in, result and how you played, in any order.
      </Text>
    </View>
  );
}

interface RecordingStepProps {
  draftId: string;
  initialTranscript: string;
}

export function RecordingStep({ draftId, initialTranscript }: RecordingStepProps): ReactNode {
  const store = useStore();
  const showToast = useShowToast();
  const inputRef = useRef<TextInputInstance>(null);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [transcript, setTranscript] = useState(initialTranscript);

  /** Saves every change, so that an interruption or a killed app loses no words. */
  function changeTranscript(text: string): void {
    setTranscript(text);
    saveVoiceDraft(store, draftId, text).catch(() =>
      showToast({ message: DEFAULT_FAILURE_MESSAGE, isError: true }),
    );
  }

  const dictation = useDictation(transcript, changeTranscript);
  const submitAction = useAction(() => submitVoiceDraft(store, draftId, transcript));
  const hasTranscript = transcript.trim() !== '';
  const isComplete = hasTranscript && !dictation.isRecording;
  const error = hasTranscript
    ? findTranscriptErrors(transcript).transcript?.userMessage
    : undefined;

  return (
    <Screen
      header={
        <ReviewHeader>{isComplete && <DiscardReviewButton draftId={draftId} />}</ReviewHeader>
      }
      footer={
        <>
          {!isKeyboardVisible && (
            <RecordControl dictation={dictation} hasTranscript={hasTranscript} />
          )}
          <Button
            label="Continue"
            isDisabled={!isComplete || error !== undefined}
            onPress={submitAction.runOperation}
          />
        </>
      }
    >
      {dictation.failure ? (
        <SpeechFailureNotice
          failure={dictation.failure}
          onTypeInstead={() => inputRef.current?.focus()}
        />
      ) : (
        <ReviewPrompt />
      )}
      <TranscriptField
        transcript={transcript}
        isRecording={dictation.isRecording}
        error={error}
        inputRef={inputRef}
        onChangeText={changeTranscript}
      />
      <Text variant="caption" color="textSecondary" align="center">
        Only the text is sent, and our server keeps none of it.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.xs },
});
