import { ANALYZE_HAND, GET_ANALYSIS_PROVIDER } from '@poker-journal/api/analysis';
import type { HandInput } from '@poker-journal/storage/hands/hands';
import { act, screen } from 'expo-router/testing-library';
import { FakeAnalysisEngine } from '../../../dev/fakes/fakeAnalysisEngine.ts';
import { buildHand, buildPlay } from '../builders/handBuilders.ts';
import { pressButton } from './actions.ts';
import { openHand } from './handActions.ts';

/** Hero calls $15, then calls $20 on the flop. */
const HAND = buildHand(buildPlay('f f f f 1500 c f f 2000 c'));

/** Launches the app at the detail of HAND, with the fake engine behind the API client. */
export async function openHandWithEngine(overrides: Partial<HandInput> = {}) {
  const device = await openHand({ hand: HAND, ...overrides });
  const engine = new FakeAnalysisEngine();
  const restoreServer = () =>
    device.server.setHandler(ANALYZE_HAND, (request) => engine.analyzeHand(request));
  restoreServer();
  device.server.setHandler(GET_ANALYSIS_PROVIDER, () => ({ providerName: engine.providerName }));
  return {
    ...device,
    engine,
    restoreServer,
    reopenHand: () => device.restartApp(0, `/hand/${device.handId}`),
    setOnline: (isOnline: boolean) => act(() => device.network.setOnline(isOnline)),
  };
}

export async function submitAnalysis() {
  await pressButton('Analyse');
  await pressButton('Run analysis');
  await screen.findByRole('heading', { name: 'Analysis' });
}

export async function completeAnalysis() {
  await submitAnalysis();
  await screen.findByText('Analysis done');
}
