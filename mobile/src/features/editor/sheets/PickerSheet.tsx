import { hasPrices, isPackagingNote } from '@vanround/domain';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { FullScreenSheet } from '@/components/FullScreenSheet';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/utils/countOf';

import type { DraftSheetProps } from '../types';

interface Props extends DraftSheetProps {
  children: ReactNode;
}

/** Stays open while several products are added, with the draft's running total. */
export function PickerSheet({ draft, onClose, children }: Props) {
  const format = useFormat();
  const lines = countOf(draft.lines.length, 'line');

  return (
    <FullScreenSheet
      title={isPackagingNote(draft) ? 'Add packaging' : 'Add products'}
      subtitle={hasPrices(draft) ? `${lines} · ${format.money(draft.totalGross)}` : lines}
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      {children}
    </FullScreenSheet>
  );
}
