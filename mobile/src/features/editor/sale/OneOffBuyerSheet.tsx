import { oneOffBuyerSchema } from '@vanround/domain';
import { useState } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { chooseBuyer } from '@/data/drafts/changeHeader';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { problemWith } from '@/utils/problemWith';

import type { DraftSheetProps } from '../types';

export function OneOffBuyerSheet({ draft, onClose }: DraftSheetProps) {
  const store = useStore();
  const saved = draft.customerId === null ? draft.buyer : null;
  const [typed, setTyped] = useState({
    name: saved?.name ?? '',
    address: saved?.address ?? '',
    taxId: saved?.taxId ?? '',
  });
  const [isChanged, setIsChanged] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const buyer = {
    name: typed.name.trim(),
    address: typed.address.trim(),
    taxId: typed.taxId.trim() || null,
  };

  const save = useAction(async () => {
    setWasTried(true);
    if (!oneOffBuyerSchema.safeParse(buyer).success) return;
    await chooseBuyer(store, draft.id, { buyer });
    onClose();
  });

  function fieldProps(field: keyof typeof typed) {
    return {
      value: typed[field],
      error: wasTried ? problemWith(oneOffBuyerSchema.shape[field], buyer[field]) : null,
      onChangeText(text: string) {
        setTyped((before) => ({ ...before, [field]: text }));
        setIsChanged(true);
      },
    };
  }

  return (
    <FormSheet
      title="One-off buyer"
      subtitle="They pay cash, and don’t join your customer list."
      isChanged={isChanged}
      busy={save.busy}
      onSave={save.run}
      onClose={onClose}
    >
      <TextField label="Name" autoCapitalize="words" autoFocus {...fieldProps('name')} />
      <TextField label="Address" autoCapitalize="words" {...fieldProps('address')} />
      <TextField
        label="Tax ID (optional)"
        autoCapitalize="characters"
        autoCorrect={false}
        {...fieldProps('taxId')}
      />
    </FormSheet>
  );
}
