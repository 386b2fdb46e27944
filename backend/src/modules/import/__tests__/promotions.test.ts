import { expect, test } from 'vitest';

import { startBackend } from '../../../__tests__/support/backend';
import { aProduct } from '../../../__tests__/support/builders';
import { importLines } from './importing';

const { addCompany } = await startBackend();

const HEADER = 'id,name,productId,qty,rewardType,rewardValue,validFrom,validTo';
const twoColasFor = (reward) => `p,Deal,cola,2,${reward},2027-01-01,2027-01-31`;

async function importPromotions(...rows) {
  const company = await addCompany();
  await company.office.push('products', aProduct({ id: 'cola' }), aProduct({ id: 'crisps' }));

  const result = await importLines(company, 'promotions', [HEADER, ...rows]);
  const { items } = await (await company.signIn()).pull('promotions');
  return { ...result, pulled: items };
}

test('rows with one id make one bundle', async () => {
  const { pulled } = await importPromotions(twoColasFor('Fixed price,20'), 'p,,crisps,1,,,,');

  expect(pulled).toMatchObject([
    { rewardType: 'fixedPrice', requiredItems: [{ productId: 'cola' }, { productId: 'crisps' }] },
  ]);
});

test('rows of one bundle may not contradict each other', async () => {
  const { messages } = await importPromotions(twoColasFor('Fixed price,20'), 'p,,crisps,1,,18,,');

  expect(messages).toEqual([
    expect.stringContaining('Row 3, column "rewardValue": Differs from row 2'),
  ]);
});

test('an unknown product is traced to its own row', async () => {
  const { problems } = await importPromotions(twoColasFor('Fixed price,20'), 'p,,tea,1,,,,');

  expect(problems).toMatchObject([{ row: 3, column: 'productId' }]);
});

test('a percent off may have its sign', async () => {
  const { pulled } = await importPromotions(twoColasFor('percent,10%'));

  expect(pulled).toMatchObject([{ rewardValue: '10' }]);
});

test('a bundle price of 1.200 is in doubt where another has a decimal comma', async () => {
  const { messages } = await importPromotions(
    twoColasFor('fixed price,1.200'),
    'q,Snack,crisps,2,fixed price,"12,50",2027-01-01,2027-01-31',
  );

  expect(messages).toEqual([expect.stringContaining('could be 1.2 or 1200')]);
});

test.each([
  ['percent,0.1', 'could be 10% or 0.1%'],
  ['fixed price,10%', 'Must be a price'],
])('the reward "%s" is refused', async (reward, fault) => {
  const { messages } = await importPromotions(twoColasFor(reward));

  expect(messages).toEqual([expect.stringContaining(fault)]);
});

test('a reward without its type is refused, since 0.15 could mean three things', async () => {
  const lines = ['id,rewardValue', 'p,0.15'];

  const { messages } = await importLines(await addCompany(), 'promotions', lines);

  expect(messages).toContainEqual(expect.stringContaining('Add a rewardType column'));
});
