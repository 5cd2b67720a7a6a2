import { getSprAfterCall, type Situation } from '../situation.ts';
import type { ComboStrength } from './comboStrength.ts';

/** The share of its equity that a medium or weak hand keeps while later bets can force it out. */
const SHOWDOWN_REALIZATION = { inPosition: 0.78, outOfPosition: 0.68 };
/** What a very strong hand wins, as a multiple of its share of the present pot. */
const NUT_REALIZATION = { inPosition: 1.6, outOfPosition: 1.35 };
/** Each opponent still to act may raise, or call with a better hand. */
const PENDING_OPPONENT_FACTOR = 0.88;
/** The stack-to-pot ratio from which later betting has its full effect. */
const FULL_EFFECT_SPR = 1;

/** Returns the share of the pot that a call wins, given position, implied odds and later bets. */
export function calculateRealizedEquity(
  { equity, nutEquity }: Pick<ComboStrength, 'equity' | 'nutEquity'>,
  situation: Situation,
): number {
  const position = situation.isInPosition ? 'inPosition' : 'outOfPosition';
  const showdownEquity = (equity - nutEquity) * PENDING_OPPONENT_FACTOR ** situation.pendingCount;
  const finalEquity = showdownEquity + nutEquity;
  if (situation.street === 'river') return finalEquity;

  const deepEquity =
    showdownEquity * SHOWDOWN_REALIZATION[position] + nutEquity * NUT_REALIZATION[position];
  const depth = Math.min(1, getSprAfterCall(situation) / FULL_EFFECT_SPR);
  return Math.min(1, finalEquity + depth * (deepEquity - finalEquity));
}
