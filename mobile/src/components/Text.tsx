import { Text as NativeText, type TextProps } from 'react-native';

import type { TextTone } from '@/theme/colors';
import { MAX_TEXT_SCALE, typography, type TextVariant } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', tone = 'main', align, style, ...textProps }: Props) {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[typography[variant], { color: colors.text[tone], textAlign: align }, style]}
      {...textProps}
    />
  );
}
