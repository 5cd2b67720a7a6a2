import { ANALYSIS_LENGTHS, PERSPECTIVES } from '@poker-journal/api/analysis';
import { describe, expect, it } from 'vitest';
import {
  buildLivePlay,
  buildTagSummary,
  BUTTON_OPEN,
  SIX_WAY_LIMP,
} from '../../../../../test/support/builders/analyzedHands.ts';
import {
  buildPlay,
  FULL_SCRIPT,
  PREFLOP_SCRIPT,
} from '../../../../../test/support/builders/handBuilders.ts';
import { analyzeHand, NO_TAGS } from '../engine/analyzeHand.ts';
import { formatAnalysis } from './formatAnalysis.ts';

const ANALYSIS = analyzeHand(buildPlay(), NO_TAGS);

function formatWith(options = {}, analysis = ANALYSIS) {
  return formatAnalysis(analysis, {
    perspective: 'coach',
    length: 'standard',
    unit: 'USD',
    ...options,
  });
}

describe('styles', () => {
  it.each(['preflop', 'flop', 'turn', 'river'])(
    'writes nine different texts for the %s',
    (street) => {
      const texts = PERSPECTIVES.flatMap((perspective) =>
        ANALYSIS_LENGTHS.map((length) => formatWith({ perspective, length }).streets[street]),
      );
      expect(new Set(texts).size).toBe(9);
    },
  );

  it.each(PERSPECTIVES)('keeps Brief to one sentence a street for %s', (perspective) => {
    const texts = Object.values(formatWith({ perspective, length: 'brief' }).streets);
    expect(texts.map((text) => text.split(/\.\s/).length)).toEqual([1, 1, 1, 1]);
  });

  it.each(PERSPECTIVES)('adds the ranges to Deep for %s', (perspective) => {
    expect(formatWith({ perspective, length: 'deep' }).streets.river).toMatch(/CO: \d+% /);
  });

  it('adds the alternatives to Deep', () => {
    expect(formatWith({ length: 'deep' }).streets.turn).toMatch(/Folding gives up about \$\d+/);
  });

  it('says what to do and why as Coach', () => {
    expect(formatWith().streets.river).toMatch(
      /Fold: with second pair you have \d+% equity against the cutoff’s range and need 28%/,
    );
  });

  it('names the blockers to a missed flush draw', () => {
    expect(formatWith().streets.river).toContain('Holding the A♠ and Q♠');
  });

  it('says what the line represents in Opponent view', () => {
    expect(formatWith({ perspective: 'opponent' }).streets.flop).toMatch(
      /^Your bet represents top pair/,
    );
  });

  it('says how to exploit an error in Opponent view', () => {
    expect(formatWith({ perspective: 'opponent' }).streets.river).toContain(
      'They exploit a call this light',
    );
  });

  it('shows the working in Math', () => {
    expect(formatWith({ perspective: 'math' }).streets.river).toContain(
      'Pot odds: $285 ÷ ($722 + $285) = 28.3%.',
    );
  });

  it('writes amounts in the currency of the hand', () => {
    expect(formatWith({ perspective: 'math', unit: 'JPY' }).streets.river).toContain('¥28,500');
  });

  it('writes amounts in big blinds', () => {
    expect(formatWith({ perspective: 'math', unit: { bigBlind: 500 } }).streets.river).toContain(
      'Pot odds: 57 bb ÷ (144.4 bb + 57 bb) = 28.3%.',
    );
  });
});

