import type { Devices } from '@/devices/types';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserSecureStore } from './browserSecureStore';

/** What a phone has and a browser lacks. */
export const browserStandIns = {
  secureStore: browserSecureStore,
  DatePicker: BrowserDatePicker,
} satisfies Partial<Devices>;
