import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, aUser } from './support/builders';
import { readyToSell } from './support/selling';
import { listen } from './support/sockets';

const { addCompany, url } = await startBackend();

async function bothRepsListening() {
  const van = await readyToSell(await addCompany());
  const ben = await van.signIn('ben');
  const [annaHears, benHears] = await Promise.all([
    listen(url, van.phone.token),
    listen(url, ben.token),
  ]);
  return { ...van, ben, heard: () => [annaHears.sets, benHears.sets] };
}

test('both phones hear when a customer moves between them', async () => {
  const { office, heard } = await bothRepsListening();
  await office.push('customers', { id: 'c1', userId: 'ben' });
  await expect.poll(heard).toEqual([['customers'], ['customers']]);
});

test("after two reps swap vans, only the van's new driver hears of its stock", async () => {
  const { office, pushStock, heard } = await bothRepsListening();
  await office.push(
    'users',
    { id: 'anna', warehouseId: 'van-ben' },
    { id: 'ben', warehouseId: 'van-anna' },
  );
  await pushStock('12');
  await expect.poll(heard).toEqual([['account'], ['account', 'stock']]);
});

test('a rep moved to another van reads its stock without signing in again', async () => {
  const { office, ben } = await bothRepsListening();
  await office.push('users', { id: 'ben', warehouseId: 'van-anna' });
  expect((await ben.pull('stock')).items).toMatchObject([{ warehouseId: 'van-anna', qty: '10' }]);
});

test('a rep moved to another department gets its customers instead of the old ones', async () => {
  const { office, ben } = await bothRepsListening();
  await office.push(
    'customers',
    ...['north', 'south'].map((id) => aCustomer({ id, departmentId: id })),
  );
  await office.push('users', aUser('ben', { departmentId: 'north' }));
  await office.push('users', aUser('ben', { departmentId: 'south' }));
  expect((await ben.pull('customers')).ids).toEqual(['south']);
});
