import '@expo/metro-runtime';

import { createApp } from '@vanround/mobile/createApp';
import { registerRootComponent } from 'expo';
import { Alert, Platform } from 'react-native';

import { phoneDevices } from '@/devices/phoneDevices';
import type { Devices } from '@/devices/types';

import { apiUrl } from './devUrls';
import { browserStandIns } from './stand-ins/browserStandIns';
import { fakeFiscalPrinter, pairOnFirstLaunch } from './stand-ins/fakeFiscalPrinter';
import { fakePrinter } from './stand-ins/fakePrinter';

const devices: Devices = {
  ...phoneDevices,
  printer: fakePrinter((note) => Alert.alert('Demo printer', note)),
  fiscalPrinter: fakeFiscalPrinter(phoneDevices),
  ...(Platform.OS === 'web' && browserStandIns()),
};

pairOnFirstLaunch(devices.preferences).catch(console.error);

registerRootComponent(createApp({ apiUrl, devices }));
