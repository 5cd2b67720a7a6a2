import { describe, expect, it } from 'vitest';
import { detectDecimalSeparator, parseNumber } from './numbers.ts';

describe('parseNumber', () => {
  it.each([
    ['1,240.50', 1240.5],
    ['1.240,50 €', 1240.5],
    ['1 240,5', 1240.5],
    ["1'240.50", 1240.5],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['+$200', 200],
    ['-$200', -200],
    ['$-200', -200],
    ['−200', -200],
    ['200-', -200],
    ['($640.00)', -640],
    ['$ (640)', -640],
    ['640 (USD)', 640],
    ['200,-', 200],
    ['$ -', 0],
    ['1.5k', 1500],
    ['30만원', 300_000],
    ['1.75E+05', 175_000],
  ])('reads %s as %d', (text, expected) => {
    expect(parseNumber(text)?.value).toBe(expected);
  });

  it.each(['about 200', '#DIV/0!', 'NaN', '15bb', '50%', '1/2', '200+100', '1,2,3', '12.03.2026'])(
    'rejects %s',
    (text) => {
      expect(parseNumber(text)).toBeNull();
    },
  );

  it.each([
    ['NT$500', 'TWD'],
    ['500 krw', 'KRW'],
    ['500 MOP', 'MOP'],
    ['RM 50', 'MYR'],
    ['£5', 'GBP'],
    ['$5', '$'],
  ])('finds the currency of %s', (text, expected) => {
    expect(parseNumber(text)?.currencyCode).toBe(expected);
  });
});

describe('detectDecimalSeparator', () => {
  it.each([
    [['1,234', '300'], ',', '.'],
    [['1.234', '12,50'], ',', ','],
    [['1.234', '300'], ';', ','],
    [['1.200', '300'], ',', ','],
    [['1.234', '300'], ',', null],
    [['1.234', '12.50'], ',', null],
    [['1,234', '12,50'], ';', null],
  ])('for %j delimited by %s returns %s', (cells, delimiter, expected) => {
    expect(detectDecimalSeparator(cells, delimiter)).toBe(expected);
  });
});
