import { DECK, getCardIndex, type Card, type CardIndex } from '@poker-journal/poker/cards';
import { BOARD_CARD_COUNTS } from '@poker-journal/poker/hand/hand';
import { createRandomGenerator } from '@poker-journal/poker/random';
import type { Combo } from '@poker-journal/poker/ranges/combos';
import type { Range } from '@poker-journal/poker/ranges/range';
import { shuffleItems } from '@poker-journal/poker/shuffle';
import { averageOverRange } from '../rangeMath.ts';
import { rankCombos, scoreRankings, type Ranking } from './rankings.ts';

/** A board with every holding ranked, so that a whole range is scored in one pass per runout. */
export interface RankedBoard {
  cards: Card[];
  cardIndexes: CardIndex[];
  ranking: Ranking;
  runoutRankings: Ranking[];
}

/** One combo against one range. */
export interface ComboStrength {
  /** The share of the range that the combo beats on the present board. A tie counts half. */
  aheadShare: number;
  equity: number;
  /** The part of equity from runouts on which the combo is strong enough to win more bets. */
  nutEquity: number;
}

export type StrengthLookup = (combo: Combo) => ComboStrength;

const RUNOUT_SEED = 1;

/** cards must hold 3 to 5 cards. */
export function rankBoard(cards: Card[]): RankedBoard {
  const cardIndexes = cards.map(getCardIndex);
  return {
    cards,
    cardIndexes,
    ranking: rankCombos(cardIndexes),
    runoutRankings: listRunouts(cardIndexes).map((runout) =>
      rankCombos([...cardIndexes, ...runout]),
    ),
  };
}

/** Returns the strength of every combo against opposingRange, with card removal. */
export function calculateComboStrengths(board: RankedBoard, opposingRange: Range): StrengthLookup {
  const present = scoreRankings([board.ranking], opposingRange);
  const final = scoreRankings(board.runoutRankings, opposingRange);
  return ({ index }) => ({
    aheadShare: present.meanShares[index] ?? 0,
    equity: final.meanShares[index] ?? 0,
    nutEquity: final.meanFourthPowers[index] ?? 0,
  });
}

/** Returns the share of range that has more equity than combo. */
export function getRangePercentile(
  combo: Combo,
  range: Range,
  getStrength: StrengthLookup,
): number {
  const { equity } = getStrength(combo);
  return averageOverRange(range, (other) => Number(getStrength(other).equity > equity));
}

/**
 * A flop gets a sample: each pair of neighbours in a shuffled cycle of the unseen cards. Every card
 * then appears exactly twice, so no draw gets more than its share of outs.
 */
function listRunouts(board: CardIndex[]): CardIndex[][] {
  if (board.length === BOARD_CARD_COUNTS.river) return [[]];
  const unseenCards = [...DECK.keys()].filter((card) => !board.includes(card));
  if (board.length === BOARD_CARD_COUNTS.turn) return unseenCards.map((card) => [card]);
  const getRandom = createRandomGenerator(RUNOUT_SEED);
  const dealOrder = shuffleItems(unseenCards, getRandom);
  return dealOrder.map((card, index) => [card, dealOrder.at(index - 1) ?? 0]);
}
