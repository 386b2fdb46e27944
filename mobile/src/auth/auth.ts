import { DEVICE_HEADER, type Credentials } from '@vanround/domain';
import { z } from 'zod';

import { fetchAccount, logIn, logOut, registerDevice } from '@/api/calls';
import { createClient, type ApiClient } from '@/api/client';
import { readInstallation } from '@/data/account/reads';
import type { StoredAccount } from '@/data/account/tables';
import { saveAccount, saveSeriesCode } from '@/data/account/writes';
import type { Store } from '@/data/store';
import { storedValue } from '@/devices/storedValue';
import type { EngineDevices } from '@/devices/types';
import { observable, type Observable } from '@/utils/observable';

import { createAdminPin, type AdminPin } from './adminPin';
import { ensureDeviceId, wasMadeHere } from './deviceId';
import { openPhoneSettings, type PhoneSettings } from './phoneSettings';
import { createRepStores } from './repStores';

const storedSessionSchema = z.object({
  token: z.string(),
  companyCode: z.string(),
  userId: z.string(),
});
type StoredSession = z.infer<typeof storedSessionSchema>;

/** A signed-in rep's way to their data, on the phone and on the server. */
export interface Access {
  token: string;
  store: Store;
  api: ApiClient;
  adminPin: AdminPin;
  settings: PhoneSettings;
  account: Observable<StoredAccount>;
}

export async function downloadAccount({ api, store, adminPin, settings }: Omit<Access, 'account'>) {
  const latest = await fetchAccount(api);
  await adminPin.takeFromOffice(latest.adminPinHash);
  await settings.takeFromOffice(latest.company);
  const company = { ...latest.company, ...settings.current.get().ownPricing };
  return { ...(await saveAccount(store, { ...latest, company })), changedAt: latest.changedAt };
}

interface AuthOptions {
  apiUrl: string;
  devices: EngineDevices;
  onUnauthorised(): void;
}

export function createAuth({ apiUrl, devices, onUnauthorised }: AuthOptions) {
  const stores = createRepStores(devices);
  const storedSession = storedValue(devices.secureStore, 'session', storedSessionSchema);

  async function connect({ token, companyCode }: StoredSession, store: Store, deviceId: string) {
    const headers = { authorization: `Bearer ${token}`, [DEVICE_HEADER]: deviceId };
    const api = createClient({ apiUrl, devices, headers, onUnauthorised });
    const settings = await openPhoneSettings(devices.preferences, companyCode);
    return { token, store, api, settings, adminPin: createAdminPin(devices, companyCode) };
  }

  /** Opens the stored session without touching the network. */
  async function restore(): Promise<Access | null> {
    const session = await storedSession.read();
    if (!session) return null;

    const store = await stores.open(session);
    const installation = await readInstallation(store.db);
    // An iPhone's keychain outlives the app, so after a reinstall a session has no data.
    if (!installation?.account) return null;
    if (!(await wasMadeHere(devices.preferences, installation.deviceId))) return null;

    const connection = await connect(session, store, installation.deviceId);
    return { ...connection, account: observable(installation.account) };
  }

  async function signIn(credentials: Credentials): Promise<Access> {
    const { token, user } = await logIn(createClient({ apiUrl, devices }), credentials);
    const session = { token, companyCode: user.companyCode, userId: user.id };

    const store = await stores.open(session);
    const deviceId = await ensureDeviceId(store, devices.preferences);
    const connection = await connect(session, store, deviceId);
    const { seriesCode } = await registerDevice(connection.api, deviceId);
    await saveSeriesCode(store, seriesCode);
    const { account } = await downloadAccount(connection);

    // Last, so that a stored session always has what the app needs to work offline.
    await storedSession.write(session);
    return { ...connection, account: observable(account) };
  }

  function forgetSession(): Promise<void> {
    return storedSession.write(null);
  }

  async function signOut({ token }: Access): Promise<void> {
    await forgetSession();
    // Not waited for: with no signal, the server's side of the session is left to expire.
    const api = createClient({ apiUrl, devices, headers: { authorization: `Bearer ${token}` } });
    void Promise.allSettled([logOut(api)]);
  }

  return { restore, signIn, signOut, forgetSession };
}
