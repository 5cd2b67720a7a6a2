import { RATINGS, type TagSummary } from '@poker-journal/api/analysis';
import { findBestOption, findDeviation, SEVERITY, type EvaluatedOption } from '../evaluation.ts';
import type { DecisionAnalysis, TagAdvice } from '../handAnalysis.ts';
import { compareTagMatches, findRelevantTag, type TagMatch } from './relevance.ts';

export interface EvaluatedDecision extends Pick<DecisionAnalysis, 'situation' | 'facts'> {
  /** One for each candidate move. */
  options: EvaluatedOption[];
  action: EvaluatedOption;
}

export interface PersonalDecision extends EvaluatedDecision {
  isTieBreak: boolean;
  tagAdvice: TagAdvice | null;
}

/** Two nearly equal options, of which the tag's bias draws the player to one. */
interface TieBreak {
  biased: EvaluatedOption;
  unbiased: EvaluatedOption;
  match: TagMatch;
}

/** Settles a close decision against the player's bias, and links an error to a tag. */
export function personalizeDecision(
  decision: EvaluatedDecision,
  tags: TagSummary,
): PersonalDecision {
  const tieBreak = findTieBreak(decision, tags);
  if (!tieBreak) {
    const isError = decision.action.severity >= SEVERITY.marginal;
    const best = findBestOption(decision.options);
    const match = isError ? matchTag(decision, decision.action, best, tags) : null;
    return { ...decision, isTieBreak: false, tagAdvice: match && { ...match, isAvoided: false } };
  }
  return {
    ...decision,
    options: decision.options.map((option) => applyTieBreak(option, tieBreak)),
    action: applyTieBreak(decision.action, tieBreak),
    isTieBreak: true,
    tagAdvice: { ...tieBreak.match, isAvoided: hasSameMove(decision.action, tieBreak.unbiased) },
  };
}

/** Keeps each tag only on the worst decision that it bears on, the latest of equals. */
export function removeRepeatedAdvice(decisions: DecisionAnalysis[]): DecisionAnalysis[] {
  const worstLast = decisions.toSorted(
    (first, second) => RATINGS.indexOf(first.action.rating) - RATINGS.indexOf(second.action.rating),
  );
  const worstByTagId = new Map(worstLast.map((decision) => [decision.tagAdvice?.tagId, decision]));
  return decisions.map((decision) =>
    worstByTagId.get(decision.tagAdvice?.tagId) === decision
      ? decision
      : { ...decision, tagAdvice: null },
  );
}

/** Considers only a pair of options that includes hero's move, and never excuses a mistake. */
function findTieBreak(decision: EvaluatedDecision, tags: TagSummary): TieBreak | null {
  const { options, action } = decision;
  if (action.severity >= SEVERITY.minor) return null;
  const best = findBestOption(options);
  const closeOptions = options.filter(
    (option) => option.isClose && (hasSameMove(action, option) || hasSameMove(action, best)),
  );
  const [tieBreak] = closeOptions
    .flatMap((option) => [
      { biased: option, unbiased: best },
      { biased: best, unbiased: option },
    ])
    .flatMap((pair) => {
      const match = matchTag(decision, pair.biased, pair.unbiased, tags);
      return match ? [{ ...pair, match }] : [];
    })
    .sort((first, second) => compareTagMatches(first.match, second.match));
  return tieBreak ?? null;
}

function applyTieBreak(option: EvaluatedOption, { biased, unbiased }: TieBreak): EvaluatedOption {
  if (hasSameMove(option, unbiased)) return { ...option, severity: SEVERITY.best };
  return hasSameMove(option, biased) ? { ...option, severity: SEVERITY.marginal } : option;
}

function matchTag(
  { situation, facts }: EvaluatedDecision,
  option: EvaluatedOption,
  best: EvaluatedOption,
  tags: TagSummary,
): TagMatch | null {
  const deviation = findDeviation(option, best, situation);
  return deviation && findRelevantTag(tags, { situation, facts, deviation });
}

function hasSameMove(first: EvaluatedOption, second: EvaluatedOption): boolean {
  return first.choice.move === second.choice.move;
}
