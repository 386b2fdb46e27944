import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/icons';
import { Touchable } from '@/components/Touchable';
import { makeStyles } from '@/theme/makeStyles';
import { radius, slopFor } from '@/theme/metrics';

const SIZE = 42;

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function BandAction({ icon, label, onPress }: Props) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} hitSlop={slopFor(SIZE)} onPress={onPress} style={styles.button}>
      <Icon name={icon} tone="onBand" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.bandRaised,
  },
}));
