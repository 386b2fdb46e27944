import path from 'node:path';

import { test, type Page } from '@playwright/test';

/** Long enough for a tick's bounce and a pressed state to end. */
const SETTLE_MS = 600;

export async function photograph(page: Page, name: string): Promise<void> {
  const folder = path.join(test.info().config.rootDir, '../docs/screenshots');
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: path.join(folder, `${name}.png`) });
}

export async function photographInTheDark(page: Page, name: string): Promise<void> {
  await page.emulateMedia({ colorScheme: 'dark' });
  await photograph(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
}
