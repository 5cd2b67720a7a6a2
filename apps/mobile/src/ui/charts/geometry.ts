import type { ValueRange } from './valueAxis.ts';

/** The space around a plot that keeps a dot on its edge from being clipped. */
export const PLOT_INSET = 8;

export interface ChartPoint {
  /** Milliseconds. Never decreases along a series; two points may share a time. */
  time: number;
  value: number;
  /** Draws a gold dot on the point. */
  isMarked?: boolean;
}

export interface Position {
  x: number;
  y: number;
}

/** Maps range to the plot's height less PLOT_INSET at each end, as wagmi-charts' yGutter does. */
export function scaleValue(value: number, { min, max }: ValueRange, height: number): number {
  const fraction = max > min ? (max - value) / (max - min) : 0.5;
  return PLOT_INSET + fraction * (height - 2 * PLOT_INSET);
}

/** Spaces points by time, or evenly if they all have the same time. */
export function positionPoints<Point extends ChartPoint>(
  points: readonly Point[],
  range: ValueRange,
  width: number,
  height: number,
): (Point & Position)[] {
  const startTime = points[0]?.time ?? 0;
  const timeSpan = (points.at(-1)?.time ?? 0) - startTime;
  return points.map((point, index) => {
    const fraction =
      timeSpan > 0 ? (point.time - startTime) / timeSpan : index / Math.max(1, points.length - 1);
    return { ...point, x: fraction * width, y: scaleValue(point.value, range, height) };
  });
}

/** Returns the `points` attribute of an SVG polyline or polygon. */
export function formatSvgPoints(positions: readonly Position[]): string {
  return positions.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`).join(' ');
}
