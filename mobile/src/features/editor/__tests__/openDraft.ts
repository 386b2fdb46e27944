import { aCustomer, aProduct, draftOf, inVan, startDay } from '@vanround/dev/testing';
import { openApp, see, tap, typeInto } from '@vanround/dev/testing/screens';

export const coffee = aProduct({ id: 'coffee', name: 'Coffee', costPrice: '8.00' });
const cheese = aProduct({ id: 'cheese', name: 'Cheese', unit: 'kg', weighted: true });
const tea = aProduct({ id: 'tea', name: 'Tea' });

/** Everything costs 10.00 plus 23% VAT, and the van holds ten of each. */
export function openShop(data = {}) {
  return startDay({
    customers: [aCustomer({ id: 'larder', creditLimit: '20.00' })],
    products: [coffee, cheese, tea],
    stock: inVan({ coffee: '10', cheese: '10', tea: '10' }),
    ...data,
  });
}

/** The editor on an invoice for two coffees, unless `draft` says otherwise. */
export async function openDraft(draft = {}, shop = null) {
  const day = shop ?? (await openShop());
  const id = await draftOf(day.phone, { customerId: 'larder', lines: { coffee: '2' }, ...draft });
  await openApp(day.phone, `/documents/${id}/edit`);
  await see('Draft · saved');
  return { ...day, id };
}

export async function typeOnLine(field, text) {
  await tap('Coffee');
  await typeInto(field, text);
  await tap('Save');
}
