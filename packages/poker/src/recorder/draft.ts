import type { Card, Rank } from '../cards.ts';
import { mapBetAmounts, mapSetupAmounts, type AmountMapper } from '../hand/amounts.ts';
import { STREETS, type HandAction, type HandSetup, type OpponentType } from '../hand/hand.ts';

export const RECORDER_STEPS = ['table', 'cards', 'stacks', ...STREETS, 'result'] as const;
export type RecorderStep = (typeof RECORDER_STEPS)[number];

/** What the player remembers of a card: all of it, only its rank, or nothing. */
export type CardEntry = Card | Rank | 'unknown';

/** A hand being recorded. It may be incomplete, but its actions are always legal. */
export interface HandDraft {
  step: RecorderStep;
  setup: HandSetup;
  /** By seatIndex, up to two each: hero's cards, and the cards that opponents showed. */
  holeCards: CardEntry[][];
  board: CardEntry[];
  opponentTypes: (OpponentType | null)[];
  actions: HandAction[];
  pickedWinners: number[][];
  rake: number;
  /** Overrides the result derived from the pots. */
  typedResult: number | null;
  notes: string;
  tagIds: number[];
}

export function createDraft(setup: HandSetup): HandDraft {
  return {
    step: 'table',
    setup,
    holeCards: setup.stacks.map(() => []),
    board: [],
    opponentTypes: setup.stacks.map(() => null),
    actions: [],
    pickedWinners: [],
    rake: 0,
    typedResult: null,
    notes: '',
    tagIds: [],
  };
}

export function mapDraftAmounts(draft: HandDraft, mapAmount: AmountMapper): HandDraft {
  return {
    ...draft,
    setup: mapSetupAmounts(draft.setup, mapAmount),
    actions: mapBetAmounts(draft.actions, mapAmount),
    rake: mapAmount(draft.rake),
    typedResult: draft.typedResult === null ? null : mapAmount(draft.typedResult),
  };
}

/** Returns a copy of items with item at index, which may be items.length. */
export function setItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index + 1)];
}
