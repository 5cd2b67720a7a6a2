import { CAPITALIZED_WORDS, COMMON_WORDS } from './commonWords.ts';
import { getContext, type TokenRange } from './phrases.ts';
import { hasOtherSubject } from './relevance.ts';
import { joinTokens, type Token } from './tokens.ts';

const AUXILIARY = /^(was|is|finished|ended|went|got|kept)$/;
const VERB = /^(won|lost|bought|rebought|cashed|made|dropped|left|sat|got|went)$/;
const UNINFLECTED_WORD = /^[a-z]+(?<!ly|ed|ing|st)$/;
const CONJUNCTION = /^(, )?(and|but)?( (then|still))?( (left|finished|ended|was))?$/;

function followsPersonName(tokens: readonly Token[], { startIndex }: TokenRange): boolean {
  const hasAuxiliary = AUXILIARY.test(tokens[startIndex - 1]?.text ?? '');
  const subject = tokens[startIndex - (hasAuxiliary ? 2 : 1)];
  if (!subject?.isCapitalized || !UNINFLECTED_WORD.test(subject.text)) return false;
  return (
    (hasAuxiliary || VERB.test(tokens[startIndex]?.text ?? '')) &&
    !COMMON_WORDS.has(subject.text) &&
    !CAPITALIZED_WORDS.has(subject.text)
  );
}

/** Removes ranges about other people, including the second in "he sat with 500 and lost it all". */
export function selectSpeakerRanges<Range extends TokenRange>(
  tokens: readonly Token[],
  ranges: readonly Range[],
): Range[] {
  const speakerRanges: Range[] = [];
  let otherRange: TokenRange | null = null;
  for (const range of ranges) {
    const sharesOtherSubject: boolean =
      otherRange !== null &&
      CONJUNCTION.test(joinTokens(tokens.slice(otherRange.endIndex, range.startIndex)));
    const isOther: boolean =
      sharesOtherSubject ||
      hasOtherSubject(getContext(tokens, range)) ||
      followsPersonName(tokens, range);
    otherRange = isOther ? range : null;
    if (!isOther) speakerRanges.push(range);
  }
  return speakerRanges;
}
