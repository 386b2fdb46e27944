import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { brand } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const CORNERS =
  'M2 34V18A16 16 0 0 1 18 2H34 M246 2H262A16 16 0 0 1 278 18V34 ' +
  'M278 136V152A16 16 0 0 1 262 168H246 M34 168H18A16 16 0 0 1 2 152V136';

export function AimingFrame() {
  return (
    <View style={styles.cover}>
      <Svg viewBox="0 0 280 170" width="100%" height="100%" style={styles.frame}>
        <Path d={CORNERS} fill="none" stroke={brand.gold} strokeWidth={4} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  frame: { maxWidth: 280 },
});
