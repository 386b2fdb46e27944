import type { Devices } from '@/devices/types';

import { useApp } from './AppProvider';

export function useDevices(): Devices {
  return useApp().devices;
}
