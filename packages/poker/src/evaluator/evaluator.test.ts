import * as fc from 'fast-check';
import phe from 'phe';
import { describe, expect, it } from 'vitest';
import { DECK, parseCards } from '../cards.ts';
import { createCardSet, mergeCardSets } from './cardSet.ts';
import { evaluateCards, getHandCategory } from './evaluator.ts';
import { evaluateMasks } from './strength.ts';

const SINGLE_CARD_SETS = DECK.map((_, cardIndex) => createCardSet([cardIndex]));

function visitHands(cardCount, visitHand, hand = createCardSet([]), firstCardIndex = 0) {
  if (cardCount === 0) return visitHand(hand);
  for (let cardIndex = firstCardIndex; cardIndex < DECK.length; cardIndex++) {
    visitHands(
      cardCount - 1,
      visitHand,
      mergeCardSets(hand, SINGLE_CARD_SETS[cardIndex]),
      cardIndex + 1,
    );
  }
}

function evaluateText(text) {
  return evaluateCards(parseCards(text));
}

describe('the evaluator', () => {
  it('finds the known category counts of all 2,598,960 five-card hands', () => {
    const handCounts = {};
    visitHands(5, ({ lowMask, highMask, counts }) => {
      const category = getHandCategory(evaluateMasks(lowMask, highMask, counts));
      handCounts[category] = (handCounts[category] ?? 0) + 1;
    });

    expect(handCounts).toEqual({
      highCard: 1_302_540,
      pair: 1_098_240,
      twoPair: 123_552,
      threeOfAKind: 54_912,
      straight: 10_200,
      flush: 5108,
      fullHouse: 3744,
      fourOfAKind: 624,
      straightFlush: 40,
    });
  });

  it('finds the 7,462 distinct five-card strengths', () => {
    const strengths = new Set();
    visitHands(5, ({ lowMask, highMask, counts }) =>
      strengths.add(evaluateMasks(lowMask, highMask, counts)),
    );

    expect(strengths.size).toBe(7462);
  });

  it.each([5, 6, 7])('orders 30,000 random %i-card hands as phe does', async (cardCount) => {
    const cardsArbitrary = fc.shuffledSubarray([...DECK], {
      minLength: cardCount,
      maxLength: cardCount,
    });
    const samples = await fc.sample(cardsArbitrary, { seed: cardCount, numRuns: 30_000 });
    const hands = samples
      // phe gives stronger hands lower values.
      .map((cards) => ({
        cards,
        strength: evaluateCards(cards),
        pheStrength: -phe.evaluateCards(cards),
      }))
      .sort((first, second) => first.strength - second.strength);

    const misorderedHands = hands
      .slice(1)
      .filter(
        (hand, index) =>
          Math.sign(hand.strength - hands[index].strength) !==
          Math.sign(hand.pheStrength - hands[index].pheStrength),
      );

    expect(misorderedHands).toEqual([]);
  });

  it.each([
    ['a six-high straight over the wheel', '2c3d4h5s6cKdKh', 'Ac2d3h4s5cKdKh'],
    ['the steel wheel over four aces', 'Ah2h3h4h5hKdKc', 'AcAdAhAsKcKdKh'],
    ['a straight flush by its own top card', '6h7h8h9hThJc2d', '5h6h7h8h9hAhTc'],
    ['the higher of two sets in a full house', '9c9d9h4c4d4hAs', '8c8d8hAcAd2h3s'],
    ['a third pair as the kicker', 'AcAdKcKdQcQd2h', 'AcAdKcKd3c3dJh'],
    ['the best kicker beside four of a kind', '5c5d5h5s2c2dAh', '5c5d5h5sKcKdKh'],
  ])('ranks %s', (_, strongerHand, weakerHand) => {
    expect(evaluateText(strongerHand)).toBeGreaterThan(evaluateText(weakerHand));
  });

  it('ignores the sixth and seventh cards', () => {
    expect(evaluateText('AcAdKhQsJc3d2h')).toBe(evaluateText('AhAsKcQdJh'));
  });

  it.each(['AcKdQhJs', 'AcKdQhJsTc9c8c7c', 'AcAcQhJsTc'])('refuses %s', (text) => {
    expect(() => evaluateText(text)).toThrow('must be 5 to 7 distinct cards');
  });
});
