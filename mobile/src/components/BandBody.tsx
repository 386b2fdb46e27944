import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { makeStyles } from '@/theme/makeStyles';
import { spacing } from '@/theme/metrics';

/** The part of the band between its bar and the sheet. */
export function BandBody({ children }: PropsWithChildren) {
  const styles = useStyles();

  return <View style={children ? styles.filled : styles.empty}>{children}</View>;
}

const useStyles = makeStyles((colors) => ({
  filled: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.band,
  },
  empty: { height: spacing.xs },
}));
