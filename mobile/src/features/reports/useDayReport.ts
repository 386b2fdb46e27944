import type { CalendarDate } from '@vanround/domain';

import { readDayReport } from '@/data/reports/reads';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';

export function useDayReport(day: CalendarDate) {
  const format = useFormat();
  return useRead(['dayReport', day], (db) => readDayReport(db, day, format));
}
