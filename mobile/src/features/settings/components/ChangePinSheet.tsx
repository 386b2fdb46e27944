import { adminPinField } from '@vanround/domain';
import { useState } from 'react';

import { FormSheet } from '@/components/FormSheet';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';
import { useAdminPin } from '@/hooks/useAdminPin';
import { useNotices } from '@/hooks/useNotices';
import { problemWith } from '@/utils/problemWith';

const pinInput = { autoComplete: 'off', inputMode: 'numeric', secureTextEntry: true } as const;

export function ChangePinSheet({ onClose }: { onClose: () => void }) {
  const adminPin = useAdminPin();
  const notices = useNotices();
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');
  const [hasTried, setHasTried] = useState(false);
  const pinProblem = problemWith(adminPinField, pin);
  const repeatProblem = repeated === pin ? null : 'The two PINs differ';

  const save = useAction(async () => {
    setHasTried(true);
    if (pinProblem || repeatProblem) return;
    await adminPin.change(pin);
    notices.show('Admin PIN changed');
    onClose();
  });

  return (
    <FormSheet
      title="Change the admin PIN"
      subtitle="For this phone, until the office sets a new one."
      isChanged={pin !== ''}
      busy={save.busy}
      onSave={save.run}
      onClose={onClose}
    >
      <TextField
        {...pinInput}
        label="New PIN"
        autoFocus
        value={pin}
        error={hasTried ? pinProblem : null}
        onChangeText={setPin}
      />
      <TextField
        {...pinInput}
        label="New PIN again"
        value={repeated}
        error={hasTried ? repeatProblem : null}
        onChangeText={setRepeated}
      />
    </FormSheet>
  );
}
