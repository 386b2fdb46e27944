import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { FieldError } from '@/components/FieldError';
import { Text } from '@/components/Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. */
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  busy,
  error,
  onConfirm,
  onClose,
}: Props) {
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="secondary" grow={1} onPress={onClose} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            grow={2}
            busy={busy}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <Text tone="second">{message}</Text>
      <FieldError message={error} />
    </BottomSheet>
  );
}
