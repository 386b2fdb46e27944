import { ExpoRoot } from 'expo-router';

import type { Devices } from '@/devices/types';
import { AppProvider } from '@/hooks/AppProvider';
import { createEngine } from '@/sync/engine';
import { SchemeProvider } from '@/theme/SchemeProvider';

const routes = require.context('./app');

/** Returns the root component. Each entry point brings its own backend and devices. */
export function createApp({ apiUrl, devices }: { apiUrl: string; devices: Devices }) {
  const engine = createEngine({ apiUrl, devices });

  return function App() {
    return (
      <AppProvider engine={engine} devices={devices}>
        <SchemeProvider>
          <ExpoRoot context={routes} />
        </SchemeProvider>
      </AppProvider>
    );
  };
}
