import { RANK_NAMES, SUIT_NAMES } from '@poker-journal/poker/cardNames';
import { getRank, getSuit, parseCards } from '@poker-journal/poker/cards';
import { pressButton, pressControl } from './actions.ts';

/** Enters cards, such as "AhKd", on the card picker. */
export async function pickCards(text: string) {
  for (const card of parseCards(text)) {
    await pressControl('radio', RANK_NAMES[getRank(card)]);
    await pressButton(SUIT_NAMES[getSuit(card)]);
  }
}
