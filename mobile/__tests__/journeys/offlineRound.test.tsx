import { aPlan, aTask, startDay, steps } from '@vanround/dev/testing';
import { openApp, pressBack, see, tap, typeInto } from '@vanround/dev/testing/screens';

test('tasks finished offline survive a restart and reach the office once each, in order', async () => {
  const { phone, office } = await startDay({
    plans: [aPlan({ id: 'round' })],
    tasks: [
      aTask({ id: 'shelves', planId: 'round', position: 1, title: 'Restock shelves' }),
      aTask({ id: 'crates', planId: 'round', position: 2, title: 'Swap crates' }),
      aTask({ id: 'van', title: 'Check the van', checklist: steps('Tyres') }),
    ],
  });
  phone.network.goOffline();
  await openApp(phone);

  await tap(/Check the van/);
  await tap('Tyres');
  await typeInto('Notes', 'Left mirror is loose');
  await tap('Mark done');
  await see(/^Done today/);
  pressBack();

  await tap(/Swap crates/);
  await tap('Not done');
  await tap('Closed');
  await tap('Mark not done');
  await see(/^Marked not done today/);
  pressBack();

  await tap(/Restock shelves/);
  await tap('Mark done');
  await see(/^Done today/);

  await openApp(phone);
  await see('3 unsent items, waiting for signal');
  phone.network.goOnline();
  await see('No unsent documents');

  expect(await office.readFeed()).toMatchObject([
    {
      entityId: 'van',
      body: { state: 'done', notes: 'Left mirror is loose', checklist: [{ done: true }] },
    },
    { entityId: 'crates', body: { state: 'notDone', reason: 'Closed' } },
    { entityId: 'shelves', body: { state: 'done' } },
  ]);
});
