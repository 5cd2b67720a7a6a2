import { appendSpeech } from '@poker-journal/journal/voice/transcript';
import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../../services/services.ts';
import type { SpeechFailure } from '../../../services/speechRecognizer.ts';
import { useVenuesQuery } from '../../sessions/queries.ts';

const POKER_VOCABULARY = [
  'bought in',
  'buy-in',
  'rebuy',
  'rebought',
  'cashed out',
  'blinds',
  'tilted',
];
/** iOS takes up to 100 contextual phrases. */
const MAX_VOCABULARY_SIZE = 100;

export interface Dictation {
  /** True from the first audio until the recognizer has delivered its last words. */
  isRecording: boolean;
  /** The input level, from 0 to 1. */
  level: SharedValue<number>;
  /** Why the last recording did not start or ended early. */
  failure: SpeechFailure | null;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Appends what the player says to transcript, reporting each revision to onChangeTranscript. */
export function useDictation(
  transcript: string,
  onChangeTranscript: (transcript: string) => void,
): Dictation {
  const { speechRecognizer, playHaptic } = useServices();
  const venueNames = useVenuesQuery()?.map(({ name }) => name) ?? [];
  const [isRecording, setIsRecording] = useState(false);
  const [failure, setFailure] = useState<SpeechFailure | null>(null);
  const level = useSharedValue(0);
  /** Set from the press until the recording ends. Aborting it stops the recording. */
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') controllerRef.current?.abort();
    });
    return () => {
      subscription.remove();
      controllerRef.current?.abort();
    };
  }, []);

  /** Resolves when the recording ends. */
  function recordSpeech(signal: AbortSignal): Promise<SpeechFailure | null> {
    return new Promise((resolve) => {
      let hasSpeech = false;
      const vocabulary = [...POKER_VOCABULARY, ...venueNames].slice(0, MAX_VOCABULARY_SIZE);
      const stopRecognizer = speechRecognizer.startRecording(vocabulary, {
        onText(speech) {
          hasSpeech = speech !== '';
          onChangeTranscript(appendSpeech(transcript, speech));
        },
        onLevel: (value) => level.set(value),
        onEnd(endFailure) {
          if (!hasSpeech) resolve(endFailure ?? 'noSpeech');
          // A recognizer also reports noSpeech for the silence after the last word.
          else resolve(endFailure === 'noSpeech' ? null : endFailure);
        },
      });
      signal.addEventListener('abort', stopRecognizer);
    });
  }

  async function runRecording(): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    const accessFailure = await speechRecognizer
      .requestAccess()
      .catch(() => 'unavailable' as const);
    setFailure(accessFailure);
    // The player may have released the button to answer the permission prompt.
    if (accessFailure === null && !signal.aborted) {
      playHaptic('selection');
      setIsRecording(true);
      setFailure(await recordSpeech(signal).catch(() => 'unavailable' as const));
      setIsRecording(false);
      level.set(0);
    }
    controllerRef.current = null;
  }

  return {
    isRecording,
    level,
    failure,
    startRecording: () => void runRecording(),
    stopRecording: () => controllerRef.current?.abort(),
  };
}
