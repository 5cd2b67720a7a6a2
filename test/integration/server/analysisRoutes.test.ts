import { ANALYZE_HAND, GET_ANALYSIS_PROVIDER } from '@poker-journal/api/analysis';
import { convertKeysToSnakeCase } from '@poker-journal/api/keyCase';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { buildAnalysisRequest } from '../../support/builders/analysisBuilders.ts';
import { buildPlay } from '../../support/builders/handBuilders.ts';
import { startTestServer, type TestServer } from '../../support/server/testServer.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.closeServer());

function analyzeHand(overrides = {}) {
  return server.createClient().sendRequest(ANALYZE_HAND, buildAnalysisRequest(overrides));
}

it('returns a text for each street and a review of each hero decision', async () => {
  const response = await analyzeHand();
  expect(Object.keys(response.streets)).toEqual(['preflop', 'flop', 'turn', 'river']);
  expect(response.decisions.map(({ actionIndex }) => actionIndex)).toEqual([5, 10, 13, 15]);
  expect(response.engine).toBe('range');
});

it('returns no review and no score for a hand without actions', async () => {
  expect(await analyzeHand({ hand: buildPlay('') })).toEqual({
    streets: {},
    decisions: [],
    suggestedScore: null,
    engine: 'range',
  });
});

it('rejects an illegal hand and names the action', async () => {
  const hand = buildPlay();
  hand.actions[5].amount = 1_600;
  await expect(analyzeHand({ hand, metrics: [] })).rejects.toMatchObject({
    failure: { status: 400, code: 'invalid_request' },
    message: expect.stringContaining('actions[5] (preflop raise by seat 7) is illegal'),
  });
});

it.each([
  ['a repeated card', { hand: buildPlay(undefined, { heroCards: ['As', 'Qh'] }) }, 'Qh'],
  ['an unknown tag', { tagSummary: { recentTags: [], sessionTagIds: [98] } }, 'sessionTagIds'],
  ['an unknown perspective', { perspective: 'solver' }, 'perspective'],
  ['notes over the limit', { notes: 'a'.repeat(10_001) }, 'notes'],
])('rejects %s', async (_description, overrides, expectedText) => {
  await expect(analyzeHand(overrides)).rejects.toMatchObject({
    failure: { status: 400 },
    message: expect.stringContaining(expectedText),
  });
});

it('requires an installation token', async () => {
  const payload = convertKeysToSnakeCase(buildAnalysisRequest());
  const response = await server.app.inject({ method: 'POST', url: '/v1/analyses', payload });
  expect(response.statusCode).toBe(401);
});

it('names no provider by default', async () => {
  const output = await server.createClient().sendRequest(GET_ANALYSIS_PROVIDER, {});
  expect(output).toEqual({ providerName: null });
});
