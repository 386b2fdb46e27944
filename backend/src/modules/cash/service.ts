import {
  calendarIn,
  cashMovementsOf,
  settle,
  toAmount,
  type CashEntry,
  type SentCashEntry,
  type ZoneCalendar,
} from '@vanround/domain';

import { toUtc } from '../../db/columns';
import { insertRows } from '../../db/sql';
import type { Write } from '../companies/company';
import { readSettings } from '../companies/service';
import { customerFlags, namedCustomer, readCustomers } from '../customers/service';
import type { CustomerRow } from '../customers/tables';
import type { Arrival, Booking } from '../feed/intake';
import { cashEntries } from './tables';

export async function bookCashEntries(
  write: Write,
  arrivals: Arrival<SentCashEntry>[],
): Promise<Booking[]> {
  const { db, companyId, stamp } = write;
  const calendar = calendarIn((await readSettings(write)).timeZone);
  const customers = await readCustomers(
    write,
    arrivals.map(({ item }) => item.customerId),
  );
  const bookings: Booking[] = [];
  const rows = [];

  for (const arrival of arrivals) {
    const { rep, item } = arrival;
    const customer = namedCustomer(customers, rep, item.customerId);
    const entry = completeEntry(item, customer, calendar);
    bookings.push({
      arrival,
      entityId: entry.id,
      body: entry,
      flags: await customerFlags(write, rep, customer),
      movements: cashMovementsOf(entry, rep.user.id),
    });
    rows.push({ ...entry, companyId, userId: rep.user.id, stamp, deleted: false });
    write.announce('cash', rep.user.id);
  }

  await insertRows(db, cashEntries, rows);
  return bookings;
}

/** Fills in the details that the sender left out. */
function completeEntry(
  sent: SentCashEntry,
  customer: CustomerRow | null,
  calendar: ZoneCalendar,
): CashEntry {
  const chosen =
    customer?.openItems.filter((item) => sent.settledDocumentIds.includes(item.id)) ?? [];
  return {
    number: null,
    issueDate: calendar.dateOf(new Date(sent.createdAt)),
    customerName: customer?.name ?? null,
    note: '',
    settlements: sent.direction === 'in' ? settle(sent.amount, chosen) : [],
    ...sent,
    createdAt: toUtc(sent.createdAt),
    amount: toAmount(sent.amount),
    state: 'sent',
  };
}
