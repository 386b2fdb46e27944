import {
  CASH_DIRECTIONS,
  DOCUMENT_TYPES,
  documentNumber,
  groupBy,
  sentCashEntrySchema,
  sum,
  toAmount,
  type SentCashEntry,
  type SentDocument,
} from '@vanround/domain';

import { uuidFor } from './earlierPhone';
import { calendar, momentOf } from './moments';

type PastEntry = Partial<SentCashEntry> &
  Pick<SentCashEntry, 'direction' | 'amount'> & { at: Date };

/** Each earlier day's takings were handed in, so the pouch holds the float and this morning's cash. */
export function cashEntriesAround(
  documents: SentDocument[],
  seriesCode: string,
  now: Date,
): SentCashEntry[] {
  const cashSales = documents.filter(
    ({ type, paymentMethod }) =>
      DOCUMENT_TYPES[type].money === 'charge' && paymentMethod === 'cash',
  );
  const salesByDay = groupBy(cashSales, (sale) => calendar.dateOf(sale.createdAt));
  const entries = [...salesByDay].flatMap(([date, sales]): PastEntry[] => {
    if (date === calendar.dateOf(now)) return thisMorning(sales, now);
    const amount = toAmount(sum(sales.map((sale) => sale.totalGross)));
    const at = momentOf(date, '17:10', now);
    return [
      { direction: 'out', amount, at, payerText: 'Depot cashier', note: 'The day’s takings' },
    ];
  });

  return entries.map((entry) => {
    const counter =
      entries.filter(({ direction }) => direction === entry.direction).indexOf(entry) + 1;
    const number = documentNumber(CASH_DIRECTIONS[entry.direction].prefix, seriesCode, counter);
    return sentCashEntrySchema.parse({
      ...entry,
      id: uuidFor(number),
      number,
      createdAt: entry.at.toISOString(),
    });
  });
}

function thisMorning([firstSale]: SentDocument[], now: Date): PastEntry[] {
  const at = (time: string) => momentOf(calendar.dateOf(now), time, now);
  const oldInvoice = { documentId: 'SI-19874', number: 'SI-19874', amount: '64.20' };
  return [
    { direction: 'in', amount: '25.00', at: at('08:10'), payerText: 'Market stall 12' },
    {
      direction: 'in',
      amount: oldInvoice.amount,
      at: at('08:30'),
      customerId: firstSale?.customerId,
      settledDocumentIds: [oldInvoice.documentId],
      settlements: [oldInvoice],
    },
    {
      direction: 'out',
      amount: '45.00',
      at: at('09:05'),
      payerText: 'Northquay Fuels',
      note: 'Diesel',
    },
  ];
}
