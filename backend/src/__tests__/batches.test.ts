import { MAX_BATCH_ITEMS, PUSHED_SET_NAMES } from '@vanround/domain';
import { describe, expect, test } from 'vitest';

import { pushBatches } from '../modules/erp/push';
import { startBackend } from './support/backend';
import { aPlan, aProduct, aTask, PASSWORD, times } from './support/builders';

const { addCompany, stranger } = await startBackend();

test('one refusal names a bad field, a repeated id and an unknown id together', async () => {
  const { office } = await addCompany();
  const reply = await office.tryPush(
    'tasks',
    aTask({ id: 'a', dueDate: 'soon' }),
    aTask(),
    aTask(),
    aTask({ id: 'b', userId: 'nobody' }),
  );
  expect(reply.body.problems.map((problem) => problem.path.join('.'))).toEqual([
    'items.0.dueDate',
    'items.2.id',
    'items.3.userId',
  ]);
});

test('a stored item needs only its id and what changes', async () => {
  const { office, signIn } = await addCompany();
  await office.push('products', aProduct());
  await office.push('products', { id: 'cola', netPrice: '11.00' });
  expect((await (await signIn()).pull('products')).items).toMatchObject([
    aProduct({ netPrice: '11.00' }),
  ]);
});

test('a new percent leaves a rebate rule on its category', async () => {
  const { office, signIn } = await addCompany();
  await office.push('rebate-rules', {
    id: 'r1',
    rebateGroupId: 'pubs',
    categoryId: 'drinks',
    percent: '5',
  });
  await office.push('rebate-rules', { id: 'r1', percent: '6' });
  expect((await (await signIn()).pull('prices')).items).toMatchObject([
    { categoryId: 'drinks', percent: '6' },
  ]);
});

test.each([
  ['too many items', { items: times(MAX_BATCH_ITEMS + 1, () => ({})) }, /more than 100,000/],
  ['an item that is no object', { items: [null] }, /items.0: Must be an object/],
  ['a misspelt includesThrough', { includeThrough: 1 }, /includeThrough/],
])('a batch with %s is refused', async (_case, batch, reason) => {
  const { office } = await addCompany();
  expect(await office.post('/erp/stock', batch)).toMatchObject({
    status: 422,
    body: { reason: expect.stringMatching(reason) },
  });
});

test('the examples at /docs load into a company, in order', async () => {
  const { office } = await addCompany();
  const { paths } = (await stranger.get('/docs/json')).body;

  for (const set of PUSHED_SET_NAMES) {
    const { example } = paths[`/erp/${set}`].post.requestBody.content['application/json'];
    const [item] = example.items;
    expect(await office.push(set, { password: PASSWORD, ...item })).toMatchObject({ added: 1 });
  }
});

describe('batches pushed together', () => {
  const planWith = (task) => [
    { set: 'plans', items: [aPlan()] },
    { set: 'tasks', items: [aTask({ planId: 'p1', ...task })] },
  ];

  test('may refer to each other', async () => {
    const { open, signIn } = await addCompany();
    await pushBatches(await open(), planWith({}));
    expect((await (await signIn()).pull('tasks')).items).toMatchObject([{ planId: 'p1' }]);
  });

  test('are refused together', async () => {
    const { open, signIn } = await addCompany();
    await expect(pushBatches(await open(), planWith({ title: '' }))).rejects.toThrow(
      'Enter a title',
    );
    expect((await (await signIn()).pull('plans')).items).toEqual([]);
  });

  test('in a dry run say what they would add, and add nothing', async () => {
    const { open, signIn } = await addCompany();
    const results = await pushBatches(await open(), planWith({}), { dryRun: true });
    expect(results).toMatchObject([{ added: ['p1'] }, { added: ['t1'] }]);
    expect((await (await signIn()).pull('plans')).items).toEqual([]);
  });
});
