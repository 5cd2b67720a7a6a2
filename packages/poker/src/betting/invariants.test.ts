import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  historyArbitrary,
  listOfferedActions,
} from '../../../../test/support/builders/handArbitraries.ts';
import { findActionError } from './legalActions.ts';
import { calculateFinalStacks, listPots } from './pots.ts';
import { replayActions } from './replay.ts';
import { getPot } from './state.ts';

function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total + amount, 0);
}

async function assertForRandomHands(assertion) {
  const property = fc.property(historyArbitrary, (history) => {
    assertion({ ...history, ...replayActions(history) });
  });
  await fc.assert(property, { seed: 1, numRuns: 500 });
}

describe('random hands', () => {
  it('accepts every offered action', async () => {
    await assertForRandomHands(({ steps }) => {
      const errors = steps.flatMap(({ stateBefore }) =>
        listOfferedActions(stateBefore).map((action) => findActionError(stateBefore, action)),
      );
      expect(errors.filter((error) => error !== null)).toEqual([]);
    });
  });

  it('conserves chips after every action', async () => {
    await assertForRandomHands(({ setup, steps }) => {
      for (const { stateAfter } of steps) {
        const stacks = stateAfter.seats.map((seat) => seat.stack);
        expect(sumAmounts(stacks) + getPot(stateAfter)).toBe(sumAmounts(setup.stacks));
      }
    });
  });

  it('leaves no stack negative', async () => {
    await assertForRandomHands(({ steps }) => {
      const seats = steps.flatMap(({ stateAfter }) => stateAfter.seats);
      expect(seats.filter((seat) => seat.stack < 0)).toEqual([]);
    });
  });

  it('conserves chips when every pot is split', async () => {
    await assertForRandomHands(({ setup, finalState }) => {
      const pots = listPots(finalState).map((pot) => ({
        ...pot,
        winnerSeatIndexes: pot.eligibleSeatIndexes,
      }));
      const finalStacks = calculateFinalStacks(finalState, pots, { rake: 0, chipUnit: 100 });
      expect(sumAmounts(finalStacks)).toBe(sumAmounts(setup.stacks));
    });
  });
});
