import { createContext, useEffect, useMemo, type ReactNode } from 'react';

import type { Devices } from '@/devices/types';
import type { Engine } from '@/sync/engine';

import { createNotices, type Notices } from './notices';
import { useProvided } from './useProvided';

interface App {
  engine: Engine;
  devices: Devices;
  notices: Notices;
}

const AppContext = createContext<App | null>(null);

interface AppProviderProps extends Pick<App, 'engine' | 'devices'> {
  children: ReactNode;
}

export function AppProvider({ engine, devices, children }: AppProviderProps) {
  const app = useMemo(
    () => ({ engine, devices, notices: createNotices(devices.clock) }),
    [engine, devices],
  );

  // Never stopped: Android may rebuild the screens while the engine goes on sending.
  useEffect(() => {
    void engine.start();
  }, [engine]);

  return <AppContext value={app}>{children}</AppContext>;
}

export function useApp(): App {
  return useProvided(AppContext, 'AppProvider');
}
