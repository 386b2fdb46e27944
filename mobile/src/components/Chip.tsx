import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, slopFor, spacing, TOUCH_SIZE } from '@/theme/metrics';

const HEIGHT = 36;
export const CHIP_SLOP = slopFor(HEIGHT);

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
}

export function Chip({ label, selected, onPress, icon }: Props) {
  const styles = useStyles();
  const tone = selected ? 'onAction' : 'second';

  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      hitSlop={{ top: CHIP_SLOP, bottom: CHIP_SLOP }}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant={selected ? 'labelStrong' : 'label'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    minHeight: HEIGHT,
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
