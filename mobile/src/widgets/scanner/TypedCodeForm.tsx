import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { spacing } from '@/theme/metrics';

interface Props {
  /** Tells whether the code added a product. */
  onSubmit: (code: string) => Promise<boolean>;
  onDone: () => void;
}

export function TypedCodeForm({ onSubmit, onDone }: Props) {
  const [typed, setTyped] = useState('');
  // A label prints its digits in groups, and a rep may copy the gaps.
  const code = typed.replace(/\s/g, '');

  async function submit() {
    if (!code) return;
    setTyped('');
    const wasAdded = await onSubmit(code);
    // A refused code comes back to have its wrong digit mended, unless the next one is begun.
    if (!wasAdded) setTyped((next) => next || typed);
  }

  return (
    <>
      <View style={styles.entry}>
        <TextField
          grow
          label="Type a barcode"
          placeholder="Digits under the bars"
          keyboardType="number-pad"
          autoCorrect={false}
          submitBehavior="submit"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
        <Button
          label="Add"
          variant={code ? 'primary' : 'secondary'}
          disabled={!code}
          onPress={submit}
        />
      </View>
      <Button label="Done" variant={code ? 'secondary' : 'primary'} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
