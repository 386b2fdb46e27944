import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';

interface Props {
  /** What is being counted, for screen readers. */
  subject: string;
  value: string;
  /** One step down takes the thing away, which the button then shows. */
  isAtLast: boolean;
  onStep: (by: 1 | -1) => void;
  onPressValue: () => void;
}

export function Stepper({ subject, value, isAtLast, onStep, onPressValue }: Props) {
  const styles = useStyles();

  return (
    <View style={styles.stepper}>
      <View style={styles.pill} />
      <IconButton
        icon={isAtLast ? 'trash' : 'minus'}
        label={isAtLast ? `Remove ${subject}` : `One less ${subject}`}
        onPress={() => onStep(-1)}
      />
      <Touchable
        aria-label={`Quantity of ${subject}: ${value}`}
        onPress={onPressValue}
        style={styles.value}
      >
        <Text variant="amount">{value}</Text>
      </Touchable>
      <IconButton icon="plus" label={`One more ${subject}`} onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stepper: { flexDirection: 'row' },
  // Drawn slimmer than the buttons on it, which keep their full size for the thumb.
  pill: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    width: '100%',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.recessed,
  },
  value: { minWidth: spacing.xl, alignItems: 'center', justifyContent: 'center' },
}));
