const MAX_INTERVAL_COUNT = 4;

export interface ValueRange {
  min: number;
  max: number;
}

export interface ValueAxis extends ValueRange {
  /** Round values in ascending order, 0 among them. */
  ticks: number[];
}

/** Returns the smallest integer of the form 1, 2 or 5 × 10^n that is at least minStep. */
function roundUpStep(minStep: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(minStep)));
  return magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
}

/**
 * Returns an axis that includes 0 and values. Only its longer side is extended to a tick, so that a
 * small excursion across 0 does not add an empty interval.
 */
export function buildValueAxis(values: readonly number[]): ValueAxis {
  let min = Math.min(0, ...values);
  let max = Math.max(0, ...values);
  if (min === max) return { min: -1, max: 1, ticks: [0] };

  const step = roundUpStep((max - min) / MAX_INTERVAL_COUNT);
  if (max >= -min) max = Math.ceil(max / step) * step;
  else min = Math.floor(min / step) * step;

  const negativeTickCount = Math.floor(-min / step);
  const tickCount = negativeTickCount + 1 + Math.floor(max / step);
  const ticks = Array.from({ length: tickCount }, (_, index) => (index - negativeTickCount) * step);
  return { min, max, ticks };
}
