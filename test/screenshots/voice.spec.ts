import type { Page } from '@playwright/test';
import { pressButton } from '../support/browser/actions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

const EXTRACTION_ROUTE = '**/v1/voice-extractions';
const LONG_TRANSCRIPT =
  'Long one at 台北撲克協會, blinds 500k/1m, in for 125 million won. I was up 40 million at one point, ' +
  'then I got tired, chased every draw and started bluffing too much. Should have left at midnight. ' +
  'The guy on my left never stopped talking and I was on my phone for an hour. Cashed out 31 million.';

async function submitReview(page: Page, transcript: string) {
  await page.getByLabel('Transcript', { exact: true }).fill(transcript);
  await pressButton(page, 'Continue');
}

test('recording', async ({ page }) => {
  const speech =
    'Played at River Club, two-five, bought in five hundred. The table was soft all night and I ' +
    'stayed patient through two hours of bad cards. Then I flopped a set against the big stack, ' +
    'got paid on every street, and left when the game got short. Cashed out for eight hundred.';
  await page.goto(`/voice?${new URLSearchParams({ sample: 'empty', speech })}`);
  await captureScreen(page, 'voice-start', 'How did it go?');
  await pressButton(page, 'Record');
  await page.getByText(/five hundred\. The table/).waitFor();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await captureScreen(page, 'voice-recording', 'Listening');
  await page.clock.resume();
  await pressButton(page, 'Stop recording');
});

test('confirming a review', async ({ page }) => {
  await page.goto('/?sample=year');
  await pressButton(page, 'Voice review');
  for (const name of ['Record', 'Stop recording', 'Record', 'Stop recording'])
    await pressButton(page, name);
  await captureScreen(page, 'voice-recorded', 'Hold or tap to add more');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'voice-confirm', 'Check what we heard');
  await pressButton(page, 'Go back');
  await captureScreen(page, 'voice-home', 'Ready to confirm');
  await pressButton(page, /^Ready to confirm/);
  await pressButton(page, 'Update an earlier session');
  await captureScreen(page, 'voice-pick-session', 'Which session?');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /· River Club/ })
    .first()
    .click();
  await captureScreen(page, 'voice-update', 'Update this session?');
  await pressButton(page, 'Close');
  await pressButton(page, 'Save as new session');
  await captureScreen(page, 'voice-session', 'Notes');
});

test('a phone that cannot transcribe', async ({ page }) => {
  await page.goto('/voice?sample=empty&microphone=unavailable');
  await pressButton(page, 'Record');
  await captureScreen(page, 'voice-unavailable', 'This phone can’t transcribe yet');
});

test('a missing language model', async ({ page }) => {
  await page.goto('/voice?sample=empty&microphone=modelMissing');
  await pressButton(page, 'Record');
  await captureScreen(page, 'voice-model-missing', 'English needs a one-time download');
});

test('typing without a microphone', async ({ page }) => {
  await page.goto('/voice?sample=empty&microphone=denied');
  await pressButton(page, 'Record');
  await captureScreen(page, 'voice-denied', 'Microphone access is off');
  await submitReview(page, 'Stuck two bills and I didn’t tilt.');
  await pressButton(page, 'Save as new session');
  await captureScreen(page, 'voice-invalid', 'Enter the venue.');
  await pressButton(page, 'Edit transcript');
  await submitReview(page, LONG_TRANSCRIPT);
  await captureScreen(page, 'voice-long', 'Check what we heard');
});

test('waiting for the server', async ({ page, context }) => {
  await page.goto('/?sample=empty');
  await pressButton(page, 'Voice review');
  await page.getByText('How did it go?').waitFor();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await submitReview(page, 'One-three at the Harbour Room, in for 300, out for 520.');
  await captureScreen(page, 'voice-offline', 'starts by itself');
  await pressButton(page, 'Check it later');
  await captureScreen(page, 'voice-home-offline', 'No sessions yet');

  await page.route(EXTRACTION_ROUTE, (route) => route.fulfill({ json: {} }));
  await context.setOffline(false);
  await pressButton(page, /^Failed/);
  await captureScreen(page, 'voice-failed', 'Couldn’t read your review');
  await page.route(EXTRACTION_ROUTE, () => undefined);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'voice-extracting', 'Picking out the details');
});
