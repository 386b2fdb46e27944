import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, slopFor, spacing } from '@/theme/metrics';

const HEIGHT = 36;

interface Props {
  label: string;
  /** Says what the button acts on, where several share one label. */
  accessibilityLabel?: string;
  onPress: () => void;
}

export function PillButton({ label, accessibilityLabel = label, onPress }: Props) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={slopFor(HEIGHT)}
      onPress={onPress}
      style={styles.button}
    >
      <Text variant="labelStrong" tone="action">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
