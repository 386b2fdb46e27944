import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';
import { useIsShortScreen } from '@/theme/useIsShortScreen';

const NARROWEST_WIDE_SELECT = 100;

interface Props {
  label: string;
  value: string;
  /** Takes the width that the others in its `Cluster` leave. */
  wide?: boolean;
  /** Without it the value is fixed. */
  onPress?: () => void;
}

export function BandSelect({ label, value, wide, onPress }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isShort = useIsShortScreen();
  const Box = onPress ? Touchable : View;

  return (
    <Box
      accessible
      aria-label={`${label}: ${value}`}
      onPress={onPress}
      style={[
        styles.select,
        isShort && styles.tight,
        wide && { flexGrow: 100, flexBasis: NARROWEST_WIDE_SELECT * fontScale },
      ]}
    >
      <Text variant="overline" tone="onBandMuted" numberOfLines={1}>
        {label}
      </Text>
      <View style={styles.line}>
        <Text variant="rowTitle" tone="onBand" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
        {onPress && <Icon name="chevron-down" tone="onBand" size={14} />}
      </View>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  select: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.smallCard,
    backgroundColor: colors.bandRaised,
  },
  tight: { paddingHorizontal: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { flexShrink: 1 },
}));
