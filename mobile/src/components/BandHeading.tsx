import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

interface Props {
  overline?: string;
  overlineTone?: 'gold' | 'onBandMuted';
  title: string;
  /** For a band that doesn't scroll, which a long title would otherwise fill. */
  titleLines?: number;
  subtitle?: string;
}

export function BandHeading({
  overline,
  overlineTone = 'onBandMuted',
  title,
  titleLines,
  subtitle,
}: Props) {
  const isShort = useIsShortScreen();
  return (
    <View style={styles.heading}>
      {overline ? (
        <Text variant="overline" tone={overlineTone}>
          {overline}
        </Text>
      ) : null}
      <Text
        role="heading"
        variant={isShort ? 'title' : 'largeTitle'}
        tone="onBand"
        numberOfLines={titleLines}
      >
        {title}
      </Text>
      {subtitle ? <Text tone="onBandMuted">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, paddingHorizontal: spacing.xs },
});
