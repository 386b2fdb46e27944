import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';

/** On a shorter screen, the tall masthead would push the Sign in button out of sight. */
const TALL_SCREEN = 700;

export function Masthead() {
  const { height } = useWindowDimensions();

  if (height < TALL_SCREEN) {
    return (
      <View style={styles.short}>
        <Logo size={42} />
        <Text variant="largeTitle" tone="onBand">
          Vanround
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.tall}>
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
  short: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.lg,
  },
  tall: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xl,
  },
});
