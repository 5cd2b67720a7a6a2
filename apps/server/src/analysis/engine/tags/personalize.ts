import { RATINGS, type TagSummary } from '@poker-journal/api/analysis';
import type { DecisionAnalysis, TagAdvice } from '../handAnalysis.ts';
import { findBestVerdict, findDeviation, SEVERITY, type Verdict } from '../verdict.ts';
import { compareTagMatches, findRelevantTag, type TagMatch } from './relevance.ts';

export interface JudgedDecision extends Pick<DecisionAnalysis, 'situation' | 'facts'> {
  /** One for each sensible move. */
  options: Verdict[];
  action: Verdict;
}

export interface PersonalDecision extends JudgedDecision {
  isLeaning: boolean;
  tagAdvice: TagAdvice | null;
}

/** Two nearly equal options, of which the tag's bias draws the player to one. */
interface Lean {
  biased: Verdict;
  unbiased: Verdict;
  match: TagMatch;
}

/** Settles a close decision against the player's bias, and links an error to a tag. */
export function personalizeDecision(decision: JudgedDecision, tags: TagSummary): PersonalDecision {
  const lean = findLean(decision, tags);
  if (!lean) {
    const isError = decision.action.severity >= SEVERITY.marginal;
    const best = findBestVerdict(decision.options);
    const match = isError ? matchTag(decision, decision.action, best, tags) : null;
    return { ...decision, isLeaning: false, tagAdvice: match && { ...match, isAvoided: false } };
  }
  return {
    ...decision,
    options: decision.options.map((option) => applyLean(option, lean)),
    action: applyLean(decision.action, lean),
    isLeaning: true,
    tagAdvice: { ...lean.match, isAvoided: hasSameMove(decision.action, lean.unbiased) },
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
function findLean(decision: JudgedDecision, tags: TagSummary): Lean | null {
  const { options, action } = decision;
  if (action.severity >= SEVERITY.minor) return null;
  const best = findBestVerdict(options);
  const closeOptions = options.filter(
    (option) => option.isClose && (hasSameMove(action, option) || hasSameMove(action, best)),
  );
  const [lean] = closeOptions
    .flatMap((option) => [
      { biased: option, unbiased: best },
      { biased: best, unbiased: option },
    ])
    .flatMap((pair) => {
      const match = matchTag(decision, pair.biased, pair.unbiased, tags);
      return match ? [{ ...pair, match }] : [];
    })
    .sort((first, second) => compareTagMatches(first.match, second.match));
  return lean ?? null;
}

function applyLean(verdict: Verdict, { biased, unbiased }: Lean): Verdict {
  if (hasSameMove(verdict, unbiased)) return { ...verdict, severity: SEVERITY.best };
  return hasSameMove(verdict, biased) ? { ...verdict, severity: SEVERITY.marginal } : verdict;
}

function matchTag(
  { situation, facts }: JudgedDecision,
  verdict: Verdict,
  best: Verdict,
  tags: TagSummary,
): TagMatch | null {
  const deviation = findDeviation(verdict, best, situation);
  return deviation && findRelevantTag(tags, { situation, facts, deviation });
}

function hasSameMove(first: Verdict, second: Verdict): boolean {
  return first.choice.move === second.choice.move;
}
