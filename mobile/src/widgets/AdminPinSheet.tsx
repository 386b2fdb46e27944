import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useAdminPin } from '@/hooks/useAdminPin';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/utils/countOf';

const MINUTE = 60_000;

interface Props {
  title: string;
  message: string;
  confirmLabel?: string;
  destructive?: boolean;
  onApproved: () => unknown;
  onClose: () => void;
  /** What the administrator is asked to approve. */
  children?: ReactNode;
}

export function AdminPinSheet({
  title,
  message,
  confirmLabel = 'Approve',
  destructive,
  onApproved,
  onClose,
  children,
}: Props) {
  const adminPin = useAdminPin();
  const format = useFormat();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string | null>(null);

  async function findProblem(): Promise<string | null> {
    if (!pin) return 'Enter the PIN';

    const result = await adminPin.check(pin);
    switch (result.kind) {
      case 'accepted':
        return null;
      case 'wrong':
        return `Wrong PIN. ${countOf(result.triesLeft, 'attempt')} left.`;
      case 'locked': {
        const wholeMinute = new Date(Math.ceil(result.until.getTime() / MINUTE) * MINUTE);
        return `Too many wrong PINs. Try again at ${format.time(wholeMinute)}, and keep the app open and the screen on until then.`;
      }
      case 'notSet':
        return 'The office hasn’t set an admin PIN. Ask them to, then sync.';
    }
  }

  const submit = useAction(async () => {
    const problem = await findProblem();
    setError(problem);
    if (problem) setPin('');
    else await onApproved();
  });

  // Checking is slow on purpose, and what it approves must not go ahead behind a closed sheet.
  function close() {
    if (!submit.busy) onClose();
  }

  return (
    <BottomSheet
      title={title}
      subtitle={message}
      onClose={close}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" grow={1} onPress={close} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            grow={2}
            busy={submit.busy}
            onPress={submit.run}
          />
        </ButtonRow>
      }
    >
      {children}
      <TextField
        label="Admin PIN"
        value={pin}
        error={error}
        onChangeText={setPin}
        autoFocus
        autoComplete="off"
        inputMode="numeric"
        secureTextEntry
        submitBehavior="submit"
        onSubmitEditing={submit.run}
      />
    </BottomSheet>
  );
}
