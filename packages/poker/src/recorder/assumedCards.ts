import { DECK, getRank, getSuit, isCard, RANKS, type Card, type Rank } from '../cards.ts';
import { findAssumedPart, type AssumedCard } from '../hand/hand.ts';
import type { CardEntry, HandDraft } from './draft.ts';

export interface ResolvedCards {
  /** By seatIndex. */
  holeCards: Card[][];
  board: Card[];
  assumedCards: AssumedCard[];
}

/** The ranks of each of the ten straights, from A-2-3-4-5. */
const STRAIGHTS = Array.from({ length: 10 }, (_, index) =>
  (['A', ...RANKS] satisfies Rank[]).slice(index, index + 5),
);

// Each weight exceeds the largest total of those below it, so the criteria apply in this order.
const PAIR_WEIGHT = 100_000;
const SUIT_WEIGHT = 1_000;
const STRAIGHT_WEIGHT = 100;

/** Scores how much card adds to pairs, flushes and straights. A lower rank breaks ties. */
function scoreInteraction(card: Card, otherCards: readonly Card[]): number {
  const rank = getRank(card);
  const otherRanks = otherCards.map(getRank);
  const straightCardCounts = STRAIGHTS.filter((ranks) => ranks.includes(rank)).map(
    (ranks) => ranks.filter((other) => otherRanks.includes(other)).length,
  );
  return (
    PAIR_WEIGHT * otherRanks.filter((other) => other === rank).length +
    SUIT_WEIGHT * otherCards.filter((other) => getSuit(other) === getSuit(card)).length +
    STRAIGHT_WEIGHT * Math.max(...straightCardCounts) +
    RANKS.indexOf(rank)
  );
}

function findNeutralCard(entry: Rank | 'unknown', usedCards: readonly Card[]): Card {
  const [card] = DECK.filter((candidate) => !usedCards.includes(candidate))
    .filter((candidate) => entry === 'unknown' || getRank(candidate) === entry)
    .map((candidate) => ({ candidate, score: scoreInteraction(candidate, usedCards) }))
    .sort((first, second) => first.score - second.score)
    .map(({ candidate }) => candidate);
  if (!card) throw new RangeError(`entry (${entry}) has no unused card`);
  return card;
}

/**
 * Fills each forgotten suit or card with a neutral one. The choice is derived from the other cards,
 * so it stays neutral, and never a duplicate, when more cards are entered.
 */
export function resolveCards(draft: Pick<HandDraft, 'holeCards' | 'board'>): ResolvedCards {
  const groups: CardEntry[][] = [draft.board, ...draft.holeCards];
  const usedCards = groups.flat().filter(isCard);
  const assumedCards: AssumedCard[] = [];

  function assumeCard(entry: Rank | 'unknown'): Card {
    const card = findNeutralCard(entry, usedCards);
    usedCards.push(card);
    assumedCards.push({ card, part: entry === 'unknown' ? 'card' : 'suit' });
    return card;
  }

  // Suits come first, so that an unknown card avoids every remembered rank.
  const [board = [], ...holeCards] = groups
    .map((entries) =>
      entries.map((entry) => (isCard(entry) || entry === 'unknown' ? entry : assumeCard(entry))),
    )
    .map((entries) => entries.map((entry) => (entry === 'unknown' ? assumeCard(entry) : entry)));
  return { holeCards, board, assumedCards };
}

/** The inverse of resolveCards for one card. */
export function toCardEntry(card: Card, assumedCards: readonly AssumedCard[]): CardEntry {
  const part = findAssumedPart(card, assumedCards);
  if (part === undefined) return card;
  return part === 'suit' ? getRank(card) : 'unknown';
}
