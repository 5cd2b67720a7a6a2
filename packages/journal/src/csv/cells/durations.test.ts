import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/duration.ts';
import { inferDurationUnit, parseDuration } from './durations.ts';

describe('parseDuration', () => {
  it.each([
    '5.5',
    '5,5',
    '5:30',
    '05:30:00',
    '5h 30m',
    '5h30',
    '5.5 hrs',
    '330 min',
    '5 hours and 30 minutes',
    'PT5H30M',
    '5小時30分',
  ])('reads %s as 330 minutes', (text) => {
    expect(parseDuration(text, HOUR_MS)).toBe(330 * MINUTE_MS);
  });

  it.each(['all night', '-2', '5-6', '5 hands', '1 day 2:00', '1e999'])('rejects %s', (text) => {
    expect(parseDuration(text, HOUR_MS)).toBeNull();
  });
});

describe('inferDurationUnit', () => {
  it.each([
    [['4', '6.5', '30'], HOUR_MS],
    [['20', '240', '330'], MINUTE_MS],
    [['14400', '19800'], SECOND_MS],
  ])('for %j returns %d ms', (cells, expected) => {
    expect(inferDurationUnit(cells, DAY_MS)).toBe(expected);
  });
});
