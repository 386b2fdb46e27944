import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/theme/colors';
import { makeStyles } from '@/theme/makeStyles';
import { slopFor, spacing } from '@/theme/metrics';

const HEIGHT = 28;

export interface SectionHeadingProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** A count or a short state at the right edge. */
  detail?: string | number;
  onPress?: () => void;
}

export function SectionHeading({ icon, tone, title, detail, onPress }: SectionHeadingProps) {
  const styles = useStyles();

  const heading = (
    <View style={styles.heading}>
      <Plate icon={icon} tone={tone} size="dot" />
      <Text role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.hairline} />
      {detail !== undefined && (
        <Text variant="caption" tone="second">
          {detail}
        </Text>
      )}
      {onPress && <Icon name="chevron-right" tone="second" size={16} />}
    </View>
  );

  if (!onPress) return heading;
  return (
    <Touchable hitSlop={slopFor(HEIGHT)} onPress={onPress}>
      {heading}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: {
    minHeight: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
  title: { flexShrink: 1 },
  hairline: { flexGrow: 1, height: 1, backgroundColor: colors.border },
}));
