import { replayActions } from '@poker-journal/poker/betting/replay';
import { DECK, getRank } from '@poker-journal/poker/cards';
import { BOARD_CARD_COUNTS, type Street } from '@poker-journal/poker/hand/hand';
import { appendActions, replaceAction } from '@poker-journal/poker/recorder/actionEdits';
import {
  getCardEntries,
  listUnavailableCards,
  removeLastCard,
  setCard,
  setCardEntries,
  type CardOwner,
} from '@poker-journal/poker/recorder/cardEdits';
import { settleDraft } from '@poker-journal/poker/recorder/conversion';
import type { HandDraft } from '@poker-journal/poker/recorder/draft';
import { restoreHistory, undoChange } from '@poker-journal/poker/recorder/history';
import { toggleWinner } from '@poker-journal/poker/recorder/resultEdits';
import * as setupEdits from '@poker-journal/poker/recorder/setupEdits';
import { isCurrentStepComplete, listReachableSteps } from '@poker-journal/poker/recorder/steps';
import * as fc from 'fast-check';
import { historyArbitrary, listOfferedActions } from './handArbitraries.ts';
import { buildDraft } from './handBuilders.ts';

/** Returns a random one of items. */
type ItemPicker = <Item>(items: readonly Item[]) => Item;

function appendCard(draft: HandDraft, owner: CardOwner, pickItem: ItemPicker): HandDraft {
  const slot = { owner, index: getCardEntries(draft, owner).length };
  const unavailableCards = listUnavailableCards(draft, slot);
  const card = pickItem(DECK.filter((candidate) => !unavailableCards.includes(candidate)));
  const entries = owner === 'board' ? [card, getRank(card), 'unknown'] : [card, getRank(card)];
  return setCard(draft, slot, pickItem(entries));
}

function editTable(draft: HandDraft, pickItem: ItemPicker): HandDraft {
  const { setup } = draft;
  const nonBlindSeats = setup.isBombPot ? [] : setupEdits.listNonBlindSeats(setup);
  return pickItem([
    () => setupEdits.setHeroSeat(draft, pickItem([...setup.stacks.keys()])),
    () => setupEdits.setSeatCount(draft, pickItem([2, 3, 6, 10])),
    () => setupEdits.setSmallBlind(draft, pickItem([0, 100, 1000])),
    () => setupEdits.setBigBlind(draft, pickItem([100, 500, 2500])),
    () => setupEdits.setBombPot(draft, !setup.isBombPot),
    ...nonBlindSeats.slice(0, 1).map((seat) => () => setupEdits.togglePost(draft, seat)),
    ...nonBlindSeats.slice(-2).map((seat) => () => setupEdits.toggleStraddle(draft, seat)),
  ])();
}

function editStreet(draft: HandDraft, street: Street, pickItem: ItemPicker): HandDraft {
  if (draft.board.length < BOARD_CARD_COUNTS[street]) return appendCard(draft, 'board', pickItem);
  const { steps, finalState } = replayActions(draft);
  if (!isCurrentStepComplete(draft)) {
    return appendActions(draft, [pickItem(listOfferedActions(finalState))]);
  }
  const streetSteps = steps.filter(({ action }) => action.street === street);
  if (streetSteps.length === 0) return draft;
  const { actionIndex, stateBefore } = pickItem(streetSteps);
  return replaceAction(draft, actionIndex, pickItem(listOfferedActions(stateBefore)));
}

function editResult(draft: HandDraft, pickItem: ItemPicker): HandDraft {
  const { pots } = settleDraft(draft);
  if (pots.length === 0) return draft;
  const potIndex = pickItem([...pots.keys()]);
  const seatIndex = pickItem(pots[potIndex].eligibleSeatIndexes);
  if (seatIndex === draft.setup.heroSeatIndex || pickItem([true, false])) {
    return toggleWinner(draft, potIndex, seatIndex);
  }
  const clearedDraft = setCardEntries(draft, seatIndex, []);
  return appendCard(appendCard(clearedDraft, seatIndex, pickItem), seatIndex, pickItem);
}

/** Applies one edit that the recorder offers at draft.step. */
function editCurrentStep(draft: HandDraft, pickItem: ItemPicker): HandDraft {
  const { heroSeatIndex, stacks } = draft.setup;
  switch (draft.step) {
    case 'table':
      return editTable(draft, pickItem);
    case 'cards':
      return isCurrentStepComplete(draft)
        ? removeLastCard(draft, heroSeatIndex)
        : appendCard(draft, heroSeatIndex, pickItem);
    case 'stacks':
      return setupEdits.setStack(draft, pickItem([...stacks.keys()]), pickItem([1, 4000, 90_000]));
    case 'result':
      return editResult(draft, pickItem);
    default:
      return editStreet(draft, draft.step, pickItem);
  }
}

function editOtherStep(draft: HandDraft, pickItem: ItemPicker): HandDraft {
  return editCurrentStep({ ...draft, step: pickItem(listReachableSteps(draft)) }, pickItem);
}

function undoLastEntry(draft: HandDraft): HandDraft {
  return undoChange(restoreHistory(draft)).draft;
}

const EDITS = [editCurrentStep, editCurrentStep, editOtherStep, editOtherStep, undoLastEntry];
const EDIT_COUNT = 20;

/** A random complete hand, and the draft after each of a series of random edits. */
export const editedDraftsArbitrary = fc.tuple(historyArbitrary, fc.gen()).map(([history, gen]) => {
  const pickItem: ItemPicker = (items) => items[gen(fc.nat, { max: items.length - 1 })];
  const board = ['Qh', '9s', '4s', '2d', 'Kc'];
  const drafts = [buildDraft('', { ...history, board, step: 'result' })];
  while (drafts.length <= EDIT_COUNT) drafts.push(pickItem(EDITS)(drafts.at(-1), pickItem));
  return drafts;
});
