import type { Page } from '@playwright/test';
import { expect, test as baseTest } from './fixtures.ts';

/** Friday, 11:24 PM in the time zone of the tests. */
const SCREENSHOT_TIME = new Date('2027-01-22T23:24:00-05:00');

const VARIANTS = [
  // Approximates large system text: everything is 1.3 times as large relative to the screen.
  { name: 'zoomed', colorScheme: 'dark', width: 300, height: 650 },
  { name: 'small', colorScheme: 'dark', width: 375, height: 667 },
  { name: 'tablet', colorScheme: 'light', width: 1024, height: 1366 },
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
  // Last, so that the test continues at the default size and theme.
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
] as const;

export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    await page.clock.setSystemTime(SCREENSHOT_TIME);
    await runTest(page);
  },
});

/** Waits for a frame with a ResizeObserver, since page.clock replaces requestAnimationFrame. */
function readMarkupAfterLayout(page: Page) {
  return page.locator('#root').evaluate(
    (root) =>
      new Promise<string>((resolve) => {
        new ResizeObserver((_entries, observer) => {
          observer.disconnect();
          resolve(root.innerHTML);
        }).observe(root);
      }),
  );
}

/** Resolves once the markup is the same twice in a row, since layout takes several renders. */
async function waitForStableLayout(page: Page) {
  let previousMarkup = '';
  await expect
    .poll(
      async () => {
        const markup = await readMarkupAfterLayout(page);
        const isStable = markup === previousMarkup;
        previousMarkup = markup;
        return isStable;
      },
      { intervals: [250] },
    )
    .toBe(true);
}

/**
 * Waits for expectedText, then writes screenshots/<variant>/<screenName>.png for each variant.
 * SCREENSHOT_VARIANTS, such as "small,light", limits the variants other than "dark".
 */
export async function captureScreen(
  page: Page,
  screenName: string,
  expectedText: string | RegExp,
  { isScrolledToText = false } = {},
) {
  const text = page.getByText(expectedText).filter({ visible: true }).first();
  await expect(text).toBeVisible();
  const selectedNames = process.env.SCREENSHOT_VARIANTS?.split(',');
  for (const { name, colorScheme, width, height } of VARIANTS) {
    if (name !== 'dark' && selectedNames && !selectedNames.includes(name)) continue;
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await waitForStableLayout(page);
    if (isScrolledToText) await text.evaluate((element) => element.scrollIntoView());
    await page.screenshot({
      path: `screenshots/${name}/${screenName}.png`,
      animations: 'disabled',
    });
  }
}
