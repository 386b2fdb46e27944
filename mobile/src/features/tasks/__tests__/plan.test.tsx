import { aPlan, startDay } from '@vanround/dev/testing';
import { openApp, screen, see, tap } from '@vanround/dev/testing/screens';

import { markDone } from '@/data/tasks/markDone';
import { markNotDone } from '@/data/tasks/markNotDone';

import { aStop, listedTitles } from './listedTasks';

describe('a plan', () => {
  async function openPlan() {
    const day = await startDay({
      plans: [aPlan({ id: 'north', note: 'The bridge is shut.', endDate: '2027-01-08' })],
      tasks: [
        { ...aStop(1, 'Task tomorrow'), dueDate: '2027-01-08' },
        aStop(3, 'Task third'),
        aStop(2, 'Task missed'),
        aStop(1, 'Task done'),
      ],
    });
    await markDone(day.phone.store, 'Task done');
    await markNotDone(day.phone.store, { taskId: 'Task missed', reason: 'Closed' });
    await openApp(day.phone, '/tasks');
    await tap('North round');
    await see('Plan · 4 stops');
    return day;
  }

  test('shows the office’s note', async () => {
    await openPlan();

    expect(screen.getByText('The bridge is shut.')).toBeVisible();
  });

  test('shows the days that it spans', async () => {
    await openPlan();

    expect(screen.getByText('Thu 7 Jan – Fri 8 Jan')).toBeVisible();
  });

  test('splits its progress into done, not done and open', async () => {
    await openPlan();

    expect(screen.getByLabelText('1 done, 1 not done, 2 open')).toBeVisible();
  });

  test('lists its stops by day and then in order, finished or not', async () => {
    await openPlan();

    expect(listedTitles()).toEqual(['Task done', 'Task missed', 'Task third', 'Task tomorrow']);
  });

  test('leads to its first open stop', async () => {
    await openPlan();

    await tap('Open next stop');
    await see('Mark done');

    expect(listedTitles()).toEqual(['Task third']);
  });

  test('that is no longer on the phone says so', async () => {
    const { phone } = await startDay();

    await openApp(phone, '/plans/north');

    expect(await see('This plan is not on your phone')).toBeVisible();
  });
});
