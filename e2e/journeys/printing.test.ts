import { expect } from '@playwright/test';

import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';

test('a receipt is fiscalised once, by Retry after the printer is switched back on', async ({
  rep,
  switchboard,
}) => {
  const fiscalPrinter = switchboard.getByRole('switch', { name: 'Fiscal printer' });
  await rep.signIn(NORTH_REP);
  await rep.startSale('Corner Larder', 'Receipt');
  await rep.addProduct('Ground coffee 500 g', 2);
  await rep.tap('Register');
  await fiscalPrinter.click();
  await rep.tap('Fiscalise');
  await expect(rep.text('No answer from the fiscal printer')).toBeVisible();

  await fiscalPrinter.click();
  await rep.tap('Retry');

  await expect(rep.text(/^Fiscalised/)).toBeVisible();
  await switchboard.reload();
  await expect(switchboard.getByText('Total 23.37')).toHaveCount(1);
});
