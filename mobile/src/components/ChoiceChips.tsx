import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { Cluster } from '@/components/Cluster';
import { FieldError } from '@/components/FieldError';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

interface Props<Value> {
  label?: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value | null;
  onChange: (value: Value) => void;
  error?: string | null;
}

/** A form's pick of one among a few, all in sight at once. */
export function ChoiceChips<Value>({ label, options, value, onChange, error }: Props<Value>) {
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      <Cluster>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            icon={option.value === value ? 'check' : option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Cluster>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
