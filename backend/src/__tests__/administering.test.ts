import { expect, test } from 'vitest';

import { replaceErpKey } from '../modules/companies/service';
import { addUser, resetPassword, setDisabled } from '../modules/users/service';
import { startBackend } from './support/backend';
import { aUser, PASSWORD } from './support/builders';
import { officeClient } from './support/clients';
import { listen } from './support/sockets';

const { addCompany, url } = await startBackend();

test.each([
  ['disabling a rep', (company) => setDisabled(company, 'anna', true)],
  ['resetting a password', (company) => resetPassword(company, 'anna', PASSWORD)],
])('%s ends the session and its socket', async (_what, change) => {
  const { signIn, open } = await addCompany();
  const phone = await signIn();
  const { socket } = await listen(url, phone.token);

  await change(await open());

  expect((await phone.get('/account')).status).toBe(401);
  await expect.poll(() => socket.connected).toBe(false);
});

test('a disabled rep cannot sign in, even after the ERP pushes them again', async () => {
  const { office, trySignIn, open } = await addCompany();
  await setDisabled(await open(), 'anna', true);

  await office.push('users', aUser('anna', { name: 'Anna Nowak' }));

  expect((await trySignIn()).status).toBe(401);
});

test('a rep who is enabled again can sign in', async () => {
  const { trySignIn, open } = await addCompany();
  await setDisabled(await open(), 'anna', true);

  await setDisabled(await open(), 'anna', false);

  expect((await trySignIn()).status).toBe(200);
});

test('a reset password is the one that works', async () => {
  const { trySignIn, open } = await addCompany();

  await resetPassword(await open(), 'anna', 'another horse');

  expect((await trySignIn({ password: 'another horse' })).status).toBe(200);
});

test('adding a rep never overwrites one', async () => {
  const { open } = await addCompany();

  await expect(addUser(await open(), aUser('anna', { password: 'another horse' }))).rejects.toThrow(
    'already has a user',
  );
});

test('a new ERP key takes the place of the old one', async () => {
  const { office, open } = await addCompany();

  const erpKey = await replaceErpKey(await open());

  expect((await office.get('/erp/feed')).status).toBe(401);
  expect((await officeClient(url, erpKey).get('/erp/feed')).status).toBe(200);
});
