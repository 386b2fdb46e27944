import { aCustomer, aPlan, aTask, startDay, steps } from '@vanround/dev/testing';
import { openApp, pickDate, screen, see, tap, typeInto } from '@vanround/dev/testing/screens';
import { AccessibilityInfo } from 'react-native';

import { openVisit } from './openVisit';

async function tapEach(...names) {
  for (const name of names) await tap(name);
}

describe('from Home', () => {
  async function openHome() {
    const task = aTask({ title: 'Visit', checklist: steps('Chiller', 'Shelf', 'Order') });
    const { phone } = await startDay({ tasks: [task] });
    await openApp(phone);
  }

  test('five taps finish a task of three steps', async () => {
    await openHome();

    await tapEach('Visit', 'Chiller', 'Shelf', 'Order', 'Mark done');

    expect(await see('Done today at 09:00')).toBeVisible();
    expect(await see('3 of 3')).toBeVisible();
  });

  test('going back asks before it loses the details of a reason', async () => {
    await openHome();
    await tapEach('Visit', 'Not done');
    await typeInto('Details (optional)', 'Back on Monday');

    await tapEach('Cancel', 'Back');

    expect(await see('Leave without marking it not done?')).toBeVisible();
  });

  test('four taps mark a task not done with a reason', async () => {
    await openHome();

    await tapEach('Visit', 'Not done', 'Closed', 'Mark not done');

    expect(await see('Marked not done today at 09:00')).toBeVisible();
  });
});

describe('not done', () => {
  test('needs a reason', async () => {
    await openVisit();

    await tap('Not done');
    await tap('Mark not done');

    expect(await see('Choose a reason')).toBeVisible();
  });

  test('for "Other" needs more than spaces', async () => {
    await openVisit();

    await tap('Not done');
    await tap('Other');
    await typeInto('Details', '   ');
    await tap('Mark not done');

    expect(await see('Say what happened')).toBeVisible();
  });

  test('takes a reason from the company’s list, then shows when and why', async () => {
    await openVisit({}, { settings: { notDoneReasons: ['Roadworks'] } });

    await tap('Not done');
    await tap('Roadworks');
    await typeInto('Details (optional)', 'Bridge is shut');
    await tap('Mark not done');

    expect(await see('Roadworks: Bridge is shut')).toBeVisible();
    expect(await see('Marked not done today at 09:00')).toBeVisible();
  });

  test('keeps typed details when the sheet is closed and opened again', async () => {
    await openVisit();
    await tap('Not done');
    await typeInto('Details (optional)', 'Back on Monday');

    await tap('Cancel');
    await tap('Not done');

    expect(await screen.findByDisplayValue('Back on Monday')).toBeVisible();
  });
});

describe('a follow-up', () => {
  test('can be for tomorrow', async () => {
    await openVisit();

    await tapEach('Not done', 'Closed', 'Tomorrow', 'Mark not done');

    expect(await see('Follow-up on Fri 8 Jan')).toBeVisible();
  });

  test('can be for the customer’s next route day', async () => {
    await openVisit(
      { customerId: 'deli' },
      { customers: [aCustomer({ id: 'deli', routeDay: 1 })] },
    );

    await tapEach('Not done', 'Closed', 'Next route day, 11 Jan', 'Mark not done');

    expect(await see('Follow-up on Mon 11 Jan')).toBeVisible();
  });

  test('can be for a picked date', async () => {
    await openVisit();

    await tapEach('Not done', 'Closed', 'Pick a date');
    await pickDate('2027-02-03');
    await tap('Mark not done');

    expect(await see('Follow-up on Wed 3 Feb')).toBeVisible();
  });

  test('links back to the task that was not done', async () => {
    await openVisit();
    await tapEach('Not done', 'Closed', 'Tomorrow', 'Mark not done');

    await tapEach('Follow-up on Fri 8 Jan', 'Original task, Thu 7 Jan');

    expect(await see('Marked not done today at 09:00')).toBeVisible();
  });

  test('can be closed when the task is done after all', async () => {
    await openVisit();
    await tapEach('Not done', 'Closed', 'Tomorrow', 'Mark not done', 'Reopen', 'Mark done');

    await tapEach('Close it', 'Follow-up on Fri 8 Jan');

    expect(await see('The original task was done after all')).toBeVisible();
  });

  test('is not offered a second time after reopening', async () => {
    await openVisit();
    await tapEach('Not done', 'Closed', 'Tomorrow', 'Mark not done');

    await tapEach('Reopen', 'Not done');

    expect(await see('A follow-up is already planned for Fri 8 Jan')).toBeVisible();
    expect(screen.queryByText('Tomorrow')).toBeNull();
  });
});

describe('a finished task', () => {
  test('is read-only', async () => {
    await openVisit({ checklist: steps('Check the chiller') });

    await tap('Mark done');
    await see('Done today at 09:00');

    expect(screen.getByRole('checkbox')).toBeDisabled();
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });

  test('is announced to a screen reader, and so is its reopening', async () => {
    await openVisit();
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await tapEach('Mark done', 'Reopen');
    await see('Open');

    expect(announce.mock.calls).toEqual([['Marked done'], ['Reopened']]);
  });

  test('offers the next stop', async () => {
    const { phone } = await startDay({
      plans: [aPlan({ id: 'north', name: 'North round' })],
      tasks: [1, 2].map((position) => aTask({ id: `stop${position}`, planId: 'north', position })),
    });
    await openApp(phone, '/tasks/stop1');

    await tapEach('Mark done', 'Next stop');

    expect(await see('North round · Stop 2')).toBeVisible();
  });

  test('can be reopened that day, with its ticks', async () => {
    await openVisit({ checklist: steps('Check the chiller') });
    await tapEach('Check the chiller', 'Mark done');

    await tap('Reopen');

    await see('Open');
    expect(screen.getByRole('checkbox', { checked: true })).toBeEnabled();
  });
});
