import { appendSpeech } from '@poker-journal/journal/voice/transcript';
import { getLocales } from 'expo-localization';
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

const ANDROID_LANGUAGE_TAG = 'en-US';
const LEVEL_INTERVAL_MS = 80;
/** volumechange values range from -2 to 10, and those below 0 are inaudible. */
const MAX_VOLUME = 10;
/** Android 13. Below it the library uses the default recognizer, which may upload the audio. */
const MIN_ANDROID_API_LEVEL = 33;

const FAILURES_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

function getFailure(errorCode: ExpoSpeechRecognitionErrorCode): SpeechFailure {
  if (errorCode === 'language-not-supported' && Platform.OS === 'android') return 'modelMissing';
  return FAILURES_BY_ERROR_CODE[errorCode] ?? 'interrupted';
}

/**
 * Returns the English locale that is recognized on the device, or null if none is known to be. The
 * extractor reads English only.
 */
function findOnDeviceLanguageTag(): string | null {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;
  if (Platform.OS === 'android') {
    return Platform.Version >= MIN_ANDROID_API_LEVEL ? ANDROID_LANGUAGE_TAG : null;
  }
  // On iOS, the check above covers only the device's locale, and the library uploads the audio of a
  // locale without support. That locale is ambiguous if the language and region settings differ.
  const [{ languageTag, regionCode }] = getLocales();
  return languageTag === `en-${regionCode}` ? languageTag : null;
}

async function requestAccess(): Promise<SpeechFailure | null> {
  if (findOnDeviceLanguageTag() === null) return 'unavailable';
  // On-device recognition needs only the microphone. iOS's speech permission allows uploading audio.
  const { granted } = await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync();
  return granted ? null : 'permissionDenied';
}

/** Android installs no on-device language model until an app requests it. */
function requestModelDownload(locale: string): void {
  ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({ locale }).catch(() => {
    // The modelMissing notice stays visible, and the next recording repeats the request.
  });
}

function startRecording(vocabulary: string[], listener: SpeechListener): () => void {
  const languageTag = findOnDeviceLanguageTag();
  if (languageTag === null) throw new Error('startRecording requires on-device recognition');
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
      if (failure === 'modelMissing') requestModelDownload(languageTag);
    }),
    ExpoSpeechRecognitionModule.addListener('end', () => {
      for (const subscription of subscriptions) subscription.remove();
      listener.onEnd(failure);
    }),
  ];

  ExpoSpeechRecognitionModule.start({
    lang: languageTag,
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
