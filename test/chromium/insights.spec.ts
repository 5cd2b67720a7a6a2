import { openTab } from '../support/browser/actions.ts';
import { longPressChart } from '../support/browser/charts.ts';
import { expect, test } from '../support/browser/fixtures.ts';

test.beforeEach(({ page }) => page.goto('/insights?sample=tilted'));

test('acceptance check 10: three tilted losses and three other wins show 0% against 100%', async ({
  page,
}) => {
  await openTab(page, 'Tags');

  await expect(page.getByRole('group', { name: /^Tilted/ })).toHaveText(/^Tilted0%vs 100%/);
});

test('the profit follows the scrubbed point until release', async ({ page }) => {
  await longPressChart(page, /^Profit curve/, 0.3);
  await expect(page.getByLabel('Profit: −$1,500')).toBeVisible();

  await page.mouse.up();
  await expect(page.getByLabel('Profit: −$300')).toBeVisible();
});
