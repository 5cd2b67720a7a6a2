import { describe, expect, it } from 'vitest';
import { normalizeTranscript } from '../text/normalize.ts';
import { extractMoney } from './money.ts';

function readMoney(transcript: string, bigBlind = 5) {
  const { buyIn, profit } = extractMoney(normalizeTranscript(transcript), bigBlind);
  return { buyIn: buyIn?.value ?? null, profit: profit?.value ?? null };
}

describe('buy-in', () => {
  it.each([
    ['two bullets of 500', 1000],
    ['bought in for 300, rebought for 200', 500],
    ['bought in for 200 and rebought twice', 600],
    ['bought in for 300, had to rebuy, another 200', 500],
    ['bought in for 200, rebought once, so 400 total', 400],
    ['in for 500 + 500 + 300, out for 1700', 1300],
    ['bought in for 200, busted, came back with 300', 500],
    ['bought in for 400, thought about rebuying', 400],
    ['bought in for 300 and lost 300, then bought in for 200 and lost 200', 500],
    ['lost 500, which was my whole buy-in', 500],
    ['in for 1000, sitting on 1300', 1000],
  ])('totals "%s" as %d', (transcript, expectedBuyIn) => {
    expect(readMoney(transcript).buyIn).toBe(expectedBuyIn);
  });

  it('infers the buy-in from the only amount of that size', () => {
    expect(readMoney('chucked in 500, cashed out 720').buyIn).toBe(500);
  });

  it.each([
    'bought in for 500 and topped up a few times',
    'bought in for 300 and lost 700',
    'bought in for 300, got felted, cashed out 450',
    'the max buy-in is 1000',
    'he bought in for 2000',
  ])('stays blank for "%s"', (transcript) => {
    expect(readMoney(transcript).buyIn).toBeNull();
  });
});

describe('profit', () => {
  it.each([
    ['in for 800, out for 1240', 440],
    ['stuck two bills', -200],
    ['broke even', 0],
    ['down won fifty', -150],
    ['should have quit when I was up 600, in for 500, out for 320', -180],
    ['ended up 190 down', -190],
    ['in for 200 and lost 130 of it', -130],
    ['in for 500 and got felted', -500],
    ['in for 400, up two buy-ins', 800],
    ['won sixty big blinds', 300],
    ['was up 400 but finished down 100', -100],
    ['I won 300, no, I lost 300', -300],
    ['lost 200 with kings, ended up 90', 90],
    ['my friend won 900, I made 140', 140],
    ['up 3000 this month, but tonight I lost 480', -480],
    ['bought in for 300 and lost 300, then bought in for 200 and lost 200', -500],
    ['in for 300, lost everything except 25', -275],
    ['in for 300, cashed out 300 more than that', 300],
    ['in for 300, left with my 300 plus another 120', 120],
    ['two bullets of 600, down a buy-in and a half', -900],
    ['he ran hot and won 600, I was in for 400, out for 370', -30],
  ])('reads "%s" as %d', (transcript, expectedProfit) => {
    expect(readMoney(transcript).profit).toBe(expectedProfit);
  });

  it.each([
    'in for 500, down to 300',
    'won a 400 dollar pot',
    'he bet 150 and I called',
    'cashed out 860',
    'in for 300, cashed out 700, won 200',
    'should have been up 500',
    'made forty an hour',
    'lost 200 on Friday and tonight was no better',
    'lost 400 on a bad beat',
  ])('stays blank for "%s"', (transcript) => {
    expect(readMoney(transcript).profit).toBeNull();
  });

  it('has no floating-point error', () => {
    expect(readMoney('in for 20, out for 47.30', 0.2).profit).toBe(27.3);
  });
});

describe('magnitude', () => {
  it.each([
    ['in for five, out for twelve', 5, { buyIn: 500, profit: 700 }],
    ['in for 10k, out for 23', 100, { buyIn: 10_000, profit: 13_000 }],
    ['in for fifty, out for eighty-two fifty', 0.5, { buyIn: 50, profit: 32.5 }],
    ['in for $150, out for $2.75', 2, { buyIn: 150, profit: 125 }],
    ['in for $200, up $12.50', 2, { buyIn: 200, profit: 12.5 }],
  ])('resolves "%s" at a big blind of %d', (transcript, bigBlind, expectedMoney) => {
    expect(readMoney(transcript, bigBlind)).toEqual(expectedMoney);
  });
});
