import { expect, it } from 'vitest';
import { buildLivePlay } from '../../../../../test/support/builders/analyzedHands.ts';
import { listDecisionContexts } from './decisionContext.ts';
import { listContestedPots } from './sidePots.ts';

/** Three seats: SB, hero in the big blind, and the button. Returns the pots of the last decision. */
function listPots(stacks, actions) {
  const play = buildLivePlay({
    position: 'BB',
    seatCount: 3,
    cards: 'AsKd',
    actions,
    setup: { stacks },
  });
  return listContestedPots(listDecisionContexts(play).at(-1));
}

it('returns one pot while nobody is all-in', () => {
  expect(listPots([50_000, 50_000, 50_000], '20 c c')).toEqual([
    { amount: 6000, seatIndexes: [2, 0] },
  ]);
});

it('leaves a short all-in out of the side pot', () => {
  expect(listPots([50_000, 50_000, 4000], '40 200 c')).toEqual([
    { amount: 12_000, seatIndexes: [0, 2] },
    { amount: 32_000, seatIndexes: [0] },
  ]);
});

it('returns only what a short actor can win', () => {
  expect(listPots([50_000, 3000, 4000], '40 c c')).toEqual([{ amount: 9000, seatIndexes: [2, 0] }]);
});
