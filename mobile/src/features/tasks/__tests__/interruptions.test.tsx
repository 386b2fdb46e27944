import { act } from '@testing-library/react-native';
import { aTask, startDay } from '@vanround/dev/testing';
import {
  bringToFront,
  openApp,
  pressBack,
  screen,
  see,
  seeNo,
  sendToBackground,
  tap,
  typeInto,
} from '@vanround/dev/testing/screens';

import { markDone } from '@/data/tasks/markDone';

const UNTIL_MIDNIGHT_MS = 15 * 60 * 60_000;

const visit = aTask({ id: 'visit', title: 'Thursday visit' });
const nextDaysVisit = aTask({ title: 'Friday visit', dueDate: '2027-01-08' });

async function openAt(route, settings) {
  const day = await startDay({ tasks: [visit, nextDaysVisit], settings });
  await openApp(day.phone, route);
  await see('Thursday visit');
  await day.phone.sync.whenIdle();
  return day;
}

describe('notes that are being typed', () => {
  const notesField = () => screen.findByLabelText('Notes');

  test('keep their text and their field when a sync arrives', async () => {
    const { phone, office } = await openAt('/tasks/visit');
    await typeInto('Notes', 'Door');
    await see('Saved');
    await phone.sync.sendNow();
    await typeInto('Notes', 'Door seal is lo');
    const fieldBefore = await notesField();

    await office.push('tasks', [{ ...visit, instructions: 'Ask for Maura' }]);
    await phone.sync.retrySet('tasks');
    await see('Ask for Maura');

    // A field that was mounted anew would have lost the cursor and the keyboard.
    expect(fieldBefore).toBeOnTheScreen();
    expect(fieldBefore).toHaveDisplayValue('Door seal is lo');
  });

  test('are there again after Back', async () => {
    await openAt('/tasks');
    await tap('Thursday visit');

    await typeInto('Notes', 'Door seal');
    await see('Saved');
    pressBack();
    await tap('Thursday visit');

    expect(await notesField()).toHaveDisplayValue('Door seal');
  });

  test('are sent without their pause when the app goes to the background', async () => {
    const { phone, office } = await openAt('/tasks/visit');
    await typeInto('Notes', 'Door seal');

    sendToBackground();
    await phone.sync.whenIdle();

    expect(await office.readFeed()).toMatchObject([{ body: { notes: 'Door seal' } }]);
  });

  test('reach the office after the app is killed during their pause', async () => {
    const { phone, office } = await openAt('/tasks/visit');
    await typeInto('Notes', 'Door seal');

    await openApp(phone);
    await phone.sync.whenIdle();

    expect(await office.readFeed()).toMatchObject([{ body: { notes: 'Door seal' } }]);
  });
});

describe('when midnight passes with the app open', () => {
  test('the list moves on to the new day, led by what is now overdue', async () => {
    const { phone } = await openAt('/tasks');

    act(() => phone.clock.advance(UNTIL_MIDNIGHT_MS));

    await see('Friday visit');
    const lines = screen.getAllByText(/^(Overdue|\w+ visit)$/);
    expect(lines.map((line) => line.props.children)).toEqual([
      'Overdue',
      'Thursday visit',
      'Friday visit',
    ]);
  });

  test('a task finished before it can no longer be reopened', async () => {
    const { phone } = await openAt('/tasks/visit');
    await markDone(phone.store, 'visit');
    await see(/^Reopen/);

    act(() => phone.clock.advance(UNTIL_MIDNIGHT_MS));

    await see('Done on Thu 7 Jan at 09:00');
    await seeNo(/^Reopen/);
  });

  test('Home catches up on return from the background, where timers stand still', async () => {
    const { phone } = await openAt('/');

    sendToBackground();
    phone.clock.set('2027-01-08T07:00:00Z');
    bringToFront();

    expect(await see('Friday visit')).toBeVisible();
  });

  test("it is the company's midnight that counts", async () => {
    const { phone } = await openAt('/', { timeZone: 'America/Vancouver' });

    act(() => phone.clock.advance(UNTIL_MIDNIGHT_MS + 60_000));
    expect(await see(/Thursday 7 January/)).toBeVisible();

    act(() => phone.clock.advance(8 * 60 * 60_000));
    expect(await see(/Friday 8 January/)).toBeVisible();
  });
});
