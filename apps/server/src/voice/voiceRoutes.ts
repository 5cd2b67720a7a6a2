import { EXTRACT_VOICE_FIELDS } from '@poker-journal/api/voice';
import type { Router } from '../http/router.ts';
import type { VoiceExtractor } from './voiceExtractor.ts';

export function addVoiceRoutes(router: Router, extractor: VoiceExtractor): void {
  router.addRoute(EXTRACT_VOICE_FIELDS, {
    handleRequest: ({ input }) => extractor.extractFields(input.transcript),
  });
}
