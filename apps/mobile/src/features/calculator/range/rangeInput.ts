import { groupDigits } from '@poker-journal/journal/numberFormat';
import type { Card } from '@poker-journal/poker/cards';
import type { HandClass } from '@poker-journal/poker/ranges/handClasses';
import {
  formatRange,
  MAX_NOTATION_LENGTH,
  parseRange,
  RANDOM_RANGE_NOTATION,
  RangeSyntaxError,
} from '@poker-journal/poker/ranges/notation';
import {
  countCombos,
  isFullRange,
  removeBlockedCombos,
  setHandClassWeight,
  type Range,
} from '@poker-journal/poker/ranges/range';

const MAX_QUOTED_TERM_LENGTH = 20;

/** The range editor's state. Blank text stands for a random hand. */
export interface RangeInput {
  text: string;
  /** The range of the latest valid text. */
  range: Range;
  syntaxError?: string;
}

export function isBlank({ text }: Pick<RangeInput, 'text'>): boolean {
  return text.trim() === '';
}

function parseText(text: string): RangeInput {
  return { text, range: parseRange(isBlank({ text }) ? RANDOM_RANGE_NOTATION : text) };
}

/** notation must be valid. */
export function createRangeInput(notation: string): RangeInput {
  return parseText(notation === RANDOM_RANGE_NOTATION ? '' : notation);
}

export function getNotation(input: RangeInput): string {
  return isFullRange(input.range) ? RANDOM_RANGE_NOTATION : input.text.trim();
}

export function setRangeText({ range }: RangeInput, text: string): RangeInput {
  try {
    return parseText(text);
  } catch (error) {
    const syntaxError =
      error instanceof RangeSyntaxError
        ? `“${error.term.slice(0, MAX_QUOTED_TERM_LENGTH)}” isn’t a hand. Write hands like QQ+, AKs, A2s-A5s or AhKd.`
        : `Shorten the range to ${groupDigits(String(MAX_NOTATION_LENGTH))} characters.`;
    return { text, range, syntaxError };
  }
}

/** Selecting in a blank input starts a range with only handClass. */
export function setHandClassSelected(
  input: RangeInput,
  handClass: HandClass,
  isSelected: boolean,
): RangeInput {
  if (isBlank(input)) return isSelected ? createRangeInput(handClass) : input;
  return parseText(formatRange(setHandClassWeight(input.range, handClass, isSelected ? 1 : 0)));
}

export function findRangeError(input: RangeInput, knownCards: readonly Card[]): string | undefined {
  if (input.syntaxError) return input.syntaxError;
  if (countCombos(removeBlockedCombos(input.range, knownCards)) > 0) return undefined;
  return 'No hand in this range is possible with the cards already out. Add another hand.';
}
