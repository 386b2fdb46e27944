import { parseArgs } from 'node:util';

import { groupBy } from '@vanround/domain';
import { z } from 'zod';

import { createScratchDatabase } from '../postgres/databases';
import { startBackend } from '../run/startBackend';
import { openCompanyDesk } from '../testing/companyDesk';
import { killEveryApp } from '../testing/phone/appProcess';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(Date.now()) },
    operations: { type: 'string', default: '10000' },
  },
});
const operations = z.coerce.number().int().positive().parse(values.operations);
console.log(`Seed ${values.seed}, ${operations} operations`);

const database = await createScratchDatabase();
const backend = await startBackend({ databaseUrl: database.url });
const desk = await openCompanyDesk({ apiUrl: backend.url, databaseUrl: database.url });
process.env.COMPANY_DESK_URL = desk.url;

try {
  const { done, feed, recoveries, violations } = await simulate({ seed: values.seed, operations });
  console.log(`After ${done} operations the feed holds:`);
  for (const [kind, items] of groupBy(feed, (item) => String(item.body.type ?? item.kind))) {
    console.log(`  ${kind}: ${items.length}`);
  }
  console.log(`${feed.filter(({ status }) => status === 'rejected').length} documents rejected`);
  console.log(`${recoveries} restarts and new sign-ins`);
  console.log(violations.join('\n') || 'Nothing was lost or doubled, and all figures agree.');
  if (violations.length > 0) process.exitCode = 1;
} finally {
  killEveryApp();
  await desk.close();
  await backend.stop();
  await database.drop();
}
