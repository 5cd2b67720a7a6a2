import type { Page } from '@playwright/test';
import { openTab, pressButton } from './actions.ts';

/** Picks a style in the open style picker, and submits it. */
export async function submitStyle(page: Page, perspective: string, length: string) {
  await page.getByRole('radio', { name: `${perspective},` }).click();
  await openTab(page, length);
  await pressButton(page, 'Run analysis');
}

/** Pauses analysis requests, and returns the function that resumes them. */
export async function pauseAnalysisRequests(page: Page) {
  const { promise, resolve } = Promise.withResolvers<undefined>();
  await page.route('**/v1/analyses', (route) => promise.then(() => route.continue()));
  return () => resolve(undefined);
}
