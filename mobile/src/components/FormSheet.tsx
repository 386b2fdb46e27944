import { useState, type ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';

interface Props {
  title: string;
  subtitle?: string;
  /** Makes a tap outside the sheet, or Android's Back, ask before it loses what was typed. */
  isChanged: boolean;
  saveLabel?: string;
  busy: boolean;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  subtitle,
  isChanged,
  saveLabel = 'Save',
  busy,
  onSave,
  onClose,
  children,
}: Props) {
  const [isAsking, setIsAsking] = useState(false);

  return (
    <>
      <BottomSheet
        title={title}
        subtitle={subtitle}
        onClose={isChanged ? () => setIsAsking(true) : onClose}
        footer={
          <ButtonRow>
            <Button label="Cancel" variant="secondary" grow={1} onPress={onClose} />
            <Button label={saveLabel} grow={2} busy={busy} onPress={onSave} />
          </ButtonRow>
        }
      >
        {children}
      </BottomSheet>
      {isAsking && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you typed has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          destructive
          onConfirm={onClose}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
