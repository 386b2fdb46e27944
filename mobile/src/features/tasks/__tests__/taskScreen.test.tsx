import { aCustomer, aPlan, aTask, startDay, steps } from '@vanround/dev/testing';
import { openApp, pressBack, screen, see, tap, typeInto } from '@vanround/dev/testing/screens';
import { fireEvent } from '@testing-library/react-native';

import { markDone } from '@/data/tasks/markDone';
import { saveNotes } from '@/data/tasks/saveNotes';

import { openVisit } from './openVisit';

describe('the checklist', () => {
  test('a tap on a row ticks its step and shows the time', async () => {
    await openVisit({ checklist: steps('Check the chiller', 'Take the order') });

    await tap('Check the chiller');

    await see('09:00');
    expect(screen.getByRole('checkbox', { name: 'Check the chiller' })).toBeChecked();
  });

  test('a slow press ticks a step too', async () => {
    await openVisit({ checklist: steps('Check the chiller') });

    fireEvent(await screen.findByRole('checkbox'), 'longPress');

    expect(await see('1 of 1')).toBeVisible();
  });

  test('a required step that blocks "Mark done" is named', async () => {
    await openVisit({ checklist: [{ label: 'Take the order', required: true }] });

    await tap('Mark done');

    expect(await see('Tick the required step first: Take the order')).toBeVisible();
  });

  test('optional steps can be left unticked', async () => {
    await openVisit({ checklist: steps('Leave a price list') });

    await tap('Mark done');

    expect(await see('Done today at 09:00')).toBeVisible();
  });
});

describe('notes', () => {
  test('survive the app being killed straight after typing', async () => {
    const { phone } = await openVisit();
    phone.network.goOffline();

    await typeInto('Notes', 'Door seal is loose');
    await see('Saved');
    await openApp(phone, '/tasks/visit');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Door seal is loose');
  });

  test('show what was added on a second screen for the same task', async () => {
    await openVisit({ customerId: 'deli' }, { customers: [aCustomer({ id: 'deli' })] });
    await typeInto('Notes', 'Door seal');
    await tap('Corner Larder');
    await tap('Complete task');
    await typeInto('Notes', 'Door seal and hinge');

    await pressBack();
    await pressBack();

    expect(await screen.findByDisplayValue('Door seal and hinge')).toBeVisible();
  });

  test('past the limit get a message and keep the task open', async () => {
    await openVisit();

    await typeInto('Notes', 'x'.repeat(10_001));
    await tap('Mark done');

    expect(await see('Use at most 10,000 characters')).toBeVisible();
    expect(screen.getByText('Open')).toBeVisible();
  });

  test('that the phone could not store are not lost without a question', async () => {
    const { phone } = await startDay({ tasks: [aTask({ title: 'Take an order' })] });
    await openApp(phone);
    await tap('Take an order');
    await phone.sync.whenIdle();
    await phone.db.run('pragma query_only = on');
    const logged = jest.spyOn(console, 'error').mockImplementation();

    await typeInto('Notes', 'Door seal is loose');
    await see('Not saved');
    await pressBack();

    expect(await see('Leave without your latest notes?')).toBeVisible();
    logged.mockRestore();
  });
});

describe('the briefing', () => {
  test('shows the office’s instructions', async () => {
    await openVisit({ instructions: 'Ask for <b>Siobhán</b> 🙂' });

    expect(await see('Ask for <b>Siobhán</b> 🙂')).toBeVisible();
  });

  test('shows the note from the last visit to that customer', async () => {
    const { phone } = await startDay({
      customers: [aCustomer({ id: 'deli' })],
      tasks: ['earlier', 'visit'].map((id) => aTask({ id, customerId: 'deli' })),
    });
    await saveNotes(phone.store, { taskId: 'earlier', notes: 'Use the side door' });
    await markDone(phone.store, 'earlier');

    await openApp(phone, '/tasks/visit');

    expect(await see('Use the side door')).toBeVisible();
  });

  test('leads to the whole plan from the menu', async () => {
    await openVisit({ planId: 'north' }, { plans: [aPlan({ id: 'north', note: 'Start early' })] });

    await tap('More');
    await tap('See the whole plan');

    expect(await see('Start early')).toBeVisible();
  });
});

describe('sending', () => {
  test('work waits while there is no signal, and is then shown as sent', async () => {
    const { phone } = await openVisit();
    phone.network.goOffline();
    await tap('Mark done');
    await see('Waiting to send');

    phone.network.goOnline();

    expect(await see('Sent')).toBeVisible();
  });

  test('a refusal shows its reason, and Retry sends the work again', async () => {
    const { phone } = await openVisit();
    const refusal = { code: 'conflict', reason: 'The task is locked.' };
    phone.network.answerWith('PATCH /tasks', { status: 409, body: refusal });
    await tap('Mark done');
    await see('The task is locked.');

    await tap('Retry');

    expect(await see('Sent')).toBeVisible();
  });
});
