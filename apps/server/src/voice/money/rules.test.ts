import { expect, it } from 'vitest';
import { normalizeTranscript } from '../text/normalize.ts';
import { joinTokens } from '../text/tokens.ts';
import { extractVenue } from '../venue/venue.ts';
import { PURCHASE_RULES } from './purchaseRules.ts';
import { classifyQuantities } from './quantities.ts';
import { RESULT_RULES } from './resultRules.ts';

const EXAMPLES = [...PURCHASE_RULES, ...RESULT_RULES].flatMap(({ kind, examples, patterns }) =>
  examples.map((example, index) => ({ kind, example, source: patterns[index]?.source ?? '' })),
);

it.each(EXAMPLES)('the $kind pattern matches its example $example', ({ example, source }) => {
  const { remainingTokens } = extractVenue(normalizeTranscript(example), example);
  expect(joinTokens(classifyQuantities(remainingTokens, null))).toMatch(new RegExp(source));
});
