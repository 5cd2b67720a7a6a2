import type { Combo } from '@poker-journal/poker/ranges/combos';
import { createRange, type Range } from '@poker-journal/poker/ranges/range';
import { listChoices } from '../choices.ts';
import { listContenders, type PreflopContext } from '../decisionContext.ts';
import type { Assessment } from '../evaluation.ts';
import type { CutoffRank } from '../handAnalysis.ts';
import { calculatePotEquity } from '../heroEquity.ts';
import { mergeSimilarRanges, summarizePreflopRange } from '../rangeSummary.ts';
import { getCutoffMargin } from './actionModel.ts';
import { getBreakEvenEquity, isCommitting, evaluateByEquity } from './evaluateByEquity.ts';
import { evaluateByRank, type PreflopHand } from './evaluateByRank.ts';
import { getPercentile } from './handOrders.ts';
import { getPreflopRaiseTo } from './sizing.ts';
import { getPreflopStrategy, type Cutoff } from './strategy.ts';

export function assessPreflop(
  context: PreflopContext,
  hero: Combo,
  representedRange: Range,
): Assessment {
  const { situation, raiserShare } = context;
  const { handClass } = hero;
  const contenders = mergeSimilarRanges(listContenders(context));
  const choices = listChoices(context, getPreflopRaiseTo(situation));
  const { raiseCutoff, continueCutoff } = getPreflopStrategy(situation, raiserShare);
  const hand: PreflopHand = {
    situation,
    equity: calculatePotEquity(hero, context),
    raiseMargin: getCutoffMargin(handClass, raiseCutoff),
    continueMargin: getCutoffMargin(handClass, continueCutoff),
    raiseTo: choices.find(({ move }) => move === 'raise')?.amount ?? null,
  };
  const getRank = ({ order, share }: Cutoff): CutoffRank => ({
    share,
    percentile: getPercentile(handClass, order),
  });
  const ranks = { raising: getRank(raiseCutoff), continuing: getRank(continueCutoff) };
  const raisingRange = createRange((combo) =>
    Number(getCutoffMargin(combo.handClass, raiseCutoff) >= 0),
  );
  const evaluatePreflopChoice = isCommitting(situation) ? evaluateByEquity : evaluateByRank;
  return {
    choices,
    evaluateChoice: (choice) => evaluatePreflopChoice(hand, choice),
    facts: {
      kind: 'preflop',
      handClass,
      equity: hand.equity,
      ranks,
      raisingRange: summarizePreflopRange(raisingRange),
      isCommitting: isCommitting(situation),
      breakEvenEquity: getBreakEvenEquity(situation),
      opponents: contenders.map(({ position, type, range }) => ({
        position,
        type,
        range: summarizePreflopRange(range),
      })),
      representedRange: summarizePreflopRange(representedRange),
    },
  };
}
