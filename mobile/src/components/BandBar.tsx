import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/BackButton';
import { Text } from '@/components/Text';
import { spacing, TOUCH_SIZE } from '@/theme/metrics';

export interface BandBarProps {
  title?: string;
  subtitle?: string;
  /** Takes the place of the back button. `null` leaves the place empty. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function BandBar({ title, subtitle, leading = <BackButton />, actions }: BandBarProps) {
  if (!title && !leading && !actions) return null;

  return (
    <View style={styles.bar}>
      {leading}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="title" tone="onBand" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" tone="onBandMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
