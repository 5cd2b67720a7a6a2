import type { VoiceExtraction } from '@poker-journal/journal/voice/extraction';
import type { VoiceExtractor } from '@poker-journal/server/voice/voiceExtractor';

export const CANNED_EXTRACTION: VoiceExtraction = {
  venue: 'River Club',
  sb: 2,
  bb: 5,
  buyIn: 500,
  profit: 300,
  currency: null,
  tendencies: ['tilted'],
  phrases: [],
};

/** Returns CANNED_EXTRACTION for every transcript. */
export class FakeVoiceExtractor implements VoiceExtractor {
  async extractFields(): Promise<VoiceExtraction> {
    return CANNED_EXTRACTION;
  }
}
