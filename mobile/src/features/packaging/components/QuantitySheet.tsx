import { readTypedCount } from '@vanround/domain';
import { useState } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { setSwapQuantity } from '@/data/packaging/changeSwap';
import type { SwapKind, SwapSide } from '@/data/packaging/readSwap';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';

import { SIDES } from '../sides';

interface Props {
  customerId: string;
  kind: SwapKind;
  side: SwapSide;
  onClose: () => void;
}

export function QuantitySheet({ customerId, kind, side, onClose }: Props) {
  const store = useStore();
  const { verb, direction, quantity } = SIDES[side];
  const saved = String(kind[quantity]);
  const [text, setText] = useState(saved);
  const [problem, setProblem] = useState<string | null>(null);

  const save = useAction(async () => {
    const typed = readTypedCount(text, { weighted: false });
    if (!typed.ok) return setProblem(typed.message);

    await setSwapQuantity(
      store,
      { customerId, side, packagingId: kind.packagingId },
      Number(typed.value),
    );
    onClose();
  });

  return (
    <FormSheet
      title={`${verb}: ${kind.name}`}
      subtitle={direction}
      isChanged={text !== saved}
      busy={save.busy}
      onSave={save.run}
      onClose={onClose}
    >
      <TextField
        label="Quantity"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={text}
        error={problem}
        onChangeText={setText}
        onSubmitEditing={save.run}
      />
    </FormSheet>
  );
}
