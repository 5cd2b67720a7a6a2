import { EXTRACT_VOICE_FIELDS } from '@poker-journal/api/voice';
import { MAX_TRANSCRIPT_LENGTH } from '@poker-journal/journal/limits';
import { createReviewForm, type ReviewForm } from '@poker-journal/journal/voice/reviewForm';
import { startRequestRunner } from '@poker-journal/storage/requests/requestRunner';
import { saveRebuy, saveTagEvent } from '@poker-journal/storage/sessions/entries';
import { getSession } from '@poker-journal/storage/sessions/sessionDetail';
import {
  addPastSession,
  insertSession,
  startSession,
} from '@poker-journal/storage/sessions/sessions';
import { listSessions } from '@poker-journal/storage/sessions/sessionSummaries';
import type { Store } from '@poker-journal/storage/store';
import {
  discardVoiceDraft,
  findVoiceDraft,
  listVoiceDrafts,
  saveVoiceDraft,
  submitVoiceDraft,
  VOICE_EXTRACTION_HANDLER,
} from '@poker-journal/storage/voice/voiceDrafts';
import {
  confirmVoiceReview,
  listVoiceReviews,
  readReviewDefaults,
} from '@poker-journal/storage/voice/voiceReviews';
import { afterAll, assert, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../support/builders/sessionBuilders.ts';
import { startTestServer, type TestServer } from '../support/server/testServer.ts';
import { createTestStore } from '../support/storage/testStore.ts';

const DRAFT_ID = 'draft';
const TILTED_TAG_ID = 2;
const TRANSCRIPT = 'played at River Club, two-five, bought in five hundred, up three hundred';

let server: TestServer;
let store: Store;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  store = await createTestStore();
});
afterAll(() => server.closeServer());

async function runQueue({ isOnline = true } = {}) {
  const context = { store, api: server.createClient(), isOnline: () => isOnline };
  const runner = startRequestRunner(context, VOICE_EXTRACTION_HANDLER);
  await runner.resumeRequests();
  runner.stopRunner();
}

async function extractForm(transcript: string) {
  await submitVoiceDraft(store, DRAFT_ID, transcript);
  await runQueue();
  const draft = await findVoiceDraft(store, DRAFT_ID);
  assert(draft?.extraction);
  const { extraction } = draft;
  return createReviewForm(extraction, await readReviewDefaults(store, { ...draft, extraction }));
}

async function confirmTranscript(
  transcript: string,
  sessionId: string | null = null,
  edits: Partial<ReviewForm> = {},
) {
  const form = { ...(await extractForm(transcript)), ...edits };
  return getSession(store, await confirmVoiceReview(store, { draftId: DRAFT_ID, form, sessionId }));
}

describe('extraction', () => {
  it('is refused by the server for a transcript over the limit', async () => {
    const transcript = 'a'.repeat(MAX_TRANSCRIPT_LENGTH + 1);
    await expect(
      server.createClient().sendRequest(EXTRACT_VOICE_FIELDS, { transcript }),
    ).rejects.toMatchObject({ failure: { status: 400 } });
  });

  it('stays queued while offline', async () => {
    await submitVoiceDraft(store, DRAFT_ID, TRANSCRIPT);
    await runQueue({ isOnline: false });
    expect(await listVoiceDrafts(store)).toMatchObject([
      { extraction: null, request: { status: 'queued', failureReason: 'network' } },
    ]);
  });

  it('saves no session before confirmation', async () => {
    await extractForm(TRANSCRIPT);
    expect(await listSessions(store)).toEqual([]);
  });

  it('is cancelled by an edit of the transcript', async () => {
    await submitVoiceDraft(store, DRAFT_ID, TRANSCRIPT);
    await saveVoiceDraft(store, DRAFT_ID, 'lost 200');
    await runQueue();
    expect(await listVoiceDrafts(store)).toMatchObject([{ extraction: null, request: null }]);
  });

  it('leaves no transcript in the queue after a discard', async () => {
    await submitVoiceDraft(store, DRAFT_ID, TRANSCRIPT);
    await discardVoiceDraft(store, DRAFT_ID);
    expect(await store.database.selectFrom('requests').selectAll().execute()).toEqual([]);
  });
});

