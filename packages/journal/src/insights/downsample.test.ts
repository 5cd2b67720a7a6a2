import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { downsamplePoints } from './downsample.ts';

type Points = readonly { index: number; value: number }[];

async function assertProperty(
  assertSample: (points: Points, sampled: Points, limit: number) => void,
) {
  const values = fc.array(fc.integer(), { minLength: 1, maxLength: 500, size: 'max' });
  await fc.assert(
    fc.property(values, fc.integer({ min: 4, max: 100 }), (pointValues, limit) => {
      const points = pointValues.map((value, index) => ({ index, value }));
      assertSample(points, downsamplePoints(points, limit), limit);
    }),
    { seed: 1 },
  );
}

function getExtremes(points: Points) {
  const values = points.map(({ value }) => value);
  return [Math.min(...values), Math.max(...values)];
}

describe('downsamplePoints', () => {
  it('returns at most maxPointCount points', async () => {
    await assertProperty((_points, sampled, limit) =>
      expect(sampled.length).toBeLessThanOrEqual(limit),
    );
  });

  it('keeps the minimum and the maximum', async () => {
    await assertProperty((points, sampled) =>
      expect(getExtremes(sampled)).toEqual(getExtremes(points)),
    );
  });

  it('keeps the first and the last point', async () => {
    await assertProperty((points, sampled) =>
      expect([sampled[0], sampled.at(-1)]).toEqual([points[0], points.at(-1)]),
    );
  });

  it('keeps the order', async () => {
    await assertProperty((_points, sampled) =>
      expect(sampled).toEqual(sampled.toSorted((a, b) => a.index - b.index)),
    );
  });
});
