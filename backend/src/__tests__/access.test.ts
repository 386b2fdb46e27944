import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { replaceErpKey } from '../modules/companies/service';
import { sessions } from '../modules/sessions/tables';
import { sha256 } from '../secrets';
import { startBackend } from './support/backend';
import { aCashEntry, aPlan, aProduct, aTask } from './support/builders';
import { httpClient } from './support/clients';
import { readyToSell } from './support/selling';
import { listen } from './support/sockets';

// These walk the backend's own route table, so a new route is tested without being listed here.

const { addCompany, db, routes, url } = await startBackend();

const isOpen = (route) => /^(GET \/health$|POST \/auth\/login$|GET \/docs\b)/.test(route);
const erpRoutes = routes.filter((route) => route.includes(' /erp/'));
const repRoutes = routes.filter((route) => !isOpen(route) && !erpRoutes.includes(route));

function call(route, token) {
  const [method, path] = route.split(' ');
  return httpClient(url, token).send(method, path.replace(':id', '1'));
}

async function routesThatAdmit(token, guarded) {
  const admitting = [];
  for (const route of guarded) {
    if ((await call(route, token)).status !== 401) admitting.push(route);
  }
  return admitting;
}

async function expiredToken({ signIn }) {
  const { token } = await signIn();
  await db
    .update(sessions)
    .set({ expiresAt: sql`now() - interval '1 second'` })
    .where(eq(sessions.tokenHash, sha256(token)));
  return token;
}

async function revokedToken({ signIn }) {
  const phone = await signIn();
  await phone.post('/auth/logout');
  return phone.token;
}

async function replacedKey({ office, open }) {
  await replaceErpKey(await open());
  return office.token;
}

test('the route table holds routes of both kinds', () => {
  expect(repRoutes).toContain('POST /documents');
  expect(erpRoutes).toContain('GET /erp/feed');
});

describe.each([
  ['no token', () => undefined],
  ['an expired token', expiredToken],
  ['a revoked token', revokedToken],
  ['an ERP key', ({ office }) => office.token],
])('%s', (_case, tokenOf) => {
  test("opens none of a rep's routes", async () => {
    expect(await routesThatAdmit(await tokenOf(await addCompany()), repRoutes)).toEqual([]);
  });

  test('opens no socket', async () => {
    await expect(listen(url, await tokenOf(await addCompany()))).rejects.toThrow('unauthorised');
  });
});

test.each([
  ['no key', () => undefined],
  ['a replaced key', replacedKey],
  ["a rep's token", async ({ signIn }) => (await signIn()).token],
])("%s opens none of the ERP's routes", async (_case, tokenOf) => {
  expect(await routesThatAdmit(await tokenOf(await addCompany()), erpRoutes)).toEqual([]);
});

describe("of anna's work", async () => {
  const van = await readyToSell(await addCompany());
  await van.office.push('customers', { id: 'c1', name: 'Private' });
  await van.office.push('products', aProduct({ name: 'Our brand' }));
  await van.office.push('plans', aPlan({ name: 'Private' }));
  await van.office.push('tasks', aTask({ title: 'Private' }));
  await van.pushStock('777777');
  await van.register({ type: 'order' });
  await van.phone.post('/cash', aCashEntry());

  async function readsShowing(secret, { token }) {
    const showing = [];
    for (const route of [...repRoutes, ...erpRoutes].filter((name) => name.startsWith('GET'))) {
      if (secret.test(JSON.stringify(await call(route, token)))) showing.push(route);
    }
    return showing;
  }

  test('she herself can read all', async () => {
    expect(await readsShowing(/Private|777777/, van.phone)).toHaveLength(7);
  });

  test('her colleague can read nothing', async () => {
    expect(await readsShowing(/Private|777777/, await van.signIn('ben'))).toEqual([]);
  });

  test('her colleague can change no task', async () => {
    expect((await (await van.signIn('ben')).changeTask('t1', { state: 'done' })).status).toBe(404);
  });

  test("another company's namesake and ERP can read nothing, not even the products", async () => {
    const { office, signIn } = await addCompany();
    expect(await readsShowing(/Private|777777|Our brand/, await signIn('anna'))).toEqual([]);
    expect(await readsShowing(/Private|777777|Our brand/, office)).toEqual([]);
  });
});
