import { quotedPrice, type DocumentLine, type PriceMode } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { CARD_PADDING, spacing } from '@/theme/metrics';
import { LineBadges } from '@/widgets/documents/LineBadges';

export function PricedLine({ line, priceMode }: { line: DocumentLine; priceMode: PriceMode }) {
  const { money, percent, quantity } = useFormat();
  const unitPrice = quotedPrice(line.unitNet, line.vatRate, priceMode);

  return (
    <View accessible style={styles.line}>
      <View>
        <View style={styles.heading}>
          <Text variant="rowTitle" style={styles.name}>
            {line.name}
          </Text>
          <Text variant="amount">{line.isFree ? 'Free' : money(line.lineGross)}</Text>
        </View>
        <View style={styles.sums}>
          <Text variant="caption" tone="second">
            {quantity(line.qty, line)} × {money(unitPrice)}
          </Text>
          <Text variant="caption" tone="third">
            Net {money(line.lineNet)} · VAT {percent(line.vatRate)} {money(line.lineVat)}
          </Text>
        </View>
      </View>
      <LineBadges line={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: spacing.sm, paddingHorizontal: CARD_PADDING, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  sums: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
