import { describe, expect, it } from 'vitest';
import { buildCalculation } from '../../../test/support/builders/calculationBuilders.ts';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../test/support/storage/testStore.ts';
import { listCalculations, saveCalculation } from './calculations.ts';
import { deleteEntry } from './sessions/entries.ts';
import { getSession } from './sessions/sessionDetail.ts';
import { addPastSession, startSession, updateSession } from './sessions/sessions.ts';

async function saveToLiveSession(calculation = buildCalculation()) {
  const store = await createTestStore();
  const sessionId = await startSession(store, buildLiveSession());
  const id = await saveCalculation(store, { sessionId, calculation, currency: 'USD' });
  return { store, sessionId, id };
}

async function readCalculations(store, sessionId) {
  return listCalculations(store, await getSession(store, sessionId));
}

describe('saved calculations', () => {
  it('lists the inputs and result that were saved', async () => {
    const { store, sessionId, id } = await saveToLiveSession();

    expect(await readCalculations(store, sessionId)).toEqual([
      { id, sessionId, at: TEST_NOW, calculation: buildCalculation(), currency: 'USD' },
    ]);
  });

  it('has no time if the session had already ended', async () => {
    const store = await createTestStore();
    const sessionId = await addPastSession(store, buildEndedSession());

    await saveCalculation(store, { sessionId, calculation: buildCalculation(), currency: 'USD' });

    expect(await readCalculations(store, sessionId)).toMatchObject([{ at: null }]);
  });

  it('omits a deleted calculation', async () => {
    const { store, sessionId, id } = await saveToLiveSession();

    await deleteEntry(store, 'calculations', id);

    expect(await readCalculations(store, sessionId)).toEqual([]);
  });

  it('keeps the typed numbers when the session changes currency', async () => {
    const { store, sessionId } = await saveToLiveSession();

    await updateSession(store, sessionId, { currency: 'JPY' });

    expect(await readCalculations(store, sessionId)).toMatchObject([
      { currency: 'JPY', calculation: { potBeforeCall: 100, callAmount: 50 } },
    ]);
  });

  it('refuses a currency change that would lose the decimals of a call', async () => {
    const { store, sessionId } = await saveToLiveSession(buildCalculation({ callAmount: 1250 }));

    await expect(updateSession(store, sessionId, { currency: 'JPY' })).rejects.toThrow(
      'amount (1250 USD) has more decimals than JPY',
    );
  });

  it.each([
    [{ board: ['Kh', '7c', '4h'] }, 'card (Kh) must appear only once'],
    [{ board: ['7c'] }, 'board.length (1) must be 0, 3, 4 or 5'],
    [{ opponentNotations: ['QQ++'] }, 'range term (QQ++)'],
    [{ opponentNotations: [] }, 'opponentRanges.length (0) must be in [1, 9]'],
    [{ callAmount: -1 }, '"callAmount" must be greater than or equal to 0'],
  ])('refuses %j', async (overrides, expectedMessage) => {
    await expect(saveToLiveSession(buildCalculation(overrides))).rejects.toThrow(expectedMessage);
  });
});
