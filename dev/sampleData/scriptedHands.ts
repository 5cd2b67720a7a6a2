import { createSetup, type Hand, type HandSetup } from '@poker-journal/poker/hand/hand';
import { toHand } from '@poker-journal/poker/recorder/conversion';
import { createDraft, type HandDraft } from '@poker-journal/poker/recorder/draft';
import { buildActions } from './actionScript.ts';

function createHand(setup: HandSetup, script: string, values: Partial<HandDraft>): Hand {
  const hand = toHand({
    ...createDraft(setup),
    actions: buildActions(setup, script),
    ...values,
  });
  if (!hand) throw new RangeError(`script (${script}) must give a result`);
  return hand;
}

/** Hero loses $500 at 2/5 with AsQs on the button. */
export function createLostHand(): Hand {
  const setup = createSetup(Array<number>(8).fill(50_000), { smallBlind: 200, bigBlind: 500 });
  return createHand(setup, 'f f f f 1500 5000 f f c c 5500 c 11000 c 28500 c', {
    holeCards: [[], [], [], [], [], [], [], ['As', 'Qs']],
    board: ['Qh', '9s', '4s', '2d', 'Kc'],
    pickedWinners: [[6]],
  });
}

/** Ten seats, nine-digit amounts, two side pots and assumed cards. */
export function createTenSeatHand(): Hand {
  const stacks = [18, 125, 50, 42, 50, 61, 50, 98, 50, 130].map((millions) => millions * 1e6);
  const setup = createSetup(stacks, { smallBlind: 100_000, bigBlind: 200_000 });
  return createHand(setup, '1200000 c c c c c c c 18000000 c f 42000000 f f f f f 130000000 c', {
    holeCards: [['9c', '9d'], ['Ad', 'K'], [], ['Jh', 'Jc'], [], [], [], [], [], ['Qs', 'Qh']],
    board: ['9h', '6s', 'unknown', 'Td', '4'],
    opponentTypes: ['loose', 'aggressive', null, 'tight', null, null, null, null, null, null],
    rake: 400_000,
  });
}
