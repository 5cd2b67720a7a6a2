import { appendSpeech } from '@poker-journal/journal/voice/transcript';
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
} from '../services/speechRecognizer.ts';

/** The extractor reads English only. */
const LANGUAGE = 'en-US';
const LEVEL_INTERVAL_MS = 80;
/** volumechange values range from -2 to 10, and those below 0 are inaudible. */
const MAX_VOLUME = 10;
/** Android 13. */
const MODEL_DOWNLOAD_API_LEVEL = 33;

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

function getFailure(errorCode: ExpoSpeechRecognitionErrorCode): SpeechFailure {
  const canDownloadModel =
    Platform.OS === 'android' && Platform.Version >= MODEL_DOWNLOAD_API_LEVEL;
  if (errorCode === 'language-not-supported' && canDownloadModel) return 'modelMissing';
  return FAILURES_BY_ERROR_CODE[errorCode] ?? 'interrupted';
}

async function requestAccess(): Promise<SpeechFailure | null> {
  // Without on-device support, iOS ignores requiresOnDeviceRecognition and uploads the audio.
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return 'unavailable';
  // On-device recognition needs only the microphone. iOS's speech permission allows uploading audio.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  return granted ? null : 'permissionDenied';
}

/** Android installs no on-device language model until an app requests it. */
function requestModelDownload(): void {
  ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale: LANGUAGE }).catch(() => {
    // The modelMissing notice stays visible, and the next recording repeats the request.
  });
}

function startRecording(vocabulary: string[], listener: SpeechListener): () => void {
  let finalText = '';
  let failure: SpeechFailure | null = null;

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('result', ({ isFinal, results: [result] }) => {
      if (!result?.transcript.trim()) return;
      // Each result covers only the speech since the last final one.
      const text = appendSpeech(finalText, result.transcript);
      if (isFinal) finalText = text;
      listener.onText(text);
    }),
    ExpoSpeechRecognitionModule.addListener('volumechange', ({ value }) => {
      listener.onLevel(Math.min(Math.max(value / MAX_VOLUME, 0), 1));
    }),
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
      failure = getFailure(error);
      if (failure === 'modelMissing') requestModelDownload();
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      for (const subscription of subscriptions) subscription.remove();
      listener.onEnd(failure);
    }),
  ];

  ExpoSpeechRecognitionModule.start({
    lang: LANGUAGE,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    continuous: true,
    addsPunctuation: true,
    contextualStrings: vocabulary,
    iosTaskHint: 'dictation',
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });
  return () => ExpoSpeechRecognitionModule.stop();
}

export const speechRecognizer: SpeechRecognizer = {
  requestAccess,
  startRecording,
  openSystemSettings: () => void Linking.openSettings(),
};
