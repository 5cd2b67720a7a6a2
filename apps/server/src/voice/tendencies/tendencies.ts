import { TAGS } from '@poker-journal/journal/tags/catalogue';
import type { Tag } from '@poker-journal/journal/tags/tag';
import { normalizeTranscript } from '../text/normalize.ts';
import { compilePhrases, compilePrefix, compileSuffix } from '../text/patterns.ts';
import {
  getContext,
  removeOverlaps,
  removePhrases,
  type Context,
  type TokenRange,
} from '../text/phrases.ts';
import { isAboutOtherSession, isHypothetical, isNegated, PERSON } from '../text/relevance.ts';
import { selectSpeakerRanges } from '../text/speaker.ts';
import type { Finding, Token } from '../text/tokens.ts';
import { getStem } from './stems.ts';

interface Mention extends TokenRange {
  tag: Tag;
}

const DESCRIBES_OTHER_BEFORE = compileSuffix(
  '(table|game|lineup|room) (was|is|got|seemed)( (so|very|really|super|pretty|way))?',
  '(put|got|made|sent) (him|her|them)',
  '(by|against) (an?|the|some|this)',
);
const DESCRIBES_OTHER_AFTER = compilePrefix(PERSON, 'tourists?|table|game|lineup|him|her|them');
const ABSENT_BEFORE = compileSuffix(
  '(lost|lose|losing|lacked|lack of|less)( (my|all|some))?',
  '(hard|struggled|struggling|failed|have|got|remember) to( (stay|be|keep))?( more)?',
  '(must|gotta) (stay|be|stop)( more)?|be more|stop|opposite of|far from|anything but',
  'stopped|used to|(tried|trying|try) to (stay|be|keep)',
  // The end of a negated list: "wasn't tilted, tired, or bored".
  ', n?or',
);
const ABSENT_AFTER = compilePrefix(
  'free|(was|is) (not|never)|wasnt (a|an|there)|, n?or',
  'under control|in check|at bay',
  '(was|is|were) (terrible|awful|bad|poor|off|gone|lacking|shot)',
  'went out the window|ran out|wore thin|slipped',
);
/** "Tired of losing" and "sick of folding" describe no physical state. */
const IDIOMS = compilePhrases('(tired|sick) of');

function getKey({ text, value }: Token): string {
  return value === undefined ? getStem(text) : String(value);
}

const TAG_PHRASES_BY_FIRST_KEY = Map.groupBy(
  TAGS.flatMap((tag) =>
    [tag.label, ...tag.synonyms].map((text) => ({
      tag,
      keys: normalizeTranscript(text).map(getKey),
    })),
  ),
  ({ keys }) => keys[0],
);

function findMentions(tokens: readonly Token[]): Mention[] {
  const tokenKeys = tokens.map(getKey);
  const mentions = tokenKeys.flatMap((firstKey, startIndex) =>
    (TAG_PHRASES_BY_FIRST_KEY.get(firstKey) ?? [])
      .filter(({ keys }) => keys.every((key, offset) => key === tokenKeys[startIndex + offset]))
      .map(({ tag, keys }) => ({ tag, startIndex, endIndex: startIndex + keys.length })),
  );
  return removeOverlaps(mentions);
}

function describesSpeaker(context: Context): boolean {
  return !(
    isNegated(context) ||
    isHypothetical(context) ||
    isAboutOtherSession(context) ||
    DESCRIBES_OTHER_BEFORE.test(context.before) ||
    DESCRIBES_OTHER_AFTER.test(context.after) ||
    ABSENT_BEFORE.test(context.before) ||
    ABSENT_AFTER.test(context.after)
  );
}

/** Returns each catalogue tag that the speaker applies to themselves, in order of first mention. */
export function extractTendencies(transcriptTokens: readonly Token[]): Finding<Tag>[] {
  const tokens = removePhrases(transcriptTokens, IDIOMS);
  const mentions = selectSpeakerRanges(tokens, findMentions(tokens)).filter((mention) =>
    describesSpeaker(getContext(tokens, mention)),
  );
  return Array.from(
    Map.groupBy(mentions, ({ tag }) => tag),
    ([tag, tagMentions]) => ({
      value: tag,
      sources: tagMentions.map(({ startIndex, endIndex }) => tokens.slice(startIndex, endIndex)),
    }),
  );
}
