import { EXTRACT_VOICE_FIELDS } from '@poker-journal/api/voice';
import { RuleBasedVoiceExtractor } from '@poker-journal/server/voice/ruleBasedVoiceExtractor';
import type { VoiceExtractor } from '@poker-journal/server/voice/voiceExtractor';
import { FakeSpeechRecognizer } from '../../../dev/fakes/fakeSpeechRecognizer.ts';
import { pressButton, typeText } from './actions.ts';
import { createTestDevice } from './testDevice.tsx';

/** Returns a test device whose microphone hears utterances and whose server has the real extractor. */
export async function createVoiceDevice(utterances?: string[]) {
  const speechRecognizer = new FakeSpeechRecognizer(utterances);
  const device = await createTestDevice({ services: { speechRecognizer } });

  function setExtractor(extractor: VoiceExtractor) {
    device.server.setHandler(EXTRACT_VOICE_FIELDS, ({ transcript }) =>
      extractor.extractFields(transcript),
    );
  }

  setExtractor(new RuleBasedVoiceExtractor());
  return { ...device, speechRecognizer, setExtractor };
}

export async function recordByTapping() {
  await pressButton('Record');
  await pressButton('Stop recording');
}

/** Starts on Home. */
export async function submitTypedReview(transcript: string) {
  await pressButton('Voice review');
  await typeText('Transcript', transcript);
  await pressButton('Continue');
}
