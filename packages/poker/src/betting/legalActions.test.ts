import { describe, expect, it } from 'vitest';
import { buildState } from '../../../../test/support/builders/handBuilders.ts';
import { findActionError, getLegalActions } from './legalActions.ts';

describe('getLegalActions', () => {
  it('requires a raise to match the previous increment', () => {
    expect(getLegalActions(buildState('2000')).raiseRange).toEqual({ min: 3500, max: 50_000 });
  });

  it('allows a raise to 6 after a 1/2/4 straddle', () => {
    const setup = { smallBlind: 1, bigBlind: 2, straddles: [{ seatIndex: 2, amount: 4 }] };
    expect(getLegalActions(buildState('', setup)).raiseRange.min).toBe(6);
  });

  it('caps a call at the stack', () => {
    const state = buildState('5000', { stacks: [1200, 50_000, 50_000] });
    expect(getLegalActions(state)).toEqual({ seatIndex: 0, callAmount: 1000, raiseRange: null });
  });

  it('does not reopen betting after an incomplete all-in raise', () => {
    const state = buildState('2000 2500 c', { stacks: [2500, 50_000, 50_000] });
    expect(getLegalActions(state)).toEqual({ seatIndex: 2, callAmount: 500, raiseRange: null });
  });

  it('reopens betting once incomplete all-ins add up to a full raise', () => {
    const state = buildState('2000 2800 3600 c', { stacks: [3600, 50_000, 50_000, 2800] });
    expect(getLegalActions(state).raiseRange).toEqual({ min: 5100, max: 50_000 });
  });

  it('offers no raise when no opponent could call it', () => {
    const state = buildState('3000 f', { stacks: [50_000, 50_000, 3000] });
    expect(getLegalActions(state).raiseRange).toBeNull();
  });
});

describe('findActionError', () => {
  it.each([
    [{ seatIndex: 3 }, 'seatIndex (3) must be 2'],
    [{ street: 'flop' }, 'street (flop) must be preflop'],
    [{ type: 'check', amount: 0 }, 'type (check) must be call'],
    [{ amount: 400 }, 'amount (400) must be 500'],
    [{ type: 'raise', amount: 900 }, 'amount (900) must be in [1000, 50000]'],
    [{ type: 'raise', amount: 50_000 }, 'type (raise) must be allin'],
  ])('rejects %o', (overrides, expectedError) => {
    const action = { street: 'preflop', seatIndex: 2, type: 'call', amount: 500, ...overrides };
    expect(findActionError(buildState(''), action)).toBe(expectedError);
  });
});
