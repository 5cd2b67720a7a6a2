import { RANK_NAMES } from '@poker-journal/poker/cardNames';
import { getCardIndex, getRank, getSuit } from '@poker-journal/poker/cards';
import {
  hasPairOrBetter,
  hasStrongDraw,
  hasTopPairOrBetter,
  type Holding,
  type MadeHand,
} from '../engine/board/holding.ts';
import type { BoardTexture } from '../engine/board/texture.ts';
import { sumShares } from './ranges.ts';
import { formatCard, joinList, type PostflopView } from './wording.ts';

const MADE_HAND_NAMES: Record<Exclude<MadeHand, 'highCard'>, string> = {
  straightFlush: 'a straight flush',
  fourOfAKind: 'quads',
  fullHouse: 'a full house',
  flush: 'a flush',
  straight: 'a straight',
  set: 'a set',
  trips: 'trips',
  twoPair: 'two pair',
  overpair: 'an overpair',
  topPair: 'top pair',
  secondPair: 'second pair',
  lowPair: 'a low pair',
  underpair: 'an underpair',
  counterfeitedPair: 'a counterfeited pair',
  aceHigh: 'ace high',
  board: 'only the board',
};
const NUT_HAND_NAMES: Partial<Record<MadeHand, string>> = {
  flush: 'the nut flush',
  straight: 'the nut straight',
  set: 'top set',
};
const FLUSH_DRAW_NAMES = {
  nut: 'the nut flush draw',
  regular: 'a flush draw',
  weak: 'a weak flush draw',
  backdoor: 'a backdoor flush draw',
};
const STRAIGHT_DRAW_NAMES = {
  openEnded: 'an open-ended straight draw',
  doubleGutshot: 'a double gutshot',
  gutshot: 'a gutshot',
};
/** The share of a range that a card must put ahead of hero to be worth naming. */
const MIN_OVERTAKING_SHARE = 0.08;
/** A new straight is named only if the opponents hold it this often. */
const MIN_STRAIGHT_SHARE = 0.01;

/** Returns "top pair and the nut flush draw". */
export function describeHolding({ facts: { holding, hasNuts } }: PostflopView): string {
  if (hasNuts && holding.madeHand !== 'board') {
    return NUT_HAND_NAMES[holding.madeHand] ?? 'the nuts';
  }
  const draws = listDrawNames(holding);
  if (hasPairOrBetter(holding)) return joinList([getMadeHandName(holding), ...draws]);
  if (draws.length === 0) return getMadeHandName(holding);
  return joinList(holding.overcardCount === 2 ? ['two overcards', ...draws] : draws);
}

/** Describes the flop's texture, or what the turn or river card changed for hero. */
export function describeBoard(view: PostflopView): string {
  const { board, texture } = view.facts;
  if (view.street === 'flop') {
    return `${board.map(formatCard).join(' ')} is ${describeFlop(texture)}`;
  }
  const effects = [describeTextureChange(view), describeOvertakingHands(view)].filter(
    (effect) => effect !== null,
  );
  return `the ${board.slice(-1).map(formatCard).join('')} ${effects.join(' and ') || 'changes little'}`;
}

function getMadeHandName({ madeHand, kicker, highRank }: Holding): string {
  if (madeHand === 'highCard') return `${RANK_NAMES[highRank].toLowerCase()} high`;
  if (kicker === 'top') return 'top pair top kicker';
  return kicker === 'weak' ? 'a weak top pair' : MADE_HAND_NAMES[madeHand];
}

function listDrawNames(holding: Holding): string[] {
  const { flushDraw, straightDraw } = holding;
  const isFlushDrawNamed =
    flushDraw !== 'backdoor' || !(hasPairOrBetter(holding) || hasStrongDraw(holding));
  return [
    ...(flushDraw && isFlushDrawNamed ? [FLUSH_DRAW_NAMES[flushDraw]] : []),
    ...(straightDraw ? [STRAIGHT_DRAW_NAMES[straightDraw]] : []),
  ];
}

function describeFlop(texture: BoardTexture): string {
  const { maxRankCount, maxSuitCount, straightHoleCardCount, hasCloseRanks, isWet } = texture;
  if (maxSuitCount === 3) return 'monotone, so flushes are already possible';
  if (maxRankCount === 3) return 'three of a kind, so any pocket pair is a full house';
  if (maxRankCount === 2) return 'paired, so most hands have missed it';
  if (straightHoleCardCount !== null) return 'connected, with straights already possible';
  if (isWet) return 'wet, with both flush and straight draws';
  if (maxSuitCount === 2) return 'two-tone, so flush draws are out there';
  return hasCloseRanks ? 'rainbow, so the only draws are to straights' : 'dry, with few draws';
}

function describeTextureChange({
  facts: { board, texture, previousTexture, holding, hasImproved, opponents },
  street,
}: PostflopView): string | null {
  const [lastCard, ...earlierCards] = board.toReversed();
  if (!lastCard || !previousTexture) return null;
  if (holding.madeHand === 'board') return 'leaves you playing the board';
  const suitCount = board.filter((card) => getSuit(card) === getSuit(lastCard)).length;
  if (suitCount === 3) return 'makes a flush possible';
  if (suitCount > 3) return `puts ${suitCount === 4 ? 'four to ' : ''}a flush on the board`;
  if (earlierCards.some((card) => getRank(card) === getRank(lastCard))) return 'pairs the board';
  const straights = opponents.flatMap(({ range }) =>
    range.filter(({ group }) => group === 'straight'),
  );
  const isStraightRelevant =
    texture.straightHoleCardCount === 1 || sumShares(straights) >= MIN_STRAIGHT_SHARE;
  if (
    isStraightRelevant &&
    texture.straightHoleCardCount !== previousTexture.straightHoleCardCount
  ) {
    return texture.straightHoleCardCount === 1
      ? 'puts four to a straight on the board'
      : 'makes a straight possible';
  }
  if (earlierCards.every((card) => getCardIndex(card) < getCardIndex(lastCard))) {
    return hasImproved || hasTopPairOrBetter(holding) ? null : 'is an overcard to the board';
  }
  const hasFlushDrawMissed = street === 'river' && previousTexture.maxSuitCount === 2;
  return hasFlushDrawMissed ? 'misses the flush draws' : null;
}

/** Returns whether the turn or river card put enough hands ahead of hero for describeBoard to say so. */
export function isOvertaken({ facts }: PostflopView): boolean {
  const { hasImproved, holding, overtakingHands } = facts;
  return (
    !hasImproved && hasPairOrBetter(holding) && sumShares(overtakingHands) >= MIN_OVERTAKING_SHARE
  );
}

function describeOvertakingHands(view: PostflopView): string | null {
  const { facts } = view;
  if (facts.hasImproved) return 'improves your hand';
  if (!isOvertaken(view)) return null;
  if (facts.overtakingHands[0]?.group === 'flush') return 'weakens your hand';
  const examples = facts.overtakingHands.flatMap((group) => group.examples.slice(0, 2));
  return `puts ${joinList([...new Set(examples)].slice(0, 3))} ahead of you`;
}
