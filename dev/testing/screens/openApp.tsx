import { jest } from '@jest/globals';
import { act, cleanupAsync } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { createNovitusPrinter } from '@/devices/novitus/novitusPrinter';
import type { Devices } from '@/devices/types';
import { AppProvider } from '@/hooks/AppProvider';

import type { TestPhone } from '../phone/testPhone';
import { testCamera } from './camera';
import { DatePicker } from './datePicker';
import { testPrinting } from './printing';
import { startInForeground } from './system';

/** Opens the real app on the phone, killing it first if it is running. */
export async function openApp(phone: TestPhone, route = '/'): Promise<void> {
  const { engine, devices: engineDevices } = phone.launch();
  const devices: Devices = {
    ...engineDevices,
    ...testPrinting(),
    fiscalPrinter: createNovitusPrinter(engineDevices),
    DatePicker,
    camera: testCamera(phone.clock),
    vibrate: () => {},
  };
  // Unmounted only once it is dead, the last run can't save anything on its way out.
  await cleanupAsync();
  startInForeground();

  function App({ children }: PropsWithChildren) {
    return (
      <AppProvider engine={engine} devices={devices}>
        {children}
      </AppProvider>
    );
  }

  renderRouter('app', { initialUrl: route, wrapper: App });
  // renderRouter turns fake timers on, under which no reply from the backend would arrive.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  // Replies arrive when they will, so React can't expect each update inside act().
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

  await act(engine.start);
}
