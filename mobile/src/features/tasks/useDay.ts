import { weekOf, type CalendarDate } from '@vanround/domain';
import { useState } from 'react';

import { readDaysWithOpenTasks, readTasksDueOn, readTodaysTasks } from '@/data/tasks/lists';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';

/** The day that the rep is looking at. While that is today, it moves on at midnight. */
export function useDay() {
  const today = useToday();
  const format = useFormat();
  const [otherDay, setOtherDay] = useState<CalendarDate | null>(null);
  const day = otherDay ?? today;

  const read = useRead(['tasksOfDay', day, today], async (db) => ({
    day,
    tasks: await (day === today ? readTodaysTasks(db, today, format) : readTasksDueOn(db, day)),
    busyDays: await readDaysWithOpenTasks(db, weekOf(day)),
  }));

  function showDay(date: CalendarDate) {
    setOtherDay(date === today ? null : date);
  }

  return { day, showDay, read };
}
