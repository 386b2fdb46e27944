import { act } from '@testing-library/react-native';
import { ADMIN_PIN, inVan, TODAY } from '@vanround/dev/testing';
import { screen, see, seeNo, tap, typeInto, waitFor } from '@vanround/dev/testing/screens';

import { freeWithThreeCoffees } from '@/data/drafts/__tests__/shop';
import { readDraft } from '@/data/drafts/readDraft';

import { coffee, openDraft, openShop, typeOnLine } from './openDraft';

describe('a draft', () => {
  test('that is left empty leaves nothing behind', async () => {
    const { phone, id } = await openDraft({ lines: {} });

    await tap('Back');

    await waitFor(async () => expect(await readDraft(phone.store.db, id, TODAY)).toBeNull());
  });

  test('is deleted after a question', async () => {
    const { phone, id } = await openDraft();
    await tap('More');
    await tap('Delete draft');
    await see('Delete this draft?');

    await tap('Delete draft');
    await seeNo('Delete this draft?');

    expect(await readDraft(phone.store.db, id, TODAY)).toBeNull();
  });
});

describe('registering', () => {
  test('with no lines says so', async () => {
    await openDraft({ lines: {} });

    await tap('Register');

    expect(await see(/^Add at least one line/)).toBeVisible();
  });

  test('keeps the lines out of reach while the stock is being checked', async () => {
    const { phone } = await openDraft();
    const stockCheck = phone.network.hold('GET /stock');

    await tap('Register');
    await stockCheck.reached;

    expect(screen.queryByLabelText('One more Coffee')).toBeNull();
  });

  test('with no buyer says so', async () => {
    await openDraft({ customerId: undefined });

    await tap('Register');

    expect(await see(/^Choose a customer, or enter a one-off buyer/)).toBeVisible();
  });

  test('with free goods that have run out says how to drop them', async () => {
    const shop = await openShop({
      promotions: [freeWithThreeCoffees('tea')],
      stock: inVan({ coffee: '10', tea: '0' }),
    });
    await openDraft({ lines: { coffee: '3' } }, shop);

    await tap('Register');

    expect(await see(/lower the line that earns them/)).toBeVisible();
  });

  test('below the minimum price asks for the PIN and names the price', async () => {
    await openDraft();
    await typeOnLine('Discount', '50');

    await tap('Register');

    expect(await see(/^€5.00 net, below the minimum/)).toBeVisible();
  });

  test('over the credit limit goes through with the PIN', async () => {
    await openDraft({}, await openShop({ settings: { adminPin: ADMIN_PIN } }));
    await tap('Payment: Cash');
    await tap('Credit');
    await tap('Register');
    await see('Exceeded by €4.60');

    await typeInto('Admin PIN', ADMIN_PIN);
    await tap('Approve and register');

    expect(await see(/^INV\/.+\/00001$/)).toBeVisible();
  });

  test('after a price change shows the old and the new total first', async () => {
    const { office, phone } = await openDraft();
    await office.push('products', [{ ...coffee, netPrice: '11.00' }]);
    await act(() => phone.sync.syncNow());

    await tap('Register');

    expect(await see('The total was €24.60 and is now €27.06.')).toBeVisible();
  });
});

test('Register on a full disk says so, and works once there is room', async () => {
  const { phone } = await openDraft({ type: 'order' });
  phone.storage.watchStatements((sql) => {
    if (sql.includes('insert into "documents"')) throw new Error('database or disk is full');
  });
  await tap('Register');
  await see(/storage is full, so this wasn't saved/);

  phone.storage.watchStatements(null);
  await tap('Register');

  await see('Order registered');
});
