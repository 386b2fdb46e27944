import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

export function Masthead() {
  const isShort = useIsShortScreen();

  // The tall masthead would push the Sign in button out of sight.
  if (isShort) {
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
    paddingTop: spacing.lg,
  },
  tall: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xl,
  },
});
