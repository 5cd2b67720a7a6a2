import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useServices } from '../../../services/services.ts';
import type { SpeechFailure } from '../../../services/speechRecognizer.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Row } from '../../../ui/layout/Row.tsx';
import { Notice } from '../../../ui/Notice.tsx';

const RECOGNITION_REQUIREMENT =
  Platform.OS === 'android'
    ? 'Android 13 or later with offline speech recognition'
    : 'Dictation on, and an English language and region that match, such as English (UK) and United Kingdom';

const FAILURE_TEXTS: Record<SpeechFailure, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Microphone access is off',
    message: 'To hear you, the app needs the microphone. Your voice stays on this phone.',
  },
  unavailable: {
    title: 'This phone can’t transcribe yet',
    message: `Your voice stays on this phone, so it needs ${RECOGNITION_REQUIREMENT}.`,
  },
  modelMissing: {
    title: 'English needs a one-time download',
    message: 'It keeps your voice on this phone. Allow the download and record again, or type it.',
  },
  interrupted: {
    title: 'Recording was interrupted',
    message: 'What you said so far is kept. Record again to carry on.',
  },
  noSpeech: {
    title: 'Didn’t catch that',
    message: 'Hold the phone closer and try again, or type it.',
  },
};

interface SpeechFailureNoticeProps {
  failure: SpeechFailure;
  onTypeInstead: () => void;
}

export function SpeechFailureNotice({
  failure,
  onTypeInstead,
}: SpeechFailureNoticeProps): ReactNode {
  const { speechRecognizer } = useServices();
  const needsSettings = failure === 'permissionDenied' || failure === 'unavailable';
  return (
    <Notice icon={MicOff} color="info" {...FAILURE_TEXTS[failure]}>
      {needsSettings && (
        <Row>
          <Button
            size="small"
            variant="secondary"
            label="Open Settings"
            onPress={() => speechRecognizer.openSystemSettings()}
            style={styles.button}
          />
          <Button
            size="small"
            variant="secondary"
            label="Type it instead"
            onPress={onTypeInstead}
            style={styles.button}
          />
        </Row>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
