'worklet';

/** Sums over deals, indexed by the number of players who share hero's pot; 0 if hero loses. */
export interface Tally {
  dealCount: number;
  weightSums: number[];
  squaredWeightSums: number[];
}

export function createTally(playerCount: number): Tally {
  return {
    dealCount: 0,
    weightSums: new Array<number>(playerCount + 1).fill(0),
    squaredWeightSums: new Array<number>(playerCount + 1).fill(0),
  };
}
