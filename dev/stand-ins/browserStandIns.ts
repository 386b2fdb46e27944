import type { Devices } from '@/devices/types';

import { browserCamera } from './browserCamera';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserPageView } from './BrowserPageView';
import { browserSecureStore } from './browserSecureStore';
import { fakePrinter } from './fakePrinter';
import { openBrowserDatabase } from './openBrowserDatabase';
import { saveAsPdfInBrowser } from './saveAsPdfInBrowser';
import { showBrowserNote } from './showBrowserNote';
import { switchedNetwork } from './switchedNetwork';

/** What a phone has and a browser lacks. */
export function browserStandIns() {
  return {
    openDatabase: openBrowserDatabase,
    secureStore: browserSecureStore,
    network: switchedNetwork(),
    DatePicker: BrowserDatePicker,
    PageView: BrowserPageView,
    camera: browserCamera,
    printer: fakePrinter(showBrowserNote),
    sharePdf: saveAsPdfInBrowser,
  } satisfies Partial<Devices>;
}
