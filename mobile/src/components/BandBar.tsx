import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton } from '@/components/BackButton';
import { Text } from '@/components/Text';
import { spacing, TOUCH_SIZE } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

/** In characters. A longer title is set smaller, to fit beside the buttons on a narrow phone. */
const LONGEST_LARGE_TITLE = 15;
const SHORT_TITLE = { variant: 'title', numberOfLines: 1, adjustsFontSizeToFit: true } as const;
const LONG_TITLE = { variant: 'cardTitle', numberOfLines: 2 } as const;

export interface BandBarProps {
  title?: string;
  subtitle?: string;
  /** Takes the place of the back button. `null` leaves the place empty. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function BandBar({ title, subtitle, leading = <BackButton />, actions }: BandBarProps) {
  const isShort = useIsShortScreen();
  if (!title && !leading && !actions) return null;

  return (
    <View style={[styles.bar, isShort && styles.tight]}>
      {leading}
      <View style={styles.titles}>
        {title ? (
          <Text
            role="heading"
            tone="onBand"
            {...(title.length > LONGEST_LARGE_TITLE ? LONG_TITLE : SHORT_TITLE)}
          >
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
  tight: { paddingVertical: spacing.xs },
  titles: { flex: 1, minHeight: TOUCH_SIZE, justifyContent: 'center' },
});
