import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

/** Chips, badges, pills or figures side by side, wrapping onto further lines. */
export function Cluster({ children }: PropsWithChildren) {
  return <View style={styles.cluster}>{children}</View>;
}

const styles = StyleSheet.create({
  cluster: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
