import { describe, expect, it, vi } from 'vitest';
import { buildPlay, buildSetup } from '../../../../test/support/builders/handBuilders.ts';
import { calculateDecisionMetrics, listBettingMetrics } from './metrics.ts';

function getLastMetrics(script, stacks) {
  return listBettingMetrics(buildPlay(script, { setup: buildSetup({ stacks }) })).at(-1);
}

describe('listBettingMetrics', () => {
  it('gives pot odds of 1/3 and an MDF of 1/2 for pot 100 and call 50', () => {
    const metrics = getLastMetrics('2500 c 5000 c', [50_000, 50_000]);
    expect(metrics).toMatchObject({ potOdds: 1 / 3, mdf: 0.5 });
  });

  it('caps a bet at what hero can match', () => {
    const metrics = getLastMetrics('2500 c 40000 c', [50_000, 7500]);
    expect(metrics).toMatchObject({ potOdds: 1 / 3, mdf: 0.5 });
  });

  it('has no pot odds or MDF when hero can check', () => {
    const metrics = getLastMetrics('2500 c c c', [50_000, 50_000]);
    expect(metrics).toMatchObject({ potOdds: null, mdf: null });
  });

  it('has no MDF against a blind', () => {
    expect(getLastMetrics('c', [50_000, 50_000])).toMatchObject({ potOdds: 0.3, mdf: null });
  });

  it('leaves out of the pot odds the part of a blind that no opponent can match', () => {
    expect(getLastMetrics('c', [300, 50_000]).potOdds).toBe(1 / 6);
  });

  it('keeps the SPR of the flop on later streets', () => {
    expect(getLastMetrics('2500 c 5000 c c c', [22_500, 50_000]).spr).toBe(4);
  });

  it('has no SPR preflop', () => {
    expect(listBettingMetrics(buildPlay())[0].spr).toBeNull();
  });
});

describe('calculateDecisionMetrics', () => {
  it('requests equity with the board and opponents of each decision', async () => {
    const calculateEquity = vi.fn(async () => 0.5);
    await calculateDecisionMetrics(buildPlay(), calculateEquity);
    expect(
      calculateEquity.mock.calls.map(([input]) => [input.board.join(''), input.opponentCount]),
    ).toEqual([
      ['', 3],
      ['Qh9s4s', 1],
      ['Qh9s4s2d', 1],
      ['Qh9s4s2dKc', 1],
    ]);
  });
});
