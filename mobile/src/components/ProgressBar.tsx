import { View } from 'react-native';

import { makeStyles } from '@/theme/makeStyles';
import { radius } from '@/theme/metrics';

interface Props {
  label: string;
  total: number;
  /** Drawn from the left, in order. What they leave of the total stays grey. */
  parts: readonly { value: number; tone: 'action' | 'good' | 'bad' }[];
}

export function ProgressBar({ label, total, parts }: Props) {
  const styles = useStyles();
  const shownParts = parts.filter((part) => part.value > 0);
  const filled = shownParts.reduce((sum, part) => sum + part.value, 0);
  const whole = Math.max(total, filled);
  const percentOf = (value: number) => (whole > 0 ? (value / whole) * 100 : 0);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percentOf(filled))}
      style={styles.track}
    >
      {shownParts.map(({ value, tone }) => (
        <View key={tone} style={[styles[tone], { width: `${percentOf(value)}%` }]} />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 6,
    width: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  action: { backgroundColor: colors.action },
  good: { backgroundColor: colors.text.good },
  bad: { backgroundColor: colors.text.bad },
}));
