import { expect, test } from '../support/browser/fixtures.ts';
import { recordFullHand } from '../support/browser/handActions.ts';
import { startLiveSession } from '../support/browser/sessionActions.ts';

test('a four-street hand is recorded and saved in at most 40 taps', async ({ page }) => {
  await startLiveSession(page);
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => counter.tapCount++, { capture: true });
    return counter;
  });

  await recordFullHand(page);

  await expect(page.getByText('CO wins the pot of $1,007')).toBeVisible();
  await expect(page.getByLabel('Pot odds: 28.3%')).toBeVisible();
  expect(await tapCounter.jsonValue()).toEqual({ tapCount: 34 });
});

test('acceptance check 12: switching units to bb updates the preview at once', async ({ page }) => {
  await page.goto('/hand-history?sample=live');
  const preview = page.getByRole('group', { name: 'Preview' });
  await expect(preview).toContainText('Stacks: You $500, CO $500');

  await page.getByRole('tab', { name: 'bb', exact: true }).click();

  await expect(preview).toContainText('Stacks: You 100 bb, CO 100 bb');
});
