import { purchasePro, signIn } from '../support/browser/accountActions.ts';
import { openTab, pressButton } from '../support/browser/actions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';
import {
  openSignedInSettings,
  pressSyncToggle,
  returnToForeground,
  submitNewPassphrase,
  submitPassphrase,
  waitUntilSynced,
} from '../support/browser/syncActions.ts';

const PULL_URL = '**/v1/sync/pull';
const VAULT_URL = '**/v1/sync/vault*';

/** Returns a page that may log the failed requests which these tests cause. */
async function openProSettings(browser, appleAccount) {
  const page = await browser.newPage();
  await openSignedInSettings(page, appleAccount, 'year,live');
  await purchasePro(page);
  return page;
}

/** Pauses the request at requestIndex, and returns the function that resumes it. */
async function pauseRequest(page, url, requestIndex = 0) {
  const { promise, resolve } = Promise.withResolvers();
  let requestCount = 0;
  await page.route(url, async (route) => {
    if (requestCount++ === requestIndex) await promise;
    await route.fallback();
  });
  return resolve;
}

async function refusePulls(page, status, code) {
  await page.route(PULL_URL, (route) =>
    route.fulfill({ status, json: { error: { code, message: code } } }),
  );
  await returnToForeground(page);
}

test('turning sync on', async ({ browser }) => {
  const page = await openProSettings(browser, 'Noor Haddad');
  await page.route(VAULT_URL, (route) => route.abort(), { times: 1 });
  await pressSyncToggle(page);
  await captureScreen(page, 'sync-setup-offline', 'Can’t connect');
  await pressButton(page, 'Try again');
  await captureScreen(page, 'sync-setup', 'Choose a passphrase');
  await page.getByLabel('New passphrase').fill('aces');
  await pressButton(page, 'Turn on sync');
  await captureScreen(page, 'sync-setup-invalid', 'Use at least 12 characters.');
  const releaseCreation = await pauseRequest(page, VAULT_URL, 1);
  const releaseUpload = await pauseRequest(page, '**/v1/sync/push', 2);
  await submitNewPassphrase(page);
  await captureScreen(page, 'sync-setup-progress', /^Preparing your key/);
  releaseCreation();
  await pressButton(page, /^Syncing, Uploading/);
  await captureScreen(page, 'sync-uploading', /^Uploading/);
  releaseUpload();
  await captureScreen(page, 'sync-synced', /^To add a device/);
  await pressButton(page, /^Change passphrase/);
  await captureScreen(page, 'sync-change-passphrase', 'Save passphrase');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'sync-settings', 'Up to date');
  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'delete-data', 'Cloud data');
  await page.close();
});

test('interrupted sync', async ({ browser }) => {
  const page = await openProSettings(browser, 'Kim Novak');
  await pressSyncToggle(page);
  await submitNewPassphrase(page);
  await waitUntilSynced(page);
  await openTab(page, 'Home');
  await captureScreen(page, 'sync-home', 'Synced');

  await page.route(PULL_URL, (route) => route.abort());
  await pressButton(page, /^Live session/);
  await pressButton(page, 'Quick note');
  await page.getByRole('textbox').fill('No signal down here');
  await pressButton(page, 'Save note');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'sync-home-waiting', 'Waiting · 2');
  await pressButton(page, /^Cloud sync, Waiting/);
  await captureScreen(page, 'sync-waiting', 'Waiting to connect');
  await refusePulls(page, 403, 'pro_required');
  await captureScreen(page, 'sync-lapsed', 'Pro has ended');
  await refusePulls(page, 409, 'generation_mismatch');
  await captureScreen(page, 'sync-cloud-reset', 'Cloud data was reset');
  await refusePulls(page, 400, 'invalid_request');
  await captureScreen(page, 'sync-failed', 'Sync failed');

  await page.evaluate(() => localStorage.removeItem('sync_data_key'));
  await returnToForeground(page);
  await captureScreen(page, 'sync-locked', 'Sync is locked');
  await pressButton(page, 'Enter passphrase');
  await submitPassphrase(page, 'not my passphrase');
  await captureScreen(page, 'sync-unlock-invalid', /^That’s not your passphrase/);
  await page.close();
});

test('another account', async ({ page }) => {
  await openSignedInSettings(page, 'Sam Okafor', 'empty');
  await purchasePro(page);
  await openTab(page, 'Home');
  await captureScreen(page, 'sync-home-restore', 'Restore from cloud sync');
  await pressButton(page, 'Restore from cloud sync');
  await submitNewPassphrase(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Sam Okafor/);
  await pressButton(page, 'Sign out');
  await page.getByLabel('Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, 'Ria Santos');
  await pressButton(page, 'Different account');
  await captureScreen(page, 'sync-other-account', 'Upload to this account');
});
