import { memo } from 'react';
import { View } from 'react-native';

import { icons, type IconName } from '@/components/icons';
import type { TextTone } from '@/theme/colors';
import { useColors } from '@/theme/useColors';

interface Props {
  name: IconName;
  tone?: TextTone;
  size?: number;
}

/** Decoration only: the control or text beside an icon is what a screen reader says. */
export const Icon = memo(function Icon({ name, tone = 'main', size = 20 }: Props) {
  const colors = useColors();
  const Glyph = icons[name];

  return (
    <View aria-hidden>
      <Glyph size={size} color={colors.text[tone]} />
    </View>
  );
});
