import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { TextTone } from '@/theme/colors';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing, TOUCH_SIZE } from '@/theme/metrics';
import { useColors } from '@/theme/useColors';

const labelTones = {
  primary: 'onAction',
  secondary: 'main',
  negative: 'bad',
  destructive: 'onAction',
  dashed: 'action',
} satisfies Record<string, TextTone>;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelTones;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  /** This button's share of the spare width in a row of buttons. */
  grow?: number;
}

export function Button({ label, onPress, variant = 'primary', icon, busy, disabled, grow }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const tone = labelTones[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, styles[variant], { flexGrow: grow }]}
    >
      {busy && <ActivityIndicator color={colors.text[tone]} />}
      {icon && !busy && <Icon name={icon} tone={tone} />}
      <Text variant="bodyStrong" tone={tone} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.action, borderColor: colors.action },
  secondary: { backgroundColor: colors.card, borderColor: colors.border },
  negative: { backgroundColor: colors.card, borderColor: colors.text.bad },
  destructive: { backgroundColor: colors.danger, borderColor: colors.danger },
  dashed: { borderColor: colors.action, borderStyle: 'dashed' },
}));
