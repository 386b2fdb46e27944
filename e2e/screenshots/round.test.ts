import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';
import { photograph, photographInTheDark } from './photograph';

test('sign-in, Home, customers and Settings', async ({ page, rep }) => {
  await rep.button('Sign in').waitFor();
  await photograph(page, 'sign-in');

  await rep.signIn(NORTH_REP);
  await photograph(page, 'home');
  await photographInTheDark(page, 'home');

  await rep.tap('Customers');
  await photograph(page, 'customers');
  await rep.tap(/Corner Larder/);
  await photograph(page, 'customer');

  await rep.goHome();
  await rep.tap('Settings');
  await photograph(page, 'settings');
});

test('tasks and the outbox', async ({ page, rep }) => {
  await rep.signIn(NORTH_REP);
  await rep.tap('Tasks');
  await photograph(page, 'tasks');
  await photographInTheDark(page, 'tasks');

  await rep.tap(/round, north/);
  await photograph(page, 'plan');
  await rep.tap('Back');

  await rep.loseSignal();
  await rep.tap(/Check chiller and take order/);
  await rep.tick('Chiller is at 5 °C or below');
  await rep.tick('Remove short-dated stock');
  await rep.type('Notes', 'Door seal is loose. Wants a second shelf for juices.');
  await photograph(page, 'task');

  await rep.tap('Not done');
  await rep.tap('Contact away');
  await rep.type('Details (optional)', 'Manager is back next week');
  await rep.tap(/Next route day/);
  await photograph(page, 'task-not-done');
  await rep.tap('Mark not done');
  await photograph(page, 'task-finished');

  await rep.goHome();
  await rep.tap('Sync');
  await photograph(page, 'sync');
});

test('a new task', async ({ page, rep }) => {
  await rep.signIn(NORTH_REP);
  await rep.tap('Tasks');
  await rep.tap('New task');
  await rep.type('Title', 'Bring oat drink samples');
  await rep.tap(/Customer/);
  await rep.tap(/Abbey Bakery/);
  await rep.tap('Tomorrow');
  await rep.tap('Add step');
  await rep.type('Step 1', 'Leave two cartons');
  await photograph(page, 'new-task');
});
