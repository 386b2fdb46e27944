import type { CashDirection } from '@vanround/domain';
import { useState } from 'react';

import { readCashOnHand } from '@/data/account/reads';
import { countCashBook, readCashBook, readCashTotals } from '@/data/cash/cashBook';
import { usePaging } from '@/hooks/usePaging';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';

export type CashBook = ReturnType<typeof useCashBook>;

export function useCashBook() {
  const today = useToday();
  const [direction, setDirection] = useState<CashDirection | null>(null);
  const { limit, readPast } = usePaging(direction);

  const read = useRead(['cashBook', today, direction, limit], (db) =>
    db.together(async (tx) => ({
      onHand: await readCashOnHand(tx),
      today: await readCashTotals(tx, today),
      counts: await countCashBook(tx),
      lines: await readCashBook(tx, { direction, limit }),
    })),
  );

  return { direction, setDirection, read, showMore: () => readPast(read.data?.lines.length) };
}
