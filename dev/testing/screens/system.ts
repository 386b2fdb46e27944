import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter, Platform, type AppStateStatus } from 'react-native';

const APP_STATE_EVENT = 'testAppState';

/** React Native's mock of AppState never calls its listeners, so this connects them. */
export function startInForeground(): void {
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) =>
      DeviceEventEmitter.addListener(`${APP_STATE_EVENT}:${type}`, listener),
    );
}

function changeAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  act(() => DeviceEventEmitter.emit(`${APP_STATE_EVENT}:change`, state));
}

export const sendToBackground = () => changeAppState('background');
export const bringToFront = () => changeAppState('active');

/** Android's back button, or the swipe from the edge on an iPhone. */
export function pressBack(): void {
  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else act(() => router.back());
}
