import { aPackaging, draftOf, inVan, issue } from '@vanround/dev/testing';

import { addProduct } from '../addProduct';
import { readPackagingOffer, startPackagingNote } from '../packagingForSale';
import { COFFEE, coffees, freeWithThreeCoffees, priced, startSelling, TEA } from './shop';

function startWithCoffeeInCrates(data = {}) {
  return startSelling({
    packagings: [aPackaging({ id: 'crate' })],
    products: [{ ...COFFEE, packagingId: 'crate' }, TEA],
    stock: inVan({ coffee: '10', tea: '10', crate: '10' }),
    ...data,
  });
}

test('a sale offers a crate for each unit that comes in one, free units too', async () => {
  const { phone } = await startWithCoffeeInCrates({ promotions: [freeWithThreeCoffees('coffee')] });

  const sale = await issue(phone, { customerId: 'deli', lines: { coffee: '3', tea: '2' } });

  expect(await readPackagingOffer(phone.db, sale)).toMatchObject([{ name: 'Crate', qty: 4 }]);
});

test('an order offers none', async () => {
  const { phone } = await startWithCoffeeInCrates();

  const order = await issue(phone, coffees('3', { type: 'order' }));

  expect(await readPackagingOffer(phone.db, order)).toEqual([]);
});

test('taking up the offer twice fills in one note, once', async () => {
  const { phone } = await startWithCoffeeInCrates();
  const sale = await issue(phone, coffees('3'));

  const id = await startPackagingNote(phone.store, sale.id);

  expect(await startPackagingNote(phone.store, sale.id)).toBe(id);
  expect(await priced(phone, id)).toMatchObject({ totalGross: '12.00', lines: [{ qty: '3' }] });
});

test('the offer ends when the note is registered', async () => {
  const { phone } = await startWithCoffeeInCrates();
  const sale = await issue(phone, coffees('3'));

  await issue(phone, await startPackagingNote(phone.store, sale.id));

  expect(await readPackagingOffer(phone.db, sale)).toEqual([]);
});

test.each([
  ['invoice', 'crate'],
  ['packagingOut', 'coffee'],
])('a draft of type %s takes no %s', async (type, productId) => {
  const { phone } = await startWithCoffeeInCrates();
  const draftId = await draftOf(phone, { type, customerId: 'deli' });

  expect(await addProduct(phone.store, { draftId, productId })).toMatchObject({ ok: false });
});
