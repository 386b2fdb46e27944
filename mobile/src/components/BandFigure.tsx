import { View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

interface Props {
  label: string;
  value: string;
  onPress?: () => void;
}

/** Two share a line of a `Cluster`. A figure too long for half the line takes a whole one. */
export function BandFigure({ label, value, onPress }: Props) {
  const styles = useStyles();
  const isShort = useIsShortScreen();
  const Box = onPress ? Touchable : View;

  return (
    <Box
      accessible
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[styles.figure, isShort && styles.tight]}
    >
      <Text variant="overline" tone="onBandMuted">
        {label}
      </Text>
      <Text variant={isShort ? 'amount' : 'figure'} tone="onBand">
        {value}
      </Text>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  figure: {
    flexGrow: 1,
    minWidth: '48.5%',
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.smallCard,
    backgroundColor: colors.bandRaised,
  },
  tight: { paddingVertical: 6 },
}));
