import { router, Stack } from 'expo-router';

import { OverlayHost } from '@/components/OverlayHost';
import { CrashScreen } from '@/features/crash/CrashScreen';
import { SessionProvider } from '@/hooks/SessionProvider';
import { useAuth } from '@/hooks/useAuth';
import { useColors } from '@/theme/useColors';

export function ErrorBoundary() {
  return <CrashScreen wayOut={{ label: 'Back to Home', onPress: () => router.replace('/') }} />;
}

export default function SignedInLayout() {
  const colors = useColors();
  const { state } = useAuth();

  // The root layout's guard is already leading to sign-in.
  if (state.status !== 'signedIn') return null;

  return (
    <SessionProvider session={state.session}>
      <Stack
        screenOptions={{
          headerShown: false,
          // From iOS 26 a swipe anywhere goes back, which would take the swipes of the week strip.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.page },
        }}
        screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
      />
    </SessionProvider>
  );
}
