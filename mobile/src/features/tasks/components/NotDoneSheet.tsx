import { findReasonProblem, OTHER_REASON, reasonChoices, taskSchema } from '@vanround/domain';
import { useState } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ChoiceChips } from '@/components/ChoiceChips';
import { TextField } from '@/components/TextField';
import { markNotDone } from '@/data/tasks/markNotDone';
import type { TaskDetail } from '@/data/tasks/reads';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useStore } from '@/hooks/useStore';
import { problemWith } from '@/utils/problemWith';

interface Props {
  task: TaskDetail;
  onClose: () => void;
}

export function NotDoneSheet({ task, onClose }: Props) {
  const store = useStore();
  const { company } = useAccount();
  const [reason, setReason] = useState('');
  const [reasonDetails, setReasonDetails] = useState('');
  const [wasRefused, setWasRefused] = useState(false);

  const missing = wasRefused ? findReasonProblem({ reason, reasonDetails }) : null;
  const detailsProblem = problemWith(taskSchema.shape.reasonDetails, reasonDetails);

  const submit = useAction(async () => {
    if (detailsProblem) return;
    const result = await markNotDone(store, { taskId: task.id, reason, reasonDetails });
    if (result === 'reasonMissing') setWasRefused(true);
    else onClose();
  });

  return (
    <BottomSheet
      title="Why was it not done?"
      subtitle="Your ticks and notes are kept."
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" grow={1} onPress={onClose} />
          <Button label="Mark not done" grow={2} onPress={submit.run} />
        </ButtonRow>
      }
    >
      <ChoiceChips
        options={reasonChoices(company.notDoneReasons).map((label) => ({ label, value: label }))}
        value={reason}
        error={missing?.field === 'reason' ? missing.message : null}
        onChange={setReason}
      />
      <TextField
        label={reason === OTHER_REASON ? 'Details' : 'Details (optional)'}
        returnKeyType="done"
        value={reasonDetails}
        error={missing?.field === 'reasonDetails' ? missing.message : detailsProblem}
        onChangeText={setReasonDetails}
      />
    </BottomSheet>
  );
}
