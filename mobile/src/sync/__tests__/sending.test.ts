import { aTask, startDay } from '@vanround/dev/testing';

import { EDIT_PAUSE_MS } from '@/data/outbox/enqueue';
import { readOutbox } from '@/data/outbox/reads';
import { markDone } from '@/data/tasks/markDone';
import { saveNotes } from '@/data/tasks/saveNotes';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

const apiError = (status, reason = 'Not now') => ({ status, body: { code: 'error', reason } });

async function startRound() {
  const { phone, office } = await startDay({
    tasks: [aTask({ id: 'first' }), aTask({ id: 'second' })],
  });
  return {
    phone,
    office,
    network: phone.network,
    async finish(taskId) {
      await markDone(phone.store, taskId);
      await phone.sync.whenIdle();
    },
    async type(taskId, notes) {
      await saveNotes(phone.store, { taskId, notes });
      await phone.sync.whenIdle();
    },
    async wait(milliseconds) {
      phone.clock.advance(milliseconds);
      await phone.sync.whenIdle();
    },
    tasksInFeed: async () => (await office.readFeed()).map((item) => item.entityId),
  };
}

describe('an edit', () => {
  test('that finishes a task is sent at once', async () => {
    const { phone, finish, tasksInFeed } = await startRound();

    await finish('first');

    expect(await tasksInFeed()).toEqual(['first']);
    expect(await readOutbox(phone.db)).toEqual([]);
  });

  test('made by typing reaches the office as one item, after a pause', async () => {
    const { office, type, wait } = await startRound();

    await type('first', 'Back');
    await wait(EDIT_PAUSE_MS - 1);
    await type('first', 'Back door');
    await wait(EDIT_PAUSE_MS);

    expect(await office.readFeed()).toMatchObject([{ body: { notes: 'Back door' } }]);
  });

  test('that is paused does not keep a finished task waiting', async () => {
    const { type, finish, tasksInFeed } = await startRound();

    await type('first', 'Back door');
    await finish('second');

    expect(await tasksInFeed()).toEqual(['first', 'second']);
  });

  test('is not stranded when the clock is put back during its pause', async () => {
    const { phone, type, tasksInFeed } = await startRound();
    await type('first', 'Back door');

    phone.clock.set('2026-01-07T09:00:00Z');
    await phone.sync.retrySet('tasks');

    expect(await tasksInFeed()).toEqual(['first']);
  });

  test('never merges into one that the server may already have', async () => {
    const { office, network, type, wait } = await startRound();
    network.loseReply('PATCH /tasks');
    await type('first', 'Back');
    await wait(EDIT_PAUSE_MS);

    await type('first', 'Back door');
    await wait(30 * SECOND);

    const feed = await office.readFeed();
    expect(feed.map((item) => item.body.notes)).toEqual(['Back', 'Back door']);
  });
});

describe('an item that gets no answer', () => {
  test('reaches the office once when only the reply was lost', async () => {
    const { phone, network, finish, wait, tasksInFeed } = await startRound();
    network.loseReply('PATCH /tasks');

    await finish('first');
    await wait(30 * SECOND);

    expect(await tasksInFeed()).toEqual(['first']);
    expect(await readOutbox(phone.db)).toEqual([]);
  });

  test('is tried again after 30 s, 2 min and then every 10 min', async () => {
    const { phone, network, finish, wait } = await startRound();
    const attempts = async () => (await readOutbox(phone.db))[0].attempts;
    network.goOffline();
    await finish('first');

    for (const gap of [30 * SECOND, 2 * MINUTE, 10 * MINUTE, 10 * MINUTE]) {
      const before = await attempts();
      await wait(gap - 1);
      expect(await attempts()).toBe(before);
      await wait(1);
      expect(await attempts()).toBe(before + 1);
    }
  });

  test('holds back the items behind it', async () => {
    const { network, finish, tasksInFeed } = await startRound();
    network.dropRequest('PATCH /tasks/first');

    await finish('first');
    await finish('second');

    expect(await tasksInFeed()).toEqual([]);
  });

  test('is sent as soon as the network returns', async () => {
    const { phone, network, finish, tasksInFeed } = await startRound();
    network.goOffline();
    await finish('second');
    await finish('first');

    network.goOnline();
    await phone.sync.whenIdle();

    expect(await tasksInFeed()).toEqual(['second', 'first']);
  });

  test('is sent at once on Retry', async () => {
    const { phone, network, finish, tasksInFeed } = await startRound();
    network.dropRequest('PATCH /tasks');
    await finish('first');

    const [item] = await readOutbox(phone.db);
    await phone.sync.retryItem(item.id);

    expect(await tasksInFeed()).toEqual(['first']);
  });

  test('is given up on for now after 15 s of silence', async () => {
    const { phone, network, wait } = await startRound();
    const request = network.hold('PATCH /tasks');
    await markDone(phone.store, 'first');
    await request.reached;

    await wait(15 * SECOND);

    expect(await readOutbox(phone.db)).toMatchObject([{ attempts: 1, lastError: 'No answer' }]);
  });

  test.each([
    ["a hotel's Wi-Fi page", { status: 200, body: '<html>Welcome</html>' }],
    ["a proxy's own 401", { status: 401, body: '<html>Log in</html>' }],
    ["a proxy's own 404", { status: 404, body: '<html>Not found</html>' }],
    ['the acknowledgement of something else', { status: 200, body: { id: 'another' } }],
    ['a 408', apiError(408)],
    ['a 429', apiError(429)],
    ['a 500', apiError(500)],
  ])('is still sent after %s', async (_, answer) => {
    const { network, finish, wait, tasksInFeed } = await startRound();
    network.answerWith('PATCH /tasks', answer);
    await finish('first');

    await wait(30 * SECOND);

    expect(await tasksInFeed()).toEqual(['first']);
  });
});

describe('an item that the server refuses', () => {
  test('is kept with the reason while the rest are sent', async () => {
    const { phone, network, finish, tasksInFeed } = await startRound();
    network.answerWith('PATCH /tasks/first', apiError(409, 'Already taken'));

    await finish('first');
    await finish('second');

    expect(await tasksInFeed()).toEqual(['second']);
    expect(await readOutbox(phone.db)).toMatchObject([
      { failed: true, lastError: 'Already taken' },
    ]);
  });

  test('goes to the back of the queue on Retry', async () => {
    const { phone, network, finish, tasksInFeed } = await startRound();
    network.answerWith('PATCH /tasks/first', apiError(409));
    network.dropRequest('PATCH /tasks/second');
    await finish('first');
    await finish('second');

    const [failed] = await readOutbox(phone.db);
    await phone.sync.retryItem(failed.id);

    expect(await tasksInFeed()).toEqual(['second', 'first']);
  });

  test('is replaced by a later edit of the same task', async () => {
    const { phone, network, type, wait, finish } = await startRound();
    network.answerWith('PATCH /tasks', apiError(422));
    await type('first', 'Back door');
    await wait(EDIT_PAUSE_MS);

    await finish('first');

    expect(await readOutbox(phone.db)).toEqual([]);
  });

  test('is replaced by an edit made while it was being sent', async () => {
    const { phone, network, type, wait, finish } = await startRound();
    network.dropRequest('PATCH /tasks');
    await type('first', 'Back door');
    await wait(EDIT_PAUSE_MS);
    await finish('first');

    network.answerWith('PATCH /tasks', apiError(422));
    await phone.syncNow();

    expect(await readOutbox(phone.db)).toEqual([]);
  });
});
