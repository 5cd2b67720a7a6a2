import type { AmountUnit } from '@poker-journal/api/amountUnit';
import {
  RATINGS,
  type AnalysisStyle,
  type Perspective,
  type StreetTexts,
} from '@poker-journal/api/analysis';
import type { AssumedCard } from '@poker-journal/poker/hand/hand';
import type { DecisionAnalysis, HandAnalysis } from '../engine/handAnalysis.ts';
import { writeCoachText } from './coach.ts';
import { writeMathText } from './math.ts';
import { writeOpponentText } from './opponentView.ts';
import { describeOpponentRanges } from './ranges.ts';
import { formatTagAdvice } from './tagAdvice.ts';
import {
  formatCard,
  joinList,
  joinSentences,
  type DecisionText,
  type DecisionView,
} from './wording.ts';

export interface FormatOptions extends AnalysisStyle {
  unit: AmountUnit;
}

export interface FormattedDecision {
  actionIndex: number;
  /** Contains the tag's label. The street's text does not repeat it. */
  tagAdvice: string | null;
  /** Set for every mistake. */
  assumedRange: string | null;
}

export interface FormattedAnalysis {
  streets: StreetTexts;
  /** In the order of HandAnalysis.decisions. */
  decisions: FormattedDecision[];
}

const WRITERS_BY_PERSPECTIVE: Record<Perspective, (view: DecisionView) => DecisionText> = {
  coach: writeCoachText,
  opponent: writeOpponentText,
  math: writeMathText,
};

export function formatAnalysis(analysis: HandAnalysis, options: FormatOptions): FormattedAnalysis {
  const views = analysis.decisions.map((decision) => createView(analysis, decision, options.unit));
  const streets: StreetTexts = {};
  for (const [street, streetViews] of Map.groupBy(views, (view) => view.street)) {
    streets[street] = formatStreet(streetViews, options);
  }
  return { streets, decisions: views.map(formatDecision) };
}

function createView(
  { decisions }: HandAnalysis,
  decision: DecisionAnalysis,
  unit: AmountUnit,
): DecisionView {
  const sameError = decisions.find(
    ({ actionIndex, street, action }) =>
      actionIndex < decision.actionIndex &&
      street !== 'preflop' &&
      street !== decision.street &&
      action.rating !== 'good' &&
      action.deviation === decision.action.deviation,
  );
  return {
    ...decision,
    unit,
    isFirstOnStreet: !decision.situation.hasActed,
    sameErrorStreet: sameError?.street ?? null,
  };
}

function formatStreet(views: DecisionView[], { perspective, length }: AnalysisStyle): string {
  const writeText = WRITERS_BY_PERSPECTIVE[perspective];
  const assumption = describeAssumedCards(views.flatMap((view) => view.assumedCards));
  if (length === 'brief') return `${writeText(findKeyDecision(views)).brief} ${assumption}`.trim();
  const paragraphs = omitRoutineCheck(views)
    .map(writeText)
    .flatMap(({ standard, details }) => (length === 'deep' ? [standard, ...details] : [standard]));
  return [...paragraphs, assumption].filter((paragraph) => paragraph !== '').join('\n\n');
}

/** A correct check to the last aggressor needs no comment when a decision follows it. */
function omitRoutineCheck(views: DecisionView[]): DecisionView[] {
  const [first, second, ...rest] = views;
  const isRoutine = first?.action.reason === 'checkToAggressor' && first.action.deviation === null;
  return isRoutine && second ? [{ ...second, isFirstOnStreet: true }, ...rest] : views;
}

/** Returns the worst-rated decision, the latest of equals. */
function findKeyDecision(views: DecisionView[]): DecisionView {
  return views.reduce((worst, view) =>
    RATINGS.indexOf(view.action.rating) >= RATINGS.indexOf(worst.action.rating) ? view : worst,
  );
}

function formatDecision(view: DecisionView): FormattedDecision {
  return {
    actionIndex: view.actionIndex,
    tagAdvice: view.tagAdvice && formatTagAdvice(view, view.tagAdvice),
    assumedRange: view.action.rating === 'mistake' ? describeOpponentRanges(view) : null,
  };
}

function describeAssumedCards(assumedCards: AssumedCard[]): string {
  if (assumedCards.length === 0) return '';
  const names = assumedCards.map(({ card, part }) =>
    part === 'suit' ? `the suit of the ${formatCard(card)}` : `the ${formatCard(card)}`,
  );
  return joinSentences([`this assumes ${joinList(names)}, which you did not record`]);
}
