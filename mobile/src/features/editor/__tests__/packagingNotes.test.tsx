import { aCustomer, aPackaging, inVan, issue } from '@vanround/dev/testing';
import { openApp, see, seeNo, tap } from '@vanround/dev/testing/screens';

import { openDraft, openShop } from './openDraft';

describe('a packaging note', () => {
  function openShopWithCrates() {
    return openShop({
      packagings: [aPackaging({ id: 'crate' })],
      customers: [aCustomer({ id: 'larder', packagingBalance: { crate: 5 } })],
      stock: inVan({ crate: '10', coffee: '10' }),
    });
  }

  test('is started from Documents', async () => {
    const { phone } = await openShopWithCrates();
    await openApp(phone, '/documents');

    await tap('New document');
    await tap('Packaging accepted');

    await see('Add packaging');
  });

  test('offers packaging, and not what the customer bought last', async () => {
    const shop = await openShopWithCrates();
    await issue(shop.phone, { customerId: 'larder', lines: { coffee: '1' } });
    await openDraft({ type: 'packagingOut', lines: {} }, shop);

    await tap('Add packaging');

    await see('Crate');
    await seeNo('Coffee');
  });

  test('shows the balance before and after, and the deposit', async () => {
    await openDraft({ type: 'packagingOut', lines: { crate: '2' } }, await openShopWithCrates());

    await see('They hold 5 → 7');
    await see('€8.00');
  });

  test('warns of accepting more than the balance, and still registers', async () => {
    await openDraft({ type: 'packagingIn', lines: { crate: '7' } }, await openShopWithCrates());
    await see('2 more than they hold');

    await tap('Register');

    await see('Packaging note registered');
  });
});
