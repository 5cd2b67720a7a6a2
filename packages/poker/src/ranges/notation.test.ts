import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCards } from '../cards.ts';
import { COMBOS } from './combos.ts';
import { HAND_CLASSES } from './handClasses.ts';
import { formatRange, parseRange } from './notation.ts';
import { countCombos } from './range.ts';

describe('parseRange', () => {
  it.each([
    ['AA', 6],
    ['AKs', 4],
    ['AKo', 12],
    ['AK', 16],
    ['AhKd', 1],
    ['QQ+, AKs, A2s-A5s, AhKd', 39],
    ['QQ+, KK, AhAs', 18],
    ['AA:0.5', 3],
    ['random', 1326],
    ['100%', 1326],
    ['', 0],
  ])('finds in "%s" %i combos', (notation, expectedCount) => {
    expect(countCombos(parseRange(notation))).toBe(expectedCount);
  });

  it.each([
    ['QQ+', 'QQ,KK,AA'],
    ['KTs+', 'KTs,KJs,KQs'],
    ['AQ+', 'AQs,AQo,AKs,AKo'],
    ['T9s+', 'T9s'],
    ['22-44', '22,33,44'],
    ['44-22', '22,33,44'],
    ['A4s-A2s', 'A2s,A3s,A4s'],
    ['A2-A4s', 'A2s,A3s,A4s'],
    ['KQ-KT', 'KT,KJ,KQ'],
    ['65s-87s', '65s,76s,87s'],
    ['J9o-97o', '97o,T8o,J9o'],
    ['KA', 'AK'],
    ['Axs', 'A2s+'],
    ['Kx', 'K2+,AK'],
    ['XX', 'random'],
    ['any', 'random'],
    ['1%', 'KK+'],
    ['A10s, 1010, 10h9h', 'ATs,TT,Th9h'],
    ['qq+ aks;ahKD,', 'QQ+,AKs,AhKd'],
    ['Ah Kd', 'AhKd'],
    ['AKs AQs', 'AQs+'],
    ['QQ + , A2s – A3s', 'QQ+,A2s,A3s'],
    ['ＱＱ＋，ＡＫ、22', 'QQ+,AK,22'],
    ['AK: 50%', 'AK:0.5'],
    ['QQ+, KK:0', 'QQ,AA'],
  ])('reads "%s" as "%s"', (notation, expandedNotation) => {
    expect(parseRange(notation)).toEqual(parseRange(expandedNotation));
  });

  it.each([
    'A',
    'Ah',
    'AAs',
    'AKx',
    'A1s',
    'AhAh',
    'AhKd+',
    'QQ++',
    'QQ-',
    'A2s-A5o',
    'A2s-K5s',
    'AA-AK',
    '101%',
    'AA:2',
    'AA:',
    'AA:-1',
    ':0.5',
  ])('names the invalid term %s', (term) => {
    expect(() => parseRange(`JJ, ${term}`)).toThrow(expect.objectContaining({ term }));
  });

  it('refuses notation past the length limit', () => {
    expect(() => parseRange('AA,'.repeat(7000))).toThrow(
      'notation.length (21000) must be <= 20000',
    );
  });
});

describe('formatRange', () => {
  it.each([
    ['AA,KK,QQ', 'QQ+'],
    ['A5s,A4s,A3s,A2s', 'A2s-A5s'],
    ['AK,77', '77, AKs, AKo'],
    ['KdAh', 'AhKd'],
    ['AA,KK:0.25,QQ:0.25', 'AA, QQ-KK:0.25'],
    ['100%', 'random'],
  ])('formats "%s" as "%s"', (notation, expectedNotation) => {
    expect(formatRange(parseRange(notation))).toBe(expectedNotation);
  });

  it('returns notation that parses to the same range', async () => {
    const selector = fc.oneof(
      fc.constantFrom(...HAND_CLASSES, '10%', '60%'),
      fc.constantFrom(...COMBOS.map((combo) => formatCards(combo.cards))),
    );
    const term = fc.tuple(selector, fc.constantFrom(0, 0.125, 1)).map((parts) => parts.join(':'));

    await fc.assert(
      fc.asyncProperty(fc.array(term, { maxLength: 80, size: 'max' }), async (terms) => {
        const range = parseRange(terms.join());
        expect(parseRange(formatRange(range))).toEqual(range);
      }),
      { seed: 1 },
    );
  });
});
