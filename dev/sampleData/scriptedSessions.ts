import { MAX_QUICK_NOTE_LENGTH } from '@poker-journal/journal/limits';
import {
  createBlankSessionInput,
  type SessionInput,
} from '@poker-journal/journal/sessions/session';
import { createDeviceStart } from '@poker-journal/journal/sessions/wallClock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@poker-journal/journal/time/duration';
import { saveHand } from '@poker-journal/storage/hands/hands';
import {
  saveQuickNote,
  saveRebuy,
  saveStackUpdate,
  saveTagEvent,
} from '@poker-journal/storage/sessions/entries';
import { addPastSession, startSession } from '@poker-journal/storage/sessions/sessions';
import type { Store } from '@poker-journal/storage/store';
import { getTagId, QUICK_NOTES, RIVER_CLUB, TRIP_GAME, type SampleGame } from './sampleContent.ts';
import { createTenSeatHand, createLostHand } from './scriptedHands.ts';

const HIGH_STAKES_GAME: SampleGame = {
  venueName: 'The Grand Imperial Walkerhill International Poker Lounge and Members’ Club Seoul',
  game: 'NLH',
  currency: 'KRW',
  smallBlind: 100_000,
  bigBlind: 200_000,
  buyIn: 50_000_000,
};

function createInput(game: SampleGame, startedAt: number): SessionInput {
  const blankInput = createBlankSessionInput({ ...game, ...createDeviceStart(startedAt) });
  return { ...blankInput, ...game, hasStartTime: true };
}

/** Starts a session 3h 42m ago, with a note, stack updates, a rebuy and a tag. */
export async function insertLiveSession(store: Store): Promise<void> {
  const startedAt = store.getNow() - 222 * MINUTE_MS;
  const sessionId = await startSession(store, createInput(RIVER_CLUB, startedAt));

  function createTarget(minute: number): { sessionId: string; at: number } {
    return { sessionId, at: startedAt + minute * MINUTE_MS };
  }

  await saveStackUpdate(store, { ...createTarget(70), stack: 68_000 });
  await saveQuickNote(store, { ...createTarget(109), text: QUICK_NOTES[0] });
  await saveHand(store, {
    id: 'sample-live',
    sessionId,
    createdAt: createTarget(193).at,
    hand: createLostHand(),
    currency: RIVER_CLUB.currency,
    notes: '',
    tagIds: [],
  });
  await saveRebuy(store, { ...createTarget(196), amount: 20_000, stackAfter: 25_000 });
  await saveTagEvent(store, { ...createTarget(207), tagId: getTagId('Tilted') });
}

/** Adds the widest content: an 80-character venue, ₩125,000,000, 30 hours and a Chinese name. */
export async function insertLongContent(store: Store): Promise<void> {
  const now = store.getNow();
  await addPastSession(store, {
    ...createInput(TRIP_GAME, now - 60 * HOUR_MS),
    endedAt: now - 55 * HOUR_MS,
    cashOut: 0,
  });
  const sessionId = await addPastSession(store, {
    ...createInput(HIGH_STAKES_GAME, now - 36 * HOUR_MS),
    endedAt: now - 6 * HOUR_MS,
    cashOut: 300_000_000,
  });
  const target = { sessionId, at: now - 20 * HOUR_MS };
  const longNote = QUICK_NOTES.join('. ').padEnd(MAX_QUICK_NOTE_LENGTH, ' And so on.');
  await saveRebuy(store, { ...target, amount: 125_000_000, stackAfter: 130_000_000 });
  await saveQuickNote(store, { ...target, text: longNote });
  await saveHand(store, {
    id: 'sample-long',
    sessionId,
    createdAt: target.at,
    hand: createTenSeatHand(),
    currency: HIGH_STAKES_GAME.currency,
    notes: longNote,
    tagIds: ['Tired', 'Chasing losses'].map(getTagId),
  });
}

/** Adds three $500 losses tagged Tilted and, a week later, three $400 wins without a tag. */
export async function insertTiltedSessions(store: Store): Promise<void> {
  function addSession(daysAgo: number, cashOut: number): Promise<string> {
    const startedAt = store.getNow() - daysAgo * DAY_MS;
    const endedAt = startedAt + 4 * HOUR_MS;
    return addPastSession(store, { ...createInput(RIVER_CLUB, startedAt), endedAt, cashOut });
  }

  for (const daysAgo of [12, 11, 10]) {
    const sessionId = await addSession(daysAgo, 0);
    await saveTagEvent(store, { sessionId, tagId: getTagId('Tilted') });
  }
  for (const daysAgo of [3, 2, 1]) await addSession(daysAgo, 90_000);
}
