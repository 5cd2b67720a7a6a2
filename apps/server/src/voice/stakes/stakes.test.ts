import { expect, it } from 'vitest';
import { normalizeTranscript } from '../text/normalize.ts';
import { extractStakes } from './stakes.ts';

function readStakes(transcript: string) {
  const blinds = extractStakes(normalizeTranscript(transcript)).stakes?.value;
  return blinds ? `${blinds.smallBlind}/${blinds.bigBlind}` : null;
}

it.each([
  ['two-five', '2/5'],
  ['2/5', '2/5'],
  ['2-5', '2/5'],
  ['$1 $3 blinds', '1/3'],
  ['the blinds were one and two', '1/2'],
  ['big blind ten, small blind five', '5/10'],
  ['1/3/6', '1/3'],
  ['twenty-five cent fifty cent', '0.25/0.5'],
  ['played fifty one hundred', '50/100'],
  ['got a seat at one-two', '1/2'],
  ['won too at the club', '1/2'],
  ['5k/10k', '5000/10000'],
])('reads "%s" as %s', (transcript, expectedStakes) => {
  expect(readStakes(transcript)).toBe(expectedStakes);
});

it.each([
  ['played 25 no limit', '2/5'],
  ['played 2:05', '2/5'],
  ['the stakes were 510', '5/10'],
  ['the 1:03 game', '1/3'],
])('splits the merged number in "%s"', (transcript, expectedStakes) => {
  expect(readStakes(transcript)).toBe(expectedStakes);
});

it.each([
  'won 25',
  'left at 2:05',
  'cashed out five ten',
  'three hundred in, five ten out',
  'I had five ten suited',
  'played the hand 2-7',
  'played 25 hands',
])('finds no stakes in "%s"', (transcript) => {
  expect(readStakes(transcript)).toBeNull();
});

it.each([
  'the 2/5 list was long so I sat in the 1/3',
  'usually I play 2/5, tonight it was 1/3',
  "it wasn't the two-five, it was the one-three",
])('selects the game that was played in "%s"', (transcript) => {
  expect(readStakes(transcript)).toBe('1/3');
});
