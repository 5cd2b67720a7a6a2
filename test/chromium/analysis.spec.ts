import { preventSignBreaks } from '@poker-journal/journal/numberFormat';
import { pressButton } from '../support/browser/actions.ts';
import { pauseAnalysisRequests, submitStyle } from '../support/browser/analysisActions.ts';
import { expect, expectAccessible, test } from '../support/browser/fixtures.ts';
import { recordFullHand } from '../support/browser/handActions.ts';
import { startLiveSession } from '../support/browser/sessionActions.ts';

test('acceptance check 7: Math/Brief shows the metrics, then each street, and is done', async ({
  page,
}) => {
  await startLiveSession(page);
  await recordFullHand(page);
  const resumeRequests = await pauseAnalysisRequests(page);
  await pressButton(page, 'Analyse');
  await submitStyle(page, 'Math', 'Brief');

  await expect(page.getByText('Analysing your hand')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Pot odds: 28.3%' })).toBeVisible();

  const response = page.waitForResponse('**/v1/analyses');
  resumeRequests();
  const { streets, engine } = await (await response).json();
  expect(engine).toBe('range');
  for (const street of ['preflop', 'flop', 'turn', 'river']) {
    // Suits are drawn as SVG.
    const expectedText = preventSignBreaks(streets[street]).replace(/[♣♦♥♠]/g, '');
    await expect(page.getByText(expectedText)).toBeVisible();
  }

  await pressButton(page, 'Go back');
  await expect(page.getByRole('button', { name: /^Math · Brief,.*Done/ })).toBeVisible();
});

test('acceptance check 8: an analysis is queued offline and runs when the network returns', async ({
  page,
  context,
}) => {
  await page.goto('/hand/sample-live?sample=live');
  await expect(page.getByRole('button', { name: 'Analyse' })).toBeVisible();

  await context.setOffline(true);
  await pressButton(page, 'Analyse');
  await submitStyle(page, 'Coach', 'Standard');
  await expect(page.getByText('Will run when online').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(page.getByText('Analysis done')).toBeVisible();
  await expect(page.getByRole('button', { name: /^River, Call \$285, Mistake/ })).toBeVisible();
});
