import { and, eq } from 'drizzle-orm';

import type { Rep } from '../sessions/service';
import { devices } from './tables';

// No I or O, which read as digits on a printout.
const SERIES_LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Returns the device's series code, which no other device of the company has. */
export async function registerDevice({ company, user }: Rep, id: string): Promise<string> {
  const isOfCompany = eq(devices.companyId, company.companyId);

  return company.write(async ({ db, companyId }) => {
    const [known] = await db
      .select({ seriesCode: devices.seriesCode })
      .from(devices)
      .where(and(isOfCompany, eq(devices.userId, user.id), eq(devices.id, id)));
    if (known) return known.seriesCode;

    const seriesCode = seriesCodeAt(await db.$count(devices, isOfCompany));
    await db.insert(devices).values({ companyId, userId: user.id, id, seriesCode });
    return seriesCode;
  });
}

/** 01A, 01B … 01Z, 02A and so on. */
function seriesCodeAt(index: number): string {
  const round = Math.floor(index / SERIES_LETTERS.length) + 1;
  return String(round).padStart(2, '0') + SERIES_LETTERS.charAt(index % SERIES_LETTERS.length);
}
