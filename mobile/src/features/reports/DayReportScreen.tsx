import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { readDayReport } from '@/data/reports/reads';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { dayPrintout } from '@/printouts/reports/dayPrintout';
import { PrintPreview } from '@/widgets/printing/PrintPreview';

import { firstReportableDay } from './periods';

export function DayReportScreen() {
  const { DatePicker } = useDevices();
  const format = useFormat();
  const today = useToday();
  const [day, setDay] = useState(today);
  const [isPicking, setIsPicking] = useState(false);
  const read = useRead(['dayReport', day], (db) => readDayReport(db, day, format));

  return (
    <>
      <PrintPreview
        title="Day report"
        subtitle={format.longDay(day)}
        actions={
          <BandAction icon="calendar" label="Pick a date" onPress={() => setIsPicking(true)} />
        }
        read={read}
        printoutOf={dayPrintout}
      />
      {isPicking && (
        <DatePicker
          value={day}
          minimum={firstReportableDay(today)}
          onPick={(date) => {
            setIsPicking(false);
            setDay(date);
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
