import { randomUUID } from 'node:crypto';

import { hash } from '@node-rs/argon2';
import { createCompany, openDatabase, type Database } from '@vanround/backend';
import { sql } from 'drizzle-orm';
import fastify from 'fastify';

import { PASSWORD, REP_ID, VAN_ID } from './builders';
import type { NewCompany } from './company';

const DETAILS = {
  name: 'Harbour Provisions Ltd',
  currency: 'EUR',
  locale: 'en-IE',
  timeZone: 'Europe/Dublin',
};

/** Not through the API, whose password hash is too slow to make and check for every test. */
async function addVanAndRep({ db }: Database, code: string): Promise<void> {
  const quickHash = await hash(PASSWORD, { memoryCost: 64 });
  await db.execute(sql`
    insert into warehouses ("companyId", stamp, id, name)
    select id, clock, ${VAN_ID}, 'Van 07' from companies where code = ${code}`);
  await db.execute(sql`
    insert into users ("companyId", stamp, id, username, "signInName", name, "passwordHash",
      "warehouseId", "allWarehouseIds", "allDepartmentIds")
    select id, clock, ${REP_ID}, ${REP_ID}, ${REP_ID}, 'Aoife Brennan', ${quickHash},
      ${VAN_ID}, array[${VAN_ID}], '{}' from companies where code = ${code}`);
}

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
    const erpKey = await createCompany(database.db, { ...DETAILS, code });
    await addVanAndRep(database, code);
    return { apiUrl, code, erpKey };
  });

  return { url: await desk.listen({ host: '127.0.0.1', port: 0 }), close: () => desk.close() };
}
