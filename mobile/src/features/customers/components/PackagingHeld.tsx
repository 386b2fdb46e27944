import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import type { StoredCustomer } from '@/data/customers/reads';
import { readProducts } from '@/data/products/reads';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { spacing } from '@/theme/metrics';

export function PackagingHeld({ balance }: { balance: StoredCustomer['packagingBalance'] }) {
  const format = useFormat();
  const ids = Object.keys(balance);
  const kinds = useRead(['packagingKinds', ids], (db) =>
    readProducts(db, ids, null, { withWithdrawn: true }),
  ).data;

  return (
    <View accessible style={styles.line}>
      <Text variant="overline" tone="third" style={styles.label}>
        Packaging held
      </Text>
      {ids.length === 0 && <Badge label="None" />}
      {Object.entries(balance).map(([id, held]) => (
        <Badge key={id} label={`${format.number(held)} × ${kinds?.get(id)?.terms.name ?? '…'}`} />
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
