import { expect, test } from 'vitest';

import { createCompany } from '..';
import { readConfig } from '../config';
import { startBackend } from './support/backend';
import { officeClient } from './support/clients';
import { runOffice } from './support/runOffice';

const { addCompany, db, url } = await startBackend();
const details = { code: 'new', name: 'New', currency: 'EUR', timeZone: 'Europe/Dublin' };

test('"company add" prints a working ERP key alone on its last line', async () => {
  const command = 'company add --code cli --name Acme --currency EUR --time-zone Europe/Dublin';

  const stdout = await runOffice(command);

  const erpKey = stdout.trimEnd().split('\n').at(-1);
  expect((await officeClient(url, erpKey).get('/erp/feed')).status).toBe(200);
});

test('"user add" takes the password from standard input, without its line end', async () => {
  const { code, trySignIn } = await addCompany();

  await runOffice(
    `user add --company ${code} --username cara --warehouse van-ben`,
    'a piped secret\r\n',
  );

  expect((await trySignIn({ username: 'cara', password: 'a piped secret' })).status).toBe(200);
});

test('"company set-pin" refuses a short PIN', async () => {
  const { code } = await addCompany();

  await expect(runOffice(`company set-pin --company ${code}`, '1234\n')).rejects.toThrow(
    'Use 6 to 20 digits',
  );
});

test('a company code that is taken is refused, whatever its case', async () => {
  const { code } = await addCompany();
  await expect(createCompany(db, { ...details, code: code.toUpperCase() })).rejects.toThrow(
    'There is already a company',
  );
});

test('an unknown time zone is refused', async () => {
  await expect(createCompany(db, { ...details, timeZone: 'Dublin' })).rejects.toThrow(
    'Must be a time zone such as Europe/Dublin',
  );
});

test('a missing or malformed setting is named', () => {
  expect(() => readConfig({ PORT: 'eighty' })).toThrow(/DATABASE_URL: Must be .* PORT: Must be/);
});
