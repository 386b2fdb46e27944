import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The backend runs on the machine that served this bundle, so a phone needs no setting. */
export function backendUrl(): string {
  const bundler = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundler}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}
