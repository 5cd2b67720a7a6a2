import { chromium, type FullConfig } from '@playwright/test';

const FIRST_BUNDLE_TIMEOUT_MS = 600_000;

/** Loads the app once, so that no test's timeout includes Metro's first bundle. */
export default async function warmUpBundler({ projects: [project] }: FullConfig) {
  const browser = await chromium.launch(project.use.launchOptions);
  const page = await browser.newPage({ baseURL: project.use.baseURL });
  await page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS, waitUntil: 'networkidle' });
  await browser.close();
}
