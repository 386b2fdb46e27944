import { expect } from '@playwright/test';

import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';

test('a customer added in the office appears in an open search by itself', async ({
  rep,
  office,
}) => {
  await rep.signIn(NORTH_REP);
  await rep.tap('Customers');
  await rep.type('Search customers', 'koniglich');

  await office.push('customers', [{ id: 'KOENE', name: 'Königlich Essen' }]);

  await expect(rep.text('Königlich Essen')).toBeVisible();
});
