import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer } from './support/builders';
import { readyToSell } from './support/selling';

const { addCompany } = await startBackend();

const oldInvoice = { id: 'erp-1', number: 'F/2026/1', dueDate: '2026-12-01', amount: '75.00' };

async function afterUnpaidSale() {
  const { office, register, customer } = await readyToSell(await addCompany());
  const sale = await register({ number: 'INV/1', qty: '4' });
  return {
    office,
    register,
    sale,
    ourItem: { id: sale.entityId, number: 'INV/1', dueDate: '2027-01-07', amount: '40.00' },
    pushOpenItems: (...openItems) => office.push('customers', aCustomer({ openItems })),
    openItems: async () => (await customer()).openItems,
  };
}

test("the ERP's items and our unpaid sales are listed together, oldest first", async () => {
  const { ourItem, pushOpenItems, openItems } = await afterUnpaidSale();
  await pushOpenItems(oldInvoice);
  expect(await openItems()).toEqual([oldInvoice, ourItem]);
});

test("an item that the ERP's next list lacks has been paid", async () => {
  const { office, sale, pushOpenItems, openItems } = await afterUnpaidSale();
  await pushOpenItems(oldInvoice);
  await office.accept(sale);

  await pushOpenItems();

  expect(await openItems()).toEqual([]);
});

test('our sale is listed once when the ERP lists it under an id of its own', async () => {
  const { ourItem, pushOpenItems, openItems } = await afterUnpaidSale();
  await pushOpenItems({ ...ourItem, id: 'erp-2' });
  expect(await openItems()).toEqual([ourItem]);
});

test("the ERP's instalments of our sale add up", async () => {
  const { ourItem, pushOpenItems, openItems } = await afterUnpaidSale();
  await pushOpenItems({ ...ourItem, id: 'a', amount: '25' }, { ...ourItem, id: 'b', amount: '15' });
  expect(await openItems()).toEqual([ourItem]);
});

test("a return that the ERP hasn't accepted still lowers what is owed on its sale", async () => {
  const { office, register, sale, ourItem, pushOpenItems, openItems } = await afterUnpaidSale();
  await office.accept(sale);
  await register({ type: 'return', qty: '1', correctsDocumentId: sale.entityId });

  await pushOpenItems(ourItem);

  expect(await openItems()).toEqual([{ ...ourItem, amount: '30.00' }]);
});

test('the same list pushed again changes nothing', async () => {
  const { pushOpenItems } = await afterUnpaidSale();
  await pushOpenItems(oldInvoice);
  expect((await pushOpenItems(oldInvoice)).unchanged).toBe(1);
});

test('the copy of a rejected sale is owed less what was credited on the original', async () => {
  const { office, register, sale, openItems } = await afterUnpaidSale();
  await office.reject(sale);
  await register({ qty: '4', replacesDocumentId: sale.entityId, creditedBefore: '10.00' });
  expect(await openItems()).toMatchObject([{ amount: '30.00' }]);
});
