import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/action';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { PillButton } from '@/components/PillButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import type { Tone } from '@/theme/colors';
import { radius, spacing, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** Makes the whole banner lead somewhere. Give this or `action`. */
  onPress?: () => void;
  action?: Action;
}

export function Banner({ tone, icon, title, message, onPress, action }: Props) {
  const colors = useColors();
  const Box = onPress ? Touchable : View;
  useAnnouncement(tone === 'bad' ? message : null);

  return (
    <Box onPress={onPress} style={[styles.banner, { backgroundColor: colors.tint[tone] }]}>
      <Icon name={icon} tone={tone} size={18} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" tone={tone}>
          {message}
        </Text>
      </View>
      {action && <PillButton {...action} />}
      {onPress && <Icon name="chevron-right" tone={tone} size={16} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.smallCard,
  },
  texts: { flex: 1, paddingVertical: spacing.xs },
});
