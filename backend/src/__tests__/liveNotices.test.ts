import { expect, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer, aPlan } from './support/builders';
import { listen } from './support/sockets';

const { addCompany, url } = await startBackend();
const secondBackend = await startBackend();

async function listeningPhone(backendUrl = url) {
  const { office, signIn } = await addCompany();
  const phone = await signIn();
  return { office, phone, ...(await listen(backendUrl, phone.token)) };
}

test("a push names its set to the company's phones", async () => {
  const { office, sets } = await listeningPhone();
  await office.push('customers', aCustomer());
  await expect.poll(() => sets).toEqual(['customers']);
});

// Notices arrive in order, so a later one shows that an earlier one was never sent.

test("another company's phones hear nothing of it", async () => {
  const [ours, theirs] = [await addCompany(), await listeningPhone()];
  await ours.office.push('customers', aCustomer());
  await theirs.office.push('plans', aPlan());
  await expect.poll(() => theirs.sets).toEqual(['plans']);
});

test('a push that changes nothing sends no notice', async () => {
  const { office, sets } = await listeningPhone();
  await office.push('customers', aCustomer());
  await office.push('customers', aCustomer());
  await office.push('plans', aPlan());
  await expect.poll(() => sets).toEqual(['customers', 'plans']);
});

test('a notice reaches a phone connected to another backend', async () => {
  const { office, sets } = await listeningPhone(secondBackend.url);
  await office.push('customers', aCustomer());
  await expect.poll(() => sets).toEqual(['customers']);
});

test('signing out closes the socket', async () => {
  const { phone, socket } = await listeningPhone();
  await phone.post('/auth/logout');
  await expect.poll(() => socket.connected).toBe(false);
});
