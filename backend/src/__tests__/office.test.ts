import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, inject, test } from 'vitest';

import { createCompany } from '..';
import { readConfig } from '../config';
import { startBackend } from './support/backend';
import { officeClient } from './support/clients';

const { addCompany, db, url } = await startBackend();
const details = { code: 'new', name: 'New', currency: 'EUR', timeZone: 'Europe/Dublin' };

test('"company add" prints a working ERP key alone on its last line', async () => {
  const command = 'company add --code cli --name Acme --currency EUR --time-zone Europe/Dublin';

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/office.ts', ...command.split(' ')],
    { env: { ...process.env, DATABASE_URL: inject('databaseUrl') } },
  );

  const erpKey = stdout.trimEnd().split('\n').at(-1);
  expect((await officeClient(url, erpKey).get('/erp/feed')).status).toBe(200);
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
