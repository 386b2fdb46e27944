import { eq } from 'drizzle-orm';
import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { barcodes, products } from '@/data/products/tables';
import type { Db } from '@/db/database';
import type { Camera, ViewfinderProps } from '@/devices/types';
import { useRead } from '@/hooks/useRead';
import { darkColors, lightColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const SPECIAL_LABELS = [
  { name: 'Weighed, 1.250 kg', code: '2012345012509' },
  { name: 'Unknown product', code: '4006381333931' },
];

async function readProductLabel(db: Db) {
  return db
    .select({ name: products.name, code: barcodes.code })
    .from(barcodes)
    .innerJoin(products, eq(products.id, barcodes.productId))
    .orderBy(barcodes.code)
    .limit(1);
}

/** Instead of a picture, the preview has labels to tap. */
function Viewfinder({ torch, onBarcode }: ViewfinderProps) {
  const { data: productLabels = [] } = useRead(['productLabel'], readProductLabel);

  return (
    <ScrollView style={torch && styles.lit} contentContainerStyle={styles.shelf}>
      {[...productLabels, ...SPECIAL_LABELS].map(({ name, code }) => (
        <Touchable
          key={code}
          aria-label={`Scan ${name}`}
          onPress={() => onBarcode(code)}
          style={styles.label}
        >
          <Text variant="labelStrong" tone="highlight" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="badge" tone="highlight">
            {code} · tap to scan
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

export const browserCamera: Camera = {
  isAllowed: async () => true,
  askPermission: async () => true,
  openSettings: async () => {},
  Viewfinder,
};

const styles = StyleSheet.create({
  shelf: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  lit: { backgroundColor: darkColors.border },
  label: {
    width: 228,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: lightColors.card,
  },
});