describe('form', () => {
  it('leaves unrecognized fields blank', async () => {
    expect(await extractForm('won 300')).toMatchObject({
      venueName: '',
      smallBlind: null,
      bigBlind: null,
      buyIn: null,
      profit: 30_000,
    });
  });

  it('takes the name and currency of a known venue', async () => {
    await addPastSession(
      store,
      buildEndedSession({ venueName: 'The River Club', currency: 'JPY' }),
    );
    expect(await extractForm(TRANSCRIPT)).toMatchObject({
      venueName: 'The River Club',
      currency: 'JPY',
      buyIn: 500,
    });
  });

  it('prefers a spoken currency', async () => {
    expect(await extractForm('lost €37.50')).toMatchObject({ currency: 'EUR', profit: -3750 });
  });
});

describe('new session', () => {
  it('derives the cash-out', async () => {
    expect(await confirmTranscript(TRANSCRIPT)).toMatchObject({
      source: 'voice',
      buyIn: 50_000,
      cashOut: 80_000,
      profit: 30_000,
    });
  });

  it('has no clock time or duration', async () => {
    expect(await confirmTranscript(TRANSCRIPT)).toMatchObject({
      hasStartTime: false,
      durationMs: null,
    });
  });

  it('keeps the transcript', async () => {
    const session = await confirmTranscript(TRANSCRIPT);
    expect(await listVoiceReviews(store, session.id)).toMatchObject([{ transcript: TRANSCRIPT }]);
  });

  it('is created once when confirmed twice', async () => {
    const confirmation = {
      draftId: DRAFT_ID,
      form: await extractForm(TRANSCRIPT),
      sessionId: null,
    };
    await Promise.allSettled([
      confirmVoiceReview(store, confirmation),
      confirmVoiceReview(store, confirmation),
    ]);
    expect(await listSessions(store)).toHaveLength(1);
  });

  it.each([
    [null, 'Enter what you won or lost, or 0 if you broke even.'],
    [-60_000, 'You can’t lose more than your $500 buy-in. Add any rebuys to it.'],
  ])('refuses a profit of %s', async (profit, userMessage) => {
    await expect(confirmTranscript(TRANSCRIPT, null, { profit })).rejects.toMatchObject({
      userMessage,
    });
  });
});

describe('earlier session', () => {
  async function addSessionWithRebuy() {
    const sessionId = await addPastSession(store, buildEndedSession());
    await saveRebuy(store, { sessionId, amount: 20_000, stackAfter: null });
    return sessionId;
  }

  it('counts a logged rebuy once', async () => {
    const session = await confirmTranscript(
      'bought in 500, rebought 200, up 300',
      await addSessionWithRebuy(),
    );
    expect(session).toMatchObject({
      buyIn: 50_000,
      totalBuyIn: 70_000,
      cashOut: 100_000,
      profit: 30_000,
    });
  });

  it('keeps the values that were not spoken', async () => {
    expect(await confirmTranscript('lost 100', await addSessionWithRebuy())).toMatchObject({
      venue: { name: 'River Club' },
      bigBlind: 500,
      totalBuyIn: 70_000,
      hasStartTime: true,
      profit: -10_000,
    });
  });

  it('refuses a buy-in below the logged rebuys', async () => {
    await expect(
      confirmTranscript('in for 100', await addSessionWithRebuy()),
    ).rejects.toMatchObject({
      userMessage: 'The buy-in includes $200 of rebuys, so it can’t be less than that.',
    });
  });

  it('does not repeat a logged tag', async () => {
    const sessionId = await addPastSession(store, buildEndedSession());
    await saveTagEvent(store, { sessionId, tagId: TILTED_TAG_ID });
    expect((await confirmTranscript('I was tilted', sessionId)).tagEvents).toHaveLength(1);
  });

  it('ends if it was live', async () => {
    const sessionId = await startSession(store, buildLiveSession());
    expect(await confirmTranscript('up 300', sessionId, { endedAt: TEST_NOW })).toMatchObject({
      status: 'ended',
      cashOut: 80_000,
    });
  });

  it('gains no buy-in if it was imported with only a profit', async () => {
    const input = buildEndedSession({ buyIn: null, cashOut: null, importedProfit: 10_000 });
    const sessionId = await store.runTransaction((writer) =>
      insertSession(writer, input, 'import'),
    );
    expect(await confirmTranscript('lost 300', sessionId)).toMatchObject({
      buyIn: null,
      profit: -30_000,
    });
  });
});
