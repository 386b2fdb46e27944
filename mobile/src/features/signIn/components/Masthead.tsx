import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

const SHARE_OF_SCREEN = 0.24;

export function Masthead() {
  const { height } = useWindowDimensions();

  return (
    <View style={[styles.masthead, { minHeight: height * SHARE_OF_SCREEN }]}>
      <Logo size={60} />
      <View>
        <Text variant="largeTitle" tone="onBand" align="center">
          Vanround
        </Text>
        <Text tone="onBandMuted" align="center">
          Your round, with or without signal
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  masthead: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
});
