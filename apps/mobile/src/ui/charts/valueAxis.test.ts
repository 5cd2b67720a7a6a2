import { describe, expect, it } from 'vitest';
import { buildValueAxis } from './valueAxis.ts';

describe('buildValueAxis', () => {
  it.each([
    ['a small dip below zero', [-600, 9420], { min: -600, max: 10_000, ticks: [0, 5000, 10_000] }],
    ['a losing record', [30, -350], { min: -400, max: 30, ticks: [-400, -300, -200, -100, 0] }],
    ['values far from zero', [500, 900], { min: 0, max: 1000, ticks: [0, 500, 1000] }],
    ['both signs', [-250, 250], { min: -250, max: 400, ticks: [-200, 0, 200, 400] }],
    ['one minor unit', [1], { min: 0, max: 1, ticks: [0, 1] }],
    ['only zeros', [0, 0], { min: -1, max: 1, ticks: [0] }],
  ])('handles %s', (_description, values, expectedAxis) => {
    expect(buildValueAxis(values)).toEqual(expectedAxis);
  });
});
