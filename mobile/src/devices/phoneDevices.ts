import { randomUUID } from 'expo-crypto';

import { camera } from './camera';
import { clock } from './clock';
import { DatePicker } from './DatePicker';
import { network } from './network';
import { preferences } from './preferences';
import { secureStore } from './secureStore';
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
  camera,
  vibrate,
};
