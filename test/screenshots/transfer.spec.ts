import { openTab, pressButton } from '../support/browser/actions.ts';
import { chooseFile, readSharedFile } from '../support/browser/fileActions.ts';
import { captureScreen, test } from '../support/browser/screenshots.ts';

const SPREADSHEET = {
  name: 'Poker 2026.csv',
  text: `Poker 2026
Date,Casino,Stakes,Hours,Buy in,Cash out,Net,Seat
03/04/2026,River Club,2/5 NLH,6.5,"$1,000","$2,450","$1,450",4
03/11/2026,Harbour Room,1/3 NLH,4,$300,$0,($300),7
04/02/2026,River Club,2/5 NLH,5,$500,"$1,320",$790,2
04/09/2026,Canal Street,1/2 NLH,3,£200,£260,£60,1
Total,,,18.5,,,"$1,940",`,
};
const TRAVEL_LOG = {
  name: 'A very long file name from a trip through Asia in the spring of 2026.csv',
  text: `Date,Venue,Currency,Hours,Damage
2026-05-02,台北撲克協會,TWD,5.5,8400
2026-05-09,Han River Lounge,KRW,all night,-125000000`,
};

test('importing a spreadsheet', async ({ page }) => {
  await page.goto('/?sample=empty');
  await captureScreen(page, 'import-entry', 'Import from another tracker');
  await pressButton(page, 'Import from another tracker');
  await captureScreen(page, 'import', 'Bring your history');
  await chooseFile(page, 'Choose a CSV file', { name: 'Results.pdf', text: '%PDF-1.7' });
  await captureScreen(page, 'import-refused', 'Results.pdf');
  await chooseFile(page, 'Choose another file', SPREADSHEET);
  await captureScreen(page, 'import-date-order', 'Which day is');
  await pressButton(page, /Month first/);
  await captureScreen(page, 'import-preview', 'Import 3 sessions');
  await captureScreen(page, 'import-columns', 'First sessions', { isScrolledToText: true });
  await pressButton(page, 'Import 3 sessions');
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings-data', 'Your data', { isScrolledToText: true });
  await pressButton(page, /^Import sessions/);
  await chooseFile(page, 'Choose a CSV file', SPREADSHEET);
  await pressButton(page, /Month first/);
  await captureScreen(page, 'import-duplicates', 'You already have');
  // axe compares a label with the visible text, so no button may be cut by the scroll edge.
  await page.getByRole('button', { name: /^Seat/ }).scrollIntoViewIfNeeded();
});

test('mapping a column', async ({ page }) => {
  await page.goto('/import?sample=empty');
  await chooseFile(page, 'Choose a CSV file', TRAVEL_LOG);
  await captureScreen(page, 'import-missing-column', 'Which column has the result?');
  await pressButton(page, /^Damage/);
  await captureScreen(page, 'import-column-sheet', 'For example');
  await page.getByRole('radio', { name: 'Profit' }).click();
  await captureScreen(page, 'import-currencies', 'Import 2 sessions');
});

test('choosing the decimal separator', async ({ page }) => {
  await page.goto('/import?sample=empty');
  const text = 'Date,Profit\n2026-03-14,€1.275';
  await chooseFile(page, 'Choose a CSV file', { name: 'Vienna.csv', text });
  await captureScreen(page, 'import-decimal-separator', 'How much is');
});

test('importing a large file', async ({ page }) => {
  await page.goto('/import?sample=empty');
  const text = `Date,Profit${'\n2026-03-14,5'.repeat(50_000)}`;
  await chooseFile(page, 'Choose a CSV file', { name: 'Large.csv', text });
  await pressButton(page, 'Import 50,000 sessions');
  await captureScreen(page, 'import-progress', /^[1-9]\d?%$/);
});

test('restoring a backup', async ({ page }) => {
  await page.goto('/settings?sample=year');
  await pressButton(page, 'Delete all data');
  await captureScreen(page, 'delete-data-export', 'Export a backup first');
  const backupFile = await readSharedFile(page, 'Export a backup first');
  await pressButton(page, 'Go back');
  await openTab(page, 'Sessions');
  await page
    .getByRole('button', { name: /River Club/ })
    .first()
    .click();
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Delete');
  await openTab(page, 'Settings');
  await pressButton(page, /^Restore a backup/);
  await captureScreen(page, 'restore', 'Newer edits are kept');
  await chooseFile(page, 'Choose a backup', backupFile);
  await captureScreen(page, 'restore-preview', 'Bring back what I deleted');
});
