import { aTask, startDay, steps } from '@vanround/dev/testing';
import { openApp, restartApp, screen, see, tap, typeInto } from '@vanround/dev/testing/screens';

async function openVisit(fields = {}, data = {}) {
  const day = await startDay({ tasks: [aTask({ id: 'visit', ...fields })], ...data });
  await openApp(day.phone, '/tasks/visit');
  return day;
}

describe('the checklist', () => {
  test('a tap on a row ticks its step and shows the time', async () => {
    await openVisit({ checklist: steps('Check the chiller', 'Take the order') });

    await tap('Check the chiller');

    await see('09:00');
    expect(screen.getByRole('checkbox', { name: 'Check the chiller' })).toBeChecked();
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
    await restartApp(phone, '/tasks/visit');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Door seal is loose');
  });

  test('past the limit get a message and keep the task open', async () => {
    await openVisit();

    await typeInto('Notes', 'x'.repeat(10_001));
    await tap('Mark done');

    expect(await see('Use at most 10,000 characters')).toBeVisible();
    expect(screen.getByText('Open')).toBeVisible();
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
});

describe('a finished task', () => {
  test('is read-only', async () => {
    await openVisit({ checklist: steps('Check the chiller') });

    await tap('Mark done');
    await see('Done today at 09:00');

    expect(screen.getByRole('checkbox')).toBeDisabled();
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });
});
