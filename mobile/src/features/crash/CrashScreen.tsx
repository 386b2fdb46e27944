import type { Action } from '@/components/action';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';

/** Shown when a screen fails to draw. React has logged the error. */
export function CrashScreen({ wayOut }: { wayOut: Action }) {
  return (
    <Screen title="Vanround" leading={<Logo size={34} />} footer={<Button {...wayOut} />}>
      <EmptyState
        icon="triangle-alert"
        tone="bad"
        title="This screen could not be shown"
        message="Your saved work is safe. If it happens again, tell the office what you were doing."
      />
    </Screen>
  );
}
