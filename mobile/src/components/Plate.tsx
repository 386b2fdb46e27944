import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { radius } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const sizes = {
  dot: { side: 24, corner: radius.round, glyph: 14 },
  row: { side: 34, corner: radius.control, glyph: 18 },
  card: { side: 42, corner: 12, glyph: 20 },
  avatar: { side: 42, corner: radius.round, glyph: 20 },
  hero: { side: 64, corner: radius.card, glyph: 28 },
};

type Props = { tone?: Tone; size?: keyof typeof sizes } & (
  { icon: IconName; text?: undefined } | { icon?: undefined; text: string | number }
);

/** An icon, a number or initials on a tint. */
export function Plate({ icon, text, tone = 'action', size = 'row' }: Props) {
  const colors = useColors();
  const { side, corner, glyph } = sizes[size];
  const shape = { minWidth: side, height: side, borderRadius: corner };

  return (
    <View style={[styles.plate, shape, { backgroundColor: colors.tint[tone] }]}>
      {icon ? (
        <Icon name={icon} tone={tone} size={glyph} />
      ) : (
        <Text variant="bodyStrong" tone={tone} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { alignItems: 'center', justifyContent: 'center' },
});
