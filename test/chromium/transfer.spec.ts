import { openTab, pressButton } from '../support/browser/actions.ts';
import { chooseFile, readSharedFile } from '../support/browser/fileActions.ts';
import { expect, expectAccessible, test } from '../support/browser/fixtures.ts';

test('an imported session returns from a backup after deleting all data', async ({ page }) => {
  await page.goto('/?sample=empty');
  await pressButton(page, 'Import from another tracker');
  const text = 'Date,Venue,Profit\n2026-03-14,台北撲克協會,120';
  await chooseFile(page, 'Choose a CSV file', { name: 'results.csv', text });
  await expect(page.getByText('First sessions')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Import 1 session');

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete all data');
  const backupFile = await readSharedFile(page, 'Export a backup first');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Use offline');
  await page.getByRole('radio', { name: /^USD/ }).click();

  await openTab(page, 'Settings');
  await pressButton(page, /^Restore a backup/);
  await chooseFile(page, 'Choose a backup', backupFile);
  await pressButton(page, 'Restore');
  await expect(page.getByRole('button', { name: /台北撲克協會.*\+\$120/ })).toBeVisible();
});
