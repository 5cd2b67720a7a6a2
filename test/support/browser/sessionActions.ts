import type { Page } from '@playwright/test';
import { pressButton, typeAmount } from './actions.ts';

/** Starts the usual game of the sample journal: 2/5 at River Club, in for $500. */
export async function startLiveSession(page: Page) {
  await page.goto('/?sample=one');
  await pressButton(page, 'Start session');
  await pressButton(page, 'Start playing');
}

/** Fills in the rebuy sheet, and leaves it open. */
export async function enterRebuy(page: Page, amount: string, stackAfter: string) {
  await pressButton(page, 'Rebuy');
  await typeAmount(page, amount);
  await page.getByRole('radio', { name: /^Stack after rebuy/ }).click();
  await typeAmount(page, stackAfter);
}
