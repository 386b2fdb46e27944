import { aPackaging, draftOf, inVan, issue } from '@vanround/dev/testing';

import { confirmUndone } from '@/data/documents/confirmUndone';

import { addProduct } from '../addProduct';
import { copyToDraft } from '../copyToDraft';
import { readPackagingOffer, startPackagingNote } from '../packagingForSale';
import {
  COFFEE,
  coffees,
  freeWithThreeCoffees,
  priced,
  rejectAtOffice,
  startSelling,
  TEA,
} from './shop';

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

test('the crates of two sales add up on one note', async () => {
  const { phone } = await startWithCoffeeInCrates();
  await startPackagingNote(phone.store, (await issue(phone, coffees('3'))).id);

  const id = await startPackagingNote(phone.store, (await issue(phone, coffees('2'))).id);

  expect((await priced(phone, id)).lines).toMatchObject([{ qty: '5' }]);
});

test('the note for one sale leaves the offer on another', async () => {
  const { phone } = await startWithCoffeeInCrates();
  const first = await issue(phone, coffees('3'));
  const second = await issue(phone, coffees('2'));

  await issue(phone, await startPackagingNote(phone.store, second.id));

  expect(await readPackagingOffer(phone.db, first)).toMatchObject([{ qty: 3 }]);
});

test('the copy of a rejected sale does not offer its crates again', async () => {
  const day = await startWithCoffeeInCrates();
  const { phone } = day;
  const sale = await issue(phone, coffees('3'));
  await issue(phone, await startPackagingNote(phone.store, sale.id));
  await rejectAtOffice(day, sale);
  phone.clock.advance(60_000);

  const copy = await issue(phone, await copyToDraft(phone.store, sale.id));

  expect(await readPackagingOffer(phone.db, copy)).toEqual([]);
});

test.each([
  ['invoice', 'crate'],
  ['packagingOut', 'coffee'],
])('a draft of type %s takes no %s', async (type, productId) => {
  const { phone } = await startWithCoffeeInCrates();
  const draftId = await draftOf(phone, { type, customerId: 'deli' });

  expect(await addProduct(phone.store, { draftId, productId })).toMatchObject({ ok: false });
});

test('a rejected sale can be undone though its packaging note stands', async () => {
  const day = await startWithCoffeeInCrates();
  const sale = await issue(day.phone, coffees('3'));
  await issue(day.phone, await startPackagingNote(day.phone.store, sale.id));
  await rejectAtOffice(day, sale);

  expect(await confirmUndone(day.phone.store, sale.id)).toEqual({ ok: true });
});
