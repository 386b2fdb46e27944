import { router } from 'expo-router';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';

/** Takes the place of the whole stack when a screen fails to draw. React has logged the error. */
export function CrashScreen() {
  return (
    <Screen
      title="Vanround"
      leading={<Logo size={34} />}
      footer={<Button label="Back to Home" onPress={() => router.replace('/')} />}
    >
      <EmptyState
        icon="triangle-alert"
        tone="bad"
        title="This screen could not be shown"
        message="Your saved work is safe. If it happens again, tell the office what you were doing."
      />
    </Screen>
  );
}
