import { expect } from '@playwright/test';

import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';

test('an invoice of searched and scanned goods reaches the office, priced to the cent', async ({
  rep,
  office,
}) => {
  await rep.signIn(NORTH_REP);
  await rep.startSale('Corner Larder', 'Invoice');
  await rep.addProduct('Ground coffee 500 g', 2);
  await rep.tap('Scan');
  await rep.tap('Scan Weighed, 1.250 kg');
  await expect(rep.text('1 item added')).toBeVisible();
  await rep.tap('Done');

  await rep.tap('Register');

  await expect
    .poll(async () => (await office.readFeed()).at(-1)?.body)
    .toMatchObject({
      type: 'invoice',
      totalGross: '41.37',
      lines: [{ lineGross: '23.37' }, { name: 'Farmhouse cheddar', lineGross: '18.00' }],
    });
});
