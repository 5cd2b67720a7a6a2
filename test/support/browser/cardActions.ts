import type { Page } from '@playwright/test';
import { RANK_NAMES, SUIT_NAMES } from '@poker-journal/poker/cardNames';
import { getRank, getSuit, parseCards } from '@poker-journal/poker/cards';
import { pressButton } from './actions.ts';

/** Enters cards, such as "AhKd", on the card picker. */
export async function pickCards(page: Page, text: string) {
  for (const card of parseCards(text)) {
    await page.getByRole('radio', { name: RANK_NAMES[getRank(card)], exact: true }).click();
    await pressButton(page, SUIT_NAMES[getSuit(card)]);
  }
}
