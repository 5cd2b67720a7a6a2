import type { Choice } from '@poker-journal/api/analysis';
import { isAggressiveMove } from '@poker-journal/poker/betting/legalActions';
import type { Combo } from '@poker-journal/poker/ranges/combos';
import type { Range } from '@poker-journal/poker/ranges/range';
import { classifyHolding } from '../board/holding.ts';
import { classifyBoard } from '../board/texture.ts';
import { listChoices } from '../choices.ts';
import { listContenders, type PostflopContext } from '../decisionContext.ts';
import type { Assessment } from '../evaluation.ts';
import type { BetOutcome } from '../handAnalysis.ts';
import { calculatePotEquity } from '../heroEquity.ts';
import { averageOverRange, averageRanges } from '../rangeMath.ts';
import { estimateBetOutcome } from './betOutcome.ts';
import { calculateComboStrengths, getRangePercentile } from './comboStrength.ts';
import { evaluatePostflop } from './evaluatePostflop.ts';
import { collectPostflopFacts } from './facts.ts';
import { holdsNuts } from './matchups.ts';
import { calculateRealizedEquity } from './realization.ts';
import { findReasonToBet, getPostflopRaiseTo, type PostflopHand } from './strategy.ts';

export function assessPostflop(
  context: PostflopContext,
  hero: Combo,
  representedRange: Range,
): Assessment {
  const hand = measureHand(context, hero);
  const choices = listChoices(context, getPostflopRaiseTo(hand));
  const standardBet = choices.find(({ move }) => isAggressiveMove(move));
  const outcome = standardBet ? estimateBetOutcome(context, hero, standardBet.amount) : null;
  const reason = outcome && findReasonToBet(hand, outcome);
  const bestBet = outcome && reason && { outcome, reason };

  const getBetOutcome = ({ move, amount }: Choice): BetOutcome | null => {
    if (!isAggressiveMove(move)) return null;
    return amount === standardBet?.amount ? outcome : estimateBetOutcome(context, hero, amount);
  };
  return {
    facts: collectPostflopFacts(context, hero, hand, representedRange),
    choices,
    evaluateChoice: (choice) => evaluatePostflop(hand, bestBet, choice, getBetOutcome(choice)),
  };
}

function measureHand(context: PostflopContext, hero: Combo): PostflopHand {
  const { situation, board, actor } = context;
  const ranges = listContenders(context).map(({ range }) => range);
  const getStrength = calculateComboStrengths(board, averageRanges(ranges));
  const equity = calculatePotEquity(hero, context);
  const headsUp = getStrength(hero);
  const nutEquity = headsUp.equity > 0 ? (equity * headsUp.nutEquity) / headsUp.equity : 0;
  const realizedEquity = calculateRealizedEquity({ equity, nutEquity }, situation);
  const hasNuts = holdsNuts(hero, board);
  return {
    situation,
    holding: classifyHolding(hero, board.cardIndexes),
    texture: classifyBoard(board.cardIndexes),
    hasNuts,
    equity,
    // No later action can force out the nuts, even when they only split the pot.
    realizedEquity: hasNuts ? Math.max(equity, realizedEquity) : realizedEquity,
    rangeEquity: averageOverRange(actor.range, (combo) => getStrength(combo).equity),
    rangePercentile: getRangePercentile(hero, actor.range, getStrength),
  };
}
