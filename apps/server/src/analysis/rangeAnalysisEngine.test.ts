import { expect, it, vi } from 'vitest';
import { buildAnalysisRequest } from '../../../../test/support/builders/analysisBuilders.ts';
import { buildPlay } from '../../../../test/support/builders/handBuilders.ts';
import { RangeAnalysisEngine } from './rangeAnalysisEngine.ts';

const engine = new RangeAnalysisEngine({ minThreads: 1, maxThreads: 1 });
const request = buildAnalysisRequest({ hand: buildPlay('') });

function submitRequests(requestCount: number) {
  return Promise.allSettled(
    Array.from({ length: requestCount }, () => engine.analyzeHand(request)),
  );
}

it('refuses the 33rd pending analysis of a thread with 503', async () => {
  const results = await submitRequests(33);
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { statusCode: 503, code: 'overloaded', retryAfterSeconds: 3 } },
  ]);
});

it('refuses an analysis that has waited over 15 s with 503', async () => {
  // The worker thread keeps the real clock.
  vi.setSystemTime(Date.now() - 15_001);
  const response = engine.analyzeHand(request);
  vi.useRealTimers();
  await expect(response).rejects.toMatchObject({ statusCode: 503, code: 'overloaded' });
});

it('accepts analyses again after an overload', async () => {
  await submitRequests(40);
  await expect(engine.analyzeHand(request)).resolves.toMatchObject({ engine: 'range' });
});
