import type { Credentials } from '@vanround/domain';

import { createAuth, type Access } from '@/auth/auth';
import { signInFailure, type SignInFailure } from '@/auth/signInFailure';
import { readOutboxCounts } from '@/data/outbox/reads';
import type { EngineDevices } from '@/devices/types';
import { messageOf } from '@/utils/messageOf';
import { observable } from '@/utils/observable';

import { createSync, type Sync } from './sync';

const SESSION_ENDED = 'Your session has ended. Sign in again: your work is safe on this phone.';

export interface Session extends Access {
  sync: Sync;
}

type Login = Pick<Credentials, 'companyCode' | 'username'>;

export type AuthState =
  | { status: 'starting' }
  | { status: 'signedOut'; notice: string | null; lastLogin: Login | null }
  | { status: 'firstSync' | 'signedIn'; session: Session };

export type Engine = ReturnType<typeof createEngine>;

/** The app without its screens: who is signed in, with their data and their sync. */
export function createEngine({ apiUrl, devices }: { apiUrl: string; devices: EngineDevices }) {
  const state = observable<AuthState>({ status: 'starting' });
  const auth = createAuth({ apiUrl, devices, onUnauthorised });
  let session: Session | null = null;
  let starting: Promise<void> | null = null;

  async function beginSession(access: Access): Promise<Session> {
    session = { ...access, sync: await createSync(access, apiUrl, devices.network) };
    return session;
  }

  function endSession(): void {
    session?.sync.stop();
    session?.api.close();
    session = null;
  }

  function returnToSignIn(notice: string | null): void {
    const user = session?.account.get().user;
    const lastLogin = user ? { companyCode: user.companyCode, username: user.username } : null;
    endSession();
    state.set({ status: 'signedOut', notice, lastLogin });
  }

  function onUnauthorised(): void {
    if (!session) return;
    returnToSignIn(SESSION_ENDED);
    auth.forgetSession().catch(console.error);
  }

  async function restore(): Promise<void> {
    try {
      const access = await auth.restore();
      if (!access) return returnToSignIn(null);

      const restored = await beginSession(access);
      void restored.sync.syncNow();
      state.set({ status: 'signedIn', session: restored });
    } catch (error) {
      returnToSignIn(messageOf(error));
    }
  }

  /** Opens the stored session, if there is one. It doesn't wait for the network. */
  function start(): Promise<void> {
    starting ??= restore();
    return starting;
  }

  /** Resolves once the first sync has ended, however it went. */
  async function signIn(credentials: Credentials): Promise<{ ok: true } | SignInFailure> {
    try {
      const begun = await beginSession(await auth.signIn(credentials));
      state.set({ status: 'firstSync', session: begun });
      await begun.sync.syncNow();
      if (session === begun) state.set({ status: 'signedIn', session });
      return { ok: true };
    } catch (error) {
      return signInFailure(error, await devices.network.isOnline());
    }
  }

  async function signOut(): Promise<{ ok: true } | { ok: false; unsent: number }> {
    const leaving = session;
    if (!leaving) return { ok: true };

    const { unsent } = await readOutboxCounts(leaving.store.db);
    if (unsent > 0) return { ok: false, unsent };

    await auth.signOut(leaving);
    returnToSignIn(null);
    return { ok: true };
  }

  return { state, start, signIn, signOut };
}
