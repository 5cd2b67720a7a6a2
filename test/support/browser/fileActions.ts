import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pressButton } from './actions.ts';

/** Presses a button that opens the file picker, and chooses the file. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  file: { name: string; text: string },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (
    await fileChooser
  ).setFiles({ name: file.name, mimeType: 'text/plain', buffer: Buffer.from(file.text) });
}

/** Presses a button that shares a file, and returns that file. */
export async function readSharedFile(page: Page, buttonName: string | RegExp) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
