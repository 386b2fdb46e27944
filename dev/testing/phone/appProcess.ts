const running = new Set<AppProcess>();

/**
 * One run of the app. When it is killed the app gets no chance to tidy up: its timers and
 * listeners are gone, and whatever it was waiting for never answers.
 */
export interface AppProcess {
  /** Makes a call on the app's behalf. */
  call<Result>(work: () => Result | Promise<Result>): Promise<Result>;
  /** Runs `release` once: when the returned function is called, or else when the app is killed. */
  own(release: () => void): () => void;
  kill(): void;
  /** Lets the app make this many more calls to its devices, and kills it at the next. */
  killAfter(calls: number): void;
}

export function startAppProcess(): AppProcess {
  const releases = new Set<() => void>();
  let callsLeft = Infinity;
  const never = () => new Promise<never>(() => undefined);

  const app: AppProcess = {
    async call(work) {
      if (callsLeft-- === 0) app.kill();
      if (!running.has(app)) return never();
      try {
        return await work();
      } finally {
        if (!running.has(app)) await never();
      }
    },
    own(release) {
      if (running.has(app)) releases.add(release);
      else release();
      return () => {
        if (releases.delete(release)) release();
      };
    },
    kill() {
      running.delete(app);
      for (const release of releases) release();
      releases.clear();
    },
    killAfter(calls) {
      callsLeft = calls;
    },
  };

  running.add(app);
  return app;
}

export function killEveryApp(): void {
  for (const app of running) app.kill();
}
