import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/theme/colors';
import { makeStyles } from '@/theme/makeStyles';
import { radius, slopFor, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const HEIGHT = 28;

interface Props {
  label: string;
  icon?: IconName;
  /** Fills the pill. Without a tone it is an outline. */
  tone?: Tone;
  onPress?: () => void;
}

export function BandPill({ label, icon, tone, onPress }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const fill = tone && { backgroundColor: colors.tint[tone], borderColor: colors.tint[tone] };
  const textTone = tone ?? 'onBand';

  const pill = (
    <View style={[styles.pill, fill]}>
      {icon && <Icon name={icon} tone={textTone} size={14} />}
      <Text variant="labelStrong" tone={textTone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) return pill;
  return (
    <Touchable aria-label={label} hitSlop={slopFor(HEIGHT)} onPress={onPress} style={styles.target}>
      {pill}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  pill: {
    minHeight: HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.bandBorder,
  },
  target: { maxWidth: '100%' },
  label: { flexShrink: 1 },
}));
