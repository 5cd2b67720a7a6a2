import type { SpeechRecognizer } from '@poker-journal/mobile/services/speechRecognizer.ts';
import { FakeSpeechRecognizer } from '../fakes/fakeSpeechRecognizer.ts';

/** Each `speech` option is one utterance. `microphone` is "denied", "unavailable" or "modelMissing". */
export function createPreviewSpeechRecognizer(options: URLSearchParams): SpeechRecognizer {
  const recognizer = new FakeSpeechRecognizer(
    options.has('speech') ? options.getAll('speech') : undefined,
  );
  if (options.get('microphone') === 'denied') recognizer.accessFailure = 'permissionDenied';
  if (options.get('microphone') === 'unavailable') recognizer.accessFailure = 'unavailable';
  if (options.get('microphone') === 'modelMissing') recognizer.accessFailure = 'modelMissing';
  return recognizer;
}
