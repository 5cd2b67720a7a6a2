import { formatAmount, formatMoney } from '../money.ts';
import { groupDigits } from '../numberFormat.ts';
import type { SessionValues } from './session.ts';

export const DEFAULT_GAME = 'NLH';
export const TOURNAMENT_GAME = 'Tournament';
export const GAME_PRESETS = [
  DEFAULT_GAME,
  'PLO',
  'PLO5',
  'Limit',
  'Short deck',
  'Mixed',
  TOURNAMENT_GAME,
];

/** Returns whether game, which is free text, names no-limit hold'em. */
export function isNoLimitHoldem(game: string): boolean {
  const letters = game.toLowerCase().replace(/[^a-z]/g, '');
  return /^(nl|nlh|nlhe|nolimit|(nl|nolimit)?(texas)?holdem(nl|nolimit)?)$/.test(letters);
}

/** Returns null for a tournament, whose blinds are chips and say nothing about its profit. */
export function getCashBigBlind({
  game,
  bigBlind,
}: Pick<SessionValues, 'game' | 'bigBlind'>): number | null {
  return game === TOURNAMENT_GAME ? null : bigBlind;
}

/** Returns "2/5" or "0.50/1", or an empty string if the big blind is unknown. */
export function formatStakes({
  smallBlind,
  bigBlind,
  currency,
}: Pick<SessionValues, 'smallBlind' | 'bigBlind' | 'currency'>): string {
  if (bigBlind === null) return '';
  return [smallBlind, bigBlind]
    .filter((blind) => blind !== null)
    .map((blind) => groupDigits(formatAmount(blind, currency)))
    .join('/');
}

/** Returns "2/5 NLH", leaving out what is unknown. */
export function formatStakesAndGame(
  session: Pick<SessionValues, 'smallBlind' | 'bigBlind' | 'currency' | 'game'>,
): string {
  return `${formatStakes(session)} ${session.game}`.trim();
}

/** Returns "$2 / $5", leaving out a blind that is unknown. */
export function formatBlinds({
  smallBlind,
  bigBlind,
  currency,
}: Pick<SessionValues, 'smallBlind' | 'bigBlind' | 'currency'>): string {
  const knownBlinds = [smallBlind, bigBlind].filter((blind) => blind !== null);
  return knownBlinds.map((blind) => formatMoney(blind, currency)).join(' / ');
}
