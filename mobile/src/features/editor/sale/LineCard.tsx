import type { DocumentType, PriceMode } from '@vanround/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Cluster } from '@/components/Cluster';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PricedLine } from '@/data/drafts/types';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/metrics';
import { InVan } from '@/widgets/documents/InVan';
import { LineBadges } from '@/widgets/documents/LineBadges';

import { LineStepper } from '../components/LineStepper';
import { isShort, obstacleOn, pricePerUnit } from '../lineCaptions';
import type { LineChanges } from '../useLineChanges';

interface Props {
  line: PricedLine;
  type: DocumentType;
  priceMode: PriceMode;
  changes: LineChanges;
}

export const LineCard = memo(function LineCard({ line, type, priceMode, changes }: Props) {
  const format = useFormat();
  const obstacle = obstacleOn(line, format);
  const Details = line.isEditable ? Touchable : View;

  return (
    <Card variant="outlined">
      <Details onPress={() => changes.edit(line.id)} style={styles.details}>
        <View>
          <View style={styles.heading}>
            <Text variant="bodyStrong" style={styles.name}>
              {line.name}
            </Text>
            <Text variant="amount">{format.money(line.lineGross)}</Text>
          </View>
          <Text variant="caption" tone="third">
            {pricePerUnit(line, priceMode, format)} ·{' '}
            <InVan qty={line.inVan} product={line} isShort={isShort(line, type)} />
          </Text>
        </View>
        <LineBadges line={line} />
        {obstacle && (
          <Cluster>
            <Badge tone="bad" icon="triangle-alert" label={obstacle} />
          </Cluster>
        )}
      </Details>
      <Divider />
      <View style={styles.figures}>
        {line.isEditable ? (
          <LineStepper line={line} changes={changes} />
        ) : (
          <Text variant="amount" tone="good">{`${format.quantity(line.qty, line)} free`}</Text>
        )}
        <View style={styles.amounts}>
          <Text variant="caption" tone="third">{`Net ${format.money(line.lineNet)}`}</Text>
          <Text
            variant="caption"
            tone="third"
          >{`VAT ${format.percent(line.vatRate)} ${format.money(line.lineVat)}`}</Text>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  heading: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  amounts: { flexGrow: 1, alignItems: 'flex-end' },
});
