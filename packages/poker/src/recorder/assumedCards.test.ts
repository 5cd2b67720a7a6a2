import { describe, expect, it } from 'vitest';
import { buildDraft } from '../../../../test/support/builders/handBuilders.ts';
import { resolveCards } from './assumedCards.ts';
import { listUnavailableCards } from './cardEdits.ts';

describe('resolveCards', () => {
  it('assumes a suit that makes no flush draw', () => {
    const { assumedCards } = resolveCards({ holeCards: [['Ac', 'Qd']], board: ['Kh', '9c', '4'] });
    expect(assumedCards).toEqual([{ card: '4s', part: 'suit' }]);
  });

  it('assumes a board card that makes no pair or straight', () => {
    const { board } = resolveCards({ holeCards: [['5c', '4c']], board: ['3d', '2h', 'unknown'] });
    expect(board).toEqual(['3d', '2h', 'Ts']);
  });

  it('assumes another card once the first choice is entered', () => {
    const board = ['3d', '2h', 'unknown', 'Ts'];
    expect(resolveCards({ holeCards: [['5c', '4c']], board }).board[2]).toBe('9d');
  });
});

describe('listUnavailableCards', () => {
  it('leaves out the card being replaced', () => {
    expect(listUnavailableCards(buildDraft(), { owner: 7, index: 0 })).toEqual(['Qs']);
  });

  it('leaves out an assumed card', () => {
    const draft = buildDraft('', { board: ['K', 'unknown'] });
    expect(listUnavailableCards(draft, { owner: 'board', index: 2 })).toEqual(['Qs', 'As']);
  });

  it('includes every suit of a rank that is used four times', () => {
    const draft = buildDraft('', { board: ['A', 'A', 'Ah'] });
    const cards = listUnavailableCards(draft, { owner: 'board', index: 3 });
    expect(cards).toEqual(['Qs', 'Ac', 'Ad', 'Ah', 'As']);
  });
});
