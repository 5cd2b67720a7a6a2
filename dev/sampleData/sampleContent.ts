import type { GameSetup } from '@poker-journal/journal/sessions/presets';
import { getTagByLabel } from '@poker-journal/journal/tags/catalogue';

export interface SampleGame extends GameSetup {
  smallBlind: number;
  bigBlind: number;
  buyIn: number;
}

export const RIVER_CLUB: SampleGame = {
  venueName: 'River Club',
  game: 'NLH',
  currency: 'USD',
  smallBlind: 200,
  bigBlind: 500,
  buyIn: 50_000,
};

/** A game that is listed twice is played twice as often. */
export const REGULAR_GAMES: [SampleGame, ...SampleGame[]] = [
  RIVER_CLUB,
  RIVER_CLUB,
  RIVER_CLUB,
  { ...RIVER_CLUB, venueName: 'Harbour Room' },
  { ...RIVER_CLUB, venueName: 'Harbour Room', smallBlind: 100, bigBlind: 300, buyIn: 30_000 },
  { ...RIVER_CLUB, venueName: 'Home game', smallBlind: 100, bigBlind: 200, buyIn: 20_000 },
  {
    ...RIVER_CLUB,
    venueName: 'The Lantern',
    game: 'PLO',
    smallBlind: 100,
    bigBlind: 200,
    buyIn: 40_000,
  },
];

export const TRIP_GAME: SampleGame = {
  venueName: '台北撲克協會',
  game: 'NLH',
  currency: 'TWD',
  smallBlind: 5000,
  bigBlind: 10_000,
  buyIn: 1_000_000,
};

/** effect is the change of the expected win rate, in big blinds an hour. */
export const HABITS = [
  { label: 'Focused', probability: 0.4, effect: 14 },
  { label: 'Well rested', probability: 0.3, effect: 16 },
  { label: 'Patient', probability: 0.22, effect: 8 },
  { label: 'Value betting well', probability: 0.12, effect: 12 },
  { label: 'Tired', probability: 0.22, effect: -16 },
  { label: 'Tilted', probability: 0.15, effect: -28 },
  { label: 'Chasing losses', probability: 0.15, effect: -22 },
  { label: 'In the zone', probability: 0.1, effect: 2 },
  { label: 'Drinking', probability: 0.015, effect: -20 },
];

export const QUICK_NOTES: [string, ...string[]] = [
  'Seat 4 never bluffs the river',
  'Table got much softer after midnight',
  'The regular on my left 3-bets light',
  'Straddle on most hands',
  'Should have changed tables an hour ago',
];

export const SESSION_NOTES: [string, ...string[]] = [
  '',
  '',
  'Loose, passive table. Bet thinner for value and stopped bluffing the calling stations.',
  'Card dead for two hours, then played too many hands from the blinds.',
];

export function getTagId(label: string): number {
  const tag = getTagByLabel(label);
  if (!tag) throw new RangeError(`label (${label}) is not in the tag catalogue`);
  return tag.id;
}
