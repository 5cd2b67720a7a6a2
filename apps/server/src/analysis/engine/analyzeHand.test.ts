import { ANALYSIS_LENGTHS, PERSPECTIVES } from '@poker-journal/api/analysis';
import { getLegalActions, isAggressiveMove } from '@poker-journal/poker/betting/legalActions';
import { replayActions } from '@poker-journal/poker/betting/replay';
import { DECK } from '@poker-journal/poker/cards';
import { OPPONENT_TYPES } from '@poker-journal/poker/hand/hand';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildLivePlay,
  buildTagSummary,
} from '../../../../../test/support/builders/analyzedHands.ts';
import { historyArbitrary } from '../../../../../test/support/builders/handArbitraries.ts';
import { buildPlay, PREFLOP_SCRIPT } from '../../../../../test/support/builders/handBuilders.ts';
import { formatAnalysis } from '../format/formatAnalysis.ts';
import { analyzeHand, NO_TAGS } from './analyzeHand.ts';

describe('analyzeHand', () => {
  it('rates each hero decision', () => {
    const { decisions } = analyzeHand(buildPlay(), NO_TAGS);
    expect(decisions.map(({ action }) => action.rating)).toEqual([
      'good',
      'good',
      'good',
      'mistake',
    ]);
  });

  it('does not see later cards or actions', () => {
    const untilFlop = buildPlay(`${PREFLOP_SCRIPT} c 5500`, { board: ['Qh', '9s', '4s'] });
    expect(analyzeHand(buildPlay(), NO_TAGS).decisions.slice(0, 2)).toEqual(
      analyzeHand(untilFlop, NO_TAGS).decisions,
    );
  });

  it('recommends the same whatever hero did', () => {
    const [afterCheck, afterBet] = ['c c', 'c 20000'].map(
      (flop) =>
        analyzeHand(buildPlay(`${PREFLOP_SCRIPT} ${flop}`), NO_TAGS).decisions[1].recommendation,
    );
    expect(afterCheck).toEqual(afterBet);
  });

  it.each([
    ['sound play', buildPlay(PREFLOP_SCRIPT), 5],
    ['a marginal decision', buildLivePlay({ position: 'UTG', cards: 'AsQs', actions: 'c' }), 4],
    ['a cheap mistake', buildLivePlay({ position: 'UTG', cards: '7s2d', actions: '15' }), 3],
    ['a costly mistake', buildPlay(), 2],
    ['a lost stack', buildLivePlay({ position: 'UTG+1', cards: '7s2d', actions: '500 c' }), 1],
    ['a hand without a hero decision', buildPlay(''), null],
  ])('suggests a score for %s', (_, play, expectedScore) => {
    expect(analyzeHand(play, NO_TAGS).suggestedScore).toBe(expectedScore);
  });
});

describe('random legal hands', async () => {
  const playArbitrary = fc
    .record({
      history: historyArbitrary,
      cards: fc.shuffledSubarray([...DECK], { minLength: 7, maxLength: 7 }),
      heroOffset: fc.nat(),
      opponentType: fc.constantFrom(null, ...OPPONENT_TYPES),
    })
    .map(({ history: { setup, actions }, cards, heroOffset, opponentType }) => {
      const heroSeatIndex = heroOffset % setup.stacks.length;
      return buildPlay('', {
        setup: { ...setup, heroSeatIndex },
        actions,
        heroCards: cards.slice(0, 2),
        board: cards.slice(2),
        opponentTypes: setup.stacks.map((_, index) =>
          index === heroSeatIndex ? null : opponentType,
        ),
      });
    });
  const tags = buildTagSummary({ Tilted: 3, 'Playing scared': 2 });
  const plays = await fc.sample(playArbitrary, { seed: 6, numRuns: 60 });
  const samples = plays.map((play) => ({ play, analysis: analyzeHand(play, tags) }));

  it('rates every recommendation as good', () => {
    const ratings = samples.flatMap(({ analysis }) =>
      analysis.decisions.map(({ recommendation }) => recommendation.rating),
    );
    expect(new Set(ratings)).toEqual(new Set(['good']));
  });

  it('recommends only legal sizes', () => {
    for (const { play, analysis } of samples) {
      const { steps } = replayActions(play);
      for (const { actionIndex, recommendation } of analysis.decisions) {
        if (!isAggressiveMove(recommendation.move)) continue;
        const { raiseRange } = getLegalActions(steps[actionIndex].stateBefore);
        expect(recommendation.amount).toBeGreaterThanOrEqual(raiseRange.min);
        expect(recommendation.amount).toBeLessThanOrEqual(raiseRange.max);
      }
    }
  });

  it('writes every style without a missing or impossible value', () => {
    for (const perspective of PERSPECTIVES) {
      for (const length of ANALYSIS_LENGTHS) {
        const texts = samples.flatMap(({ analysis }) =>
          Object.values(formatAnalysis(analysis, { perspective, length, unit: 'USD' }).streets),
        );
        expect(
          texts.filter((text) => /NaN|Infinity|undefined|null|\(\)| [.,]| -\d| {2}/.test(text)),
        ).toEqual([]);
      }
    }
  });
});
