import { readVanItems } from '@/data/stock/vanItems';
import { useRead } from '@/hooks/useRead';
import { useStore } from '@/hooks/useStore';
import { useVanName } from '@/hooks/useVanName';
import { stockPrintout } from '@/printouts/reports/stockPrintout';
import { PrintPreview } from '@/widgets/printing/PrintPreview';

export function StockReportScreen() {
  const { clock } = useStore();
  const vanName = useVanName();
  const read = useRead(['stockReport'], async (db) => ({
    items: await readVanItems(db),
    readAt: clock.now(),
  }));

  return (
    <PrintPreview
      title="Van stock"
      subtitle={vanName}
      read={read}
      printoutOf={(context, { items, readAt }) => stockPrintout(context, items, readAt)}
    />
  );
}
