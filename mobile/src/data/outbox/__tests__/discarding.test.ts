import { aTask, startDay, TODAY } from '@vanround/dev/testing';

import { createTask } from '@/data/tasks/createTask';
import { readTasksDueOn } from '@/data/tasks/lists';
import { markDone } from '@/data/tasks/markDone';

import { readOutbox } from '../reads';

const REFUSAL = { status: 409, body: { code: 'refused', reason: 'Not this one' } };

async function discardFirstItem(phone) {
  await phone.sync.whenIdle();
  const [item] = await readOutbox(phone.db);
  await phone.sync.discardItem(item.id);
}

test('a task whose edit is discarded goes back to what the office has', async () => {
  const { phone } = await startDay({ tasks: [aTask({ id: 'visit' })] });
  phone.network.answerWith('PATCH /tasks', REFUSAL);
  await markDone(phone.store, 'visit');

  await discardFirstItem(phone);

  expect(await readTasksDueOn(phone.db, TODAY)).toMatchObject([{ state: 'open' }]);
});

test('a discarded new task leaves the list, and one that is still waiting stays', async () => {
  const { phone } = await startDay();
  phone.network.answerWith('POST /tasks', REFUSAL);
  phone.network.dropRequest('POST /tasks');
  await createTask(phone.store, { title: 'Refused', dueDate: TODAY });
  await createTask(phone.store, { title: 'Waiting', dueDate: TODAY });

  await discardFirstItem(phone);

  expect(await readTasksDueOn(phone.db, TODAY)).toMatchObject([{ title: 'Waiting' }]);
});

test('an item that the server may have taken cannot be discarded', async () => {
  const { phone } = await startDay({ tasks: [aTask({ id: 'visit' })] });
  phone.network.loseReply('PATCH /tasks');
  await markDone(phone.store, 'visit');

  await discardFirstItem(phone);

  expect(await readOutbox(phone.db)).toHaveLength(1);
});
