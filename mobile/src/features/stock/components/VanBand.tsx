import { StyleSheet, View } from 'react-native';

import { BandPill } from '@/components/BandPill';
import { Text } from '@/components/Text';
import { readStockRefreshedAt } from '@/data/stock/reads';
import { readVanStockValue } from '@/data/stock/vanItems';
import { useFormat } from '@/hooks/useFormat';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme/metrics';

/** What the goods are worth and how fresh the figures are, on one line to leave the list its room. */
export function VanBand({ isRefreshing }: { isRefreshing: boolean }) {
  const format = useFormat();
  const today = useToday();
  const { data: value } = useRead(['vanStockValue'], readVanStockValue);
  const { data: refreshedAt } = useRead(['stockRefreshedAt'], readStockRefreshedAt);
  const worth = value ? format.money(value) : '–';

  function describeRefresh(): string {
    if (isRefreshing) return 'Refreshing…';
    if (!refreshedAt) return 'Not refreshed';
    const day = format.dateOf(refreshedAt);
    return `Refreshed ${day === today ? format.time(refreshedAt) : format.dayAndMonth(day)}`;
  }

  return (
    <View style={styles.band}>
      <View accessible aria-label={`Net value: ${worth}`} style={styles.worth}>
        <Text variant="largeFigure" tone="onBand">
          {worth}
        </Text>
        <Text variant="label" tone="gold">
          net
        </Text>
      </View>
      {refreshedAt !== undefined && <BandPill label={describeRefresh()} />}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  worth: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});
