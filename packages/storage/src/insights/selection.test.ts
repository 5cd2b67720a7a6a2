import {
  DEFAULT_INSIGHTS_FILTER,
  type InsightsFilter,
} from '@poker-journal/journal/insights/filter';
import { DIMENSIONS, groupSessions } from '@poker-journal/journal/insights/groups';
import type { SessionInput } from '@poker-journal/journal/sessions/session';
import { DAY_MS } from '@poker-journal/journal/time/duration';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildEndedSession,
  buildLiveSession,
  TEST_NOW,
} from '../../../../test/support/builders/sessionBuilders.ts';
import { createTestStore } from '../../../../test/support/storage/testStore.ts';
import { deleteSession } from '../sessions/deletedSessions.ts';
import { insertSession, startSession } from '../sessions/sessions.ts';
import type { Store } from '../store.ts';
import { listCurrencyTotals, readInsightsSelection } from './selection.ts';

async function createJournal(sessions: Partial<SessionInput>[]) {
  const store = await createTestStore();
  await store.runTransaction(async (writer) => {
    for (const overrides of sessions) {
      await insertSession(writer, buildEndedSession(overrides), 'import');
    }
  });
  return store;
}

function readSelection(store: Store, filter: Partial<InsightsFilter> = {}) {
  return readInsightsSelection(store, { ...DEFAULT_INSIGHTS_FILTER, ...filter }, TEST_NOW);
}

function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

describe('readInsightsSelection', () => {
  it('returns null while the only session is live', async () => {
    const store = await createJournal([]);
    await startSession(store, buildLiveSession());
    expect(await readSelection(store)).toBeNull();
  });

  it('falls back to the last played currency if the selected one has no session', async () => {
    const store = await createJournal([{ currency: 'EUR', startedAt: TEST_NOW - DAY_MS }, {}]);
    expect((await readSelection(store, { currency: 'JPY' }))?.currency).toBe('USD');
  });

  it('selects a calendar year by local date', async () => {
    const startedAt = Date.parse('2027-01-01T02:00Z');
    const store = await createJournal([
      { startedAt, utcOffsetMinutes: -480 },
      { startedAt, utcOffsetMinutes: 480 },
    ]);
    const selection = await readSelection(store, { period: { kind: 'calendarYear', year: 2026 } });
    expect(selection?.sessions).toMatchObject([{ utcOffsetMinutes: -480 }]);
  });

  it('applies game and stakes together', async () => {
    const store = await createJournal([{}, { game: 'PLO' }, { game: 'PLO', bigBlind: 1000 }]);
    const selection = await readSelection(store, {
      game: { key: 'plo', label: 'PLO' },
      stakes: { key: 'USD-200-500', label: '2/5' },
    });
    expect(selection?.sessions).toMatchObject([{ game: 'PLO', bigBlind: 500 }]);
  });

  it('does not match $2/$5 with the stakes ¥200/¥500 after a currency fallback', async () => {
    const store = await createJournal([{}, { currency: 'JPY' }]);
    const yenSelection = await readSelection(store, { currency: 'JPY' });
    const [stakes] = groupSessions(yenSelection?.sessions ?? [], 'stakes');
    await deleteSession(store, stakes.sessions[0].id);

    expect(await readSelection(store, { currency: 'JPY', stakes })).toEqual({
      currency: 'USD',
      sessions: [],
    });
  });
});

describe('listCurrencyTotals', () => {
  it('returns a separate total for each currency', async () => {
    const store = await createJournal([
      {},
      {},
      { currency: 'JPY', cashOut: 0, startedAt: TEST_NOW - DAY_MS },
    ]);
    expect(await listCurrencyTotals(store, DEFAULT_INSIGHTS_FILTER, TEST_NOW)).toMatchObject([
      { currency: 'USD', totals: { profit: 80_000 } },
      { currency: 'JPY', totals: { profit: -50_000 } },
    ]);
  });

  it('omits a currency whose only session is live', async () => {
    const store = await createJournal([{}]);
    await startSession(store, buildLiveSession({ currency: 'EUR' }));
    expect(await listCurrencyTotals(store, DEFAULT_INSIGHTS_FILTER, TEST_NOW)).toMatchObject([
      { currency: 'USD' },
    ]);
  });
});

describe('a journal of several currencies with missing values', () => {
  const sessionArbitrary = fc.record({
    currency: fc.constantFrom('USD', 'HKD', 'JPY'),
    venueName: fc.constantFrom('', 'River Club', 'Unknown', '台北撲克協會'),
    smallBlind: fc.constant(null),
    bigBlind: fc.constantFrom(null, 200, 500),
    importedProfit: fc.integer({ min: -1e9, max: 1e9 }),
    startedAt: fc.integer({ min: TEST_NOW - 800 * DAY_MS, max: TEST_NOW - 2 * DAY_MS }),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
    hasStartTime: fc.boolean(),
    endedAt: fc.constant(null),
    statedMinutes: fc.option(fc.integer({ min: 1, max: 600 })),
  });

  it.each(DIMENSIONS)('has %s rows that add up to the total of one currency', async (dimension) => {
    const journalArbitrary = fc.array(sessionArbitrary, { minLength: 1, maxLength: 20 });
    const property = fc.asyncProperty(journalArbitrary, async (inputs) => {
      const { currency } = inputs[0];
      const expectedProfits = inputs
        .filter((input) => input.currency === currency)
        .map(({ importedProfit }) => importedProfit);

      const selection = await readSelection(await createJournal(inputs), { currency });
      const rows = groupSessions(selection?.sessions ?? [], dimension).map(({ totals }) => totals);

      expect(sumValues(rows.map(({ profit }) => profit))).toBe(sumValues(expectedProfits));
      expect(sumValues(rows.map(({ sessionCount }) => sessionCount))).toBe(expectedProfits.length);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});
