import {
  createBetOrRaise,
  createCheckOrCall,
  createFold,
  getLegalActions,
} from '@poker-journal/poker/betting/legalActions';
import type { ActionHistory } from '@poker-journal/poker/betting/replay';
import type { BettingState } from '@poker-journal/poker/betting/state';
import { applyAction, createInitialState } from '@poker-journal/poker/betting/transitions';
import type { HandAction, HandSetup } from '@poker-journal/poker/hand/hand';
import { listSizePresets } from '@poker-journal/poker/recorder/sizePresets';
import * as fc from 'fast-check';
import { buildSetup } from './handBuilders.ts';

/** Returns every action that the recorder has a button for, and the minimum raise. */
export function listOfferedActions(state: BettingState): HandAction[] {
  const { raiseRange } = getLegalActions(state);
  const sizes = listSizePresets(state).map(({ raiseTo }) => raiseTo);
  if (raiseRange) sizes.push(raiseRange.min);
  const raises = sizes.map((raiseTo) => createBetOrRaise(state, raiseTo));
  return [createCheckOrCall(state), createFold(state), ...raises];
}

function createForcedBetsArbitrary(seatCount: number, firstAmount: number) {
  const seatIndexes = Array.from({ length: seatCount - 2 }, (_, index) => index + 2);
  return fc
    .subarray(seatIndexes, { maxLength: Math.min(2, seatIndexes.length) })
    .map((seats) => seats.map((seatIndex, index) => ({ seatIndex, amount: firstAmount << index })));
}

const stackArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 3000 }),
  fc.integer({ min: 3000, max: 100_000 }),
);

const setupArbitrary: fc.Arbitrary<HandSetup> = fc
  .array(stackArbitrary, { minLength: 2, maxLength: 10 })
  .chain((stacks) =>
    fc
      .oneof(
        fc.constant({ isBombPot: true, ante: 1000 }),
        fc.constant({}),
        fc.record({
          ante: fc.constantFrom(0, 100),
          bigBlindAnte: fc.constantFrom(0, 500),
          straddles: createForcedBetsArbitrary(stacks.length, 1000),
          posts: createForcedBetsArbitrary(stacks.length, 500),
        }),
      )
      .map((forcedBets) => buildSetup({ stacks, ...forcedBets })),
  );

/** Plays the offered action at each of choices, and then checks or calls to the end. */
function playToEnd(setup: HandSetup, choices: number[]): ActionHistory {
  const actions: HandAction[] = [];
  let state = createInitialState(setup);
  while (state.actorIndex !== null) {
    const offeredActions = listOfferedActions(state);
    const action = offeredActions[(choices[actions.length] ?? 0) % offeredActions.length];
    actions.push(action);
    state = applyAction(state, action);
  }
  return { setup, actions };
}

/** A random set-up, played until betting is complete. */
export const historyArbitrary = fc
  .tuple(setupArbitrary, fc.array(fc.oneof(fc.nat(1), fc.nat(7)), { maxLength: 40, size: 'max' }))
  .map(([setup, choices]) => playToEnd(setup, choices));
