import { expect, it } from 'vitest';
import { matchVenueName } from './venueMatch.ts';

it.each([
  ['river club', 'The River Club'],
  ['Harbor Room', 'Harbour Room'],
  ['daves place', 'Dave’s Place'],
  ['crown and anchor', 'Crown & Anchor'],
  ['Casino Barriere', 'Casino Barrière'],
  ['Aria', 'Aria Poker Room'],
  ['Wynn casino', 'Wynn'],
])('matches "%s" to the known venue %s', (spokenName, knownName) => {
  expect(matchVenueName(spokenName, ['Lakeside', knownName])).toBe(knownName);
});

it('keeps a name that differs from a known one in its kind of venue', () => {
  expect(matchVenueName('River Casino', ['River Club'])).toBe('River Casino');
});

it('keeps a name that is short for two known venues', () => {
  expect(matchVenueName('River', ['River Club', 'River Casino'])).toBe('River');
});

it('capitalizes a new name', () => {
  expect(matchVenueName('ace of spades', [])).toBe('Ace of Spades');
});
