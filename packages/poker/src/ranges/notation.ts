import {
  DESCENDING_RANKS,
  formatCards,
  getCardIndex,
  parseCard,
  RANKS,
  type HoleCards,
} from '../cards.ts';
import { COMBO_COUNT, COMBOS, getCombo, getHandClassCombos, type Combo } from './combos.ts';
import { getHandClass, type HandClass } from './handClasses.ts';
import { getComboWeight, getTopHandClasses, type Range } from './range.ts';

export const RANDOM_RANGE_NOTATION = 'random';

/** Fits every combo listed with a weight. */
export const MAX_NOTATION_LENGTH = 20_000;

/** Two exact cards with a space between them: 'Ah Kd'. */
const SPACED_COMBO_PATTERN = /\b((?:10|[2-9TJQKA])[CDHS]) ((?:10|[2-9TJQKA])[CDHS])\b/gi;

export class RangeSyntaxError extends SyntaxError {
  readonly term: string;

  constructor(term: string) {
    super(`range term (${term}) must be notation such as QQ+, AKs, A2s-A5s, AhKd or 15%`);
    this.name = 'RangeSyntaxError';
    this.term = term;
  }
}

/** Two ranks with an optional suffix: 'QQ', 'AK', 'AKs' or 'AKo'. */
interface HandPattern {
  highRankIndex: number;
  lowRankIndex: number;
  suffix: string;
}

function parseHandPattern(text: string): HandPattern | null {
  if (!/^[2-9TJQKA]{2}[SO]?$/.test(text)) return null;
  const rankIndexes = [text[0], text[1]].map((symbol) =>
    RANKS.findIndex((rank) => rank === symbol),
  );
  const suffix = text.slice(2);
  if (text[0] === text[1] && suffix !== '') return null;
  return {
    highRankIndex: Math.max(...rankIndexes),
    lowRankIndex: Math.min(...rankIndexes),
    suffix,
  };
}

function getRankGap(pattern: HandPattern): number {
  return pattern.highRankIndex - pattern.lowRankIndex;
}

function expandPattern({ highRankIndex, lowRankIndex, suffix }: HandPattern): readonly Combo[] {
  const highRank = RANKS[highRankIndex];
  const lowRank = RANKS[lowRankIndex];
  if (highRank === undefined || lowRank === undefined) return [];
  const suitedOptions = suffix === '' && highRank !== lowRank ? [true, false] : [suffix === 'S'];
  return suitedOptions.flatMap((isSuited) =>
    getHandClassCombos(getHandClass(highRank, lowRank, isSuited)),
  );
}

/** Expands an interval whose ends share the high rank (A2s-A5s) or the gap (22-55, 65s-T9s). */
function expandInterval(first: HandPattern, second: HandPattern): Combo[] | null {
  const hasFixedHighRank = first.highRankIndex === second.highRankIndex;
  const hasFixedGap = getRankGap(first) === getRankGap(second);
  const hasPair = getRankGap(first) === 0 || getRankGap(second) === 0;
  if (first.suffix !== second.suffix) return null;
  if (!hasFixedGap && (!hasFixedHighRank || hasPair)) return null;

  const combos: Combo[] = [];
  const startIndex = Math.min(first.lowRankIndex, second.lowRankIndex);
  const endIndex = Math.max(first.lowRankIndex, second.lowRankIndex);
  for (let lowRankIndex = startIndex; lowRankIndex <= endIndex; lowRankIndex++) {
    const highRankIndex = hasFixedGap ? lowRankIndex + getRankGap(first) : first.highRankIndex;
    combos.push(...expandPattern({ highRankIndex, lowRankIndex, suffix: first.suffix }));
  }
  return combos;
}

/** Returns the upper end of `pattern+`: aces for a pair, otherwise the best kicker. */
function getUpperBound(pattern: HandPattern): HandPattern {
  const aceIndex = RANKS.length - 1;
  return getRankGap(pattern) === 0
    ? { ...pattern, highRankIndex: aceIndex, lowRankIndex: aceIndex }
    : { ...pattern, lowRankIndex: pattern.highRankIndex - 1 };
}

/** Expands a rank with any other rank: 'AX', 'KXS' or 'QXO'. */
function expandWildcard(rankSymbol: string, suffix: string): Combo[] {
  return RANKS.filter((rank) => rank !== rankSymbol)
    .flatMap((rank) => parseHandPattern(rankSymbol + rank + suffix) ?? [])
    .flatMap(expandPattern);
}

/** Returns the combos of an upper-case term without its weight, or null if it is invalid. */
function expandSelector(selector: string): readonly Combo[] | null {
  if (/^(RANDOM|ANY|XX)$/.test(selector)) return COMBOS;
  if (/^\d+(\.\d+)?%$/.test(selector)) {
    const percent = parseFloat(selector);
    return percent > 100 ? null : getTopHandClasses(percent).flatMap(getHandClassCombos);
  }

  const text = selector.replace(/10/g, 'T');
  if (/^([2-9TJQKA][CDHS]){2}$/.test(text)) {
    const firstCardIndex = getCardIndex(parseCard(text.slice(0, 2)));
    const secondCardIndex = getCardIndex(parseCard(text.slice(2)));
    return firstCardIndex === secondCardIndex ? null : [getCombo(firstCardIndex, secondCardIndex)];
  }

  if (/^[2-9TJQKA]X[SO]?$/.test(text)) return expandWildcard(text.slice(0, 1), text.slice(2));

  const [, startText = '', plusSign, endText] = /^(\w+)(?:(\+)|-(\w+))?$/.exec(text) ?? [];
  const start = parseHandPattern(startText);
  if (start === null) return null;
  const end = plusSign ? getUpperBound(start) : parseHandPattern(endText ?? startText);
  // In 'A2-A5S' the suffix applies to both ends.
  return end && expandInterval({ ...start, suffix: start.suffix || end.suffix }, end);
}

