import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconName } from '@/components/icons';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, spacing } from '@/theme/metrics';

const NARROWEST = 75;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** How many things wait behind the tile. Zero shows nothing. */
  count?: number;
  /** Puts the label beside the icon, for a tile that has half a line. */
  low?: boolean;
}

/** Tiles in a `Cluster` share each line evenly, with fewer to a line as the text grows. */
export function Tile({ icon, label, onPress, count = 0, low }: Props) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={count > 0 ? `${count} waiting` : undefined}
      onPress={onPress}
      style={[styles.tile, low && styles.low, { flexBasis: NARROWEST * fontScale }]}
    >
      <Plate icon={icon} />
      <Text variant="label" align="center" style={styles.label}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Badge label={String(count)} tone="highlight" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.md,
    borderRadius: radius.smallCard,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  low: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
  count: { position: 'absolute', top: 6, right: 6 },
}));
