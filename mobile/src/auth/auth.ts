import { DEVICE_HEADER, type Account, type Credentials } from '@vanround/domain';

import { fetchAccount, logIn, logOut, registerDevice } from '@/api/calls';
import { createClient, type ApiClient } from '@/api/client';
import { readInstallation } from '@/data/account/reads';
import { ensureDeviceId, saveAccount, saveSeriesCode } from '@/data/account/writes';
import type { Store } from '@/data/store';
import type { EngineDevices } from '@/devices/types';
import { observable, type Observable } from '@/utils/observable';

import { createRepStores } from './repStores';
import { forgetSession, loadSession, storeSession } from './storedSession';

/** A signed-in rep's way to their data, on the phone and on the server. */
export interface Access {
  token: string;
  store: Store;
  api: ApiClient;
  account: Observable<Account>;
}

interface AuthOptions {
  apiUrl: string;
  devices: EngineDevices;
  onUnauthorised(): void;
}

export function createAuth({ apiUrl, devices, onUnauthorised }: AuthOptions) {
  const stores = createRepStores(devices);

  function clientFor(token: string, deviceId: string): ApiClient {
    const headers = { authorization: `Bearer ${token}`, [DEVICE_HEADER]: deviceId };
    return createClient({ apiUrl, devices, headers, onUnauthorised });
  }

  /** Opens the stored session without touching the network. */
  async function restore(): Promise<Access | null> {
    const session = await loadSession(devices.secureStore);
    if (!session) return null;

    const store = await stores.open(session);
    const installation = await readInstallation(store.db);
    // An iPhone's keychain outlives the app, so after a reinstall a session has no data.
    if (!installation?.account) return null;

    const api = clientFor(session.token, installation.deviceId);
    return { token: session.token, store, api, account: observable(installation.account) };
  }

  async function signIn(credentials: Credentials): Promise<Access> {
    const { token, user } = await logIn(createClient({ apiUrl, devices }), credentials);
    const session = { token, companyCode: user.companyCode, userId: user.id };

    const store = await stores.open(session);
    const deviceId = await ensureDeviceId(store);
    const api = clientFor(token, deviceId);
    const { seriesCode } = await registerDevice(api, deviceId);
    const account = await fetchAccount(api);

    await saveSeriesCode(store, seriesCode);
    await saveAccount(store, account);
    // Last, so that a stored session always has what the app needs to work offline.
    await storeSession(devices.secureStore, session);
    return { token, store, api, account: observable(account) };
  }

  async function signOut({ token }: Access): Promise<void> {
    await forgetSession(devices.secureStore);
    // Not waited for: with no signal, the server's side of the session is left to expire.
    const api = createClient({ apiUrl, devices, headers: { authorization: `Bearer ${token}` } });
    void Promise.allSettled([logOut(api)]);
  }

  return { restore, signIn, signOut, close: stores.closeAll };
}
