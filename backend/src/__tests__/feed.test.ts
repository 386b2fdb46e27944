import { randomUUID } from 'node:crypto';

import { feedPageSchema } from '@vanround/domain';
import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aTask, times } from './support/builders';

const { addCompany } = await startBackend();

async function phoneWithTask() {
  const { office, signIn } = await addCompany();
  await office.push('tasks', aTask());
  return { office, phone: await signIn() };
}

test('an item sent twenty times at once succeeds each time and is stored once', async () => {
  const { office, phone } = await phoneWithTask();
  const changeId = randomUUID();

  const replies = await Promise.all(
    times(20, () => phone.changeTask('t1', { changeId, state: 'done' })),
  );

  expect(replies).toEqual(times(20, () => ({ status: 200, body: { id: changeId } })));
  expect(await office.feed()).toHaveLength(1);
});

test('an old change repeated after a newer one changes nothing', async () => {
  const { phone } = await phoneWithTask();
  const old = { changeId: randomUUID(), notes: 'old' };
  await phone.changeTask('t1', old);
  await phone.changeTask('t1', { notes: 'new' });

  await phone.changeTask('t1', old);

  expect((await phone.pull('tasks')).items).toMatchObject([{ notes: 'new' }]);
});

test('a repeat may list its fields in another order', async () => {
  const { phone } = await phoneWithTask();
  const changeId = randomUUID();
  await phone.changeTask('t1', { changeId, notes: 'one', state: 'done' });
  expect((await phone.changeTask('t1', { changeId, state: 'done', notes: 'one' })).status).toBe(
    200,
  );
});

test('the same uuid with another body is a conflict', async () => {
  const { phone } = await phoneWithTask();
  const changeId = randomUUID();
  await phone.changeTask('t1', { changeId, notes: 'one' });
  expect((await phone.changeTask('t1', { changeId, notes: 'two' })).status).toBe(409);
});

test('a refusal is not remembered', async () => {
  const { office, phone } = await phoneWithTask();
  const change = { changeId: randomUUID(), state: 'done' };

  const before = await phone.changeTask('t2', change);
  await office.push('tasks', aTask({ id: 't2' }));
  const after = await phone.changeTask('t2', change);

  expect([before.status, after.status]).toEqual([404, 200]);
});

test('the feed is read in pages, in the order it was sent', async () => {
  const { office, phone } = await phoneWithTask();
  for (const notes of ['one', 'two', 'three']) await phone.changeTask('t1', { notes });

  const first = feedPageSchema.parse((await office.get('/erp/feed?limit=2')).body);
  const second = (await office.get(`/erp/feed?limit=2&after=${first.next}`)).body;

  expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  expect([...first.items, ...second.items].map((item) => item.body.notes)).toEqual([
    'one',
    'two',
    'three',
  ]);
});

test('an accepted item stays in the feed, marked as accepted', async () => {
  const { office, phone } = await phoneWithTask();
  await phone.changeTask('t1', { state: 'done' });
  const [item] = await office.feed();

  await office.post(`/erp/feed/${item.id}/accept`);

  expect(await office.feed()).toEqual([{ ...item, status: 'accepted' }]);
});
