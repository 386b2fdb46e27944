import { CASH_DIRECTIONS } from '@vanround/domain';

import { readCashEntry } from '@/data/cash/reads';
import { useRead } from '@/hooks/useRead';
import { cashEntryPrintout } from '@/printouts/cashEntryPrintout';
import { PrintPreview } from '@/widgets/printing/PrintPreview';

export function CashPreviewScreen({ id }: { id: string }) {
  const read = useRead(['cashEntry', id], (db) => readCashEntry(db, id));
  const entry = read.data;

  return (
    <PrintPreview
      title={entry ? CASH_DIRECTIONS[entry.direction].label : 'Print preview'}
      subtitle={entry?.number ?? undefined}
      read={read}
      printoutOf={cashEntryPrintout}
    />
  );
}
