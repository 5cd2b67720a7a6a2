import { joinTokens, type Token } from './tokens.ts';

/** A range of token indexes; endIndex is exclusive. */
export interface TokenRange {
  startIndex: number;
  endIndex: number;
}

export interface PhraseRule {
  /** From compilePhrases. */
  patterns: RegExp[];
}

export interface Phrase<Rule = PhraseRule> extends TokenRange {
  rule: Rule;
  tokens: Token[];
}

/** The text on each side of a range, within its sentence. */
export interface Context {
  before: string;
  after: string;
}

/** Bounds the work per phrase, since recognizer output may be one unpunctuated sentence. */
const CONTEXT_TOKEN_COUNT = 12;

/** Keeps the range that starts first, then the longest, then the one listed first. */
export function removeOverlaps<Range extends TokenRange>(ranges: readonly Range[]): Range[] {
  const sortedRanges = ranges.toSorted(
    (first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex,
  );
  const keptRanges: Range[] = [];
  for (const range of sortedRanges) {
    if (range.startIndex >= (keptRanges.at(-1)?.endIndex ?? 0)) keptRanges.push(range);
  }
  return keptRanges;
}

/** Unlike matchAll, includes overlapping matches, since another rule may displace the first. */
function findMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
    pattern.lastIndex = match.index + 1;
  }
  return matches;
}

/** Returns the matches of rules in transcript order, without overlaps. */
export function findPhrases<Rule extends PhraseRule>(
  tokens: readonly Token[],
  rules: readonly Rule[],
): Phrase<Rule>[] {
  const text = joinTokens(tokens);
  const tokenIndexByOffset = new Map<number, number>();
  let offset = 0;
  for (const [index, token] of tokens.entries()) {
    tokenIndexByOffset.set(offset, index);
    offset += token.text.length + 1;
  }

  const phrases: Phrase<Rule>[] = [];
  for (const rule of rules) {
    for (const match of rule.patterns.flatMap((pattern) => findMatches(text, pattern))) {
      const startIndex = tokenIndexByOffset.get(match.index) ?? 0;
      const endIndex = startIndex + match[0].split(' ').length;
      phrases.push({ rule, startIndex, endIndex, tokens: tokens.slice(startIndex, endIndex) });
    }
  }
  return removeOverlaps(phrases);
}

/** Replaces each of ranges, which must be in order and must not overlap. */
export function replaceRanges<Range extends TokenRange>(
  tokens: readonly Token[],
  ranges: readonly Range[],
  getReplacement: (range: Range) => Token[],
): Token[] {
  const result: Token[] = [];
  let nextIndex = 0;
  for (const range of ranges) {
    result.push(...tokens.slice(nextIndex, range.startIndex), ...getReplacement(range));
    nextIndex = range.endIndex;
  }
  return result.concat(tokens.slice(nextIndex));
}

export function replacePhrases<Rule extends PhraseRule>(
  tokens: readonly Token[],
  rules: readonly Rule[],
  getReplacement: (phrase: Phrase<Rule>) => Token[],
): Token[] {
  return replaceRanges(tokens, findPhrases(tokens, rules), getReplacement);
}

export function removePhrases(tokens: readonly Token[], patterns: RegExp[]): Token[] {
  return replacePhrases(tokens, [{ patterns }], () => []);
}

export function getContext(
  tokens: readonly Token[],
  { startIndex, endIndex }: TokenRange,
): Context {
  const precedingTokens = tokens.slice(Math.max(0, startIndex - CONTEXT_TOKEN_COUNT), startIndex);
  const followingTokens = tokens.slice(endIndex, endIndex + CONTEXT_TOKEN_COUNT);
  return {
    before: joinTokens(precedingTokens).replace(/^.*\. ?/, ''),
    after: joinTokens(followingTokens).replace(/ ?\..*$/, ''),
  };
}
