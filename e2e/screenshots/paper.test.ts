import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';
import { photograph } from './photograph';

test.beforeEach(({ rep }) => rep.signIn(NORTH_REP));

test('a receipt on the roll', async ({ page, rep }) => {
  await rep.tap(/^Documents/);
  await page.getByRole('button', { name: 'REC/' }).first().click();
  await rep.tap('Print preview');
  await rep.tap('80 mm roll');
  await photograph(page, 'receipt');
});

test('the day report', async ({ page, rep }) => {
  await rep.tap('Day report');
  await rep.text('Closing cash').waitFor();
  await photograph(page, 'day-report');
});
