import {
  ANALYSIS_LENGTHS,
  analysisResponseSchema,
  PERSPECTIVES,
} from '@poker-journal/api/analysis';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildAnalysisRequest } from '../../../../test/support/builders/analysisBuilders.ts';
import { historyArbitrary } from '../../../../test/support/builders/handArbitraries.ts';
import { buildPlay } from '../../../../test/support/builders/handBuilders.ts';
import { runAnalysis } from './analysisWorker.ts';

it("answers any legal hand with a response that passes the app's validation", async () => {
  const styleArbitrary = fc.record({
    perspective: fc.constantFrom(...PERSPECTIVES),
    length: fc.constantFrom(...ANALYSIS_LENGTHS),
  });
  await fc.assert(
    fc.property(historyArbitrary, styleArbitrary, (history, style) => {
      const request = buildAnalysisRequest({ ...style, hand: buildPlay('', history) });
      expect(analysisResponseSchema.validate(runAnalysis(request).response).error).toBeUndefined();
    }),
    { seed: 1, numRuns: 25 },
  );
});
