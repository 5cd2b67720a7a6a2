import type { Page } from '@playwright/test';
import { purchasePro, redeemCode, signIn } from '../support/browser/accountActions.ts';
import { pressButton } from '../support/browser/actions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

const SETTINGS_URL = '/settings?sample=one';

/** Answers with an empty body, which fails in the app without an error in the console. */
function failRequests(page: Page, urlPattern: string) {
  return page.route(urlPattern, (route) => route.fulfill({ body: '' }));
}

test('failed sign-in', async ({ page }) => {
  await failRequests(page, '**/v1/auth/nonces');
  await page.goto('/');
  await pressButton(page, 'Sign in with Apple');
  await captureScreen(page, 'welcome-sign-in-failed', 'Couldn’t sign in');
});

test('paywall without prices', async ({ page }) => {
  const { promise: productsRoute, resolve } = Promise.withResolvers();
  await page.route('**/dev/apple/products', resolve);
  await page.goto('/paywall?sample=one');
  await captureScreen(page, 'paywall-loading', 'Renews until you cancel.');
  await (await productsRoute).fulfill({ json: [] });
  await captureScreen(page, 'paywall-unavailable', 'Couldn’t load the prices');
  await pressButton(page, 'Privacy');
  await captureScreen(page, 'paywall-privacy', 'Your account');
});

test('paywall', async ({ page }) => {
  await page.goto(SETTINGS_URL);
  await captureScreen(page, 'settings-signed-out', 'Sign in with Apple');
  await pressButton(page, /^Poker Journal Pro/);
  await captureScreen(page, 'paywall', 'Save 37%');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'paywall-sign-in', 'Sign in to continue');
  await signIn(page, 'Jordan Lee');
  await captureScreen(page, 'paywall-nothing-to-restore', 'Nothing to restore');

  await failRequests(page, '**/v1/app-store/transactions');
  for (const [choice, screenName, expectedText] of [
    ['Cancel', 'paywall-cancelled', 'Purchase cancelled'],
    ['Decline the card', 'paywall-refused', 'didn’t go through'],
    ['Ask for approval', 'paywall-pending', 'Waiting for approval'],
    ['Subscribe', 'paywall-unconfirmed', 'not confirmed yet'],
  ]) {
    await pressButton(page, 'Get Pro');
    await pressButton(page, choice);
    await captureScreen(page, screenName, expectedText);
  }
  await page.unrouteAll();
  await pressButton(page, 'Check again');
  await captureScreen(page, 'paywall-success', 'Welcome to Pro');
});

test('free account with a long name', async ({ page }) => {
  await page.goto(SETTINGS_URL);
  await signIn(page, 'Maximiliana Alexandrovna Featherstonehaugh');
  await pressButton(page, /^Maximiliana/);
  await captureScreen(page, 'account-free', 'See plans');
});

test('account', async ({ page }) => {
  await page.goto(SETTINGS_URL);
  await signIn(page, 'Maya Lin');
  await pressButton(page, 'Redeem a promo code');
  await redeemCode(page, '7K2M-9QXD');
  await captureScreen(page, 'promo-refused', 'A code has 12');
  await redeemCode(page, 'TEAM-ACES-TEST');
  await captureScreen(page, 'promo-redeemed', 'Welcome to River Club');
  await pressButton(page, 'Done');

  await purchasePro(page);
  await captureScreen(page, 'settings-pro', 'Renews');
  await pressButton(page, /^Maya Lin/);
  await captureScreen(page, 'account-pro', 'Manage subscription');
  await pressButton(page, 'Manage subscription');
  await pressButton(page, 'Fail the renewal');
  await captureScreen(page, 'account-grace-period', 'Update your payment method');
});
