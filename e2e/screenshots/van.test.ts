import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';
import { photograph } from './photograph';

test.beforeEach(({ rep }) => rep.signIn(NORTH_REP));

test('stock and a count', async ({ page, rep }) => {
  await rep.tap('Stock');
  await photograph(page, 'stock');

  await rep.tap('New stock document');
  await rep.tap(/^Stock count/);
  await rep.tap(/whole van/i);
  await rep.tap('Scan');
  await rep.tap('Scan Ground coffee 500 g');
  await rep.tap('Scan Weighed, 1.250 kg');
  await rep.text('2 items added').waitFor();
  await rep.tap('Done');
  await page.getByRole('button', { name: 'Same' }).first().click();
  await photograph(page, 'count');
});

test('packaging', async ({ page, rep }) => {
  await rep.openCustomer('Corner Larder');
  await rep.tap('Packaging');
  await page.getByRole('button', { name: 'One more' }).first().click();
  await photograph(page, 'packaging');
});

test('cash', async ({ page, rep }) => {
  await rep.tap('Cash');
  await photograph(page, 'cash');

  await rep.goHome();
  await rep.openCustomer('Corner Larder');
  await rep.tap('Cash receipt');
  await page.getByRole('checkbox').first().click();
  await photograph(page, 'cash-receipt');
});
