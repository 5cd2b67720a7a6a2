import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { parseMatchup } from '../../../../bench/equity/parseMatchup.ts';
import { DECK, SUITS } from '../cards.ts';
import { parseRange } from '../ranges/notation.ts';
import { enumerateDeals } from './enumeration.ts';
import { calculateEquity, calculateEquityInBatches } from './equity.ts';
import { summarizeTallies } from './result.ts';
import { sampleDeals } from './sampling.ts';
import { createScenario } from './scenario.ts';

function buildMatchup(hero, board, opponents) {
  return parseMatchup({ hero, board, opponents });
}

function repeatRange(notation, opponentCount) {
  return new Array(opponentCount).fill(notation);
}

const ACES_AGAINST_RANDOM = buildMatchup('AhAs', '', ['random']);
const DRY_RIVER = '9d7c4h3s2d';

describe('exact equity', () => {
  it.each([
    ['a winning hand', 'KhKs', DRY_RIVER, ['QQ'], 1, 0],
    ['each combo once', 'KhKs', DRY_RIVER, ['AA, AQs'], 0.4, 0],
    ['weights', 'KhKs', DRY_RIVER, ['AA:0.25, QQ'], 0.8, 0],
    ['combos that hero blocks', 'AhKs', DRY_RIVER, ['AA, AQs'], 0.5, 0],
    ['combos that another opponent blocks', 'KhKs', DRY_RIVER, ['AA, JJ', 'AhQh'], 2 / 3, 0],
    ['a two-way tie', 'KhKs', DRY_RIVER, ['KK'], 0.5, 1],
    ['a three-way tie', '2c2d', 'AsKsQsJsTs', ['33', '44'], 1 / 3, 1],
    ['two outs on the turn', 'KhKs', '9d7c4h2s', ['AhAs'], 2 / 44, 0],
  ])('counts %s', (_, hero, board, opponents, expectedEquity, expectedTieProbability) => {
    expect(calculateEquity(buildMatchup(hero, board, opponents))).toMatchObject({
      equity: expect.closeTo(expectedEquity, 12),
      tieProbability: expectedTieProbability,
      standardError: 0,
      isExact: true,
    });
  });

  it.each([
    ['9d7c4h', 'AhAs', 990],
    ['9d7c4h2s', 'random', 45_540],
    [DRY_RIVER, 'random', 990],
  ])('enumerates %s against %s in %i deals', (board, opponent, dealCount) => {
    expect(calculateEquity(buildMatchup('KhKs', board, [opponent]))).toMatchObject({
      isExact: true,
      dealCount,
    });
  });
});

describe('sampled equity', () => {
  it.each([
    [1, 0.852],
    [5, 0.492],
    [9, 0.311],
  ])('gives aces against %i random hands %f', (opponentCount, expectedEquity) => {
    const result = calculateEquity(buildMatchup('AhAs', '', repeatRange('random', opponentCount)));

    expect(Math.abs(result.equity - expectedEquity)).toBeLessThan(4 * result.standardError);
  });

  it.each([
    [undefined, 20_000],
    [7001, 7001],
  ])('runs dealCount %s as %i deals', (dealCount, expectedCount) => {
    expect(calculateEquity({ ...ACES_AGAINST_RANDOM, dealCount })).toMatchObject({
      dealCount: expectedCount,
      isExact: false,
    });
  });

  it('repeats its result for the same query', () => {
    expect(calculateEquity(ACES_AGAINST_RANDOM)).toEqual(calculateEquity(ACES_AGAINST_RANDOM));
  });

  it.each([
    ['random hands', buildMatchup('AhAs', '', ['random', 'random'])],
    ['overlapping ranges', buildMatchup('JhJs', '', repeatRange('QQ+, AK, 55', 5))],
  ])('reports the spread between seeds as its standard error against %s', (_, matchup) => {
    const results = Array.from({ length: 200 }, (_, seed) =>
      calculateEquity({ ...matchup, seed, dealCount: 500 }),
    );
    const calculateMean = (getValue) =>
      results.reduce((sum, result) => sum + getValue(result), 0) / results.length;
    const meanEquity = calculateMean(({ equity }) => equity);
    const spread = Math.sqrt(calculateMean(({ equity }) => (equity - meanEquity) ** 2));

    expect(Math.abs(spread / calculateMean(({ standardError }) => standardError) - 1)).toBeLessThan(
      0.15,
    );
  });
});

