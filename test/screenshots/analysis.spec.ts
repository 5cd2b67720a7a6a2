import { pressButton } from '../support/browser/actions.ts';
import { pauseAnalysisRequests, submitStyle } from '../support/browser/analysisActions.ts';
import { expectAccessible } from '../support/browser/fixtures.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

const HAND_URL = '/hand/sample-live?sample=year,live';

test('analysing a hand', async ({ page }) => {
  await page.goto(HAND_URL);
  const resumeRequests = await pauseAnalysisRequests(page);
  await pressButton(page, 'Analyse');
  await captureScreen(page, 'analysis-style', 'Run analysis');
  await submitStyle(page, 'Math', 'Brief');
  await captureScreen(page, 'analysis-running', 'Analysing your hand');
  resumeRequests();
  await captureScreen(page, 'analysis-done', 'Analysis done');

  await pressButton(page, 'Run another style');
  await submitStyle(page, 'Coach', 'Standard');
  await pressButton(page, 'Go back');
  await pressButton(page, /^Coach · Standard,.*Done/);
  await captureScreen(page, 'analysis', 'Suggested');
  await page.getByRole('radio', { name: 'Score 2 of 5' }).click();
  await captureScreen(page, 'analysis-advice', 'Assumed range', { isScrolledToText: true });
  await pressButton(page, 'Go back');
  await page.getByRole('radio', { name: 'Score 2 of 5' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'hand-analyses', 'Analyses');

  await pressButton(page, 'Edit hand');
  await pressButton(page, 'Back');
  await pressButton(page, /^Change: You call \$285/);
  await pressButton(page, 'Fold');
  await pressButton(page, 'Next');
  await pressButton(page, 'Save hand');
  await pressButton(page, /^Coach · Standard,.*Done/);
  await captureScreen(page, 'analysis-outdated', 'You’ve edited this hand since');
});

test('waiting and failing', async ({ page, context }) => {
  await page.route('**/v1/analyses/provider', (route) =>
    route.fulfill({ json: { provider_name: 'Example AI' } }),
  );
  await page.route('**/v1/analyses', (route) => route.fulfill({ body: '{"streets":' }));
  await page.goto(HAND_URL);
  await pressButton(page, 'Analyse');
  await captureScreen(page, 'analysis-consent', 'Let Example AI write it');
  await expectAccessible(page);

  await context.setOffline(true);
  await submitStyle(page, 'Opponent view', 'Deep');
  await captureScreen(page, 'analysis-queued', 'Will run when online');
  await context.setOffline(false);
  await captureScreen(page, 'analysis-failed', 'The analysis failed');
});

test('a deep analysis with long amounts', async ({ page }) => {
  await page.goto('/hand/sample-long?sample=long');
  await pressButton(page, 'Analyse');
  await submitStyle(page, 'Opponent view', 'Deep');
  await captureScreen(page, 'analysis-long', 'Analysis done');
  await page.getByRole('button', { name: 'Delete analysis' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'analysis-long-end', 'Delete analysis');
});
