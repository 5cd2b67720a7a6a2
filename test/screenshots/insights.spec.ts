import type { Page } from '@playwright/test';
import { openTab, pressButton } from '../support/browser/actions.ts';
import { longPressChart } from '../support/browser/charts.ts';
import { expectAccessible } from '../support/browser/fixtures.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

/** The app renders only after its sample data is inserted. */
const SAMPLE_TIMEOUT_MS = 300_000;

async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name }).click();
}

test('a year of results', async ({ page }) => {
  await page.goto('/insights?sample=year');
  await captureScreen(page, 'insights-overview', 'Worst run');
  await captureScreen(page, 'insights-calendar', 'January 2027', { isScrolledToText: true });
  await expectAccessible(page);
  await openTab(page, 'Tags');
  await captureScreen(page, 'insights-tags', 'How often you win');
  await captureScreen(page, 'insights-decision-quality', 'without causing it', {
    isScrolledToText: true,
  });
  await expectAccessible(page);
  await openTab(page, 'Dimensions');
  await selectOption(page, 'Time slot');
  await captureScreen(page, 'insights-dimensions', 'Evening');
  await expectAccessible(page);
  await pressButton(page, /^Evening/);
  await captureScreen(page, 'insights-sessions', 'January 2027');
});

test('scrubbing', async ({ page }) => {
  await page.goto('/insights?sample=year');
  await longPressChart(page, /^Profit curve/, 0.6);
  await captureScreen(page, 'insights-scrubbing', 'Profit by then');
});

test('filters', async ({ page }) => {
  await page.goto('/insights?sample=year,long');
  await pressButton(page, /^Stakes,/);
  await captureScreen(page, 'insights-stakes', '2/5');
  await pressButton(page, 'Close');
  await pressButton(page, /^Currency,/);
  await captureScreen(page, 'insights-currency', 'KRW');
  await selectOption(page, /^KRW/);
  await pressButton(page, /^Period,/);
  await captureScreen(page, 'insights-period', /^2026$/);
  await selectOption(page, 'This month');
  await captureScreen(page, 'insights-long-overview', /₩/);
  await openTab(page, 'Dimensions');
  await selectOption(page, 'Venue');
  await captureScreen(page, 'insights-long-venue', /₩/);
  await pressButton(page, /^Period,/);
  await pressButton(page, 'Custom dates');
  await captureScreen(page, 'insights-custom-dates', 'First day');
  await pressButton(page, 'Use these dates');
  await captureScreen(page, 'insights-custom-period', 'Jan 1 – Jan 31, 2027');
  await pressButton(page, /^Period,/);
  await selectOption(page, '2026');
  await captureScreen(page, 'insights-no-match', 'No sessions match');
});

test('custom dates in reverse order', async ({ page }) => {
  await page.goto('/insights?sample=one');
  await pressButton(page, /^Period,/);
  await pressButton(page, 'Custom dates');
  await pressButton(page, /^Last day,/);
  await page.getByRole('textbox', { name: 'Last day' }).fill('2026-12-15');
  await pressButton(page, 'Done');
  await captureScreen(page, 'insights-reversed-dates', 'on or after the first day');
});

test('sessions without tags', async ({ page }) => {
  await page.goto('/insights?sample=long');
  await pressButton(page, /^Currency,/);
  await selectOption(page, /^TWD/);
  await openTab(page, 'Tags');
  await captureScreen(page, 'insights-no-tags', 'No tags yet');
});

for (const [sample, overviewText, dimensionsText, tagsText] of [
  ['empty', 'No results yet', 'Find your best game', 'Learn what goes with winning'],
  ['one', 'Worst run', 'Nothing to compare yet', 'Decision quality'],
  ['losing', 'Worst run', 'January 2027', 'Decision quality'],
  ['many', 'Worst run', 'January 2027', 'Decision quality'],
]) {
  test(`each tab with the sample "${sample}"`, async ({ page }) => {
    await page.goto(`/insights?sample=${sample}`);
    await page.getByRole('tab', { name: 'Overview' }).waitFor({ timeout: SAMPLE_TIMEOUT_MS });
    await captureScreen(page, `insights-${sample}-overview`, overviewText);
    await openTab(page, 'Dimensions');
    await captureScreen(page, `insights-${sample}-dimensions`, dimensionsText);
    await openTab(page, 'Tags');
    await captureScreen(page, `insights-${sample}-tags`, tagsText);
  });
}
