import { formatNumber } from '@poker-journal/journal/numberFormat';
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
  /** The range of the latest valid text; empty for blank text. */
  range: Range;
  syntaxError?: string;
}

export function isBlank({ text }: RangeInput): boolean {
  return text.trim() === '';
}

function parseText(text: string): RangeInput {
  return { text, range: parseRange(text) };
}

/** notation must be valid. */
export function createRangeInput(notation: string): RangeInput {
  return parseText(notation === RANDOM_RANGE_NOTATION ? '' : notation);
}

export function getNotation(input: RangeInput): string {
  return isBlank(input) || isFullRange(input.range) ? RANDOM_RANGE_NOTATION : input.text.trim();
}

export function setRangeText({ range }: RangeInput, text: string): RangeInput {
  try {
    return parseText(text);
  } catch (error) {
    const syntaxError =
      error instanceof RangeSyntaxError
        ? `“${error.term.slice(0, MAX_QUOTED_TERM_LENGTH)}” isn’t a hand. Write hands like A2s-A5s, QQ+, AKs or AhKd.`
        : `Shorten the range to ${formatNumber(MAX_NOTATION_LENGTH)} characters.`;
    return { text, range, syntaxError };
  }
}

export function setHandClassSelected(
  input: RangeInput,
  handClass: HandClass,
  isSelected: boolean,
): RangeInput {
  return parseText(formatRange(setHandClassWeight(input.range, handClass, isSelected ? 1 : 0)));
}

export function findRangeError(input: RangeInput, knownCards: readonly Card[]): string | undefined {
  if (input.syntaxError) return input.syntaxError;
  if (isBlank(input) || countCombos(removeBlockedCombos(input.range, knownCards)) > 0)
    return undefined;
  return 'No hand in this range is possible with the cards already out. Add another hand.';
}
