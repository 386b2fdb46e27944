import { byId, calendarIn, distinct, type SentDocument, type ZoneCalendar } from '@vanround/domain';

import type { Scope } from '../companies/company';
import { readSettings } from '../companies/service';
import { readCustomers } from '../customers/service';
import type { CustomerRow } from '../customers/tables';
import { readGoods, type Goods } from './goods';
import { readHeadsOf, readNumbered, type DocumentHead } from './reads';

/** What the company knows today of everything that some documents name. */
export interface Facts {
  calendar: ZoneCalendar;
  customers: Map<string, CustomerRow>;
  goods: Map<string, Goods>;
  /** The sales that they return from, and the counts that they rely on. */
  originals: Map<string, DocumentHead>;
  takenNumbers: Set<string>;
}

export async function readFacts(scope: Scope, sent: SentDocument[]): Promise<Facts> {
  const productIds = distinct(sent.flatMap(({ lines }) => lines.map((line) => line.productId)));
  const customerIds = sent.map((document) => document.customerId);
  const originalIds = distinct(
    sent.flatMap(({ correctsDocumentId, lines }) => [
      correctsDocumentId,
      ...lines.map((line) => line.countedIn),
    ]),
  );
  const numbers = sent.map((document) => document.number);

  return {
    calendar: calendarIn((await readSettings(scope)).timeZone),
    customers: await readCustomers(scope, customerIds),
    goods: await readGoods(scope, productIds),
    originals: byId(await readHeadsOf(scope, originalIds)),
    takenNumbers: new Set((await readNumbered(scope, numbers)).map((head) => head.number)),
  };
}
