import { expect, it } from 'vitest';
import { extractStakes } from '../stakes/stakes.ts';
import { normalizeTranscript } from '../text/normalize.ts';
import { extractVenue } from './venue.ts';

function readVenue(transcript: string) {
  const { remainingTokens } = extractStakes(normalizeTranscript(transcript));
  return extractVenue(remainingTokens, transcript).venue?.value ?? null;
}

it.each([
  ['Played at the River Club tonight', 'River Club'],
  ['played at river club bought in 500', 'river club'],
  ['Harbour Room, two-five', 'Harbour Room'],
  ['Just got home from Stonebridge', 'Stonebridge'],
  ['1/2 at elk run casino', 'elk run casino'],
  ['at lucky 7 card room 1/2', 'lucky 7 card room'],
  ['We were at the Crown and Anchor and I won', 'Crown and Anchor'],
  ["One-two at Dave's place", "Dave's place"],
  ['Played at Copper creek casino', 'Copper creek casino'],
  ['Played 2/5 At Lumen Club', 'Lumen Club'],
  ['Third session this week at Calloway', 'Calloway'],
  ['Moss Casino was dead tonight, only one table', 'Moss Casino'],
  ['Drove ninety miles to Coyote Wells', 'Coyote Wells'],
  ['Played at Namsan Holdem Pub', 'Namsan Holdem Pub'],
  ['thursday night cresthaven 1/3', 'cresthaven'],
  ['Three bills to the good at Copperhead', 'Copperhead'],
  ['PLAYED AT THE TIN ROOF', 'TIN ROOF'],
  ['Played at 台北撲克協會, 25/50', '台北撲克協會'],
])('in "%s" finds %s', (transcript, expectedVenue) => {
  expect(readVenue(transcript)).toBe(expectedVenue);
});

it.each([
  'I played at the Emerald Room, no wait, the River Club',
  'Usually I go to the Emerald Room, but I played at River Club',
  'The Emerald Room was dead, so I went to River Club',
  'Had dinner at Luigi’s, then 2/5 at River Club',
])('selects the venue that was played in "%s"', (transcript) => {
  expect(readVenue(transcript)).toBe('River Club');
});

it.each([
  'played at the casino',
  'I was at the table until midnight',
  'Great session with Mike and Jenny',
  'I got mad at Pete',
])('finds no venue in "%s"', (transcript) => {
  expect(readVenue(transcript)).toBeNull();
});
