import { useState } from 'react';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { useAction } from '@/hooks/useAction';

interface Props {
  /** Tells whether the code added a product. */
  onSubmit: (code: string) => Promise<boolean>;
  onDone: () => void;
}

export function TypedCodeForm({ onSubmit, onDone }: Props) {
  const [typed, setTyped] = useState('');
  // A label prints its digits in groups, and a rep may copy the gaps.
  const code = typed.replace(/\s/g, '');
  const submit = useAction(async () => {
    // A refused code stays, so that one wrong digit can be mended.
    if (code && (await onSubmit(code))) setTyped('');
  });

  return (
    <>
      <TextField
        label="Type a barcode"
        placeholder="The digits under the bars"
        keyboardType="number-pad"
        autoCorrect={false}
        submitBehavior="submit"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit.run}
      />
      {code ? (
        <Button label="Add by code" onPress={submit.run} />
      ) : (
        <Button label="Done" onPress={onDone} />
      )}
    </>
  );
}
