import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const colors = useColors();

  return (
    <View style={[styles.badge, { backgroundColor: colors.tint[tone] }]}>
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="badge" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
