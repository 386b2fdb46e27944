import {
  decimal,
  DOCUMENT_TYPES,
  isStanding,
  movementsOf,
  type DocumentLine,
  type RegisteredDocument,
  type SentDocument,
} from '@vanround/domain';

import { insertRows } from '../../db/sql';
import type { Write } from '../companies/company';
import { customerFlags, namedCustomer } from '../customers/service';
import type { Flag } from '../feed/flags';
import type { Arrival, Booking } from '../feed/intake';
import type { Rep } from '../sessions/service';
import { completeDocument } from './complete';
import { checkCountsStand } from './countedGoods';
import { readFacts, type Facts } from './facts';
import { documents } from './tables';

export async function bookDocuments(
  write: Write,
  arrivals: Arrival<SentDocument>[],
): Promise<Booking[]> {
  const { db, companyId, stamp } = write;
  const facts = await readFacts(
    write,
    arrivals.map((arrival) => arrival.item),
  );
  const bookings: Booking[] = [];
  const rows = [];

  for (const arrival of arrivals) {
    const { rep, item } = arrival;
    checkCountsStand(item, facts);
    const customer = namedCustomer(facts.customers, rep, item.customerId);
    const document = completeDocument(item, rep, customer, facts);
    bookings.push({
      arrival,
      entityId: document.id,
      body: document,
      flags: [...(await customerFlags(write, rep, customer)), ...flagsOf(document, rep, facts)],
      movements: movementsOf(document, rep.user.id),
    });
    rows.push({
      ...document,
      companyId,
      userId: rep.user.id,
      stamp,
      deleted: false,
      undone: false,
    });
    facts.takenNumbers.add(document.number);
    write.announce('documents', rep.user.id);
  }

  await insertRows(db, documents, rows);
  return bookings;
}

function flagsOf(document: RegisteredDocument, { user }: Rep, facts: Facts): Flag[] {
  const { lines, correctsDocumentId } = document;
  const isSold = DOCUMENT_TYPES[document.type].lines === 'sold';

  const flags: Flag[] = [];
  if (lines.some((line) => facts.goods.get(line.productId)?.deleted)) flags.push('productDeleted');
  if (isSold && lines.some((line) => differsFromList(line, facts))) flags.push('priceDiffers');
  if (document.warehouseId !== user.warehouseId) flags.push('warehouseChanged');
  if (facts.takenNumbers.has(document.number)) flags.push('numberRepeated');
  if (correctsDocumentId !== null) {
    const original = facts.originals.get(correctsDocumentId);
    if (!original || !isStanding(original)) flags.push('originalMissing');
  }
  return flags;
}

function differsFromList(line: DocumentLine, { goods }: Facts): boolean {
  const list = goods.get(line.productId)?.terms;
  if (!list || line.isFree) return false;
  return !decimal(line.unitNet).eq(list.unitNet) || !decimal(line.vatRate).eq(list.vatRate);
}
