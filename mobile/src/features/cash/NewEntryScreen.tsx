import { CASH_DIRECTIONS } from '@vanround/domain';
import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { ChoiceChips } from '@/components/ChoiceChips';
import { ScrollScreen } from '@/components/ScrollScreen';
import { SectionHeading } from '@/components/SectionHeading';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { CustomerPicker } from '@/widgets/customers/CustomerPicker';
import { LeaveGuard } from '@/widgets/LeaveGuard';

import { AmountCard } from './components/AmountCard';
import { CustomerField } from './components/CustomerField';
import { SettledItems } from './components/SettledItems';
import { directionLooks } from './directionLooks';
import { entryWording } from './entryWording';
import { useEntryForm, type EntryStart } from './useEntryForm';

export function NewEntryScreen(start: EntryStart) {
  const { money } = useFormat();
  const form = useEntryForm(start);
  const amountRef = useRef<TextInput>(null);
  const payerRef = useRef<TextInput>(null);
  const noteRef = useRef<TextInput>(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);
  const wording = entryWording[start.direction];
  const { icon, tone } = directionLooks[start.direction];

  const save = useAction(async () => {
    const errors = await form.save();
    if (errors.amount) amountRef.current?.focus();
    else if (errors.payerText) payerRef.current?.focus();
    else if (errors.note) noteRef.current?.focus();
    // On a small phone the keyboard would hide any other error.
    else Keyboard.dismiss();
  });

  return (
    <>
      <ScrollScreen
        title={CASH_DIRECTIONS[start.direction].label}
        edgeCard={<AmountCard ref={amountRef} form={form} autoFocus={!start.customerId} />}
        footer={
          <Button
            label={`${wording.verb} ${form.amount ? money(form.amount) : 'cash'}`}
            icon="check"
            busy={save.busy || form.isSaved}
            onPress={save.run}
          />
        }
      >
        <SectionHeading icon={icon} tone={tone} title={wording.party} />
        <ChoiceChips
          options={
            [
              { value: 'customer', label: 'Customer', icon: 'store' },
              { value: 'oneOff', label: wording.oneOff, icon: 'user' },
            ] as const
          }
          value={form.party}
          onChange={(party) => form.set('party', party)}
        />
        {form.party === 'customer' ? (
          <CustomerField form={form} onPress={() => setIsPickingCustomer(true)} />
        ) : (
          <TextField
            ref={payerRef}
            label={wording.oneOffName}
            placeholder={wording.oneOffExample}
            hint="For someone who isn’t on your customer list"
            autoCapitalize="words"
            value={form.payerText}
            error={form.errors.payerText}
            onChangeText={(text) => form.set('payerText', text)}
          />
        )}
        {start.direction === 'in' && <SettledItems form={form} />}
        <SectionHeading icon="notebook-pen" title="Note" detail="Optional" />
        <TextField
          ref={noteRef}
          label="Note"
          hideLabel
          placeholder="What it is for"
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
              onPress={() => {
                form.set('party', 'oneOff');
                setIsPickingCustomer(false);
              }}
            />
          }
          onPick={({ id }) => {
            form.chooseCustomer(id);
            setIsPickingCustomer(false);
          }}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
      {form.isSaved ? (
        <Redirect href={{ pathname: '/cash/[id]', params: { id: form.id } }} />
      ) : (
        <LeaveGuard
          when={form.hasText}
          title={`Discard this ${wording.noun}?`}
          message="What you typed will be lost."
        />
      )}
    </>
  );
}
