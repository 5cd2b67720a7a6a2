import { openTab, pressButton, typeAmount } from '../support/browser/actions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

test('first run', async ({ page }) => {
  await page.goto('/');
  await captureScreen(page, 'welcome', 'Use offline');
  await pressButton(page, 'Use offline');
  await captureScreen(page, 'welcome-currency', 'What do you play in?');
  await page.getByRole('radio', { name: /^USD/ }).click();
  await captureScreen(page, 'home-empty', 'No sessions yet');
  await openTab(page, 'Sessions');
  await captureScreen(page, 'sessions-empty', 'Your sessions go here');
  await pressButton(page, 'Start session');
  await pressButton(page, 'Start playing');
  await captureScreen(page, 'start-invalid', 'Enter the venue.');
});

test('starting a session', async ({ page }) => {
  await page.goto('/?sample=year');
  await captureScreen(page, 'home', 'Recent sessions');
  await pressButton(page, 'Start session');
  await captureScreen(page, 'start', 'Start playing');
  await pressButton(page, /^Venue,/);
  await captureScreen(page, 'start-venue', 'Harbour Room');
  await pressButton(page, 'Close');
  await pressButton(page, /^Blinds,/);
  await captureScreen(page, 'start-blinds', 'Small blind');
  await pressButton(page, 'Close');
  await pressButton(page, 'Start playing');
  await captureScreen(page, 'live-new', 'Bought in for $500');
});

test('live session', async ({ page }) => {
  await page.goto('/?sample=year,live');
  await captureScreen(page, 'home-live', 'In for');
  await pressButton(page, /^Live session/);
  await captureScreen(page, 'live', 'Update stack');
  await pressButton(page, 'Rebuy');
  await typeAmount(page, '300');
  await page.getByRole('radio', { name: /^Stack after rebuy/ }).click();
  await typeAmount(page, '100');
  await captureScreen(page, 'live-rebuy-error', 'at least $300');
  await pressButton(page, 'Close');
  await pressButton(page, 'Quick note');
  await captureScreen(page, 'live-note', 'Save note');
  await pressButton(page, 'Close');
  await pressButton(page, 'Tag');
  await page.getByRole('checkbox', { name: 'Frustrated' }).click();
  await captureScreen(page, 'live-tags', 'Frustrated added');
});

test('ending a session', async ({ page }) => {
  await page.goto('/?sample=live');
  await pressButton(page, /^Live session/);
  await pressButton(page, 'Pause');
  await pressButton(page, 'More options');
  await captureScreen(page, 'live-paused-menu', 'Discard session');
  await pressButton(page, /^Change game/);
  await captureScreen(page, 'change-game', 'Next game');
  await pressButton(page, 'Go back');
  await pressButton(page, 'End');
  await typeAmount(page, '900');
  await captureScreen(page, 'end', '+$200');
  await pressButton(page, 'End session');
  await captureScreen(page, 'session-detail', 'Hourly');
});

test('sessions list and settings', async ({ page }) => {
  await page.goto('/sessions?sample=year');
  await captureScreen(page, 'sessions', 'January 2027');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings', 'Preferences');
  await pressButton(page, 'Venues');
  await captureScreen(page, 'venues', 'Harbour Room');
});

test('long content', async ({ page }) => {
  await page.goto('/?sample=long');
  await captureScreen(page, 'home-long', 'Recent sessions');
  await pressButton(page, /· The Grand Imperial/);
  await captureScreen(page, 'session-detail-long', 'Hourly');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'session-edit-long', 'Save changes');
});
