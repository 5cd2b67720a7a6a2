import type { Page } from '@playwright/test';

/** Presses a chart at a fraction of its width, and leaves the mouse button down. */
export async function longPressChart(page: Page, name: RegExp, fraction: number) {
  const chart = page.getByRole('img', { name });
  await chart.locator('polygon').waitFor();
  const { width, height } = await chart.evaluate((element) => ({
    width: element.clientWidth,
    height: element.clientHeight,
  }));
  await chart.hover({ position: { x: width * fraction, y: height / 2 } });
  await page.mouse.down();
}
