import Constants from 'expo-constants';
import { Platform } from 'react-native';

// Everything runs on the machine that served this bundle, so a phone needs no setting.
const bundler = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname } = new URL(`http://${bundler}`);

export const apiUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
export const switchboardUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_SWITCHBOARD_PORT}`;
export const fiscalPrinterUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_FISCAL_PRINTER_PORT}`;
