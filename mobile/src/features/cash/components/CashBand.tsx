import type { CashDirection, Decimal } from '@vanround/domain';
import { StyleSheet, View } from 'react-native';

import { BandFigure } from '@/components/BandFigure';
import { Cluster } from '@/components/Cluster';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

interface Props {
  onHand: Decimal;
  today: Record<CashDirection, Decimal>;
}

export function CashBand({ onHand, today }: Props) {
  const { money } = useFormat();
  const isShort = useIsShortScreen();

  return (
    <>
      <View accessible aria-label={`Cash on hand: ${money(onHand)}`} style={styles.inset}>
        <Text variant="overline" tone="gold">
          Cash on hand
        </Text>
        <Text
          variant={isShort ? 'largeFigure' : 'heroFigure'}
          tone="onBand"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {money(onHand)}
        </Text>
      </View>
      {isShort ? (
        <Text variant="label" tone="onBandMuted" style={[styles.inset, styles.today]}>
          Today: {money(today.in)} in · {money(today.out)} out
        </Text>
      ) : (
        <Cluster>
          <BandFigure label="In today" value={money(today.in)} />
          <BandFigure label="Out today" value={money(today.out)} />
        </Cluster>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.xs },
  today: { marginTop: -spacing.sm },
});
