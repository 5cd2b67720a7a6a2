import { ANALYZE_HAND } from '@poker-journal/api/analysis';
import { deleteHand } from '@poker-journal/storage/hands/hands';
import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { createErrorResponse } from '../../dev/fakes/fakeServer.ts';
import { advanceTime, pressButton } from '../support/screens/actions.ts';
import { openHandWithEngine, submitAnalysis } from '../support/screens/analysisActions.ts';
import { rejectWithPhoneFetchError } from '../support/screens/testNetwork.ts';

describe('the queue', () => {
  test('keeps a request across a restart and runs it when the network returns', async () => {
    const { setOnline, reopenHand } = await openHandWithEngine();
    await setOnline(false);
    await submitAnalysis();
    await reopenHand();
    expect(await screen.findByText('Will run when online')).toBeOnTheScreen();

    await setOnline(true);
    expect(
      await screen.findByRole('button', { name: /^Coach · Standard,.*Done/ }),
    ).toBeOnTheScreen();
  });

  test("stays queued through any number of the phone's fetch errors", async () => {
    const { server, restoreServer } = await openHandWithEngine();
    server.setResponder(ANALYZE_HAND, rejectWithPhoneFetchError);
    await submitAnalysis();
    await advanceTime(160_000);
    expect(server.countRequests(ANALYZE_HAND)).toBe(6);
    expect(screen.getByText('Will run when online')).toBeOnTheScreen();

    restoreServer();
    await advanceTime(30_000);
    expect(screen.getByText('Analysis done')).toBeOnTheScreen();
  });

  test('runs a waiting request when the app enters the foreground', async () => {
    const { server, restoreServer } = await openHandWithEngine();
    server.setResponder(ANALYZE_HAND, rejectWithPhoneFetchError);
    await submitAnalysis();
    await screen.findByText('Will run when online');

    restoreServer();
    await act(() => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener('active');
    });
    expect(await screen.findByText('Analysis done')).toBeOnTheScreen();
  });

  test('sends nothing for a cancelled request', async () => {
    const { server, setOnline } = await openHandWithEngine();
    await setOnline(false);
    await submitAnalysis();
    await pressButton('Cancel analysis');
    await setOnline(true);
    await advanceTime(1_000);
    expect(server.countRequests(ANALYZE_HAND)).toBe(0);
  });

  test('sends nothing for a hand that was deleted while queued', async () => {
    const { server, store, handId, setOnline } = await openHandWithEngine();
    await setOnline(false);
    await submitAnalysis();
    await screen.findByText('Will run when online');
    await deleteHand(store, handId);
    await setOnline(true);
    await advanceTime(1_000);
    expect(server.countRequests(ANALYZE_HAND)).toBe(0);
  });

  test.each([
    ['429', async () => createErrorResponse(429, 'rate_limited'), 4, /a lot of requests/],
    ['5xx', async () => createErrorResponse(503, 'overloaded'), 4, /having trouble/],
    ['a timeout', () => new Promise<Response>(() => undefined), 1, /took too long/],
    ['malformed JSON', async () => new Response('{"streets":'), 1, /couldn’t be read/],
  ])('fails on %s and says why', async (_name, createResponse, expectedCount, expectedMessage) => {
    const { server } = await openHandWithEngine();
    server.setResponder(ANALYZE_HAND, createResponse);
    await submitAnalysis();
    await advanceTime(61_000);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(server.countRequests(ANALYZE_HAND)).toBe(expectedCount);
  });

  test('runs a failed request again on "Try again"', async () => {
    const { server, restoreServer } = await openHandWithEngine();
    server.setResponder(ANALYZE_HAND, async () => new Response('<html></html>'));
    await submitAnalysis();
    await screen.findByText('The analysis failed');
    restoreServer();
    await pressButton('Try again');
    expect(await screen.findByText('Analysis done')).toBeOnTheScreen();
  });
});
