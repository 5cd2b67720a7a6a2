import { expect, type Page } from '@playwright/test';
import { TEST_PASSPHRASE } from '../sync/testSyncCrypto.ts';
import { signIn } from './accountActions.ts';
import { pressButton } from './actions.ts';

/** Launches the app with the sample datasets, and signs in from Settings. */
export async function openSignedInSettings(page: Page, appleAccount: string, sample: string) {
  await page.goto(`/settings?sample=${sample}`);
  await signIn(page, appleAccount);
}

export async function pressSyncToggle(page: Page) {
  await page.getByRole('switch', { name: 'Cloud sync' }).click();
}

export async function submitNewPassphrase(page: Page) {
  await page.getByLabel('New passphrase').fill(TEST_PASSPHRASE);
  await page.getByLabel('Repeat passphrase').fill(TEST_PASSPHRASE);
  await pressButton(page, 'Turn on sync');
}

export async function submitPassphrase(page: Page, passphrase = TEST_PASSPHRASE) {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await pressButton(page, 'Unlock');
}

/** Waits on the Settings screen. */
export async function waitUntilSynced(page: Page) {
  await expect(page.getByRole('button', { name: 'Up to date' })).toBeVisible();
}

/** The preview derives AppState from this event. */
export async function returnToForeground(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}
