import { compilePrefix } from '../text/patterns.ts';
import { joinTokens, mergeTokens, type Token } from '../text/tokens.ts';
import { NUMBER_WORDS, NUMERAL, SCALE_WORDS } from './numberWords.ts';

interface Cardinal {
  value: number;
  /** Index of the first token after the number. */
  endIndex: number;
}

const SCALE =
  '(?= (hundred|thousand|million|grand(?! total)|dimes?|nickel|monkey(?! tilt)|bills?|hundo|benjamins?|mil|k|g)\\b)';

/** Words that act as a number only before a scale word. */
const QUANTIFIERS = [
  { value: 0.5, pattern: compilePrefix(`(a )?half( a)?${SCALE}`) },
  { value: 0.25, pattern: compilePrefix(`(a )?quarter( of a)?${SCALE}`) },
  { value: 2, pattern: compilePrefix(`(a )?couple( of)?${SCALE}`) },
  { value: 1, pattern: compilePrefix(`(a|an)( (cool|full|whole|clean|even|solid))?${SCALE}`) },
];
const QUANTIFIER_START = /^(an?|half|quarter|couple)$/;
const AND_A_HALF = compilePrefix('and a half');

/** After these, a small number starts a new phrase: "five hundred and two hours later". */
const NEW_PHRASE = compilePrefix(
  NUMERAL,
  '[/:$]',
  'hours?|minutes?|hands?|times?|more|of(?! (it|that)\\b)|rebuys?|bullets?|buy ins|add ons?|top ups?|reloads?',
);

function getText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '';
}

function getLookahead(tokens: readonly Token[], index: number): string {
  return joinTokens(tokens.slice(index, index + 5));
}

function parseDigitWord(tokens: readonly Token[], index: number): number | null {
  const text = getText(tokens, index);
  const value = text === 'oh' ? 0 : NUMBER_WORDS.get(text);
  return value !== undefined && value < 10 ? value : null;
}

/** Parses digits, or number words below one hundred. */
function parseNumeral(tokens: readonly Token[], index: number): Cardinal | null {
  const text = getText(tokens, index);
  // No supported currency has three decimals, so the period in "€1.150" separates thousands.
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text) && !SCALE_WORDS.has(getText(tokens, index + 1)))
    return { value: Number(text.replace('.', '')), endIndex: index + 1 };
  if (/^[\d.]*\d$/.test(text)) return { value: Number(text), endIndex: index + 1 };

  const value = NUMBER_WORDS.get(text);
  if (value === undefined) return null;
  const units = value >= 20 ? parseDigitWord(tokens, index + 1) : null;
  return units ? { value: value + units, endIndex: index + 2 } : { value, endIndex: index + 1 };
}

/** Extends integer with "point two five" or "and a half". */
function appendFraction(tokens: readonly Token[], integer: Cardinal): Cardinal {
  if (AND_A_HALF.test(getLookahead(tokens, integer.endIndex))) {
    return { value: integer.value + 0.5, endIndex: integer.endIndex + 3 };
  }
  if (getText(tokens, integer.endIndex) !== 'point') return integer;

  let digits = '';
  let endIndex = integer.endIndex + 1;
  while (parseDigitWord(tokens, endIndex) !== null) {
    digits += parseDigitWord(tokens, endIndex);
    endIndex += 1;
  }
  // "At one point five hundred up" contains no decimal.
  if (digits === '' || getText(tokens, endIndex) === 'hundred') return integer;
  return { value: Number(`${integer.value}.${digits}`), endIndex };
}

