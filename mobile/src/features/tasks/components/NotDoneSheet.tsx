import { OTHER_REASON, reasonChoices } from '@vanround/domain';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ChoiceChips } from '@/components/ChoiceChips';
import { TextField } from '@/components/TextField';
import { useAccount } from '@/hooks/useAccount';

import type { NotDoneForm } from '../useNotDoneForm';
import type { Visit } from '../useVisit';
import { FollowUpField } from './FollowUpField';

interface Props {
  visit: Visit;
  form: NotDoneForm;
  onClose: () => void;
}

export function NotDoneSheet({ visit, form, onClose }: Props) {
  const { company } = useAccount();
  const { answers, answer } = form;

  return (
    <BottomSheet
      title="Why was it not done?"
      subtitle="Your ticks and notes are kept."
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" grow={1} onPress={onClose} />
          <Button label="Mark not done" grow={2} onPress={form.submit} />
        </ButtonRow>
      }
    >
      <ChoiceChips
        options={reasonChoices(company.notDoneReasons).map((label) => ({ label, value: label }))}
        value={answers.reason}
        error={form.reasonError}
        onChange={(reason) => answer({ reason })}
      />
      <TextField
        label={answers.reason === OTHER_REASON ? 'Details' : 'Details (optional)'}
        enterKeyHint="done"
        value={answers.reasonDetails}
        error={form.detailsError}
        onChangeText={(reasonDetails) => answer({ reasonDetails })}
      />
      <FollowUpField
        visit={visit}
        value={answers.followUpOn}
        onChange={(followUpOn) => answer({ followUpOn })}
      />
    </BottomSheet>
  );
}
