import { captureScreen, test } from '../support/browser/screenshots.ts';

for (const [screenName, path, expectedText] of [
  ['venues-empty', '/venues', 'No venues yet'],
  ['recently-deleted-empty', '/recently-deleted', 'Nothing deleted'],
  ['session-missing', '/session/unknown', 'This session was deleted'],
  ['hand-missing', '/hand/unknown', 'This hand was deleted'],
]) {
  test(`${path} in an empty journal`, async ({ page }) => {
    await page.goto(`${path}?sample=empty`);
    await captureScreen(page, screenName, expectedText);
  });
}
