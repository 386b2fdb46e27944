import { aPlan, aTask, startDay } from '@vanround/dev/testing';
import { openApp, pickDate, pressBack, screen, see, tap } from '@vanround/dev/testing/screens';

import { markDone } from '@/data/tasks/markDone';
import { markNotDone } from '@/data/tasks/markNotDone';

const aStop = (position, title) => aTask({ id: title, title, planId: 'north', position });

async function openRound(route = '/tasks') {
  const day = await startDay({
    plans: [aPlan({ id: 'north', name: 'North round' })],
    tasks: [
      aTask({ title: 'Task errand' }),
      aTask({ title: 'Task late', dueDate: '2027-01-05' }),
      aTask({ title: 'Task tomorrow', dueDate: '2027-01-08' }),
      aStop(4, 'Task fourth'),
      aStop(3, 'Task third'),
      aStop(2, 'Task missed'),
      aStop(1, 'Task done'),
    ],
  });
  await markDone(day.phone.store, 'Task done');
  day.phone.clock.advance(60_000);
  await markNotDone(day.phone.store, { taskId: 'Task missed', reason: 'Closed' });
  await openApp(day.phone, route);
  await see('Task third');
  return day;
}

function listedTitles() {
  return screen.queryAllByText(/^Task \w+$/).map((title) => title.props.children);
}

describe('the day', () => {
  test('lists overdue tasks, the plan’s stops, other tasks and then what is finished', async () => {
    await openRound();

    expect(listedTitles()).toEqual([
      'Task late',
      'Task third',
      'Task fourth',
      'Task errand',
      'Task missed',
      'Task done',
    ]);
  });

  test('marks the first open stop as next', async () => {
    await openRound();

    expect(screen.getByRole('button', { name: 'Next' })).toHaveTextContent(/Task third/);
  });

  test.each([
    ['Open 4', ['Task late', 'Task third', 'Task fourth', 'Task errand']],
    ['Done 1', ['Task done']],
    ['Not done 1', ['Task missed']],
  ])('the chip "%s" leaves only those tasks', async (chip, titles) => {
    await openRound();

    await tap(chip);

    expect(listedTitles()).toEqual(titles);
  });

  test('a marked day of the week strip leads to its tasks', async () => {
    await openRound();

    await tap('Friday 8 January, has open tasks');
    await see('Task tomorrow');

    expect(listedTitles()).toEqual(['Task tomorrow']);
  });

  test('a picked date has a way back to today', async () => {
    await openRound();
    await tap('Pick a date');
    await pickDate('2027-03-10');
    await see('No tasks on this day');

    await tap('Back to today');

    expect(await see('Task third')).toBeVisible();
  });

  test('shows a task as finished on coming back from it', async () => {
    await openRound();
    await tap('Task third');
    await tap('Mark done');
    await see(/^Done today/);

    await pressBack();

    expect(await see('Done 2')).toBeVisible();
  });
});

describe('Home', () => {
  test('leads with the overdue task, then the next stops', async () => {
    await openRound('/');

    expect(listedTitles()).toEqual(['Task late', 'Task third', 'Task fourth']);
  });
});
