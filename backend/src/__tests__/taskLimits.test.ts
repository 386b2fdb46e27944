import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { anOwnTask, aTask, times } from './support/builders';

const { addCompany } = await startBackend();

const steps = (count) => times(count, (index) => ({ id: `s${index}`, label: 'Step' }));

const PAST_A_LIMIT = [
  ['title: Use at most 200 characters.', { title: 'x'.repeat(201) }],
  ['checklist: Use at most 100 steps.', { checklist: steps(101) }],
];

test.each(PAST_A_LIMIT)('a rep\'s task is refused with "%s"', async (reason, fields) => {
  const phone = await (await addCompany()).signIn();
  expect(await phone.post('/tasks', anOwnTask(fields))).toMatchObject({
    status: 422,
    body: { reason },
  });
});

test.each(PAST_A_LIMIT)('the office\'s task is refused with "%s"', async (reason, fields) => {
  const { office } = await addCompany();
  expect(await office.tryPush('tasks', aTask(fields))).toMatchObject({
    status: 422,
    body: { reason: `items.0.${reason}` },
  });
});

test('a task exactly at every limit is taken whole', async () => {
  const phone = await (await addCompany()).signIn();
  const task = anOwnTask({ title: '語'.repeat(200), checklist: steps(100) });
  const notes = '語'.repeat(10_000);

  await phone.post('/tasks', task);
  await phone.changeTask(task.id, { notes });

  expect((await phone.pull('tasks')).items).toMatchObject([{ ...task, notes }]);
});

test('emoji, quotes, markup and other scripts reach the feed and come back unchanged', async () => {
  const { office, signIn } = await addCompany();
  const phone = await signIn();
  const text = ` 👩‍🍳 "O'Neil" <b>&amp;</b> \\n مرحبا 東京 e\u0301\r\n`;
  const task = anOwnTask({ title: text, checklist: [{ id: 's1', label: text }] });
  const work = { state: 'notDone', reason: 'Other', reasonDetails: text, notes: text };

  await phone.post('/tasks', task);
  await phone.changeTask(task.id, work);

  expect((await office.feed()).at(-1).body).toMatchObject({ ...task, ...work });
  expect((await phone.pull('tasks')).items).toMatchObject([{ ...task, ...work }]);
});
