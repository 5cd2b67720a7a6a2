import { describe, expect, it } from 'vitest';
import {
  buildDraft,
  buildHand,
  PREFLOP_SCRIPT,
} from '../../../../test/support/builders/handBuilders.ts';
import { toDraft, toHand } from './conversion.ts';

describe('toHand', () => {
  it('restores the hand that toDraft opened', () => {
    expect(toHand(toDraft(buildHand(), '', []))).toEqual(buildHand());
  });

  it('returns null without a result', () => {
    expect(toHand(buildDraft())).toBeNull();
  });

  it('builds a hand from only cards and a typed result', () => {
    const { outcome } = toHand(buildDraft('', { typedResult: 12_000 }));
    expect(outcome).toMatchObject({ result: 12_000, isResultTyped: true });
  });

  it('leaves out an incomplete flop', () => {
    const { play } = toHand(buildDraft(PREFLOP_SCRIPT, { board: ['Qh', 'K'], typedResult: 0 }));
    expect(play).toMatchObject({ board: [], assumedCards: [] });
  });
});

describe('toDraft', () => {
  it('reopens assumed cards as forgotten', () => {
    const board = ['Qh', 'K', 'unknown'];
    const hand = toHand(buildDraft(PREFLOP_SCRIPT, { board, typedResult: 0 }));
    expect(toDraft(hand, '', []).board).toEqual(['Qh', 'K', 'unknown']);
  });
});
