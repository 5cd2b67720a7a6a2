import { replayActions } from '@poker-journal/poker/betting/replay';
import type { BettingState } from '@poker-journal/poker/betting/state';
import {
  createSetup,
  type Hand,
  type HandOutcome,
  type HandPlay,
  type HandSetup,
} from '@poker-journal/poker/hand/hand';
import { toDraft } from '@poker-journal/poker/recorder/conversion';
import type { HandDraft } from '@poker-journal/poker/recorder/draft';
import { saveHand, type HandInput } from '@poker-journal/storage/hands/hands';
import type { Store } from '@poker-journal/storage/store';
import { buildActions } from '../../../dev/sampleData/actionScript.ts';

/** CO raises to $15, hero to $50, the blinds fold and CO calls. */
export const PREFLOP_SCRIPT = 'f f f f 1500 5000 f f c';
/** Flop: check, $55, call. Turn: $110, call. River: all-in, call. */
export const FULL_SCRIPT = `${PREFLOP_SCRIPT} c 5500 c 11000 c 28500 c`;

/** Returns eight seats of $500 at 2/5, with hero on the button. */
export function buildSetup(overrides: Partial<HandSetup> = {}): HandSetup {
  const stacks = overrides.stacks ?? Array.from({ length: 8 }, () => 50_000);
  return { ...createSetup(stacks, { smallBlind: 200, bigBlind: 500 }), ...overrides };
}

export function buildState(script: string, overrides: Partial<HandSetup> = {}): BettingState {
  const setup = buildSetup(overrides);
  return replayActions({ setup, actions: buildActions(setup, script) }).finalState;
}

/** Hero holds AsQs on Qh9s4s 2d Kc. */
export function buildPlay(script = FULL_SCRIPT, overrides: Partial<HandPlay> = {}): HandPlay {
  const setup = overrides.setup ?? buildSetup();
  return {
    setup,
    heroCards: ['As', 'Qs'],
    board: ['Qh', '9s', '4s', '2d', 'Kc'],
    assumedCards: [],
    opponentTypes: setup.stacks.map(() => null),
    actions: buildActions(setup, script),
    ...overrides,
  };
}

/** By default CO wins unshown, and hero loses $500. */
export function buildHand(play = buildPlay(), outcome: Partial<HandOutcome> = {}): Hand {
  return {
    play,
    outcome: {
      shownCards: [],
      pickedWinners: [[play.setup.stacks.length - 2]],
      rake: 0,
      result: -50_000,
      isResultTyped: false,
      ...outcome,
    },
  };
}

/** Returns a draft at the preflop step, with hero's cards and no board. */
export function buildDraft(script = '', overrides: Partial<HandDraft> = {}): HandDraft {
  const play = buildPlay(script, { setup: overrides.setup ?? buildSetup(), board: [] });
  const draft = toDraft(buildHand(play, { pickedWinners: [] }), '', []);
  return { ...draft, step: 'preflop', ...overrides };
}

/** Saves buildHand() in USD and returns its ID. */
export async function addHand(
  store: Store,
  sessionId: string,
  overrides: Partial<HandInput> = {},
): Promise<string> {
  const input: HandInput = {
    id: store.createId(),
    sessionId,
    createdAt: store.getNow(),
    hand: buildHand(),
    currency: 'USD',
    notes: '',
    tagIds: [],
    ...overrides,
  };
  await saveHand(store, input);
  return input.id;
}
