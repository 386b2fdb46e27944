import { afterEach, expect, inject, test } from 'vitest';

import { startBackend } from './support/backend';
import { aCustomer } from './support/builders';
import { officeClient } from './support/clients';
import { openDatabaseLink } from './support/databaseLink';
import { holdWrite, untilAWriterWaits } from './support/heldWrite';
import { listen } from './support/sockets';

const { addCompany, db } = await startBackend();
const link = await openDatabaseLink(inject('databaseUrl'));
const backend = await startBackend(link.url);

afterEach(link.mend);

test('without PostgreSQL, health answers 503', async () => {
  link.cut();
  expect(await backend.stranger.get('/health')).toMatchObject({
    status: 503,
    body: { code: 'unavailable' },
  });
});

test('a write that loses PostgreSQL answers 503, and succeeds once it is back', async () => {
  const company = await addCompany();
  const office = officeClient(backend.url, company.office.token);
  const commit = await holdWrite(company);
  const interrupted = office.tryPush('customers', aCustomer());
  await untilAWriterWaits(db);

  link.cut();
  const during = await interrupted;
  await Promise.all([commit(), link.mend()]);

  expect(during.status).toBe(503);
  expect((await office.push('customers', aCustomer())).added).toBe(1);
});

test('a change made during the outage is announced when it ends', async () => {
  const { office, signIn } = await addCompany();
  const { sets } = await listen(backend.url, (await signIn()).token);

  link.cut();
  await office.push('customers', aCustomer());
  await link.mend();

  await expect.poll(() => sets).toContain('customers');
});
