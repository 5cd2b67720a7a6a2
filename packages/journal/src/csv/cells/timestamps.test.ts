import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../time/duration.ts';
import { detectDateOrder, parseTimestamp } from './timestamps.ts';

const MARCH_14 = Date.UTC(2026, 2, 14);

describe('parseTimestamp', () => {
  it.each([
    '2026-03-14',
    '2026/3/14',
    '20260314',
    '14.03.2026',
    '14.03.26',
    '14/3/26',
    '14-Mar-26',
    'Saturday, March 14th, 2026',
    '14. März 2026',
    '14 de marzo de 2026',
    '2026年3月14日',
    '2026. 3. 14.',
    '46095',
  ])('reads the date %s', (text) => {
    expect(parseTimestamp(text, 'dayFirst')).toEqual({
      date: MARCH_14,
      timeOfDayMs: null,
      zone: null,
    });
  });

  it.each([
    ['19:30', 19.5],
    ['7:30 PM', 19.5],
    ['7:30:00 p.m.', 19.5],
    ['7.30pm', 19.5],
    ['7pm', 19],
    ['12:30 AM', 0.5],
    ['12 PM', 12],
    ['19h30', 19.5],
    ['19.30 Uhr', 19.5],
    ['1930', 19.5],
    ['下午7:30', 19.5],
    ['0.8125', 19.5],
  ])('reads the time %s', (text, hours) => {
    const expected = { date: null, timeOfDayMs: hours * HOUR_MS, zone: null };
    expect(parseTimestamp(text, 'dayFirst')).toEqual(expected);
  });

  it.each([
    ['03/14/2026 19:30:00', null],
    ['Mar 14, 2026 at 7:30 PM', null],
    ['Sat Mar 14 19:30:00 EDT 2026', null],
    ['46095.8125', null],
    ['2026-03-14T19:30:00+08:00', 480],
    ['2026-03-14 19:30:00 -0430', -270],
    ['2026-03-14T19:30:00.000Z', 'utc'],
    ['1773516600', 'utc'],
  ])('reads the date and time %s', (text, zone) => {
    const expected = { date: MARCH_14, timeOfDayMs: 19.5 * HOUR_MS, zone };
    expect(parseTimestamp(text, 'monthFirst')).toEqual(expected);
  });

  it.each(['00/00/00', '2026-02-30', 'Mar 14', '25:00', 'yesterday'])('rejects %s', (text) => {
    expect(parseTimestamp(text, 'dayFirst')).toBeNull();
  });
});

describe('detectDateOrder', () => {
  it.each([
    [['03/04/2026', '13/04/2026'], 'dayFirst'],
    [['03/04/2026', '4/13/26 7:00 PM'], 'monthFirst'],
    [['03/04/2026', '05/06/2026'], null],
    [['13/04/2026', '04/13/2026'], null],
  ])('for %j returns %s', (cells, expected) => {
    expect(detectDateOrder(cells).dateOrder).toBe(expected);
  });

  it('needs no answer if both orders give the same dates', () => {
    expect(detectDateOrder(['03/03/2026', '2026-04-05']).dateOrder).not.toBeNull();
  });
});
