import { expect, it } from 'vitest';
import { normalizeTranscript } from './normalize.ts';

function normalizeToText(transcript: string) {
  return normalizeTranscript(transcript)
    .map((token) => token.value ?? token.text)
    .join(' ');
}

it.each([
  ['by in was 300', 'buy in was 300'],
  ['cached out four 530', 'cashed out for 530'],
  ['I one 220', 'i won 220'],
  ['playing to five', 'playing 2 5'],
  ['played ½', 'played 1 / 2'],
  ['in for, um, for 300', 'in for 300'],
])('repairs the recognizer output "%s"', (transcript, expectedText) => {
  expect(normalizeToText(transcript)).toBe(expectedText);
});

it.each([
  ['in four hundred', 'in 400'],
  ['down to five hundred', 'down to 500'],
])('changes no word of "%s"', (transcript, expectedText) => {
  expect(normalizeToText(transcript)).toBe(expectedText);
});

it.each([
  ['in for 300, no wait, 400', 'in for 400'],
  ['in for 300, I mean 400, sorry, 450', 'in for 450'],
  ['one-two, I mean one-three', '1 3'],
  ['in for 300, well, 320', 'in for 320'],
  ['in for 300, not 200', 'in for 300'],
])('applies the correction in "%s"', (transcript, expectedText) => {
  expect(normalizeToText(transcript)).toBe(expectedText);
});

it('keeps the offsets of a number in the transcript', () => {
  expect(normalizeTranscript('Up three hundred')[1]).toMatchObject({ start: 3, end: 16 });
});
