import { exceedsCashOnHand, intoPouch, toAmount } from '@vanround/domain';
import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import { Card } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';

import type { EntryForm } from '../useEntryForm';

interface Props {
  form: EntryForm;
  autoFocus: boolean;
  ref: Ref<TextInput>;
}

export function AmountCard({ form, autoFocus, ref }: Props) {
  const { company } = useAccount();
  const { money } = useFormat();

  function describeCashOnHand(): string | undefined {
    const { direction, amount, cashOnHand } = form;
    if (!cashOnHand) return undefined;
    if (!amount || exceedsCashOnHand({ direction, amount }, cashOnHand)) {
      return `You have ${money(cashOnHand)} on hand`;
    }
    const after = toAmount(intoPouch({ direction, amount }).plus(cashOnHand));
    return `You will have ${money(after)} on hand`;
  }

  return (
    <Card>
      <TextField
        ref={ref}
        label="Amount"
        variant="figure"
        placeholder="0.00"
        suffix={company.currency}
        inputMode="decimal"
        autoFocus={autoFocus}
        value={form.amountText}
        hint={describeCashOnHand()}
        error={form.errors.amount}
        onChangeText={(text) => form.set('amount', text)}
      />
    </Card>
  );
}
