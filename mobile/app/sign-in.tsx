import type { ErrorBoundaryProps } from 'expo-router';

import { CrashScreen } from '@/features/crash/CrashScreen';
import { SignInScreen } from '@/features/signIn/SignInScreen';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <CrashScreen wayOut={{ label: 'Try again', onPress: retry }} />;
}

export default function SignInRoute() {
  return <SignInScreen />;
}
