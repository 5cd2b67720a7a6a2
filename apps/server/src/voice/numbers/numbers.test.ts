import { describe, expect, it } from 'vitest';
import { getValues, tokenizeText } from '../text/tokens.ts';
import { parseCardinals } from './cardinals.ts';
import { mergeDigitGroups } from './digitGroups.ts';
import { findCurrency, mergeMonetaryUnits } from './monetaryUnits.ts';

const parseNumbers = (text: string) => mergeMonetaryUnits(parseCardinals(tokenizeText(text)));

describe('parseCardinals', () => {
  it.each([
    ['eighty-five', 85],
    ['twelve hundred', 1200],
    ['a hundred and forty', 140],
    ['thirty-three thousand five hundred', 33_500],
    ['$1,240', 1240],
    ['1.2k', 1200],
    ['€1.150', 1150],
    ['1.125 million', 1_125_000],
    ['four thousand two', 4200],
    ['four thousand and two', 4002],
    ['three hundred and ten of it', 310],
    ['9 hundred', 900],
    ['a grand', 1000],
    ['a grand and a half', 1500],
    ['two bills', 200],
    ['three dimes', 3000],
    ['half a million', 500_000],
    ['one point three five million', 1_350_000],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(getValues(parseNumbers(text))).toEqual([expectedValue]);
  });

  it.each([
    ['two five', [2, 5]],
    ['two hundred five hundred', [200, 500]],
    ['five hundred one thousand', [500, 1000]],
    ['five hundred and two hours later', [500, 2]],
    ['two hundred and one good fold', [200, 1]],
  ])('keeps the two numbers of "%s" apart', (text, expectedValues) => {
    expect(getValues(parseNumbers(text))).toEqual(expectedValues);
  });
});

describe('mergeDigitGroups', () => {
  it.each([
    ['two fifty', 250],
    ['three oh five', 305],
    ['12:40', 1240],
    ['one twenty K', 120_000],
    ['forty dollars and fifty cents', 40.5],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(getValues(mergeDigitGroups(parseNumbers(text)))).toEqual([expectedValue]);
  });
});

describe('findCurrency', () => {
  it.each([
    ['€100', 'EUR'],
    ['HK$120,000', 'HKD'],
    ['twenty thousand NT', 'TWD'],
    ['2 million won', 'KRW'],
    ['in for 500 won 200', null],
    ['$500', null],
    ['100 euros and 5000 yen', null],
  ])('in "%s" finds %s', (text, expectedCurrency) => {
    expect(findCurrency(parseNumbers(text))).toBe(expectedCurrency);
  });
});
