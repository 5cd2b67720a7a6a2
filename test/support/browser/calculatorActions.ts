import type { Page } from '@playwright/test';
import { pickCards } from './cardActions.ts';

/** streets are the flop's three cards, then optionally the turn and the river. */
export async function enterBoard(page: Page, ...streets: string[]) {
  for (const cards of streets) {
    // Any empty slot selects the first empty one.
    await page.getByRole('radio', { name: 'River, empty' }).click();
    await pickCards(page, cards);
  }
}

export async function typeRange(page: Page, notation: string) {
  await page.getByRole('textbox', { name: 'Range' }).fill(notation);
}
