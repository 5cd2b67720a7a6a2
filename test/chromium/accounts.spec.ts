import { randomUUID } from 'node:crypto';
import { purchasePro, redeemCode, signIn } from '../support/browser/accountActions.ts';
import { openTab, pressButton } from '../support/browser/actions.ts';
import { expect, test } from '../support/browser/fixtures.ts';

const SETTINGS_URL = '/settings?sample=one';

test('a sign-in on Welcome and a purchase survive a restart', async ({ page }) => {
  await page.goto('/');
  await signIn(page, randomUUID());
  await page.getByRole('radio', { name: /^USD/ }).click();
  await openTab(page, 'Settings');
  await purchasePro(page);

  await page.reload();

  await expect(page.getByText(/^Renews/)).toBeVisible();
});

test('deleting the account signs out the other device', async ({ page, browser }) => {
  const appleAccount = randomUUID();
  await using otherDevice = await browser.newPage();
  for (const device of [otherDevice, page]) {
    await device.goto(SETTINGS_URL);
    await signIn(device, appleAccount);
  }

  await pressButton(page, new RegExp(`^${appleAccount}`));
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete');
  await expect(page.getByText(/^Your account has been deleted/)).toBeVisible();
  await otherDevice.reload();

  await expect(otherDevice.getByRole('button', { name: 'Sign in with Apple' })).toBeVisible();
});

test('a refused purchase leaves the paywall open', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.goto('/paywall?sample=one');
  await pressButton(page, 'Get Pro');
  await signIn(page, randomUUID());

  await pressButton(page, 'Decline the card');

  await expect(page.getByText('The purchase didn’t go through')).toBeVisible();
});

test('the sample club code adds a membership to Account', async ({ page }) => {
  const appleAccount = randomUUID();
  await page.goto(SETTINGS_URL);
  await signIn(page, appleAccount);
  await pressButton(page, new RegExp(`^${appleAccount}`));

  await pressButton(page, 'Redeem a promo code');
  await redeemCode(page, 'team-aces-test');
  await pressButton(page, 'Done');

  await expect(page.getByText(/^Club member since/)).toBeVisible();
});
