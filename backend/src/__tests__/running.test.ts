import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { expect, inject, onTestFinished, test } from 'vitest';

import { createScratchDatabase } from '../../../dev/postgres/databases';
import { migrate } from '../db/migrate';
import { startBackend } from './support/backend';
import { aCustomer, PASSWORD, times } from './support/builders';
import { httpClient, officeClient } from './support/clients';
import { holdWrite, untilAWriterWaits } from './support/heldWrite';
import { listen } from './support/sockets';

const { addCompany, db } = await startBackend();

async function spawnBackend() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    env: {
      ...process.env,
      DATABASE_URL: inject('databaseUrl'),
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const exited = once(child, 'close');
  const log = [];
  const [firstLine] = await once(
    createInterface(child.stdout).on('line', (line) => log.push(JSON.parse(line))),
    'line',
  );

  return {
    url: firstLine.match(/http:[^"]+/)[0],
    log,
    /** Resolves to the exit status. */
    async terminate() {
      child.kill('SIGTERM');
      return (await exited)[0];
    },
  };
}

test('SIGTERM lets the request under way finish, and then ends the process', async () => {
  const [company, backend] = await Promise.all([addCompany(), spawnBackend()]);
  await listen(backend.url, (await company.signIn()).token);
  const commit = await holdWrite(company);
  const underWay = officeClient(backend.url, company.office.token).push('customers', aCustomer());
  await untilAWriterWaits(db);

  const exitStatus = backend.terminate();
  await expect.poll(() => backend.log.map((entry) => entry.msg)).toContain('stopping');
  await commit();

  expect((await underWay).added).toBe(1);
  expect(await exitStatus).toBe(0);
});

test('the log is JSON that names the caller and holds no secret', async () => {
  const [{ code, office }, backend] = await Promise.all([addCompany(), spawnBackend()]);
  const adminPin = '24681357924681357924';
  const credentials = { companyCode: code, username: 'anna', password: PASSWORD };
  const { token } = (await httpClient(backend.url).post('/auth/login', credentials)).body;
  await httpClient(backend.url, token).get('/account');
  await httpClient(backend.url, office.token).patch('/erp/settings', { adminPin });

  await backend.terminate();

  expect(backend.log).toContainEqual(
    expect.objectContaining({ userId: 'anna', res: { statusCode: 200 } }),
  );
  expect(JSON.stringify(backend.log)).not.toMatch(
    new RegExp([PASSWORD, token, office.token, adminPin].join('|')),
  );
});

test('backends that start together on an empty database all succeed in migrating it', async () => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  await expect(Promise.all(times(4, () => migrate(database.url)))).resolves.toHaveLength(4);
});
