import { randomUUID } from 'node:crypto';

import type { Credentials } from '@vanround/domain';

import type { EngineDevices } from '@/devices/types';
import { createEngine, type Engine, type Session } from '@/sync/engine';

import { START_OF_WORK } from '../builders';
import type { TestCompany } from '../company';
import { startAppProcess, type AppProcess } from './appProcess';
import { testClock } from './clock';
import { testNetwork } from './network';
import { testStorage } from './storage';

export interface PhoneOptions {
  /** Whether live notices arrive. Without them, the test decides when a sync happens. */
  live?: boolean;
}

export type TestPhone = ReturnType<typeof testPhone>;

/** A phone with the app freshly installed, and not yet opened. */
export function testPhone(
  { apiUrl, rep }: Pick<TestCompany, 'apiUrl' | 'rep'>,
  { live = false }: PhoneOptions = {},
) {
  const clock = testClock(START_OF_WORK);
  const network = testNetwork({ live });
  const storage = testStorage();
  let running: { app: AppProcess; engine: Engine } | undefined;

  function devicesFor(app: AppProcess): EngineDevices {
    return {
      ...storage.devicesFor(app),
      newId: randomUUID,
      clock: { now: clock.now, after: (delay, callback) => app.own(clock.after(delay, callback)) },
      network: {
        isOnline: () => app.call(network.isOnline),
        fetch: (url, request) => app.call(() => network.fetch(url, request)),
        onChange: (listener) => app.own(network.onChange(listener)),
        openSocket: (options) => app.own(network.openSocket(options)),
      },
    };
  }

  function kill() {
    running?.app.kill();
  }

  /** Waits for the work, or for the app's death, after which the work would never end. */
  function untilKilled(work: Promise<unknown>): Promise<void> {
    return new Promise((resolve, reject) => {
      if (running) work.then(running.app.own(resolve), reject);
      else resolve();
    });
  }

  /** Kills the app if it is running, and makes its next run ready to start. */
  function launch() {
    kill();
    const app = startAppProcess();
    const devices = devicesFor(app);
    running = { app, engine: createEngine({ apiUrl, devices }) };
    app.own(() => (running = undefined));
    return { engine: running.engine, devices };
  }

  /** Kills the app and runs it again, without screens. */
  function restart(): Promise<void> {
    return launch().engine.start();
  }

  async function signIn(credentials: Credentials = rep) {
    if (!running) await restart();
    return engine().signIn(credentials);
  }

  function engine(): Engine {
    if (!running) throw new Error('The app is not running');
    return running.engine;
  }

  function session(): Session {
    const state = engine().state.get();
    if (!('session' in state)) throw new Error(`Nobody is signed in: the app is ${state.status}`);
    return state.session;
  }

  return {
    clock,
    network,
    storage,
    launch,
    kill,
    killAfter: (calls: number) => running?.app.killAfter(calls),
    untilKilled,
    status: () => running?.engine.state.get().status ?? 'killed',
    restart,
    signIn,
    syncNow: () => session().sync.syncNow(),
    get auth() {
      return engine();
    },
    get session() {
      return session();
    },
    get store() {
      return session().store;
    },
    get db() {
      return session().store.db;
    },
    get sync() {
      return session().sync;
    },
  };
}
