import { describe, expect, it } from 'vitest';
import { buildPlay, buildSetup } from '../../../../test/support/builders/handBuilders.ts';
import { listPlayedStreets, listReplayFrames } from './frames.ts';

describe('listPlayedStreets', () => {
  it("gives each street's new cards and starting pot", () => {
    expect(listPlayedStreets(buildPlay())).toMatchObject([
      { newCards: [], startPot: 700 },
      { newCards: ['Qh', '9s', '4s'], startPot: 10_700 },
      { newCards: ['2d'], startPot: 21_700 },
      { newCards: ['Kc'], startPot: 43_700 },
    ]);
  });

  it('stops at a street whose betting is unfinished, since later pots are unknown', () => {
    expect(listPlayedStreets(buildPlay('f f f f 1500'))).toMatchObject([{ street: 'preflop' }]);
  });

  it('starts a bomb pot on the flop', () => {
    const play = buildPlay('', { setup: buildSetup({ isBombPot: true, ante: 1000 }) });
    expect(listPlayedStreets(play)[0]).toMatchObject({ street: 'flop', startPot: 8000 });
  });
});

describe('listReplayFrames', () => {
  it('deals the board street by street after an all-in', () => {
    const frames = listReplayFrames(buildPlay('f f f f 50000 c f f'));
    expect(frames.slice(-4).map(({ board }) => board.length)).toEqual([0, 3, 4, 5]);
  });
});
