import { byId, calendarIn, distinct, type SentDocument, type ZoneCalendar } from '@vanround/domain';

import type { Scope } from '../companies/company';
import { readSettings } from '../companies/service';
import { readCustomers } from '../customers/service';
import type { CustomerRow } from '../customers/tables';
import { products, type ProductRow } from '../products/tables';
import { withIds } from '../sync/rows';
import { readHeadsOf, readNumbered, type DocumentHead } from './reads';

/** What the company knows today of everything that some documents name. */
export interface Facts {
  calendar: ZoneCalendar;
  customers: Map<string, CustomerRow>;
  products: Map<string, ProductRow>;
  originals: Map<string, DocumentHead>;
  takenNumbers: Set<string>;
}

export async function readFacts(scope: Scope, sent: SentDocument[]): Promise<Facts> {
  const productIds = distinct(sent.flatMap(({ lines }) => lines.map((line) => line.productId)));
  const customerIds = sent.map((document) => document.customerId);
  const originalIds = distinct(sent.map((document) => document.correctsDocumentId));
  const numbers = sent.map((document) => document.number);

  return {
    calendar: calendarIn((await readSettings(scope)).timeZone),
    customers: await readCustomers(scope, customerIds),
    products: byId(
      await scope.db
        .select()
        .from(products)
        .where(withIds(scope, products, productIds)),
    ),
    originals: byId(await readHeadsOf(scope, originalIds)),
    takenNumbers: new Set((await readNumbered(scope, numbers)).map((head) => head.number)),
  };
}
