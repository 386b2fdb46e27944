import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { CARD_PADDING, spacing } from '@/theme/metrics';

interface Props {
  label: string;
  value: string;
}

export function ValueRow({ label, value }: Props) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <Text tone="second" style={styles.label}>
        {label}
      </Text>
      <Text variant="rowTitle" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.lg,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: spacing.md,
  },
  label: { maxWidth: '55%' },
  value: { flex: 1 },
});
