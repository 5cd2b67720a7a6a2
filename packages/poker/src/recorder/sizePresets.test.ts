import { describe, expect, it } from 'vitest';
import { buildState, PREFLOP_SCRIPT } from '../../../../test/support/builders/handBuilders.ts';
import { listSizePresets } from './sizePresets.ts';

describe('listSizePresets', () => {
  it.each([
    ['an open', '', [1000, 1500, 2000, 2500, 50_000]],
    ['a raise over a limper', 'c', [2000, 2500, 3000, 4000, 50_000]],
    ['a re-raise', '1500', [4000, 4500, 6000, 7500, 50_000]],
    ['a bet into $107', PREFLOP_SCRIPT, [3500, 5500, 8000, 10_500, 45_000]],
    ['a bet into $10, without duplicates', 'f f f f f f c c', [500, 1000, 49_500]],
    ['a raise that the stack limits', '15000', [37_500, 45_000, 50_000]],
    ['a seat that cannot raise', '50000', []],
  ])('offers whole big blinds for %s', (_, script, expectedSizes) => {
    expect(listSizePresets(buildState(script)).map(({ raiseTo }) => raiseTo)).toEqual(
      expectedSizes,
    );
  });
});
