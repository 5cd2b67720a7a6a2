import { DECK, getRank, isCard, SUITS, type Card } from '../cards.ts';
import { setItem, type CardEntry, type HandDraft } from './draft.ts';
import { advanceIfCompleted } from './steps.ts';

/** The board, or the seatIndex that holds the cards. */
export type CardOwner = 'board' | number;

export interface CardSlot {
  owner: CardOwner;
  /** At most the owner's card count, which appends a card. */
  index: number;
}

export function getCardEntries(draft: HandDraft, owner: CardOwner): CardEntry[] {
  return owner === 'board' ? draft.board : (draft.holeCards[owner] ?? []);
}

export function setCardEntries(
  draft: HandDraft,
  owner: CardOwner,
  entries: CardEntry[],
): HandDraft {
  return owner === 'board'
    ? { ...draft, board: entries }
    : { ...draft, holeCards: setItem(draft.holeCards, owner, entries) };
}

export function setCard(draft: HandDraft, { owner, index }: CardSlot, entry: CardEntry): HandDraft {
  const entries = setItem(getCardEntries(draft, owner), index, entry);
  return advanceIfCompleted(draft, setCardEntries(draft, owner, entries));
}

export function removeLastCard(draft: HandDraft, owner: CardOwner): HandDraft {
  return setCardEntries(draft, owner, getCardEntries(draft, owner).slice(0, -1));
}

/**
 * Returns the cards that slot cannot take. An assumed card stays available, since another is then
 * assumed, unless all four cards of its rank are in use.
 */
export function listUnavailableCards(draft: HandDraft, { owner, index }: CardSlot): Card[] {
  const otherEntries = getCardEntries(draft, owner).filter((_, other) => other !== index);
  const { board, holeCards } = setCardEntries(draft, owner, otherEntries);
  const entries = [...board, ...holeCards.flat()];
  const ranks = entries.map((entry) => (isCard(entry) ? getRank(entry) : entry));
  return DECK.filter(
    (card) =>
      entries.includes(card) ||
      ranks.filter((rank) => rank === getRank(card)).length === SUITS.length,
  );
}
