import { aCustomer, aProduct, aPromotion, inVan, startDay, TODAY } from '@vanround/dev/testing';

import { readDraft } from '../readDraft';

export const DELI = aCustomer({ id: 'deli', name: 'Quay Street Deli', creditLimit: '5000.00' });
export const COFFEE = aProduct({ id: 'coffee', name: 'Coffee', netPrice: '10.00' });
export const TEA = aProduct({ id: 'tea', name: 'Tea', netPrice: '5.00' });

export const THREE_COFFEES = [{ productId: 'coffee', qty: '3' }];

export function freeWithThreeCoffees(rewardProductId) {
  const reward = { rewardType: 'freeItem', rewardValue: '1', rewardProductId };
  return aPromotion({ requiredItems: THREE_COFFEES, ...reward });
}

/** One customer, and a van with ten each of coffee at 10.00 and tea at 5.00, all at 23% VAT. */
export function startSelling(data = {}) {
  const stock = inVan({ coffee: '10', tea: '10' });
  return startDay({ customers: [DELI], products: [COFFEE, TEA], stock, ...data });
}

export function coffees(qty, header = {}) {
  return { customerId: 'deli', lines: { coffee: qty }, ...header };
}

export function priced(phone, draftId, today = TODAY) {
  return readDraft(phone.db, draftId, today);
}

export async function firstLineId(phone, draftId) {
  return (await priced(phone, draftId)).lines[0].id;
}

export async function rejectAtOffice({ phone, office }, document) {
  await phone.syncNow();
  const item = (await office.readFeed()).find(({ entityId }) => entityId === document.id);
  await office.reject(item.id, 'Account is on hold');
  await phone.syncNow();
}

export async function changeAtOffice({ phone, office }, set, item) {
  await office.push(set, [item]);
  await phone.syncNow();
}
