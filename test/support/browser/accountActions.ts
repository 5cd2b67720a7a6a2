import { expect, type Page } from '@playwright/test';
import { APPLE_ACCOUNT_STORAGE_KEY } from '../../../dev/preview/apple/appleAccount.ts';
import { pressButton } from './actions.ts';

/**
 * Signs in from a screen that shows Apple's button. Pages that pass the same appleAccount are
 * devices of one user, so a test needs a name of its own.
 */
export async function signIn(page: Page, appleAccount: string) {
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [APPLE_ACCOUNT_STORAGE_KEY, appleAccount],
  );
  // A sheet's button comes after that of the screen below it.
  await page.getByRole('button', { name: 'Sign in with Apple' }).last().click();
  await pressButton(page, appleAccount);
  await expect(page.getByRole('button', { name: 'Signing in' })).toBeHidden();
}

/** Buys the yearly plan for a signed-in player. It starts and ends in Settings. */
export async function purchasePro(page: Page) {
  await pressButton(page, /^Poker Journal Pro/);
  await pressButton(page, 'Get Pro');
  await pressButton(page, 'Subscribe');
  await pressButton(page, 'Not now');
}

/** Submits code in the open promo code sheet. */
export async function redeemCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await pressButton(page, 'Redeem');
}
