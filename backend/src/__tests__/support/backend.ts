import { randomUUID } from 'node:crypto';

import { afterAll, inject } from 'vitest';

import { buildApp, createCompany, openDatabase } from '../..';
import { findCompanyByErpKey } from '../../modules/companies/service';
import { aUser, PASSWORD } from './builders';
import { bodyOf, httpClient, officeClient, phoneClient } from './clients';

/** A real backend on the test database, stopped when the file's tests end. */
export async function startBackend(databaseUrl = inject('databaseUrl')) {
  const database = openDatabase(databaseUrl, { poolSize: 2 });
  const app = buildApp({ databaseUrl, poolSize: 3, logLevel: 'silent' });
  const routes = [];
  app.addHook('onRoute', ({ method, url }) => {
    for (const name of [method].flat()) if (name !== 'HEAD') routes.push(`${name} ${url}`);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  afterAll(() => Promise.all([app.close(), database.close()]));

  const stranger = httpClient(url);

  /** A new company whose reps, anna and ben, each have a van. */
  async function addCompany() {
    const code = `co-${randomUUID()}`;
    const erpKey = await createCompany(database.db, {
      code,
      name: 'Acme Foods',
      currency: 'EUR',
      timeZone: 'Europe/Dublin',
    });
    const office = officeClient(url, erpKey);
    await office.push(
      'warehouses',
      { id: 'van-anna', name: 'Van 1' },
      { id: 'van-ben', name: 'Van 2' },
    );
    await office.push(
      'users',
      { ...aUser('anna'), password: PASSWORD },
      { ...aUser('ben'), password: PASSWORD },
    );

    const trySignIn = (credentials = {}) =>
      stranger.post('/auth/login', {
        companyCode: code,
        username: 'anna',
        password: PASSWORD,
        ...credentials,
      });
    const signIn = async (username = 'anna') =>
      phoneClient(url, bodyOf(await trySignIn({ username })).token);

    return { code, office, trySignIn, signIn, open: () => findCompanyByErpKey(database, erpKey) };
  }

  return { url, routes, app, db: database.db, stranger, addCompany };
}
