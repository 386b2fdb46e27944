import { ScrollView, StyleSheet } from 'react-native';

import { Chip, CHIP_SLOP } from '@/components/Chip';
import { spacing } from '@/theme/metrics';

interface Props<Value> {
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips over a list. It scrolls sideways, out to the edges of the screen. */
export function FilterChips<Value>({ options, value, onChange }: Props<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -CHIP_SLOP },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: CHIP_SLOP },
});