describe('sampling against enumeration', () => {
  function expectSampleToMatch(scenario, exactTally) {
    const exact = summarizeTallies([exactTally], { isExact: true });
    const sample = summarizeTallies([sampleDeals(scenario, 10_000, 1)], { isExact: false });
    expect(Math.abs(sample.equity - exact.equity)).toBeLessThan(4 * sample.standardError + 1e-3);
  }

  it.each([
    ['a range that blocks another', 'KhKs', DRY_RIVER, ['AA, QQ', 'AJs', 'ATs']],
    [
      'ranges that use every card',
      '8h8s',
      '9d7c4h3s',
      ['AA, 55', 'KK+', 'KK+', 'KK, 55', 'AhAs, 5h5s', 'KK+, 55'],
    ],
    [
      'a shared combo with rare alternatives',
      'KhKs',
      DRY_RIVER,
      ['AhQh, 99:0.001', 'AhQh, 88:0.001'],
    ],
    ['wide ranges', 'Ah9s', DRY_RIVER, ['6%', '8%', '5%']],
    ['a range and a random hand', 'Ah9s', '9d7h4h3s', ['random', 'QQ+, AKs']],
  ])('has no bias for %s', (_, hero, board, opponents) => {
    const scenario = createScenario(buildMatchup(hero, board, opponents));

    expectSampleToMatch(scenario, enumerateDeals(scenario, Infinity));
  });

  it.each(SUITS)('ranks flushes and straight flushes of suit %s', (suit) => {
    const matchup = buildMatchup(`J${suit}2${suit}`, `9${suit}8${suit}7${suit}`, ['A3s, 65s, 43s']);
    const scenario = createScenario(matchup);

    expectSampleToMatch(scenario, enumerateDeals(scenario, Infinity));
  });

  it('has no bias for random overlapping ranges', async () => {
    const terms = ['AA', 'KK:0.3', 'QQ', 'AKs', 'AQs:0.1', 'KQs', 'A5s', '55', 'AKo:0.5'];
    const rangeArbitrary = fc
      .subarray(terms, { minLength: 2, maxLength: 3 })
      .map((selectedTerms) => parseRange(selectedTerms.join()));

    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray([...DECK], { minLength: 6, maxLength: 7 }),
        fc.array(rangeArbitrary, { minLength: 2, maxLength: 4 }),
        async (cards, opponentRanges) => {
          const scenario = createScenario({
            heroCards: cards.slice(0, 2),
            board: cards.slice(2),
            opponentRanges,
          });
          const exactTally = enumerateDeals(scenario, Infinity);
          fc.pre(exactTally.dealCount > 0);
          expectSampleToMatch(scenario, exactTally);
        },
      ),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('tightly overlapping ranges', () => {
  it.each([
    [repeatRange('QQ+', 6)],
    [repeatRange('TT+', 9)],
    [repeatRange('Ax, Kx, 22', 9)],
    [[...repeatRange('Ax', 4), ...repeatRange('QQ+, AK', 4)]],
    [[...repeatRange('AA, 22:0.001', 4), 'random']],
  ])('deals %j', (opponents) => {
    const query = { ...buildMatchup('7h6h', '', opponents), dealCount: 2000 };

    expect(calculateEquity(query).standardError).toBeLessThan(0.04);
  });
});

describe('invalid queries', () => {
  it.each([
    ['AhKh', 'Ah7c2d', ['random'], { type: 'duplicateCard', card: 'Ah' }],
    ['AhKh', '', ['random', 'AhQd'], { type: 'blockedRange', opponentIndex: 1 }],
    ['KhKs', 'Kd7c2h', ['KK'], { type: 'blockedRange', opponentIndex: 0 }],
    ['7h6h', '', [''], { type: 'blockedRange', opponentIndex: 0 }],
    ['7h6h', '', ['AsKs', 'AsQs'], { type: 'overlappingRanges' }],
    ['7h6h', DRY_RIVER, repeatRange('AA', 3), { type: 'overlappingRanges' }],
    ['7h6h', '', repeatRange('JJ+', 9), { type: 'overlappingRanges' }],
    ['AhKh', '', repeatRange('TT+', 9), { type: 'overlappingRanges' }],
    ['7h6h', DRY_RIVER, repeatRange('Ax, Kx', 9), { type: 'overlappingRanges' }],
  ])('names the conflict of %s on "%s" against %j', (hero, board, opponents, conflict) => {
    expect(() => calculateEquity(buildMatchup(hero, board, opponents))).toThrow(
      expect.objectContaining({ conflict }),
    );
  });

  it.each([
    [{ board: ['2c', '3c'] }, 'board.length (2) must be 0, 3, 4 or 5'],
    [{ opponentRanges: [] }, 'opponentRanges.length (0) must be in [1, 9]'],
    [
      { opponentRanges: repeatRange('random', 10).map(parseRange) },
      'opponentRanges.length (10) must be in [1, 9]',
    ],
    [
      { opponentRanges: [parseRange('random').fill(NaN)] },
      'opponentRanges[0] must hold 1326 finite weights >= 0',
    ],
    [{ dealCount: 0 }, 'dealCount (0) must be a positive integer'],
  ])('refuses malformed query %#', (overrides, expectedMessage) => {
    expect(() => calculateEquity({ ...ACES_AGAINST_RANDOM, ...overrides })).toThrow(
      expectedMessage,
    );
  });
});

describe('calculateEquityInBatches', () => {
  const runWorklet = async (worklet, ...workletArguments) => worklet(...workletArguments);

  it('returns the result of calculateEquity', async () => {
    const result = await calculateEquityInBatches(ACES_AGAINST_RANDOM, { runWorklet });

    expect(result).toEqual(calculateEquity(ACES_AGAINST_RANDOM));
  });

  it('reports progress after each batch', async () => {
    const onProgress = vi.fn();

    await calculateEquityInBatches(ACES_AGAINST_RANDOM, { runWorklet, onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75], [1]]);
  });

  it('stops after the batch during which it is aborted', async () => {
    const controller = new AbortController();
    const onProgress = vi.fn(() => controller.abort());

    await expect(
      calculateEquityInBatches(ACES_AGAINST_RANDOM, {
        runWorklet,
        onProgress,
        signal: controller.signal,
      }),
    ).rejects.toMatchObject({ name: 'AbortError' });
    expect(onProgress).toHaveBeenCalledOnce();
  });
});
