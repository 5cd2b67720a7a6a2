import { getMinorUnitScale, type Currency } from '@poker-journal/journal/currency';
import { mapHandAmounts } from '@poker-journal/poker/hand/amounts';
import type { Hand } from '@poker-journal/poker/hand/hand';
import type { HandRecord } from '@poker-journal/storage/hands/handRecords';

export type PreviewHand = Pick<HandRecord, 'hand' | 'currency' | 'notes'>;

const HAND_IN_MAJOR_UNITS: Hand = {
  play: {
    setup: {
      stacks: [180, 240, 200],
      heroSeatIndex: 2,
      smallBlind: 1,
      bigBlind: 2,
      ante: 0,
      bigBlindAnte: 0,
      straddles: [],
      posts: [],
      isBombPot: false,
    },
    heroCards: ['As', 'Kh'],
    board: ['Kd', '8c', '3s'],
    assumedCards: [],
    opponentTypes: [null, null, null],
    actions: [
      { street: 'preflop', seatIndex: 2, type: 'raise', amount: 6 },
      { street: 'preflop', seatIndex: 0, type: 'fold', amount: 0 },
      { street: 'preflop', seatIndex: 1, type: 'call', amount: 6 },
      { street: 'flop', seatIndex: 1, type: 'check', amount: 0 },
      { street: 'flop', seatIndex: 2, type: 'bet', amount: 8 },
      { street: 'flop', seatIndex: 1, type: 'fold', amount: 0 },
    ],
  },
  outcome: { shownCards: [], pickedWinners: [], rake: 0, result: 7, isResultTyped: false },
};

/** Returns the hand that the preview shows until the player has recorded one. */
export function createPlaceholderHand(currency: Currency): PreviewHand {
  const scale = getMinorUnitScale(currency);
  return {
    hand: mapHandAmounts(HAND_IN_MAJOR_UNITS, (amount) => amount * scale),
    currency,
    notes: '',
  };
}