/** Parses the part of a number before its first scale word. */
function parseCoefficient(tokens: readonly Token[], index: number): Cardinal | null {
  const numeral = parseNumeral(tokens, index);
  if (numeral) return appendFraction(tokens, numeral);

  const text = getText(tokens, index);
  const previousText = getText(tokens, index - 1);
  const impliesOne =
    (/^(hundred|thousand)$/.test(text) && !/^(few|several|some)$/.test(previousText)) ||
    (/^(grand|dime|bill|hundo)$/.test(text) && previousText === 'another');
  if (impliesOne) return { value: 1, endIndex: index };

  if (!QUANTIFIER_START.test(text)) return null;
  for (const { value, pattern } of QUANTIFIERS) {
    const match = pattern.exec(getLookahead(tokens, index));
    if (match) return { value, endIndex: index + match[0].split(' ').length };
  }
  return null;
}

/** Returns the scale that multiplies number, or null if no scale word applies to it. */
function getScale(tokens: readonly Token[], number: Cardinal): number | null {
  const token = tokens[number.endIndex];
  if (token === undefined) return null;
  const nextToken = tokens[number.endIndex + 1];
  const startsName =
    token.text === 'grand' &&
    token.isCapitalized &&
    nextToken?.isCapitalized &&
    nextToken.text !== 'i';
  // "Fifty hundred" is the stakes 50/100, since 5,000 is "five thousand".
  const isBigBlind = token.text === 'hundred' && number.value === 50;
  return startsName || isBigBlind ? null : (SCALE_WORDS.get(token.text) ?? null);
}

/** Parses the addend at index after a scale word: "and forty" in "two hundred and forty". */
function parseRemainder(tokens: readonly Token[], index: number, scale: number): Cardinal | null {
  if (AND_A_HALF.test(getLookahead(tokens, index)))
    return { value: scale / 2, endIndex: index + 3 };
  if (!/^(hundred|thousand|million|grand)$/.test(getText(tokens, index - 1))) return null;

  const startIndex = getText(tokens, index) === 'and' ? index + 1 : index;
  const remainder = parseCardinal(tokens, startIndex, scale);
  if (remainder === null || remainder.value >= scale) return null;

  // "Two hundred five hundred" and "five hundred one thousand" are two numbers each.
  const nextScale = getScale(tokens, remainder);
  if (nextScale === scale || (nextScale !== null && remainder.value <= 2)) return null;
  const startsNewPhrase =
    remainder.value <= 25 && NEW_PHRASE.test(getLookahead(tokens, remainder.endIndex));
  // "Two hundred and one good fold".
  const isDeterminer =
    remainder.value === 1 && !/^([,.]|dollars|bucks|)$/.test(getText(tokens, remainder.endIndex));
  if (startsNewPhrase || isDeterminer) return null;

  // "Four thousand two" is 4,200, unlike "four thousand and two".
  const omitsHundred = scale === 1000 && remainder.value < 10 && startIndex === index;
  return omitsHundred ? { ...remainder, value: remainder.value * 100 } : remainder;
}

/** Parses the longest number at index that uses only scales below scaleLimit. */
function parseCardinal(
  tokens: readonly Token[],
  index: number,
  scaleLimit: number,
): Cardinal | null {
  let number = parseCoefficient(tokens, index);
  let previousScale = 1;
  while (number !== null) {
    const scale = getScale(tokens, number);
    if (scale === null || scale <= previousScale || scale >= scaleLimit) break;
    const remainder = parseRemainder(tokens, number.endIndex + 1, scale);
    number = {
      value: Math.round(number.value * scale) + (remainder?.value ?? 0),
      endIndex: remainder?.endIndex ?? number.endIndex + 1,
    };
    previousScale = scale;
  }
  return number;
}

/**
 * Replaces each grammatical number with a "#" token. "Two fifty" and "two five" both stay two
 * numbers, because only their context distinguishes an amount from stakes.
 */
export function parseCardinals(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const number = parseCardinal(tokens, index, Infinity);
    nextIndex = number?.endIndex ?? index + 1;
    result.push(
      number ? { ...mergeTokens(tokens.slice(index, nextIndex), '#'), value: number.value } : token,
    );
  }
  return result;
}
