/** Returns the equity at which a call breaks even. potBeforeCall includes the bet faced. */
export function calculatePotOdds(potBeforeCall: number, callAmount: number): number {
  return callAmount / (potBeforeCall + callAmount);
}

/** Returns the minimum defence frequency. potBeforeBet excludes betAmount. */
export function calculateMdf(potBeforeBet: number, betAmount: number): number {
  return potBeforeBet / (potBeforeBet + betAmount);
}

/** Returns the expected value of a call, relative to a fold, if there is no further betting. */
export function calculateCallEv(equity: number, potBeforeCall: number, callAmount: number): number {
  return equity * (potBeforeCall + callAmount) - callAmount;
}
