import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { appendSpeech, splitTranscript } from './transcript.ts';

it.each([
  ['', 'Played 2/5', 'Played 2/5'],
  ['Played 2/5. ', ' Up 300', 'Played 2/5. Up 300'],
  ['Played 2/5. ', '', 'Played 2/5. '],
])('appends to "%s" the speech "%s"', (transcript, speech, expectedTranscript) => {
  expect(appendSpeech(transcript, speech)).toBe(expectedTranscript);
});

it('marks the recognized phrases', () => {
  expect(splitTranscript('I won 300 today', [{ start: 2, end: 9 }])).toEqual([
    { start: 0, text: 'I ', isRecognized: false },
    { start: 2, text: 'won 300', isRecognized: true },
    { start: 9, text: ' today', isRecognized: false },
  ]);
});

it('keeps the whole transcript for any ranges', async () => {
  const rangesArbitrary = fc.array(fc.record({ start: fc.nat(20), end: fc.nat(20) }));
  await fc.assert(
    fc.property(fc.string(), rangesArbitrary, (transcript, ranges) => {
      const texts = splitTranscript(transcript, ranges).map(({ text }) => text);
      expect(texts.join('')).toBe(transcript);
    }),
    { seed: 1 },
  );
});
