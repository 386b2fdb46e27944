import { act } from '@testing-library/react-native';
import { aCustomer, aPlan, aTask, startDay } from '@vanround/dev/testing';
import {
  openApp,
  pickDate,
  pressBack,
  screen,
  see,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';
import { RefreshControl, View } from 'react-native';

import { SwipeArea } from '@/components/SwipeArea';
import { markDone } from '@/data/tasks/markDone';
import { markNotDone } from '@/data/tasks/markNotDone';

import { aStop, listedTitles } from './listedTasks';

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

  test.each([
    ['left', 300, 100, 'Thursday 14 January'],
    ['right', 100, 300, 'Thursday 31 December'],
  ])('a swipe to the %s on the week strip turns the week', async (_side, from, to, day) => {
    await openRound();
    const strip = screen.UNSAFE_getByType(SwipeArea).findByType(View);

    await act(async () => {
      strip.props.onStartShouldSetResponderCapture({ nativeEvent: { pageX: from } });
      strip.props.onResponderRelease({ nativeEvent: { pageX: to } });
    });

    expect(await see(day)).toBeVisible();
  });

  test('pulling down brings the office’s new tasks', async () => {
    const { office, phone } = await openRound();
    await act(() => phone.sync.whenIdle());
    await office.push('tasks', [aTask({ title: 'Task fresh' })]);

    await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await see('Task fresh')).toBeVisible();
  });

  test('a task finished without signal shows as waiting until it is sent', async () => {
    const { phone } = await startDay({ tasks: [aTask({ id: 'order' })] });
    phone.network.goOffline();
    await markDone(phone.store, 'order');
    await openApp(phone, '/tasks');
    await see('Waiting');

    await act(async () => phone.network.goOnline());

    expect(await see('Sent')).toBeVisible();
  });

  test('a new task starts out due on the day that is on show', async () => {
    await openRound();
    await tap('Friday 8 January, has open tasks');

    await tap('New task');

    expect(await screen.findByRole('button', { name: 'Tomorrow' })).toBeSelected();
  });
});

describe('searching', () => {
  async function searchFor(text) {
    const { phone } = await startDay({
      customers: [aCustomer({ id: 'cafe', name: 'Lighthouse Café' })],
      tasks: [
        aTask({ title: 'Task crates', dueDate: '2027-01-21' }),
        aTask({ title: 'Task juices', customerId: 'cafe' }),
      ],
    });
    await openApp(phone, '/tasks');
    await tap('Search tasks');
    await typeInto('Search tasks', text);
  }

  test('by title finds a task on another day, and names the day', async () => {
    await searchFor('crates');
    await see('Thu 21 Jan');

    expect(listedTitles()).toEqual(['Task crates']);
  });

  test('by customer finds that customer’s tasks', async () => {
    await searchFor('cafe');
    await see('Lighthouse Café');

    expect(listedTitles()).toEqual(['Task juices']);
  });

  test('says so when nothing matches', async () => {
    await searchFor('kegs');

    expect(await see('No task matches')).toBeVisible();
  });
});

describe('Home', () => {
  test('leads with the overdue task, then the next stops', async () => {
    await openRound('/');

    expect(listedTitles()).toEqual(['Task late', 'Task third', 'Task fourth']);
  });
});
