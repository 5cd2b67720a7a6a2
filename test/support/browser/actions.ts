import type { Page } from '@playwright/test';

/** Presses the button whose accessibility label is name. */
export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Types text, such as "12.5", on the amount keypad. */
export async function typeAmount(page: Page, text: string) {
  for (const key of text) await pressButton(page, key === '.' ? 'Decimal point' : key);
}

/** Opens the keypad with the button called name, and submits text. */
export async function enterAmount(page: Page, name: string | RegExp, text: string) {
  await pressButton(page, name);
  await typeAmount(page, text);
  await pressButton(page, 'Done');
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}
