import { CAPITALIZED_WORDS, COMMON_WORDS, FUNCTION_WORDS } from '../text/commonWords.ts';
import type { TokenRange } from '../text/phrases.ts';
import { hasMonetaryUnit, type Token } from '../text/tokens.ts';
import { FINAL_WORDS, LEADING_WORDS, PRIVATE_VENUE_NOUNS, VENUE_NOUNS } from './venueWords.ts';

const MAX_NAME_TOKEN_COUNT = 7;

/** Verb and adverb endings, with the exceptions that are frequent in names. */
const INFLECTED_WORD = /^(?!landing|crossing|gaming|sporting|starling|spring)\w{3,}(ing|ed|ly)$/;

const CONNECTOR = /^(of|and|&|de|del)$/;

function getText(tokens: readonly Token[], index: number): string {
  return tokens[index]?.text ?? '.';
}

function isWord(text: string): boolean {
  return /^\d*[\p{Ll}\p{Lo}]/u.test(text) && !CAPITALIZED_WORDS.has(text);
}

function isUncommonWord(text: string): boolean {
  return isWord(text) && !COMMON_WORDS.has(text);
}

/** Returns whether the word at index is capitalized although it starts no sentence. */
export function isProperNoun(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  const isCapitalized = tokens[index]?.isCapitalized === true;
  return isCapitalized && (isWord(text) || text === '#') && getText(tokens, index - 1) !== '.';
}

function canStartName(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  const nextText = getText(tokens, index + 1);
  if (text === 'the') return false;
  if (text === '#') {
    const isIntroduced = /^(at|the)$/.test(getText(tokens, index - 1));
    return isIntroduced
      ? isUncommonWord(nextText)
      : tokens[index]?.isCapitalized === true && isProperNoun(tokens, index + 1);
  }
  if (isProperNoun(tokens, index)) return true;
  return (
    isUncommonWord(text) &&
    (!INFLECTED_WORD.test(text) ||
      isUncommonWord(nextText) ||
      /^(at|the)$/.test(getText(tokens, index - 1)))
  );
}

function canContinueWithNumber(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token === undefined || hasMonetaryUnit(token)) return false;
  const nextText = getText(tokens, index + 1);
  if (token.isCapitalized || VENUE_NOUNS.has(nextText)) return true;
  if (
    /^(playing|STAKES|tonight|today)$/.test(nextText) &&
    /^(at|the)$/.test(getText(tokens, index - 2))
  )
    return true;
  const followsNoun = /^(club|room|pier|studio|lucky|route|dock)$/.test(getText(tokens, index - 1));
  return followsNoun && !isUncommonWord(getText(tokens, index - 2));
}

function canContinueName(tokens: readonly Token[], index: number): boolean {
  const text = getText(tokens, index);
  const previousText = getText(tokens, index - 1);
  const nextText = getText(tokens, index + 1);
  const followsCapital = tokens[index - 1]?.isCapitalized === true;

  const isSecondWord = /^(at|the)$/.test(getText(tokens, index - 2));

  if (text === '#') return canContinueWithNumber(tokens, index);
  if (isProperNoun(tokens, index))
    return followsCapital || previousText === '#' || CONNECTOR.test(previousText) || isSecondWord;
  if (CONNECTOR.test(text)) {
    if (followsCapital) return isProperNoun(tokens, index + 1);
    const joinsWords =
      isUncommonWord(nextText) && !INFLECTED_WORD.test(nextText) && !LEADING_WORDS.has(nextText);
    return (
      joinsWords &&
      (text !== 'and' ||
        (isSecondWord &&
          /^([,.#]|STAKES|tonight|today|playing|bought|in)$/.test(getText(tokens, index + 2))))
    );
  }
  if (PRIVATE_VENUE_NOUNS.has(text) && /(s|^home)$/.test(previousText)) return true;
  if (FINAL_WORDS.has(text) && !followsCapital && !/^(of|was|is|good|bad|it|up)$/.test(nextText))
    return true;
  if (VENUE_NOUNS.has(text)) return nextText !== 'dead';
  if (VENUE_NOUNS.has(nextText) && !followsCapital)
    return isWord(text) && !FUNCTION_WORDS.has(text) && !INFLECTED_WORD.test(text);
  if (!isUncommonWord(text)) return false;
  // A recognizer capitalizes only the names that it knows: "at Copper creek casino".
  const endsName =
    isSecondWord &&
    /^([,.]|STAKES|tonight|today|playing)$/.test(nextText) &&
    !INFLECTED_WORD.test(text) &&
    !LEADING_WORDS.has(text);
  if (endsName || VENUE_NOUNS.has(nextText)) return true;

  const followsCompleteName =
    VENUE_NOUNS.has(previousText) && isUncommonWord(getText(tokens, index - 2));
  return !(
    followsCapital ||
    followsCompleteName ||
    LEADING_WORDS.has(text) ||
    INFLECTED_WORD.test(text)
  );
}

/** Returns every token range that could be a name, judged by vocabulary and capitalization. */
export function findNames(tokens: readonly Token[]): TokenRange[] {
  const names: TokenRange[] = [];
  let startIndex = 0;
  while (startIndex < tokens.length) {
    let endIndex = startIndex + 1;
    if (canStartName(tokens, startIndex)) {
      while (endIndex - startIndex < MAX_NAME_TOKEN_COUNT && canContinueName(tokens, endIndex)) {
        endIndex += 1;
      }
      names.push({ startIndex, endIndex });
    }
    startIndex = endIndex;
  }
  return names;
}
