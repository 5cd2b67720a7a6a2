import { expect, it } from 'vitest';
import { formatDuration, formatTimer, MINUTE_MS } from './duration.ts';
import { formatClockTime } from './format.ts';

it.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['19:42', false, '7:42 PM'],
  ['07:42', true, '07:42'],
])(
  'formatClockTime shows %s with uses24HourClock %s as %s',
  (time, uses24HourClock, expectedText) => {
    expect(formatClockTime(Date.parse(`2027-01-22T${time}Z`), uses24HourClock)).toBe(expectedText);
  },
);

it.each([
  [45, '45m'],
  [60, '1h 00m'],
  [1805, '30h 05m'],
])('formatDuration shows %d minutes as %s', (minutes, expectedText) => {
  expect(formatDuration(minutes * MINUTE_MS)).toBe(expectedText);
});

it('formatTimer counts hours past a day', () => {
  expect(formatTimer(108_062_000)).toBe('30:01:02');
});
