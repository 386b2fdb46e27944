import type { Devices } from '@/devices/types';

import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSecureStore } from './browserSecureStore';
import { openBrowserDatabase } from './openBrowserDatabase';

/** What a phone has and a browser lacks. */
export const browserStandIns = {
  openDatabase: openBrowserDatabase,
  secureStore: browserSecureStore,
  DatePicker: BrowserDatePicker,
  camera: browserCamera,
} satisfies Partial<Devices>;
