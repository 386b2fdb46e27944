import {
  DOCUMENT_TYPES,
  nextRouteDate,
  plusDays,
  type CalendarDate,
  type DocumentType,
} from '@vanround/domain';

import { readAccount } from '@/data/account/reads';
import { readToday } from '@/data/account/today';
import { readCustomer } from '@/data/customers/reads';
import type { Store } from '@/data/store';
import type { Db } from '@/db/database';

import type { LineChoice } from './lineChoices';
import { insertLines } from './stored';
import { drafts, type DraftHeader } from './tables';
import { readLikelyWarehouse } from './warehouses';

export type Opening = Pick<DraftHeader, 'type'> & Partial<Omit<DraftHeader, 'id' | 'createdAt'>>;

/** The customer's next route day, or else tomorrow. */
async function readLikelyDelivery(
  tx: Db,
  { customerId }: Opening,
  now: Date,
): Promise<CalendarDate> {
  const today = await readToday(tx, now);
  const customer = customerId ? await readCustomer(tx, customerId) : null;
  return customer?.routeDay ? nextRouteDate(today, customer.routeDay) : plusDays(today, 1);
}

/** Stores a draft, with the defaults for whatever `opening` leaves out. Returns its id. */
export async function insertDraft(
  tx: Db,
  { clock, newId }: Pick<Store, 'clock' | 'newId'>,
  opening: Opening,
  lines: readonly LineChoice[] = [],
): Promise<string> {
  const { company } = await readAccount(tx);
  const { isFiscal, hasDeliveryDate } = DOCUMENT_TYPES[opening.type];
  const draftId = newId();
  const now = clock.now();

  await tx.insert(drafts).values({
    id: draftId,
    createdAt: now.toISOString(),
    priceMode: isFiscal ? 'gross' : company.defaultPriceMode,
    paymentMethod: 'cash',
    deliveryDate: hasDeliveryDate ? await readLikelyDelivery(tx, opening, now) : null,
    otherWarehouseId: await readLikelyWarehouse(tx, opening.type),
    ...opening,
  });
  await insertLines(tx, draftId, lines, newId);
  return draftId;
}

/** Returns the id of a new, empty draft. */
export function startDraft(
  store: Store,
  { type, customerId = null }: { type: DocumentType; customerId?: string | null },
): Promise<string> {
  return store.write((tx) => insertDraft(tx, store, { type, customerId }));
}
