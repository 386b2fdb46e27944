import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { PickerField } from '@/components/PickerField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { CustomerPicker } from '@/widgets/customers/CustomerPicker';
import { LeaveGuard } from '@/widgets/LeaveGuard';

import { SettledItems } from './components/SettledItems';
import { useEntryForm, type EntryStart } from './useEntryForm';

const wording = {
  in: { noun: 'receipt', oneOff: 'One-off payer', example: 'Name, and address if you need it' },
  out: { noun: 'payout', oneOff: 'One-off payee', example: 'A garage, the depot cashier…' },
};

export function NewEntryScreen(start: EntryStart) {
  const format = useFormat();
  const form = useEntryForm(start);
  const amountRef = useRef<TextInput>(null);
  const payerRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const { noun, oneOff, example } = wording[start.direction];

  const save = useAction(async () => {
    const errors = await form.save();
    if (errors.amount) amountRef.current?.focus();
    else if (errors.payerText) payerRef.current?.focus();
    else if (errors.note) noteRef.current?.focus();
  });

  function chooseCustomer(id: string | null) {
    form.chooseCustomer(id);
    setIsPickingCustomer(false);
  }

  return (
    <>
      <ScrollScreen
        title={`New ${noun}`}
        subtitle={form.cashOnHand && `${format.money(form.cashOnHand)} on hand`}
        footer={
          <Button label="Save" icon="check" busy={save.busy || form.isSaved} onPress={save.run} />
        }
      >
        <TextField
          ref={amountRef}
          label="Amount"
          placeholder={format.money(0)}
          inputMode="decimal"
          autoFocus={!start.customerId}
          value={form.amount}
          error={form.errors.amount}
          onChangeText={(text) => form.set('amount', text)}
        />
        <PickerField
          label="Customer (optional)"
          icon="store"
          value={form.customer?.name}
          placeholder="Choose a customer"
          onPress={() => setIsPickingCustomer(true)}
        />
        <FieldError message={form.errors.customerId} />
        {form.customer === null && (
          <TextField
            ref={payerRef}
            label={oneOff}
            placeholder={example}
            hint="For someone who isn’t on your customer list"
            autoCapitalize="words"
            value={form.payerText}
            error={form.errors.payerText}
            onChangeText={(text) => form.set('payerText', text)}
          />
        )}
        {start.direction === 'in' && <SettledItems form={form} />}
        <TextField
          ref={noteRef}
          label="Note (optional)"
          multiline
          value={form.note}
          error={form.errors.note}
          onChangeText={(text) => form.set('note', text)}
        />
      </ScrollScreen>
      {isPickingCustomer && (
        <CustomerPicker
          footer={
            <Button
              label="Not on the list"
              variant="secondary"
              onPress={() => chooseCustomer(null)}
            />
          }
          onPick={({ id }) => chooseCustomer(id)}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
      {form.isSaved ? (
        <Redirect href={{ pathname: '/cash/[id]', params: { id: form.id } }} />
      ) : (
        <LeaveGuard
          when={form.hasText}
          title={`Discard this ${noun}?`}
          message="What you typed will be lost."
        />
      )}
    </>
  );
}
