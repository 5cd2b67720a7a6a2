export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function multiplyValues(values: readonly number[]): number {
  return values.reduce((product, value) => product * value, 1);
}

/** A smooth step from 0 to 1 that is 0.5 at a margin of 0 and 0.73 at a margin of width. */
export function calculateLogistic(margin: number, width: number): number {
  return 1 / (1 + Math.exp(-margin / width));
}

/** Returns the log odds of a share in [0, 1]. */
export function calculateLogit(share: number): number {
  return Math.log(share / (1 - share));
}

/** Multiplies the odds of share by factor, so that the result stays below 1. */
export function scaleOdds(share: number, factor: number): number {
  return (share * factor) / (1 - share + share * factor);
}
