import { parseRange } from '@poker-journal/poker/ranges/notation';
import { countCombos } from '@poker-journal/poker/ranges/range';
import { expect, it } from 'vitest';
import { formatEv, formatOpposition, formatShare } from './calculatorText.ts';
import { RANGE_PRESETS } from './range/rangePresets.ts';

it.each([
  [0, '0.0%'],
  [0.0002, '<0.1%'],
  [1 / 3, '33.3%'],
  [0.9998, '>99.9%'],
  [1, '100.0%'],
])('formats the share %f as %s', (share, expectedText) => {
  expect(formatShare(share)).toBe(expectedText);
});

it.each([
  [1003.4, 'USD', '+$10'],
  [-42.2, 'USD', '−$0.42'],
  [0, 'USD', '$0'],
  [1250.6, 'JPY', '+¥1,251'],
])('formats an EV of %f in %s as %s', (ev, currency, expectedText) => {
  expect(formatEv(ev, currency)).toBe(expectedText);
});

it.each([
  [['random'], 'vs 1 random hand'],
  [['JJ+, AK'], 'vs Premium'],
  [['AsKd', 'QQ+', 'random', 'random'], 'vs 1 known hand, 1 range, 2 random hands'],
])('describes the opponents %j as "%s"', (notations, expectedText) => {
  expect(formatOpposition(notations)).toBe(expectedText);
});

it.each(RANGE_PRESETS)('has valid notation for the preset $label', ({ notation }) => {
  expect(countCombos(parseRange(notation))).toBeGreaterThan(0);
});
