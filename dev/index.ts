import '@expo/metro-runtime';

import { createApp } from '@vanround/mobile/createApp';
import { registerRootComponent } from 'expo';
import { Alert, Platform } from 'react-native';

import { phoneDevices } from '@/devices/phoneDevices';

import { apiUrl } from './devUrls';
import { browserStandIns } from './stand-ins/browserStandIns';
import { fakeFiscalPrinter, pairOnFirstLaunch } from './stand-ins/fakeFiscalPrinter';
import { fakePrinter } from './stand-ins/fakePrinter';

const standIns =
  Platform.OS === 'web'
    ? browserStandIns()
    : { printer: fakePrinter((note) => Alert.alert('Demo printer', note)) };
const devices = { ...phoneDevices, ...standIns };

// The printer is on the van's own network, which stays up when the signal is switched off.
const fiscalPrinter = fakeFiscalPrinter({ ...devices, network: phoneDevices.network });

pairOnFirstLaunch(devices.preferences).catch(console.error);

registerRootComponent(createApp({ apiUrl, devices: { ...devices, fiscalPrinter } }));
