import { pbkdf2Sync } from 'node:crypto';

import { accountSchema } from '@vanround/domain';
import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, times } from './support/builders';

const { addCompany } = await startBackend();

test('the account holds the rep, the company and its warehouses', async () => {
  const phone = await (await addCompany()).signIn();
  expect(accountSchema.parse((await phone.get('/account')).body)).toMatchObject({
    user: { id: 'anna' },
    company: { name: 'Acme Foods', currency: 'EUR', timeZone: 'Europe/Dublin' },
    warehouses: [{ id: 'van-anna' }, { id: 'van-ben' }],
  });
});

test('changing one setting keeps the others', async () => {
  const { office, signIn } = await addCompany();
  await office.patch('/erp/settings', { notDoneReasons: ['Flooded'] });
  const { company } = (await (await signIn()).get('/account')).body;
  expect(company).toMatchObject({ name: 'Acme Foods', notDoneReasons: ['Flooded'] });
});

async function setPin({ office, signIn }, adminPin) {
  await office.patch('/erp/settings', { adminPin });
  return (await (await signIn()).get('/account')).body.adminPinHash;
}

test('the admin PIN reaches the phone as a salted hash', async () => {
  const { salt, iterations, hash } = await setPin(await addCompany(), '246810');
  expect(
    pbkdf2Sync('246810', Buffer.from(salt, 'hex'), iterations, 32, 'sha256').toString('hex'),
  ).toBe(hash);
});

test('the hash changes only when the PIN does', async () => {
  const company = await addCompany();
  const first = await setPin(company, '246810');
  expect(await setPin(company, '246810')).toEqual(first);
  expect(await setPin(company, '135790')).not.toEqual(first);
});

test('a device gets the same series code each time it asks', async () => {
  const phone = await (await addCompany()).signIn();
  await phone.put('/devices/one');
  expect((await phone.put('/devices/one')).body).toEqual({ seriesCode: '01A' });
});

test('devices that ask at once get different series codes', async () => {
  const phone = await (await addCompany()).signIn();
  const replies = await Promise.all(times(30, (index) => phone.put(`/devices/${index}`)));
  expect(new Set(replies.map((reply) => reply.body.seriesCode)).size).toBe(30);
});

test("changedAt stands at an up-to-date set's cursor until something changes", async () => {
  const { office, signIn } = await addCompany();
  const phone = await signIn();
  const changedAt = async () => (await phone.get('/account')).body.changedAt;
  const { next } = await phone.pull('customers');

  expect(await changedAt()).toBe(next.since);
  await office.push('customers', aCustomer());
  expect(await changedAt()).not.toBe(next.since);
});
