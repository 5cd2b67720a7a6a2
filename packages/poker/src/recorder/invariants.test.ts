import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { editedDraftsArbitrary } from '../../../../test/support/builders/draftArbitraries.ts';
import { findHandError } from '../hand/validation.ts';
import { settleDraft, toDraft, toHand } from './conversion.ts';
import { listReachableSteps } from './steps.ts';

const DRAFTS = (await fc.sample(editedDraftsArbitrary, { seed: 1, numRuns: 100 })).flat();
const SAVABLE_DRAFTS = DRAFTS.filter((draft) => listReachableSteps(draft).includes('result'));

function sumAmounts(amounts) {
  return amounts.reduce((total, amount) => total + amount, 0);
}

describe('random edits of a draft', () => {
  it('stay at a reachable step', () => {
    expect(DRAFTS.find((draft) => !listReachableSteps(draft).includes(draft.step))).toBeUndefined();
  });

  it('keep every straddle above the big blind', () => {
    const invalidDraft = DRAFTS.find(({ setup }) =>
      setup.straddles.some(({ amount }) => amount <= setup.bigBlind),
    );
    expect(invalidDraft?.setup).toBeUndefined();
  });

  it('give a valid hand', () => {
    for (const draft of SAVABLE_DRAFTS) {
      expect(findHandError(toHand({ ...draft, typedResult: 0 }))).toBeNull();
    }
  });

  it('give a hand that is unchanged by reopening and saving', () => {
    for (const hand of SAVABLE_DRAFTS.map(toHand).filter(Boolean)) {
      expect(toHand(toDraft(hand, '', []))).toEqual(hand);
    }
  });

  it('conserve chips once betting is complete', () => {
    for (const draft of SAVABLE_DRAFTS) {
      const { pots, finalStacks } = settleDraft(draft);
      if (pots.length === 0) continue;
      const unpaidPots = pots.filter((pot) => pot.winnerSeatIndexes.length === 0);
      const chipCount = sumAmounts([...finalStacks, ...unpaidPots.map((pot) => pot.amount)]);
      expect(chipCount).toBe(sumAmounts(draft.setup.stacks));
    }
  });
});
