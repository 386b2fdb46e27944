import { randomUUID } from 'node:crypto';

import { createCompany, openDatabase } from '@vanround/backend';
import fastify from 'fastify';

import type { NewCompany } from './company';

const DETAILS = {
  name: 'Harbour Provisions Ltd',
  currency: 'EUR',
  locale: 'en-IE',
  timeZone: 'Europe/Dublin',
};

/** The API has no route that adds a company, so tests ask this small server beside it for one. */
export async function openCompanyDesk({
  apiUrl,
  databaseUrl,
}: {
  apiUrl: string;
  databaseUrl: string;
}) {
  const database = openDatabase(databaseUrl, { poolSize: 1 });
  const desk = fastify();
  desk.addHook('onClose', () => database.close());

  desk.post('/companies', async (): Promise<NewCompany> => {
    const code = `TEST-${randomUUID().slice(0, 13).toUpperCase()}`;
    return { apiUrl, code, erpKey: await createCompany(database.db, { ...DETAILS, code }) };
  });

  return { url: await desk.listen({ host: '127.0.0.1', port: 0 }), close: () => desk.close() };
}
