import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useAuth } from '@/hooks/useAuth';
import { fontFiles } from '@/theme/fonts';
import { useColors } from '@/theme/useColors';
import { NoticeToast } from '@/widgets/NoticeToast';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const colors = useColors();
  const { status } = useAuth().state;
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // Without its own typeface the app still works, in the phone's.
  const isReady = status !== 'starting' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <NoticeToast>
      <StatusBar style="light" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        <Stack.Protected guard={status === 'signedIn'}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== 'signedIn'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </NoticeToast>
  );
}
