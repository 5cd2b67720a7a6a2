import { describe, expect, it } from 'vitest';
import {
  DECK,
  findDuplicateCard,
  getCardAtIndex,
  getCardIndex,
  parseCards,
  parseHoleCards,
} from './cards.ts';

describe('card indexes', () => {
  it.each([
    ['2c', 0],
    ['2s', 3],
    ['Td', 33],
    ['As', 51],
  ])('maps %s to %i', (card, expectedIndex) => {
    expect(getCardIndex(card)).toBe(expectedIndex);
  });

  it('maps every index back to its card', () => {
    expect(DECK.map(getCardIndex).map(getCardAtIndex)).toEqual(DECK);
  });
});

describe('parseCards', () => {
  it.each(['AsKd', 'as kD', ' As, Kd '])('parses "%s"', (text) => {
    expect(parseCards(text)).toEqual(['As', 'Kd']);
  });

  it.each([
    ['AsK', 'K'],
    ['1sKd', '1s'],
    ['AxKd', 'Ax'],
  ])('names the invalid card of %s', (text, card) => {
    expect(() => parseCards(text)).toThrow(`card (${card}) must be a rank and a suit`);
  });
});

describe('parseHoleCards', () => {
  it.each(['', 'As', 'AsKdQc'])('refuses "%s"', (text) => {
    expect(() => parseHoleCards(text)).toThrow('must be two cards');
  });
});

describe('findDuplicateCard', () => {
  it.each([
    ['AsKdQcKd', 'Kd'],
    ['AsKdQc', null],
  ])('returns for %s the card %s', (text, expectedCard) => {
    expect(findDuplicateCard(parseCards(text))).toBe(expectedCard);
  });
});