/** Notation holds weights to three decimals. */
function roundWeight(weight: number): number {
  return Math.round(weight * 1000) / 1000;
}

/** Parses '0.5' or '50%'. Returns null unless the weight is in [0, 1]. */
function parseWeight(text: string): number | null {
  if (!/^(\d+|\d*\.\d+)%?$/.test(text)) return null;
  const weight = parseFloat(text) / (text.endsWith('%') ? 100 : 1);
  return weight > 1 ? null : roundWeight(weight);
}

/** Accepts full-width characters, typographic dashes and spaces inside a term. */
function splitTerms(notation: string): string[] {
  return notation
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–—] ?/g, '-')
    .replace(/ (?=[+%:])/g, '')
    .replace(/: /g, ':')
    .replace(SPACED_COMBO_PATTERN, '$1$2')
    .split(/[ ,;、]/)
    .filter((term) => term !== '');
}

/**
 * Parses terms such as `QQ+, AKs, A2s-A5s, AhKd, KQo:0.5, 15%` or `random`, in either letter case.
 * A later term overrides the weight of an earlier one. Throws RangeSyntaxError.
 */
export function parseRange(notation: string): Range {
  if (notation.length > MAX_NOTATION_LENGTH) {
    throw new RangeError(`notation.length (${notation.length}) must be <= ${MAX_NOTATION_LENGTH}`);
  }
  const range = new Float64Array(COMBO_COUNT);
  for (const term of splitTerms(notation)) {
    const [, selector = '', weightText = '1'] = /^([^:]+)(?::(.+))?$/.exec(term) ?? [];
    const combos = expandSelector(selector.toUpperCase());
    const weight = parseWeight(weightText);
    if (combos === null || weight === null) throw new RangeSyntaxError(term);
    for (const combo of combos) range[combo.index] = weight;
  }
  return range;
}

/** Returns the cards that notation names if it is one exact combo, and null otherwise. */
export function findExactCards(notation: string): HoleCards | null {
  const [term = '', secondTerm] = splitTerms(notation);
  const [combo, secondCombo] = expandSelector(term.toUpperCase()) ?? [];
  return combo && !secondCombo && !secondTerm ? combo.cards : null;
}

/** The sequences that `+` and `-` abbreviate, strongest first: AA..22, AKs..A2s, ..., 32o. */
const HAND_CLASS_SEQUENCES: HandClass[][] = [
  DESCENDING_RANKS.map((rank) => getHandClass(rank, rank, false)),
  ...[true, false].flatMap((isSuited) =>
    DESCENDING_RANKS.map((highRank, index) =>
      DESCENDING_RANKS.slice(index + 1).map((lowRank) => getHandClass(highRank, lowRank, isSuited)),
    ),
  ),
];

/** Returns the weight that all combos of handClass share, or null if they differ. */
function getUniformWeight(range: Range, handClass: HandClass): number | null {
  const weights = getHandClassCombos(handClass).map((combo) => getComboWeight(range, combo));
  const maxWeight = Math.max(...weights);
  return Math.min(...weights) === maxWeight ? maxWeight : null;
}

interface Term {
  selector: string;
  weight: number;
}

function listSequenceTerms(range: Range, sequence: HandClass[]): Term[] {
  const weights = sequence.map((handClass) => getUniformWeight(range, handClass));
  return sequence.flatMap((handClass, index): Term[] => {
    const weight = weights[index] ?? null;
    if (weight === null) {
      return getHandClassCombos(handClass).map((combo) => ({
        selector: formatCards(combo.cards),
        weight: getComboWeight(range, combo),
      }));
    }
    // A run of equal weights becomes one term, at its weakest hand class.
    if (weights[index + 1] === weight) return [];
    let startIndex = index;
    while (weights[startIndex - 1] === weight) startIndex--;
    if (startIndex === index) return [{ selector: handClass, weight }];
    if (startIndex === 0) return [{ selector: `${handClass}+`, weight }];
    return [{ selector: `${handClass}-${sequence[startIndex]}`, weight }];
  });
}

/** Returns compact notation that parseRange accepts, with weights rounded to three decimals. */
export function formatRange(range: Range): string {
  const roundedRange = range.map(roundWeight);
  if (roundedRange.every((weight) => weight === 1)) return RANDOM_RANGE_NOTATION;
  return HAND_CLASS_SEQUENCES.flatMap((sequence) => listSequenceTerms(roundedRange, sequence))
    .filter(({ weight }) => weight > 0)
    .map(({ selector, weight }) => (weight === 1 ? selector : `${selector}:${weight}`))
    .join(', ');
}
