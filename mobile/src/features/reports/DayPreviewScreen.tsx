import { dateField } from '@vanround/domain';

import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { dayPrintout } from '@/printouts/reports/dayPrintout';
import { PrintPreview } from '@/widgets/printing/PrintPreview';

import { useDayReport } from './useDayReport';

export function DayPreviewScreen({ askedDay }: { askedDay?: string }) {
  const format = useFormat();
  const today = useToday();
  const day = dateField.catch(today).parse(askedDay);
  const read = useDayReport(day);

  return (
    <PrintPreview
      title="Day report"
      subtitle={format.longDay(day)}
      read={read}
      printoutOf={dayPrintout}
    />
  );
}
