import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDevices } from '@/hooks/useDevices';

export type CameraState = 'waiting' | 'running' | 'denied' | 'failed';

/** Asks for the camera, and lets it run only while the rep can see it. */
export function useCameraState() {
  const { camera } = useDevices();
  const isFocused = useIsFocused();
  const [state, setState] = useState<CameraState>('waiting');

  useEffect(() => {
    function follow(isAllowed: Promise<boolean>) {
      isAllowed.then(
        (allowed) => setState(allowed ? 'running' : 'denied'),
        () => setState('failed'),
      );
    }

    follow(camera.askPermission());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') setState('waiting');
      // Asking again here would never end: Android's own question sends the app to the background.
      if (appState === 'active') follow(camera.isAllowed());
    });
    return () => subscription.remove();
  }, [camera]);

  return { state: isFocused ? state : 'waiting', reportFailure: () => setState('failed') };
}
