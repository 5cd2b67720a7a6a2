import { describe, expect, it } from 'vitest';
import { positionPoints } from './geometry.ts';

function listHorizontalPositions(times: number[]) {
  const points = times.map((time) => ({ time, value: 0 }));
  return positionPoints(points, { min: 0, max: 1 }, 100, 50).map(({ x }) => x);
}

describe('positionPoints', () => {
  it('spaces points by time', () => {
    expect(listHorizontalPositions([10, 11, 11, 20])).toEqual([0, 10, 10, 100]);
  });

  it('spaces points evenly if all have the same time', () => {
    expect(listHorizontalPositions([10, 10, 10])).toEqual([0, 50, 100]);
  });
});
