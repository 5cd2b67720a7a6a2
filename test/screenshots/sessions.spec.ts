import { openTab, pressButton, typeAmount } from '../support/browser/actions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';
import { enterRebuy } from '../support/browser/sessionActions.ts';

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
  await enterRebuy(page, '300', '100');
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

test('past and deleted sessions', async ({ page }) => {
  await page.goto('/?sample=losing');
  await captureScreen(page, 'home-losing', 'Recent sessions');
  await pressButton(page, 'Hide amounts');
  await captureScreen(page, 'home-hidden', '••••');
  await pressButton(page, 'Past session');
  await captureScreen(page, 'past', 'Save session');
  await pressButton(page, /^Cash-out/);
  await typeAmount(page, '350');
  await captureScreen(page, 'past-amount', '$350');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save session');
  await captureScreen(page, 'session-detail-untimed', 'Hourly');
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Delete');
  await openTab(page, 'Settings');
  await pressButton(page, 'Recently deleted');
  await captureScreen(page, 'recently-deleted', 'Recover');
});

test('thousands of sessions, and a filter without a match', async ({ page }) => {
  await page.goto('/sessions?sample=many');
  await page.getByText('January 2027').waitFor({ timeout: 180_000 });
  await captureScreen(page, 'sessions-many', 'January 2027');
  await pressButton(page, 'Any currency');
  await page.getByRole('radio', { name: /TWD/ }).click();
  await pressButton(page, 'Any venue');
  await page.getByRole('radio', { name: /^River Club/ }).click();
  await captureScreen(page, 'sessions-no-match', 'No sessions match');
});

test('a session left running', async ({ page }) => {
  await page.goto('/?sample=live');
  await page.getByText('In for').waitFor();
  await page.clock.fastForward('09:00:00');
  await captureScreen(page, 'home-still-playing', 'Still playing?');
});

test('a database from a newer version', async ({ page }) => {
  await page.goto('/?sample=newerSchema');
  await captureScreen(page, 'recovery', 'Update Poker Journal');
});
