import type { CalendarDate } from '@vanround/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { BandAction } from '@/components/BandAction';
import { Button } from '@/components/Button';
import { ScrollScreen } from '@/components/ScrollScreen';
import { useDevices } from '@/hooks/useDevices';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useToday';
import { WeekStrip } from '@/widgets/WeekStrip';
import { WhenRead } from '@/widgets/WhenRead';

import { DayCash } from './components/DayCash';
import { DayDocuments } from './components/DayDocuments';
import { DayFigures } from './components/DayFigures';
import { DayTasks } from './components/DayTasks';
import { NotFiscalised } from './components/NotFiscalised';
import { Rejected } from './components/Rejected';
import { firstReportableDay, nearestReportableDay } from './periods';
import { useDayReport } from './useDayReport';

export function DayReportScreen() {
  const { DatePicker } = useDevices();
  const format = useFormat();
  const today = useToday();
  const [day, setDay] = useState(today);
  const [isPicking, setIsPicking] = useState(false);
  const read = useDayReport(day);
  const report = read.data;

  function showDay(date: CalendarDate) {
    setIsPicking(false);
    setDay(nearestReportableDay(date, today));
  }

  return (
    <>
      <ScrollScreen
        title="Day report"
        subtitle={format.longDay(day)}
        actions={
          <BandAction icon="calendar" label="Pick a date" onPress={() => setIsPicking(true)} />
        }
        band={
          <>
            <WeekStrip day={day} lastDay={today} onShowDay={showDay} />
            {report && <DayFigures report={report} />}
          </>
        }
        footer={
          <Button
            label="Print preview"
            icon="printer"
            onPress={() => router.navigate({ pathname: '/print/day/[day]', params: { day } })}
          />
        }
      >
        <WhenRead read={read} subject="The report">
          {report && (
            <>
              <NotFiscalised receipts={report.notFiscalised} />
              <Rejected documents={report.documents} />
              <DayTasks tasks={report.tasks} />
              <DayDocuments documents={report.documents} />
              <DayCash cash={report.cash} />
            </>
          )}
        </WhenRead>
      </ScrollScreen>
      {isPicking && (
        <DatePicker
          value={day}
          minimum={firstReportableDay(today)}
          maximum={today}
          onPick={showDay}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
