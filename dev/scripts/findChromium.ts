import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidatePaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}
