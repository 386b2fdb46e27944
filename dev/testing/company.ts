import type { Credentials, ErpSettings, ErpUser } from '@vanround/domain';
import { z } from 'zod';

import { callerFor } from '../erp/http';
import { connectOffice, type ErpData } from '../erp/office';
import { PASSWORD, REP_ID, VAN_ID } from './builders';

const newCompanySchema = z.object({ apiUrl: z.string(), code: z.string(), erpKey: z.string() });
export type NewCompany = z.infer<typeof newCompanySchema>;

export interface CompanyData extends ErpData {
  settings?: ErpSettings;
  cashOnHand?: string;
}

export type TestCompany = Awaited<ReturnType<typeof openCompany>>;

/** A company of the test's own on the real backend, with one rep, their van and the given data. */
export async function openCompany({ settings, cashOnHand, ...data }: CompanyData = {}) {
  const { apiUrl, code, erpKey } = await askDeskForCompany();
  const office = connectOffice(apiUrl, erpKey);

  async function addRep(values: Partial<ErpUser> & { id: string }): Promise<Credentials> {
    const user = { username: values.id, password: PASSWORD, warehouseId: VAN_ID, ...values };
    await office.push('users', [user]);
    return { companyCode: code, username: user.username, password: user.password };
  }

  /** A change of password ends the rep's sessions. Changing it back lets them sign in again. */
  async function endSessions() {
    await addRep({ id: REP_ID, password: `another-${PASSWORD}` });
    await addRep({ id: REP_ID });
  }

  const rep = { companyCode: code, username: REP_ID, password: PASSWORD };
  if (cashOnHand) await addRep({ id: REP_ID, cashOnHand });
  if (settings) await office.updateSettings(settings);
  await office.pushAll(data);

  return { apiUrl, rep, office, addRep, endSessions };
}

async function askDeskForCompany(): Promise<NewCompany> {
  const deskUrl = process.env.COMPANY_DESK_URL;
  if (!deskUrl) throw new Error("There is no test backend: the runner's global set-up starts it");
  return newCompanySchema.parse(await callerFor(deskUrl)('POST', '/companies'));
}
