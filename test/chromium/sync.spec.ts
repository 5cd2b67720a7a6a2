import { randomUUID } from 'node:crypto';
import { purchasePro } from '../support/browser/accountActions.ts';
import { openTab, pressButton } from '../support/browser/actions.ts';
import { collectErrors, expect, expectAccessible, test } from '../support/browser/fixtures.ts';
import { enterRebuy } from '../support/browser/sessionActions.ts';
import {
  openSignedInSettings,
  pressSyncToggle,
  returnToForeground,
  submitNewPassphrase,
  submitPassphrase,
  waitUntilSynced,
} from '../support/browser/syncActions.ts';

test('acceptance check 11: the sync toggle shows a free user the paywall', async ({ page }) => {
  await page.goto('/settings?sample=empty');
  await pressSyncToggle(page);
  await expect(page.getByRole('button', { name: 'Get Pro' })).toBeVisible();
});

test('a live session started on the phone continues on the tablet', async ({
  page: phone,
  browser,
}) => {
  const appleAccount = randomUUID();
  await openSignedInSettings(phone, appleAccount, 'live');
  await purchasePro(phone);
  await pressSyncToggle(phone);
  await submitNewPassphrase(phone);
  await waitUntilSynced(phone);

  const tabletContext = await browser.newContext({ viewport: { width: 1024, height: 1366 } });
  const tablet = await tabletContext.newPage();
  const tabletErrors = collectErrors(tablet);
  await openSignedInSettings(tablet, appleAccount, 'empty');
  await pressSyncToggle(tablet);
  await submitPassphrase(tablet);
  await waitUntilSynced(tablet);
  await expectAccessible(tablet);
  await openTab(tablet, 'Home');
  await pressButton(tablet, /^Live session/);
  await enterRebuy(tablet, '300', '350');
  const upload = tablet.waitForResponse('**/v1/sync/push');
  await pressButton(tablet, 'Save rebuy');
  await upload;
  await tabletContext.close();

  await openTab(phone, 'Home');
  await returnToForeground(phone);
  await expect(phone.getByRole('button', { name: /^Live session/ })).toContainText('$1,000');
  await pressButton(phone, 'Cloud sync, Synced');
  expect(tabletErrors).toEqual([]);
});

test('Delete all data leaves an empty journal after a reload', async ({ page }) => {
  await page.goto('/settings?sample=one');
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Delete');
  await expect(page.getByText('Everything on this device is deleted')).toBeVisible();
  await page.goto('/?sample=empty');
  await expect(page.getByText('No sessions yet')).toBeVisible();
});
