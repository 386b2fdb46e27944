import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAction } from '@/hooks/useAction';
import { useAuth } from '@/hooks/useAuth';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { signOut } = useAuth();

  const confirm = useAction(async () => {
    const { ok } = await signOut();
    // Something was queued meanwhile, which the screen behind this sheet explains.
    if (!ok) onClose();
  });

  return (
    <ConfirmSheet
      title="Sign out?"
      message="Nothing is waiting to be sent. You will need a connection to sign in again."
      confirmLabel="Sign out"
      destructive
      busy={confirm.busy}
      onConfirm={confirm.run}
      onClose={onClose}
    />
  );
}
