import { pressButton } from '../support/browser/actions.ts';
import { expect, expectAccessible, test } from '../support/browser/fixtures.ts';

test('acceptance check 9: a spoken review prefills the form', async ({ page }) => {
  const speech = 'played at River Club, two-five, bought in five hundred, up three hundred';
  await page.goto(`/?${new URLSearchParams({ sample: 'empty', speech })}`);
  await pressButton(page, 'Voice review');

  await page.getByRole('button', { name: 'Record', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByText(speech)).toBeVisible();
  await page.mouse.up();
  await expect(page.getByLabel('Transcript', { exact: true })).toHaveValue(speech);
  await expectAccessible(page);
  await pressButton(page, 'Continue');

  for (const name of ['Venue, River Club', 'Blinds, $2 / $5', 'Buy-in, $500', 'Profit, +$300']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
});
