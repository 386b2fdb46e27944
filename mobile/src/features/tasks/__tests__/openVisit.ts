import { aTask, startDay } from '@vanround/dev/testing';
import { openApp } from '@vanround/dev/testing/screens';

/** Opens the app on a task with these fields. */
export async function openVisit(fields = {}, data = {}) {
  const day = await startDay({ tasks: [aTask({ id: 'visit', ...fields })], ...data });
  await openApp(day.phone, '/tasks/visit');
  return day;
}
