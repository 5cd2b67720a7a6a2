import { voiceExtractionSchema } from '@poker-journal/api/voice';
import { MAX_TRANSCRIPT_LENGTH } from '@poker-journal/journal/limits';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { RuleBasedVoiceExtractor } from './ruleBasedVoiceExtractor.ts';
import { splitWords } from './text/patterns.ts';

const extractor = new RuleBasedVoiceExtractor();

const TRANSCRIPT =
  'Played at River Club, two-five, bought in five hundred, up three hundred. Got a bit tilted.';

const VOCABULARY = splitWords(`
  played at the River Club blinds bought in for out cashed up down to won lost rebought twice each
  no wait I mean not and a half point two five fifty hundred thousand million k 0 2/5 12:40 $1,240
  0.001 999999999999999999999999 € bullets of tilted he another then total , . - + 台北 😀
`);
const pokerTextArbitrary = fc
  .array(fc.constantFrom(...VOCABULARY), { minLength: 1, maxLength: 40, size: 'max' })
  .map((words) => words.join(' '));

async function expectValidResponse(text: string) {
  const extraction = await extractor.extractFields(text);
  expect(voiceExtractionSchema.validate(extraction).error).toBeUndefined();
}

it('extracts every field of a review', async () => {
  expect(await extractor.extractFields(TRANSCRIPT)).toMatchObject({
    venue: 'River Club',
    sb: 2,
    bb: 5,
    buyIn: 500,
    profit: 300,
    tendencies: ['tilted'],
  });
});

it('locates the phrases that the fields were read from', async () => {
  const { phrases } = await extractor.extractFields(TRANSCRIPT);
  expect(phrases.map(({ start, end }) => TRANSCRIPT.slice(start, end))).toEqual([
    'River Club',
    'two-five',
    'bought in five hundred',
    'up three hundred',
    'tilted',
  ]);
});

it('returns a valid response for arbitrary text', async () => {
  const textArbitrary = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), pokerTextArbitrary);
  await fc.assert(fc.asyncProperty(textArbitrary, expectValidResponse), { seed: 1, numRuns: 1000 });
});

it('returns a valid response for text at the transcript limit', async () => {
  await fc.assert(
    fc.asyncProperty(pokerTextArbitrary, (text) =>
      expectValidResponse(''.padEnd(MAX_TRANSCRIPT_LENGTH, `${text} `)),
    ),
    { seed: 1, numRuns: 20 },
  );
});
