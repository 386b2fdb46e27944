import { test as base, expect, type Page } from '@playwright/test';

import { demoErpKey, NORTH_REP } from '../../dev/demo/logins';
import { connectOffice, type Office } from '../../dev/erp/office';
import { repOn, type Rep } from './rep';

const NOTCH_AND_HOME_BAR = { top: 47, bottom: 34 };

export const test = base.extend<{ rep: Rep; office: Office; switchboard: Page }>({
  /** A newly installed app, open on sign-in. An error in its console fails the test. */
  rep: async ({ page }, provide) => {
    const errors = collectErrors(page);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: NOTCH_AND_HOME_BAR });
    // Cut off from the bundler, the page doesn't reload when the signal comes back.
    await page.routeWebSocket(/\/(hot|message)$/, () => {});
    await page.goto('/');

    await provide(repOn(page));

    expect(errors).toEqual([]);
  },
  switchboard: async ({ context }, provide) => {
    const tab = await context.newPage();
    await tab.goto(process.env.SWITCHBOARD_URL ?? '');
    await provide(tab);
  },
  office: connectOffice(process.env.BACKEND_URL ?? '', demoErpKey(NORTH_REP.companyCode)),
});

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isDroppedRequest = message.text().includes('net::ERR_');
    if (message.type() === 'error' && !isDroppedRequest) errors.push(message.text());
  });
  return errors;
}