describe('wording', () => {
  function formatHand(hand, options = {}, tags = NO_TAGS) {
    return formatWith(options, analyzeHand(buildLivePlay(hand), tags)).streets;
  }

  it('gives limpers with nearly equal ranges one line', () => {
    const hand = { position: 'BB', cards: '9d4c', actions: SIX_WAY_LIMP };
    expect(formatHand(hand, { length: 'deep' }).preflop).toContain('SB, UTG, UTG+2, HJ, BTN: ');
  });

  it('names no later bet once hero is all-in', () => {
    const hand = {
      position: 'BTN',
      cards: 'KsKd',
      board: 'Kh8c3d2s',
      actions: `${BUTTON_OPEN} c 30 c / c 55`,
      stack: 100,
    };
    expect(formatHand(hand, { perspective: 'opponent' }).turn).toContain(
      'They can only call or fold',
    );
  });

  it('does not call a card below an overpair an overcard', () => {
    const hand = {
      position: 'BTN',
      cards: 'AsAd',
      board: '7h7d3cTs',
      actions: `${BUTTON_OPEN} c 15 c / c 40`,
    };
    expect(formatHand(hand).turn).toMatch(/^The 10♠ changes little/);
  });

  it('explains a check by the folds that a bluff would miss', () => {
    const hand = {
      position: 'BTN',
      cards: 'QsJs',
      board: 'Ts9d3c4h3d',
      actions: `${BUTTON_OPEN} c 20 c / c 55 c / c c`,
      opponentTypes: { BB: 'loose' },
    };
    expect(formatHand(hand).river).toMatch(
      /the big blind folds \d+% of the time where a pure bluff needs/,
    );
  });

  it('names no tag in the text of a street, which the player can share', () => {
    const hand = { position: 'UTG', cards: 'AsJd', actions: '15' };
    expect(formatHand(hand, {}, buildTagSummary({ 'Playing too many hands': 4 })).preflop).toBe(
      'This one is close, so given your tags, fold: AJo is a borderline hand here, and either choice earns about the same.',
    );
  });
});

describe('streets', () => {
  it('has text only for the streets on which hero acted', () => {
    const { streets } = formatWith({}, analyzeHand(buildPlay(PREFLOP_SCRIPT), NO_TAGS));
    expect(Object.keys(streets)).toEqual(['preflop']);
  });

  it('does not comment on a routine check before a call', () => {
    const play = buildLivePlay({
      position: 'BB',
      cards: '9d8d',
      board: 'Kh8c3d',
      actions: `${BUTTON_OPEN} c 15 c`,
    });
    expect(formatWith({}, analyzeHand(play, NO_TAGS)).streets.flop).not.toMatch(/check/i);
  });

  it.each(PERSPECTIVES)(
    'ends each street differently when hero repeats an error, for %s',
    (perspective) => {
      const play = buildLivePlay({
        position: 'BB',
        cards: '9c8c',
        board: 'AdQhJs3c',
        actions: `${BUTTON_OPEN} c 40 c c 120 c`,
      });
      const { flop, turn } = formatWith({ perspective }, analyzeHand(play, NO_TAGS)).streets;
      expect(turn).not.toContain(flop.split(/\.\s/).at(-1));
    },
  );

  it('names an assumed card on the street that shows it', () => {
    const play = buildPlay(FULL_SCRIPT, { assumedCards: [{ card: '2d', part: 'suit' }] });
    const { streets } = formatWith({ length: 'brief' }, analyzeHand(play, NO_TAGS));
    const namingStreets = Object.keys(streets).filter((street) =>
      streets[street].includes('This assumes the suit of the 2♦'),
    );
    expect(namingStreets).toEqual(['turn']);
  });
});

describe('decisions', () => {
  it('gives the assumed range only beside a mistake', () => {
    expect(formatWith().decisions.map(({ assumedRange }) => assumedRange)).toEqual([
      null,
      null,
      null,
      expect.stringMatching(/^CO: \d+% /),
    ]);
  });

  it.each([
    [{ 'Chasing losses': 6 }, [], '6 times in the last 30 days'],
    [{ 'Chasing losses': 1 }, [], 'once in the last 30 days'],
    [{ 'Chasing losses': 1 }, ['Chasing losses'], 'earlier in this session'],
  ])(
    'names the tag and one thing to do for %j and %j',
    (recentCounts, sessionLabels, expectedHistory) => {
      const analysis = analyzeHand(buildPlay(), buildTagSummary(recentCounts, sessionLabels));
      expect(formatWith({}, analysis).decisions[3].tagAdvice).toBe(
        `You tagged Chasing losses ${expectedHistory}. Before a big river call, name three bluffs you beat.`,
      );
    },
  );
});
