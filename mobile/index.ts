import { registerRootComponent } from 'expo';

import { phoneDevices } from '@/devices/phoneDevices';

import { createApp } from './createApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');

if (!apiUrl?.startsWith('https://')) {
  throw new Error("Build the app with EXPO_PUBLIC_API_URL set to the backend's https address");
}

registerRootComponent(createApp({ apiUrl, devices: phoneDevices }));
