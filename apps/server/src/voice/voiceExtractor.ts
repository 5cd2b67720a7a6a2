import type { VoiceExtraction } from '@poker-journal/journal/voice/extraction';

export interface VoiceExtractor {
  extractFields: (transcript: string) => Promise<VoiceExtraction>;
}
