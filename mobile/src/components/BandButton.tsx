import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, slopFor, spacing } from '@/theme/metrics';

const HEIGHT = 44;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** For a button that opens another screen: it fills its row and ends in a chevron. */
  link?: boolean;
}

export function BandButton({ icon, label, onPress, link }: Props) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      hitSlop={slopFor(HEIGHT)}
      onPress={onPress}
      style={[styles.button, link && styles.fill]}
    >
      <Icon name={icon} tone="gold" size={18} />
      <Text variant="rowTitle" tone="onBand" numberOfLines={1} style={link && styles.fill}>
        {label}
      </Text>
      {link && <Icon name="chevron-right" tone="onBand" size={16} />}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.smallCard,
    backgroundColor: colors.bandRaised,
  },
  fill: { flex: 1 },
}));
