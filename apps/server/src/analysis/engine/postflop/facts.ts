import { getSuit, type Card } from '@poker-journal/poker/cards';
import { BOARD_CARD_COUNTS } from '@poker-journal/poker/hand/hand';
import type { Combo } from '@poker-journal/poker/ranges/combos';
import { removeBlockedCombos, type Range } from '@poker-journal/poker/ranges/range';
import { hasLastCardImproved } from '../board/holding.ts';
import { classifyBoard } from '../board/texture.ts';
import { listContenders, type PostflopContext } from '../decisionContext.ts';
import type { PostflopFacts } from '../handAnalysis.ts';
import { groupHoldings, mergeSimilarRanges } from '../rangeSummary.ts';
import { getRangePercentile } from './comboStrength.ts';
import { listBetterHands, listOvertakingHands, listWorseHands } from './matchups.ts';
import { findBluffObstacle, type PostflopHand } from './strategy.ts';

export function collectPostflopFacts(
  context: PostflopContext,
  hero: Combo,
  hand: PostflopHand,
  representedRange: Range,
): PostflopFacts {
  const { equity, realizedEquity, holding, texture, hasNuts } = hand;
  const { board, getStrength } = context;
  const { cards, cardIndexes } = board;
  const isFlop = cards.length === BOARD_CARD_COUNTS.flop;
  const contenders = listContenders(context);
  const ranges = contenders.map(({ range }) => range);
  const canMakeFlush = texture.maxSuitCount > 2;
  return {
    kind: 'postflop',
    board: cards,
    texture,
    previousTexture: isFlop ? null : classifyBoard(cardIndexes.slice(0, -1)),
    holding,
    hasImproved: !isFlop && hasLastCardImproved(hero, cardIndexes),
    hasNuts,
    equity,
    realizedEquity,
    opponents: mergeSimilarRanges(contenders).map(({ position, type, range }) => ({
      position,
      type,
      range: groupHoldings(removeBlockedCombos(range, hero.cards), cardIndexes),
    })),
    worseHands: listWorseHands(hero, board, ranges),
    betterHands: listBetterHands(hero, board, ranges),
    overtakingHands: isFlop ? [] : listOvertakingHands(hero, board, ranges),
    missedDrawBlockers: canMakeFlush ? [] : listMissedDrawBlockers(hero, cards),
    representedRange: groupHoldings(representedRange, cardIndexes),
    rangePercentile: getRangePercentile(hero, representedRange, getStrength),
    bluffObstacle: findBluffObstacle(hand),
  };
}

function listMissedDrawBlockers(hero: Combo, board: Card[]): Card[] {
  if (board.length < BOARD_CARD_COUNTS.river) return [];
  const turnSuits = board.slice(0, BOARD_CARD_COUNTS.turn).map(getSuit);
  return hero.cards.filter(
    (card) => turnSuits.filter((suit) => suit === getSuit(card)).length === 2,
  );
}
