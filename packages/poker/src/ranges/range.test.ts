import { describe, expect, it } from 'vitest';
import { parseRange } from './notation.ts';
import {
  countCombos,
  createTopPercentRange,
  getHandClassWeight,
  getTopHandClasses,
  removeBlockedCombos,
  setHandClassWeight,
} from './range.ts';

describe('top-percent ranges', () => {
  it('starts with the strongest hands', () => {
    expect(getTopHandClasses(3)).toEqual(['AA', 'KK', 'QQ', 'JJ', 'TT', 'AKs', '99']);
  });

  it.each([1, 5, 20, 50, 99])('holds within half a hand class of %i percent', (percent) => {
    const comboCount = countCombos(createTopPercentRange(percent));

    expect(Math.abs(comboCount - 13.26 * percent)).toBeLessThanOrEqual(6);
  });
});

describe('hand class weights', () => {
  it('averages the weights of the combos', () => {
    expect(getHandClassWeight(parseRange('AhKh'), 'AKs')).toBe(0.25);
  });

  it('sets every combo of the class', () => {
    expect(setHandClassWeight(parseRange('AA, AhKh'), 'AKs', 1)).toEqual(parseRange('AA, AKs'));
  });
});

describe('removeBlockedCombos', () => {
  it('removes the combos that hold a dead card', () => {
    expect(removeBlockedCombos(parseRange('AA'), ['Ah', 'As'])).toEqual(parseRange('AcAd'));
  });
});
