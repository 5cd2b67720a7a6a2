import { describe, expect, it } from 'vitest';
import {
  BLANK_CALCULATION_DRAFT,
  getMatchupInput,
  listKnownCards,
  resizeOpponents,
} from './calculationDraft.ts';

const DRAFT = {
  ...BLANK_CALCULATION_DRAFT,
  heroCards: ['Jh', 'Th'],
  board: ['Ah', '7h', '2c'],
  opponentNotations: ['KsKd', 'QQ+', 'AsQs, AdQd', '9c8c'],
};

describe('getMatchupInput', () => {
  it.each([{ heroCards: ['Jh'] }, { board: ['Ah'] }, { board: ['Ah', '7h'] }])(
    'returns null for %j',
    (changes) => {
      expect(getMatchupInput({ ...DRAFT, ...changes })).toBeNull();
    },
  );

  it('does not depend on the amounts', () => {
    expect(getMatchupInput({ ...DRAFT, callAmount: 50 })).toEqual(getMatchupInput(DRAFT));
  });
});

describe('resizeOpponents', () => {
  it.each([
    [1, ['AA']],
    [3, ['AA', 'KK', 'random']],
  ])('returns %i opponents', (opponentCount, expectedNotations) => {
    expect(resizeOpponents(['AA', 'KK'], opponentCount)).toEqual(expectedNotations);
  });
});

describe('listKnownCards', () => {
  it('includes only the opponents with exactly one combo', () => {
    expect(listKnownCards(DRAFT).join(' ')).toBe('Jh Th Ah 7h 2c Ks Kd 9c 8c');
  });

  it('omits the excluded opponent', () => {
    expect(listKnownCards(DRAFT, 0).join(' ')).toBe('Jh Th Ah 7h 2c 9c 8c');
  });
});
