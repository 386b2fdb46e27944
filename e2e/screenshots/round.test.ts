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

  await rep.loseSignal();
  await rep.tap(/Check chiller and take order/);
  await rep.tick('Chiller is at 5 °C or below');
  await rep.tick('Remove short-dated stock');
  await rep.type('Notes', 'Door seal is loose. Wants a second shelf for juices.');
  await photograph(page, 'task');

  await rep.tap('Not done');
  await rep.tap('Contact away');
  await photograph(page, 'task-not-done');
  await rep.tap('Cancel');

  await rep.goHome();
  await rep.tap('Sync');
  await photograph(page, 'sync');
});
