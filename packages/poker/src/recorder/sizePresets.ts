import { getLegalActions } from '../betting/legalActions.ts';
import { getPot, type BettingState } from '../betting/state.ts';

export interface SizePreset {
  label: string;
  raiseTo: number;
}

const POT_FRACTIONS = [
  { label: '⅓ pot', fraction: 1 / 3 },
  { label: '½ pot', fraction: 1 / 2 },
  { label: '¾ pot', fraction: 3 / 4 },
  { label: 'Pot', fraction: 1 },
];
const OPEN_MULTIPLES = [2, 3, 4, 5];
const LIMPED_POT_MULTIPLES = [4, 5, 6, 8];
const RAISE_MULTIPLES = [2.5, 3, 4, 5];

function getMultiples(state: BettingState): number[] {
  if (state.street !== 'preflop' || state.currentBet > state.bigBlind) return RAISE_MULTIPLES;
  const hasLimper = state.seats.some((seat) => seat.hasActed && !seat.hasFolded);
  return hasLimper ? LIMPED_POT_MULTIPLES : OPEN_MULTIPLES;
}

function listUnroundedSizes(state: BettingState): SizePreset[] {
  if (state.currentBet === 0) {
    const pot = getPot(state);
    return POT_FRACTIONS.map(({ label, fraction }) => ({ label, raiseTo: fraction * pot }));
  }
  return getMultiples(state).map((multiple) => ({
    label: `${multiple}×`,
    raiseTo: multiple * state.currentBet,
  }));
}

/** Returns distinct legal sizes in whole big blinds, then all-in; none if raising is illegal. */
export function listSizePresets(state: BettingState): SizePreset[] {
  const { raiseRange } = getLegalActions(state);
  if (!raiseRange) return [];
  const { bigBlind } = state;
  const presets = listUnroundedSizes(state)
    .map(({ label, raiseTo }) => ({ label, raiseTo: Math.round(raiseTo / bigBlind) * bigBlind }))
    .filter(({ raiseTo }) => raiseTo >= raiseRange.min && raiseTo < raiseRange.max)
    .filter(({ raiseTo }, index, sizes) => raiseTo !== sizes[index + 1]?.raiseTo);
  return [...presets, { label: 'All-in', raiseTo: raiseRange.max }];
}
