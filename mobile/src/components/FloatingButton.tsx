import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, shadow, spacing } from '@/theme/metrics';

export const FLOATING_BUTTON_HEIGHT = 52;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Goes in a screen's `floating` slot, which keeps the end of the content clear of it. */
export function FloatingButton({ icon, label, onPress }: Props) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone="onAction" />
      <Text variant="bodyStrong" tone="onAction">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    height: FLOATING_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg + spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.action,
    boxShadow: shadow.floating,
  },
}));
