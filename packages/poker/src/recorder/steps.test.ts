import { describe, expect, it } from 'vitest';
import {
  buildDraft,
  buildSetup,
  PREFLOP_SCRIPT,
} from '../../../../test/support/builders/handBuilders.ts';
import { setCard } from './cardEdits.ts';
import { createDraft } from './draft.ts';
import { getNextStep, getPreviousStep, listReachableSteps } from './steps.ts';

describe('recorder steps', () => {
  it("stops at hero's cards until both are entered", () => {
    expect(listReachableSteps(createDraft(buildSetup()))).toEqual(['table', 'cards']);
  });

  it("advances once hero's second card is entered", () => {
    const draft = setCard(
      { ...createDraft(buildSetup()), step: 'cards' },
      { owner: 7, index: 0 },
      'As',
    );
    expect(setCard(draft, { owner: 7, index: 1 }, 'Qs').step).toBe('stacks');
  });

  it('stays on a completed step when a card is replaced', () => {
    const draft = buildDraft('', { step: 'cards' });
    expect(setCard(draft, { owner: 7, index: 0 }, 'Kd').step).toBe('cards');
  });

  it('skips the remaining streets when all but one seat fold', () => {
    expect(getNextStep(buildDraft('f f f f f 1500 f f'))).toBe('result');
  });

  it('goes back from the result to the last street played', () => {
    expect(getPreviousStep(buildDraft('f f f f f 1500 f f', { step: 'result' }))).toBe('preflop');
  });

  it('skips preflop in a bomb pot', () => {
    const setup = buildSetup({ isBombPot: true, ante: 1000 });
    expect(getNextStep(buildDraft('', { setup, step: 'stacks' }))).toBe('flop');
  });

  it('asks only for the board after an all-in', () => {
    const draft = buildDraft('f f f f 50000 c f f', { step: 'flop', board: ['Qh', '9s'] });
    expect(setCard(draft, { owner: 'board', index: 2 }, '4s').step).toBe('turn');
  });

  it('stays on the flop for its actions once the board is entered', () => {
    const draft = buildDraft(PREFLOP_SCRIPT, { step: 'flop', board: ['Qh', '9s'] });
    expect(setCard(draft, { owner: 'board', index: 2 }, '4s').step).toBe('flop');
  });

  it('goes from an unfinished street to the result', () => {
    expect(getNextStep(buildDraft('f f'))).toBe('result');
  });
});
