import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme/makeStyles';
import { spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

/** The part of the band between its bar and the sheet. */
export function BandBody({ children }: PropsWithChildren) {
  const styles = useStyles();

  const isShort = useIsShortScreen();
  if (!children) return <View style={styles.empty} />;
  return <View style={[styles.filled, isShort && styles.tight]}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  filled: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.band,
  },
  tight: { gap: spacing.sm, paddingBottom: spacing.md },
  empty: { height: spacing.xs },
}));
