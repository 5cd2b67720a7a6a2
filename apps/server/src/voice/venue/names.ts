import { CAPITALIZED_WORDS, COMMON_WORDS, FUNCTION_WORDS } from '../text/commonWords.ts';
import type { TokenRange } from '../text/phrases.ts';
import { hasMonetaryUnit, type Token } from '../text/tokens.ts';
import {
  FINAL_WORDS,
  INITIAL_WORDS,
  LEADING_WORDS,
  PRIVATE_VENUE_NOUNS,
  VENUE_NOUNS,
} from './venueWords.ts';

const MAX_NAME_TOKEN_COUNT = 7;

/** Verb and adverb endings, with the exceptions that are frequent in names. */
const INFLECTED_WORD = /^(?!landing|crossing|gaming|sporting|starling|spring)\w{3,}(ing|ed|ly)$/;
const CONNECTOR = /^(of|and|&|de|del)$/;
const BEFORE_NAME = /^(at|the)$/;
const DATE_PHRASE = /^(\w+day|last|late) night$/;
const AFTER_NAME = /^([,.]|STAKES|tonight|today|playing)$/;
const STARTS_NEXT_PHRASE = /^(#|i|bought|in)$/;

/** A token with what its neighbours say about it. */
interface Word {
  token: Token;
  text: string;
  previousText: string;
  nextText: string;
  isProperNoun: boolean;
  followsCapital: boolean;
  precedesProperNoun: boolean;
  /** The texts two tokens away. */
  secondPreviousText: string;
  secondNextText: string;
}

function getText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '.';
}

function isWord(text: string): boolean {
  return /^\d*[\p{Ll}\p{Lo}]/u.test(text) && !CAPITALIZED_WORDS.has(text);
}

function isUncommonWord(text: string): boolean {
  return isWord(text) && !COMMON_WORDS.has(text);
}

function isPlainNoun(text: string): boolean {
  return isUncommonWord(text) && !INFLECTED_WORD.test(text) && !LEADING_WORDS.has(text);
}

/** Returns whether the word at index is capitalized although it starts no sentence. */
export function isProperNoun(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  const isCapitalized = tokens[index]?.isCapitalized === true;
  return isCapitalized && (isWord(text) || text === '#') && getText(tokens, index - 1) !== '.';
}

function describeWord(token: Token, index: number, tokens: readonly Token[]): Word {
  return {
    token,
    text: token.text,
    previousText: getText(tokens, index - 1),
    nextText: getText(tokens, index + 1),
    isProperNoun: isProperNoun(tokens, index),
    followsCapital: tokens[index - 1]?.isCapitalized === true,
    precedesProperNoun: isProperNoun(tokens, index + 1),
    secondPreviousText: getText(tokens, index - 2),
    secondNextText: getText(tokens, index + 2),
  };
}

function canStartName(word: Word): boolean {
  const { text, nextText } = word;
  const isIntroduced = BEFORE_NAME.test(word.previousText);
  if (BEFORE_NAME.test(text) || DATE_PHRASE.test(`${word.previousText} ${text}`)) return false;
  if (word.isProperNoun && text !== '#') return true;
  if (text === '#' || INITIAL_WORDS.has(text)) {
    return isIntroduced
      ? isUncommonWord(nextText)
      : word.token.isCapitalized && word.precedesProperNoun;
  }
  return (
    isUncommonWord(text) && (!INFLECTED_WORD.test(text) || isUncommonWord(nextText) || isIntroduced)
  );
}

/** "Pier Nine", "lucky 7 card room", "at Bay 101 playing", "club 88". */
function canContinueWithNumber({
  token,
  previousText,
  nextText,
  secondPreviousText,
}: Word): boolean {
  if (hasMonetaryUnit(token)) return false;
  if (token.isCapitalized || VENUE_NOUNS.has(nextText)) return true;
  if (BEFORE_NAME.test(secondPreviousText) && /^(playing|STAKES|tonight|today)$/.test(nextText))
    return true;
  return (
    /^(club|room|pier|studio|lucky|route|dock|bay|highway|district)$/.test(previousText) &&
    !isUncommonWord(secondPreviousText)
  );
}

/** "Ace of Spades", "at the fox and hound tonight". */
function canContinueWithConnector(word: Word): boolean {
  if (word.followsCapital) return word.precedesProperNoun;
  const endsAfterNextWord =
    AFTER_NAME.test(word.secondNextText) || STARTS_NEXT_PHRASE.test(word.secondNextText);
  const joinsTwoWords = BEFORE_NAME.test(word.secondPreviousText) && endsAfterNextWord;
  return isPlainNoun(word.nextText) && (word.text !== 'and' || joinsTwoWords);
}

function canContinueWithLowercase({
  text,
  previousText,
  nextText,
  secondPreviousText,
  followsCapital,
}: Word): boolean {
  const isSecondWord = BEFORE_NAME.test(secondPreviousText);
  if (PRIVATE_VENUE_NOUNS.has(text) && /(s|^home)$/.test(previousText)) return true;
  if (VENUE_NOUNS.has(text)) return `${text} ${nextText}` !== 'card dead';
  if (text === 'holdem') return VENUE_NOUNS.has(nextText);
  if (VENUE_NOUNS.has(nextText)) {
    return followsCapital
      ? isUncommonWord(text)
      : isWord(text) && !FUNCTION_WORDS.has(text) && !INFLECTED_WORD.test(text);
  }
  // A recognizer capitalizes only the words that it knows as names: "at Misty harbor".
  if (followsCapital) return isSecondWord && AFTER_NAME.test(nextText) && isPlainNoun(text);
  if (FINAL_WORDS.has(text)) return AFTER_NAME.test(nextText) || /^(i|bought|in)$/.test(nextText);

  const followsCompleteName = VENUE_NOUNS.has(previousText) && isUncommonWord(secondPreviousText);
  return isPlainNoun(text) && !followsCompleteName;
}

function canContinueName(word: Word | undefined): boolean {
  if (word === undefined) return false;
  if (word.text === '#') return canContinueWithNumber(word);
  if (word.isProperNoun) {
    const { followsCapital, previousText, secondPreviousText } = word;
    return (
      followsCapital ||
      previousText === '#' ||
      CONNECTOR.test(previousText) ||
      BEFORE_NAME.test(secondPreviousText)
    );
  }
  return CONNECTOR.test(word.text)
    ? canContinueWithConnector(word)
    : canContinueWithLowercase(word);
}

/** Returns every token range that could be a name, judged by vocabulary and capitalization. */
export function findNames(tokens: readonly Token[]): TokenRange[] {
  const words = tokens.map(describeWord);
  const names: TokenRange[] = [];
  let endIndex = 0;
  for (const [startIndex, word] of words.entries()) {
    if (startIndex < endIndex || !canStartName(word)) continue;
    endIndex = startIndex + 1;
    while (endIndex - startIndex < MAX_NAME_TOKEN_COUNT && canContinueName(words[endIndex])) {
      endIndex += 1;
    }
    names.push({ startIndex, endIndex });
  }
  return names;
}
