import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/Button';
import { PickerField } from '@/components/PickerField';
import { ScrollScreen } from '@/components/ScrollScreen';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { CustomerPicker } from '@/widgets/customers/CustomerPicker';
import { LeaveGuard } from '@/widgets/LeaveGuard';

import { useNewTaskForm, type NewTaskFormProps } from '../useNewTaskForm';
import { DueDateField } from './DueDateField';
import { StepFields } from './StepFields';

export function NewTaskForm(props: NewTaskFormProps) {
  const form = useNewTaskForm(props);
  const notices = useNotices();
  const titleRef = useRef<TextInput>(null);
  const [isPickingCustomer, setIsPickingCustomer] = useState(false);

  const save = useAction(async () => {
    const stoppedBy = await form.save();
    if (stoppedBy === 'title') titleRef.current?.focus();
    if (stoppedBy === 'steps') notices.show('Correct the step marked in red', 'error');
  });

  function chooseCustomer(id?: string) {
    form.setCustomerId(id);
    setIsPickingCustomer(false);
  }

  return (
    <>
      <ScrollScreen
        title="New task"
        subtitle="The office sees it too"
        footer={
          <Button
            label="Add task"
            icon="plus"
            busy={save.busy || form.createdId !== null}
            onPress={save.run}
          />
        }
      >
        <TextField
          ref={titleRef}
          label="Title"
          placeholder="What needs doing?"
          value={form.title}
          error={form.titleError}
          onChangeText={form.setTitle}
          autoFocus
          enterKeyHint="done"
        />
        <PickerField
          label="Customer (optional)"
          icon="store"
          value={form.customer?.name}
          placeholder="Choose a customer"
          onPress={() => setIsPickingCustomer(true)}
        />
        <DueDateField
          value={form.dueDate}
          routeDay={form.customer?.routeDay}
          onChange={form.setDueDate}
        />
        <StepFields steps={form.steps} onEdit={form.editStep} />
      </ScrollScreen>
      {isPickingCustomer && (
        <CustomerPicker
          footer={
            form.customer && (
              <Button label="No customer" variant="secondary" onPress={() => chooseCustomer()} />
            )
          }
          onPick={({ id }) => chooseCustomer(id)}
          onClose={() => setIsPickingCustomer(false)}
        />
      )}
      {form.createdId ? (
        <Redirect href={{ pathname: '/tasks/[id]', params: { id: form.createdId } }} />
      ) : (
        <LeaveGuard
          when={form.hasText}
          title="Discard this task?"
          message="What you typed will be lost."
          onDiscard={form.discard}
        />
      )}
    </>
  );
}
