import '@expo/metro-runtime';

import { createApp } from '@vanround/mobile/createApp';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { phoneDevices } from '@/devices/phoneDevices';

import { backendUrl } from './backendUrl';
import { browserStandIns } from './stand-ins/browserStandIns';

const devices = Platform.OS === 'web' ? { ...phoneDevices, ...browserStandIns } : phoneDevices;

registerRootComponent(createApp({ apiUrl: backendUrl(), devices }));
