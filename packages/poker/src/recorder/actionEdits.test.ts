import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  historyArbitrary,
  listOfferedActions,
} from '../../../../test/support/builders/handArbitraries.ts';
import {
  buildDraft,
  buildState,
  FULL_SCRIPT,
  PREFLOP_SCRIPT,
} from '../../../../test/support/builders/handBuilders.ts';
import { createBetOrRaise, createCheckOrCall, createFold } from '../betting/legalActions.ts';
import { replayActions } from '../betting/replay.ts';
import {
  appendActions,
  listActionsBeforeSeat,
  listDroppedSteps,
  replaceAction,
} from './actionEdits.ts';

describe('listActionsBeforeSeat', () => {
  it('folds the seats that face a bet', () => {
    const actions = listActionsBeforeSeat(buildState(''), 4);
    expect(actions).toMatchObject([
      { seatIndex: 2, type: 'fold' },
      { seatIndex: 3, type: 'fold' },
    ]);
  });

  it('checks the seats that face none', () => {
    const actions = listActionsBeforeSeat(buildState(PREFLOP_SCRIPT), 7);
    expect(actions).toMatchObject([{ seatIndex: 6, type: 'check' }]);
  });

  it('returns no action for a folded seat', () => {
    expect(listActionsBeforeSeat(buildState(PREFLOP_SCRIPT), 2)).toEqual([]);
  });

  it('returns no action if the hand would end first', () => {
    expect(listActionsBeforeSeat(buildState(''), 1)).toEqual([]);
  });
});

describe('appendActions', () => {
  it('advances when the betting round ends', () => {
    const script = 'f f f f 1500 5000 f f';
    const draft = appendActions(buildDraft(script), [createCheckOrCall(buildState(script))]);
    expect(draft.step).toBe('flop');
  });

  it('goes to the result when hero folds', () => {
    const script = 'f f f f 1500';
    expect(appendActions(buildDraft(script), [createFold(buildState(script))]).step).toBe('result');
  });
});

describe('replaceAction', () => {
  const draft = buildDraft(FULL_SCRIPT, { board: ['Qh', '9s', '4s', '2d', 'Kc'] });
  const heroState = buildState('f f f f 1500');

  it('adjusts later calls and all-ins to a new size', () => {
    const { actions } = replaceAction(draft, 5, createBetOrRaise(heroState, 6000));
    expect(actions.slice(8).map(({ amount }) => amount)).toEqual([
      6000, 0, 5500, 5500, 11_000, 11_000, 27_500, 27_500,
    ]);
  });

  it('drops the actions from the first illegal one', () => {
    const edited = replaceAction(draft, 5, createFold(heroState));
    expect(listDroppedSteps(draft, edited).map(({ actionIndex }) => actionIndex)).toEqual([
      8, 9, 10, 11, 12, 13, 14, 15,
    ]);
  });

  it('removes the board cards that are no longer dealt', () => {
    expect(replaceAction(draft, 5, createFold(heroState)).board).toEqual([]);
  });

  it('keeps any hand legal after any replacement', async () => {
    const property = fc.property(historyArbitrary, fc.nat(), (history, choice) => {
      const { steps } = replayActions(history);
      fc.pre(steps.length > 0);
      const { actionIndex, stateBefore } = steps[choice % steps.length];
      for (const action of listOfferedActions(stateBefore)) {
        const edited = replaceAction(buildDraft('', history), actionIndex, action);
        expect(() => replayActions(edited)).not.toThrow();
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});
