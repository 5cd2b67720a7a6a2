import { pressButton, typeAmount } from '../support/browser/actions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

test('editing timeline entries', async ({ page }) => {
  await page.goto('/?sample=live');
  await pressButton(page, /^Live session/);
  await pressButton(page, 'Update stack');
  await typeAmount(page, '1250');
  await captureScreen(page, 'live-stack', 'Profit so far');
  await pressButton(page, 'Save stack');
  await pressButton(page, /^Tilted,/);
  await captureScreen(page, 'live-tag-event', 'Save tag');
  await pressButton(page, 'Close');
  await pressButton(page, 'Pause');
  await pressButton(page, /^Break,/);
  await captureScreen(page, 'live-break', 'Left the table');
});

test('editing the fields of a past session', async ({ page }) => {
  await page.goto('/session/past?sample=one');
  await pressButton(page, /^Game,/);
  await captureScreen(page, 'past-game', 'PLO');
  await pressButton(page, 'Close');
  await pressButton(page, /^Date,/);
  await captureScreen(page, 'past-date', 'Done');
  await pressButton(page, 'Done');
  await pressButton(page, /^Time played,/);
  await captureScreen(page, 'past-duration', 'Minutes');
});

test('editing venues', async ({ page }) => {
  await page.goto('/venues?sample=one,long');
  await captureScreen(page, 'venues-long', 'The Grand Imperial');
  await pressButton(page, 'Merge River Club');
  await captureScreen(page, 'venues-merge', 'Pick the venue to keep.');
  await pressButton(page, 'Close');
  await pressButton(page, 'Rename River Club');
  await captureScreen(page, 'venues-rename', 'Save name');
});

test('swiping a session', async ({ page }) => {
  await page.goto('/sessions?sample=one,long');
  const row = page.getByRole('button', { name: /· River Club/ });
  await row.dragTo(row, { targetPosition: { x: 20, y: 30 }, steps: 10 });
  await captureScreen(page, 'sessions-swiped', 'January 2027');
});
