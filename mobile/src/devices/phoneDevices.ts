import { randomUUID } from 'expo-crypto';

import { camera } from './camera';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { network } from './network';
import { createNovitusPrinter } from './novitus/novitusPrinter';
import { PageView } from './PageView';
import { preferences } from './preferences';
import { printer } from './printer';
import { secureStore } from './secureStore';
import { sharePdf } from './sharePdf';
import { openDatabase } from './sqlite';
import type { Devices } from './types';
import { vibrate } from './vibrate';

export const phoneDevices: Devices = {
  openDatabase,
  secureStore,
  preferences,
  network,
  clock,
  newId: randomUUID,
  DatePicker,
  PageView,
  camera,
  printer,
  fiscalPrinter: createNovitusPrinter({ network, clock, secureStore }),
  sharePdf,
  vibrate,
};
