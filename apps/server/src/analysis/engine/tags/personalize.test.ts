import { getTag, getTagByLabel } from '@poker-journal/journal/tags/catalogue';
import { describe, expect, it } from 'vitest';
import {
  analyzeLastDecision,
  buildLivePlay,
  buildTagSummary,
  BUTTON_OPEN,
} from '../../../../../../test/support/builders/analyzedHands.ts';
import { analyzeHand } from '../analyzeHand.ts';
import { SCOPES_BY_TAG_LABEL } from './relevance.ts';

const LOOSE_RIVER_CALL = {
  position: 'BTN',
  cards: '7s6s',
  board: 'AhKd2c9h3d',
  actions: `${BUTTON_OPEN} c c c c 30 c`,
};
const MISSED_VALUE = {
  position: 'BTN',
  cards: 'AsQs',
  board: 'Ks9s2d3c7s',
  actions: `${BUTTON_OPEN} c c c c c c`,
};
const BORDERLINE_OPEN = { position: 'UTG', cards: 'AsJd', actions: '15' };

function getAdviceLabel(hand, tags) {
  const { tagAdvice } = analyzeLastDecision(hand, tags);
  return tagAdvice && getTag(tagAdvice.tagId).label;
}

describe('tag advice', () => {
  it.each([
    ['Chasing losses', LOOSE_RIVER_CALL],
    ['Playing scared', MISSED_VALUE],
  ])('raises %s on the error that it leads to', (label, hand) => {
    expect(getAdviceLabel(hand, buildTagSummary({ [label]: 3 }))).toBe(label);
  });

  it.each(['Playing scared', 'Focused', 'Bored', 'Chasing draws', 'Overdefending blinds'])(
    'does not raise %s on a loose river call',
    (label) => {
      expect(getAdviceLabel(LOOSE_RIVER_CALL, buildTagSummary({ [label]: 9 }))).toBeNull();
    },
  );

  it('gives no tag advice without tags', () => {
    expect(getAdviceLabel(LOOSE_RIVER_CALL, buildTagSummary({}))).toBeNull();
  });

  it('prefers the more frequent tag', () => {
    expect(getAdviceLabel(LOOSE_RIVER_CALL, buildTagSummary({ Tired: 2, Tilted: 5 }))).toBe(
      'Tilted',
    );
  });

  it('prefers a tag from this session to a more frequent one', () => {
    expect(getAdviceLabel(LOOSE_RIVER_CALL, buildTagSummary({ Tilted: 5 }, ['Tired']))).toBe(
      'Tired',
    );
  });

  it('raises a tag once in a hand', () => {
    const play = buildLivePlay({ ...LOOSE_RIVER_CALL, actions: `${BUTTON_OPEN} 30 c 90 c 200 c` });
    const { decisions } = analyzeHand(play, buildTagSummary({ Tilted: 5 }));
    expect(decisions.filter(({ tagAdvice }) => tagAdvice).map(({ street }) => street)).toEqual([
      'river',
    ]);
  });

  it('scopes only tags that are in the catalogue', () => {
    expect(Object.keys(SCOPES_BY_TAG_LABEL).filter((label) => !getTagByLabel(label))).toEqual([]);
  });
});

describe('leaning against a bias', () => {
  const LOOSE_TAGS = buildTagSummary({ 'Playing too many hands': 4 });

  it('does not change a close decision without tags', () => {
    expect(analyzeLastDecision(BORDERLINE_OPEN)).toMatchObject({
      action: { rating: 'good' },
      recommendation: { move: 'raise' },
    });
  });

  it('settles a close decision against the bias', () => {
    expect(analyzeLastDecision(BORDERLINE_OPEN, LOOSE_TAGS)).toMatchObject({
      action: { rating: 'marginal' },
      recommendation: { move: 'fold' },
    });
  });

  it('credits a player who went against the bias', () => {
    expect(analyzeLastDecision({ ...BORDERLINE_OPEN, actions: 'f' }, LOOSE_TAGS)).toMatchObject({
      action: { rating: 'good' },
      tagAdvice: { isAvoided: true },
    });
  });

  it('follows the more frequent of two opposite biases', () => {
    const tags = buildTagSummary({ 'Playing too many hands': 1, 'Playing too tight': 8 });
    expect(analyzeLastDecision(BORDERLINE_OPEN, tags).recommendation.move).toBe('raise');
  });

  it('does not change a clear decision', () => {
    const hand = { ...BORDERLINE_OPEN, cards: 'AsAd' };
    expect(analyzeLastDecision(hand, LOOSE_TAGS)).toEqual(analyzeLastDecision(hand));
  });
});
