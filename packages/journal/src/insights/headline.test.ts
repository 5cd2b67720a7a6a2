import { describe, expect, it } from 'vitest';
import type { GroupComparison } from './groupComparison.ts';
import { formatHeadline } from './headline.ts';

const COMPARISON: GroupComparison = {
  best: { label: 'Friday', rate: 3812, sampleSize: 40, standardError: 900 },
  worst: { label: 'Monday', rate: -3100, sampleSize: 13, standardError: 900 },
  unit: 'hour',
  isSignificant: true,
  hasExcludedGroups: false,
};

function formatWeekdayHeadline(overrides: Partial<GroupComparison> = {}) {
  return formatHeadline({ ...COMPARISON, ...overrides }, 'weekday', 'USD');
}

describe('formatHeadline', () => {
  it('states a significant difference', () => {
    expect(formatWeekdayHeadline()).toEqual({
      title: 'Fridays pay you best',
      detail: '+$38 an hour, against −$31 for Mondays.',
    });
  });

  it('names both groups but makes no claim within noise', () => {
    expect(formatWeekdayHeadline({ isSignificant: false })).toEqual({
      title: 'Too early to tell',
      detail:
        'Fridays did best (+$38 an hour) and Mondays did worst (−$31). That gap could still be luck.',
    });
  });

  it('does not say that a losing group pays', () => {
    const { title } = formatWeekdayHeadline({ best: { ...COMPARISON.best, rate: -100 } });
    expect(title).toBe('Fridays cost you least');
  });

  it('names no best group if the rates are equal', () => {
    const best = { ...COMPARISON.best, rate: -3100 };
    expect(formatWeekdayHeadline({ best, isSignificant: false }).detail).toBe(
      'Fridays and Mondays are level at −$31 an hour.',
    );
  });

  it('says that small groups are excluded', () => {
    expect(formatWeekdayHeadline({ hasExcludedGroups: true }).detail).toBe(
      '+$38 an hour, against −$31 for Mondays, of those with 3 or more sessions.',
    );
  });

  it('says what to log without a comparison', () => {
    expect(formatHeadline(null, 'venue', 'USD').detail).toBe(
      'Log sessions at two different venues to see which pay you best.',
    );
  });
});
