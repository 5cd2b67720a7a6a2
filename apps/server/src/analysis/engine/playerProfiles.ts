import type { OpponentType } from '@poker-journal/poker/hand/hand';

/** How a player differs from the engine's own strategy. */
export interface PlayerProfile {
  /** Multiplies the share of hands raised preflop. */
  preflopRaiseFactor: number;
  /** Multiplies the odds of limping or calling preflop. */
  preflopCallFactor: number;
  /** Added to the equity that a postflop value bet or raise needs. */
  valueEquityOffset: number;
  /** Multiplies the number of postflop bluffs. */
  bluffFactor: number;
  /** Multiplies the equity that a postflop call needs. */
  callEquityFactor: number;
}

/** A player without a type calls more than theory does before the flop. */
const DEFAULT_PROFILE: PlayerProfile = {
  preflopRaiseFactor: 1,
  preflopCallFactor: 1.6,
  valueEquityOffset: 0,
  bluffFactor: 1,
  callEquityFactor: 1,
};

const PROFILES_BY_TYPE: Record<OpponentType, PlayerProfile> = {
  tight: {
    preflopRaiseFactor: 0.6,
    preflopCallFactor: 0.9,
    valueEquityOffset: 0.03,
    bluffFactor: 0.6,
    callEquityFactor: 1.2,
  },
  loose: {
    preflopRaiseFactor: 1.3,
    preflopCallFactor: 4,
    valueEquityOffset: -0.02,
    bluffFactor: 1.1,
    callEquityFactor: 0.7,
  },
  passive: {
    preflopRaiseFactor: 0.5,
    preflopCallFactor: 2.5,
    valueEquityOffset: 0.05,
    bluffFactor: 0.35,
    callEquityFactor: 0.85,
  },
  aggressive: {
    preflopRaiseFactor: 1.6,
    preflopCallFactor: 1.8,
    valueEquityOffset: -0.04,
    bluffFactor: 1.6,
    callEquityFactor: 0.95,
  },
};

export function getPlayerProfile(type: OpponentType | null): PlayerProfile {
  return type === null ? DEFAULT_PROFILE : PROFILES_BY_TYPE[type];
}
