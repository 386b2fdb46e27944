import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/metrics';

import type { HeldPackaging } from '../useCustomerFile';

export function PackagingHeld({ packaging }: { packaging: HeldPackaging[] }) {
  const format = useFormat();

  return (
    <View accessible style={styles.line}>
      <Text variant="overline" tone="third" style={styles.label}>
        Packaging held
      </Text>
      {packaging.length === 0 && <Badge label="None" />}
      {packaging.map(({ id, name, count }) => (
        <Badge key={id} label={`${format.number(count)} × ${name}`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  label: { flexGrow: 1 },
});
