import type { ReactNode } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';

interface Props {
  title: string;
  subtitle: string;
  saveLabel?: string;
  save: { run(): void; busy: boolean };
  onClose: () => void;
  children: ReactNode;
}

export function SettingSheet({ saveLabel = 'Save', save, ...sheet }: Props) {
  return (
    <BottomSheet
      {...sheet}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" grow={1} onPress={sheet.onClose} />
          <Button label={saveLabel} grow={2} busy={save.busy} onPress={save.run} />
        </ButtonRow>
      }
    />
  );
}
