import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

export { expect };

/** Returns an array that collects the page's console errors and uncaught exceptions. */
export function collectErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    // Chromium logs this by itself for any request while a test has turned the network off.
    if (message.text().endsWith('net::ERR_INTERNET_DISCONNECTED')) return;
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}

/** Fails if axe finds a serious or critical violation on the current screen. */
export async function expectAccessible(page: Page) {
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations !== Infinity)
        .map((animation) => animation.finished),
    ),
  );
  const builder = new AxeBuilder({ page });
  // A native sheet makes the screen behind it inert; the preview's stand-in only covers it.
  if (await page.getByRole('dialog').count()) builder.include('[role="dialog"]');
  const { violations } = await builder.analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(seriousViolations).toEqual([]);
}

/** Every test also fails on a console error, or on a serious axe violation in its last screen. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors = collectErrors(page);
    await runTest(page);
    expect(errors).toEqual([]);
    await expectAccessible(page);
  },
});
