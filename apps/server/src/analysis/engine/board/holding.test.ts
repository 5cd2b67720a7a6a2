import { getCardIndex, parseCards } from '@poker-journal/poker/cards';
import { getCombo } from '@poker-journal/poker/ranges/combos';
import { describe, expect, it } from 'vitest';
import { classifyHolding, countOuts } from './holding.ts';

function classifyCards(cards, board) {
  const combo = getCombo(...parseCards(cards).map(getCardIndex));
  return classifyHolding(combo, parseCards(board).map(getCardIndex));
}

describe('classifyHolding', () => {
  it.each([
    ['AsAd', 'Kh8c3d', 'overpair'],
    ['KsQd', 'Kh8c3d', 'topPair'],
    ['KsQd', 'Kh8c8d', 'topPair'],
    ['QsQd', 'Kh8c3d', 'underpair'],
    ['9s8s', 'Kh8c3d', 'secondPair'],
    ['4s3s', 'Kh8c3d', 'lowPair'],
    ['Ks8s', 'Kh8c3d', 'twoPair'],
    ['8s8d', 'Kh8c3d', 'set'],
    ['As8s', 'Kh8c8d', 'trips'],
    ['AsQd', 'Kh8c8d', 'aceHigh'],
    ['3s3d', 'KhKc8d8s2c', 'counterfeitedPair'],
    ['Qs3d', 'KhKc8d8s2c', 'highCard'],
    ['3s3d', 'AsKdQhJcTs', 'board'],
  ])('classifies %s on %s as %s', (cards, board, expected) => {
    expect(classifyCards(cards, board).madeHand).toBe(expected);
  });

  it.each([
    ['AsKd', 'top'],
    ['KsJd', 'good'],
    ['Ks9d', 'weak'],
  ])('rates the kicker of %s on Kh8c3d as %s', (cards, expected) => {
    expect(classifyCards(cards, 'Kh8c3d').kicker).toBe(expected);
  });

  it.each([
    ['Ks5s', 'As8s3d', 'nut'],
    ['7s5s', 'As8sKd', 'regular'],
    ['5s5d', 'As8s3s', 'weak'],
    ['Ks5s', 'As8h3d', 'backdoor'],
    ['Ks5s', 'As8s3d2cJh', null],
  ])('classifies the flush draw of %s on %s as %s', (cards, board, expected) => {
    expect(classifyCards(cards, board).flushDraw).toBe(expected);
  });

  it.each([
    ['QsJs', 'Th9c3d', 'openEnded'],
    ['5s4d', '3h2cKd', 'openEnded'],
    ['9s7d', 'Jh8c5d', 'doubleGutshot'],
    ['AsKd', 'QhJc3d', 'gutshot'],
  ])('classifies the straight draw of %s on %s as %s', (cards, board, expected) => {
    expect(classifyCards(cards, board).straightDraw).toBe(expected);
  });
});

describe('countOuts', () => {
  it.each([
    ['a gutshot', '7s6d', 'Kh9c5d', 4],
    ['a double gutshot', '9s7d', 'Jh8c5d', 8],
    ['a one-ended wheel draw', 'As2d', '4h3cKd', 4],
    ['an open-ended straight flush draw', 'JdTd', '9d8d2c', 15],
    ['a draw that is on the board', '2s2d', '9h8c7d6s', 0],
  ])('counts %s', (_, cards, board, expected) => {
    expect(countOuts(classifyCards(cards, board))).toBe(expected);
  });
});
