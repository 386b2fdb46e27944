import { expect } from '@playwright/test';

import { NORTH_REP } from '../../dev/demo/logins';
import { test } from '../support/fixtures';

test.beforeEach(({ rep }) => rep.signIn(NORTH_REP));

test('a task finished without signal reaches the office when the signal returns', async ({
  rep,
  office,
}) => {
  await rep.loseSignal();
  await rep.tap(/Collect overdue invoice/);
  await rep.tick('Take payment or agree a date');
  await rep.type('Notes', 'Pays on Friday.');
  await rep.tap('Mark done');
  await expect(rep.text(/Done today/)).toBeVisible();
  await rep.goHome();
  await expect(rep.text('1 unsent item, waiting for signal')).toBeVisible();

  await rep.regainSignal();

  await expect(rep.text('No unsent documents')).toBeVisible();
  expect((await office.readFeed()).at(-1)?.body).toMatchObject({
    title: 'Collect overdue invoice',
    state: 'done',
    notes: 'Pays on Friday.',
  });
});

test('notes are still there after the app is killed', async ({ rep }) => {
  await rep.tap(/Check chiller and take order/);
  await rep.type('Notes', 'Door seal is loose.');
  await expect(rep.text('Saved')).toBeVisible();

  await rep.restartApp();

  await rep.tap(/Check chiller and take order/);
  await expect(rep.field('Notes')).toHaveValue('Door seal is loose.');
});
