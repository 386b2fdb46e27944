import { findCashProblem, intoPouch, toAmount } from '@vanround/domain';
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
  const { direction, amount, cashOnHand } = form;

  function findShortfall(): string | null {
    // Once it is saved, the cash on hand no longer includes this payout.
    if (!amount || !cashOnHand || form.isSaved) return null;
    return findCashProblem({ direction, amount }, cashOnHand, money);
  }

  function describeCashOnHand(): string | undefined {
    if (!cashOnHand) return undefined;
    if (!amount) return `You have ${money(cashOnHand)} on hand`;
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
        error={form.errors.amount ?? findShortfall()}
        onChangeText={(text) => form.set('amount', text)}
      />
    </Card>
  );
}
